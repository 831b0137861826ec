import { raisePrices } from '@dentwright/domain/priceLists/raisePrices.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';

const { matrix, hailByPanel, flat } = STARTER_PRICES;

test('raises the cells, inch rates and oversize price of a matrix', () => {
  const { cells, inchRates, oversizeCents } = raisePrices(matrix, { pct: 10 });
  expect([
    cells.quarter[1],
    inchRates.brackets[3].creaseCents,
    inchRates.additionalDent.cents,
    oversizeCents,
  ]).toEqual([13200, 44000, 5500, 5500]);
});

test('leaves markups and charges alone', () => {
  expect(raisePrices(matrix, { pct: 10 })).toMatchObject({
    markups: matrix.markups,
    charges: matrix.charges,
  });
});

test('an off-matrix cell stays unpriced', () => {
  expect(raisePrices(hailByPanel, { pct: 10 }).hailTables.hood.at(-1)).toMatchObject({
    min: 151,
    dime: 86900,
    half: null,
  });
});

test('rounds to the nearest dollar when asked', () => {
  expect(raisePrices(flat, { pct: 7, roundToDollar: true }).flatRate.cents).toBe(8600);
});
