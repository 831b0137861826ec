/**
 * Parses a non-negative percent or quantity ("12.5", "12,5", "25%").
 * Returns `{value}`, or `{error}` with a message for the user. Empty text is an error.
 */
export function parseDecimal(text, { min = 0, max = 100, decimals = 2 } = {}) {
  const match = /^(\d*)(?:[.,](\d*))?\s*%?$/.exec(text.trim());
  const rangeError = { error: `Enter a number from ${min} to ${max}` };
  if (!match || !/\d/.test(text)) return rangeError;

  const [, whole, fraction = ''] = match;
  if (fraction.replace(/0+$/, '').length > decimals) {
    return { error: decimals === 0 ? 'Enter a whole number' : `Use at most ${decimals} decimals` };
  }
  const value = Number(`${whole || 0}.${fraction || 0}`);
  return value < min || value > max ? rangeError : { value };
}
