import { MAX_PRICE_CENTS } from '../validation/limits.js';
import { formatCents } from './formatMoney.js';

const AMOUNT_FORMATS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 120, 120.5, 120,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200 and 1,200.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 200,50
];
const AMBIGUOUS_FORMAT = /^([1-9]\d{0,2})\.(\d{3})$/;

function describeInvalidAmount(amount) {
  const ambiguous = AMBIGUOUS_FORMAT.exec(amount);
  if (ambiguous) {
    const [, whole, rest] = ambiguous;
    return `Is that ${whole}${rest} or ${whole}.${rest.slice(0, 2)}? Use at most two decimals`;
  }
  if (/^[-\u2212]\s*\$?\s*[\d.,]+$/.test(amount)) return 'Enter an amount of 0 or more';
  if (/^[\d,]*[.,]\d{3,}$/.test(amount)) return 'Use at most two decimals';
  return 'Enter an amount, such as 120 or 120.50';
}

/**
 * Parses a non-negative dollar amount as people type it ("120", "$1,200.5", "120,50").
 * Returns `{cents}`, or `{error}` with a message for the user. Empty text is an error.
 */
export function parseMoney(text, { maxCents = MAX_PRICE_CENTS } = {}) {
  const amount = text.trim().replace(/^\$\s*|\s*\$$/g, '');
  const match = AMOUNT_FORMATS.map((format) => format.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) return { error: describeInvalidAmount(amount) };

  const [, dollars, fraction = ''] = match;
  const cents = Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > maxCents ? { error: `Enter ${formatCents(maxCents)} or less` } : { cents };
}
