import { sumField } from '../money/sumField.js';

/** Lists the postings of a pay entry or of its index row, in the order recorded. */
export function listPostings(payEntry) {
  return Object.values(payEntry.postings ?? {}).sort(
    (first, second) => first.sequence - second.sequence,
  );
}

function sumOutstandingCents(postings) {
  return sumField(postings, 'earnedCents') - sumField(postings, 'collectedCents');
}

function buildLine(row, { startDate, endDate }) {
  const postingsToDate = listPostings(row).filter(({ date }) => date <= endDate);
  const postings = postingsToDate.filter(({ date }) => date >= startDate);
  return {
    row,
    postings,
    earnedCents: sumField(postings, 'earnedCents'),
    collectedCents: sumField(postings, 'collectedCents'),
    outstandingCents: sumOutstandingCents(postingsToDate),
  };
}

/** Adds up `items` that each have `earnedCents`, `collectedCents` and `outstandingCents`. */
export function sumPayFigures(items) {
  return {
    earnedCents: sumField(items, 'earnedCents'),
    collectedCents: sumField(items, 'collectedCents'),
    outstandingCents: sumField(items, 'outstandingCents'),
  };
}

/**
 * Computes a statement from one payee's pay entry index rows. Earned and collected are those of
 * `period`, and outstanding is the balance on its last day. `lines` has each row with `postings` in
 * the period or a balance at its end, so every figure is the sum of the lines.
 */
export function buildPayStatement(payEntryRows, period) {
  const lines = payEntryRows
    .map((row) => buildLine(row, period))
    .filter(({ postings, outstandingCents }) => postings.length > 0 || outstandingCents !== 0);
  const figures = sumPayFigures(lines);
  const openingCents = figures.outstandingCents - figures.earnedCents + figures.collectedCents;
  return { period, lines, openingCents, ...figures };
}
