import { html } from '../html.js';

/** Joins the parts that have a value: `joinParts(['Blue', null, 'SUV'])` gives "Blue · SUV". */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Returns "VIN 1HG…" for a value, and null for an empty one. */
export function labelValue(label, value) {
  return value ? `${label} ${value}` : null;
}

export function renderMultilineText(text) {
  return text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}
