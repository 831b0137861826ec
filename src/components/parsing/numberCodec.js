import { parseDecimal } from '@dentwright/domain/money/parseDecimal.js';

const DEFAULT_MAX = 999_999;

/**
 * A codec converts between a field's text and its value:
 * `format(value)` returns text, and `parse(text)` returns `{value}` or `{error}`.
 */
export function createNumberCodec({ min = 0, max = DEFAULT_MAX, decimals = 0 }) {
  return { format: String, parse: (text) => parseDecimal(text, { min, max, decimals }) };
}
