import { parseDecimal } from '@dentwright/domain/money/parseDecimal.js';

/**
 * A codec converts between a field's text and its value:
 * `format(value)` returns text, and `parse(text)` returns `{value}` or `{error}`.
 */
export function createNumberCodec(limits) {
  return { format: String, parse: (text) => parseDecimal(text, limits) };
}
