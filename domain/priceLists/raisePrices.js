import { addPercentToCents } from '../money/percent.js';
import { divideRoundingHalfUp } from '../money/roundHalfUp.js';
import { DENT_SIZES } from '../panels/panels.js';
import { MAX_PRICE_CENTS } from '../validation/limits.js';

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

/**
 * Raises every repair price of a list, oversize included, by `pct`. Percents, per-panel charges
 * and off-matrix cells stay as they are. `roundToDollar` rounds each result to the nearest dollar.
 */
export function raisePrices(prices, { pct, roundToDollar }) {
  function raiseCents(cents) {
    if (!Number.isInteger(cents)) return cents;
    const raisedCents = Math.min(addPercentToCents(cents, pct), MAX_PRICE_CENTS);
    return roundToDollar ? divideRoundingHalfUp(BigInt(raisedCents), 100n) * 100 : raisedCents;
  }

  function raiseFields(object, fields) {
    const raisedFields = fields
      .filter((field) => field in object)
      .map((field) => [field, raiseCents(object[field])]);
    return { ...object, ...Object.fromEntries(raisedFields) };
  }

  const { cells, hailTables, inchRates, flatRate } = prices;
  const raised = raiseFields(prices, ['oversizeCents']);
  if (cells) raised.cells = mapValues(cells, (row) => row.map(raiseCents));
  if (flatRate) raised.flatRate = raiseFields(flatRate, ['cents']);
  if (hailTables) {
    raised.hailTables = mapValues(hailTables, (table) =>
      table.map((bracket) => raiseFields(bracket, DENT_SIZES)),
    );
  }
  if (inchRates) {
    raised.inchRates = {
      brackets: inchRates.brackets.map((row) => raiseFields(row, ['dentCents', 'creaseCents'])),
      additionalDent: raiseFields(inchRates.additionalDent, ['cents']),
    };
  }
  return raised;
}
