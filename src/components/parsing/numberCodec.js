const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * A codec converts between a field's text and its value:
 * `format(value)` returns text, and `parse(text)` returns `{value}` or `{error}`.
 */
export function createNumberCodec({ min = -Infinity, max = Infinity, decimals = 0 } = {}) {
  const syntaxError = decimals === 0 ? 'Enter a whole number' : 'Enter a number';

  function parse(text) {
    if (!NUMBER_PATTERN.test(text)) return { error: syntaxError };

    // The decimal keypad offers a comma in many regions.
    const normalizedText = text.replace(',', '.');
    const [, fractionDigits = ''] = normalizedText.split('.');
    if (fractionDigits.length > decimals) {
      const unit = decimals === 1 ? 'decimal' : 'decimals';
      return { error: decimals === 0 ? syntaxError : `Use at most ${decimals} ${unit}` };
    }

    const value = Number(normalizedText);
    if (value < min) return { error: `Enter ${min} or more` };
    if (value > max) return { error: `Enter ${max} or less` };
    return { value };
  }

  return { format: String, parse };
}
