import { ALUMINUM_MARKUP_KEY } from './standardMarkups.js';

export function findAluminumIndex(prices) {
  return prices.markups.findIndex((markup) => markup.key === ALUMINUM_MARKUP_KEY);
}

/** The two values that an organization's built-in matrices share. */
export function getMatrixSettings(prices) {
  return {
    aluminumPct: prices.markups[findAluminumIndex(prices)].pct,
    oversizeCents: prices.oversizeCents,
  };
}

/** A setting that is undefined keeps its value. */
export function applyMatrixSettings(prices, { aluminumPct, oversizeCents }) {
  return {
    ...prices,
    oversizeCents: oversizeCents ?? prices.oversizeCents,
    markups: prices.markups.map((markup) =>
      markup.key === ALUMINUM_MARKUP_KEY ? { ...markup, pct: aluminumPct ?? markup.pct } : markup,
    ),
  };
}
