import { html } from '../html.js';

export function renderMultilineText(text) {
  return text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}
