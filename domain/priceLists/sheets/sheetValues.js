import { parseMoney } from '../../money/parseMoney.js';

const CLOSED_RANGE = /(?<!\d)(\d+)\s*(?:[-_\u2010-\u2015\u2212]|to|thru|through)\s*(\d+)/i;
const OPEN_RANGE = /(?<!\d)(\d+)\s*(?:\+|plus|(?:and|or|&) (?:up|more|over))/i;
const OPEN_MAXIMUM = /^(\+|(and |or )?(up|more|over))?$/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const OFF_MATRIX_MARK = /^(mce|mca|cr|rr|na|x|conv|conventional|replace|)$/;

/** Finds "1-5" or "51+" in a label. Returns `{bracket, remainder}` (the other text), or null. */
export function matchBracket(text) {
  const match = CLOSED_RANGE.exec(text) ?? OPEN_RANGE.exec(text);
  if (!match) return null;
  const remainder = text.replace(match[0], ' ');
  // Further digits mean a date, a phone number or a price range. "1/2 dollar" is a size.
  if (/\d/.test(remainder.replace('1/2', ''))) return null;
  return { bracket: { min: Number(match[1]), max: match[2] ? Number(match[2]) : null }, remainder };
}

export function parseCount(text) {
  return /^\d+([.,]0{1,2})?$/.test(text) ? parseInt(text, 10) : null;
}

/** Parses a cell that holds a whole bracket: "1-5", "51+" or a single count. */
export function parseBracket(text) {
  const count = parseCount(text);
  return count === null ? (matchBracket(text)?.bracket ?? null) : { min: count, max: count };
}

/** Parses a bracket written in two cells. An empty maximum leaves it open. */
export function parseSplitBracket(minText, maxText) {
  const min = parseCount(minText.replace(/\s*\+$/, ''));
  const max = parseCount(maxText);
  return min === null || (max === null && !OPEN_MAXIMUM.test(maxText)) ? null : { min, max };
}

/** Excel converts a typed "1-5" to the date "5-Jan". Returns the bracket that was typed, or null. */
export function parseBracketFromDate(text) {
  const parts = text.toLowerCase().split('-');
  const month = MONTHS.findIndex((name) => parts.includes(name)) + 1;
  const day = parts.map(parseCount).find(Boolean);
  if (parts.length !== 2 || month === 0 || !day) return null;
  return { min: Math.min(month, day), max: Math.max(month, day) };
}

/** Returns `{priceCents}`, null for an off-matrix cell, with a `problem` when one was not meant. */
export function parsePrice(text) {
  const mark = text.toLowerCase().replace(/[\s$./*\u2010-\u2015-]/g, '');
  if (OFF_MATRIX_MARK.test(mark)) return { priceCents: null };

  const { cents, error } = parseMoney(text.replace(/^usd?|usd$/i, ''));
  if (error) return { priceCents: null, problem: error };
  return cents > 0
    ? { priceCents: cents }
    : { priceCents: null, problem: 'A repair is never free' };
}
