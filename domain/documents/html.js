const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that needs no further escaping. `toString()` gives the text to send or print. */
class SafeHtml {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function renderValue(value) {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * Template tag that escapes every interpolated value except other `html` results. Arrays are
 * concatenated; null, undefined and false render nothing. Attribute values must be quoted.
 */
export function html(strings, ...values) {
  return new SafeHtml(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** Marks `markup` as safe. Only for constants of our own, such as a style sheet. */
export function trustMarkup(markup) {
  return new SafeHtml(markup);
}
