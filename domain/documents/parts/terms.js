import { html } from '../html.js';
import { renderMultilineText } from './multilineText.js';

export function renderTerms(terms) {
  if (!terms) return null;
  return html`<section class="block terms">
    <h2>Terms</h2>
    <p>${renderMultilineText(terms)}</p>
  </section>`;
}
