import { DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';

const { matrix } = STARTER_PRICES;

const priceHood = (hood, fields) =>
  priceEstimate({ workType: 'retail', panels: { hood }, ...fields }, matrix);

const BRACKET_INDEX_BY_COUNT = {
  1: 0,
  2: 1,
  5: 1,
  6: 2,
  10: 2,
  11: 3,
  20: 3,
  21: 4,
  35: 4,
  36: 5,
  50: 5,
  51: 6,
  999: 6,
};
const BRACKET_EDGES = Object.entries(BRACKET_INDEX_BY_COUNT).map(([count, index]) => [
  Number(count),
  index,
]);

describe.each(BRACKET_EDGES)('%i dents', (count, bracketIndex) => {
  test.each(DENT_SIZES)(`of %s size take bracket ${bracketIndex}`, (size) => {
    expect(priceHood({ [size]: count }).totalCents).toBe(matrix.cells[size][bracketIndex]);
  });

  test(`of hail take bracket ${bracketIndex}`, () => {
    expect(priceHood({ hailCount: count }, { workType: 'hail' }).totalCents).toBe(
      matrix.cells.hail[bracketIndex],
    );
  });
});

test.each([
  [0, 'none'],
  [1, 'light'],
  [15000, 'light'],
  [15001, 'moderate'],
  [40000, 'moderate'],
  [40001, 'severe'],
])('a subtotal of %i cents is %s', (riCents, severity) => {
  expect(priceHood({ riCents }).panels.hood.severity).toBe(severity);
});

test('a not-repairable panel is severe at any subtotal', () => {
  expect(priceHood({ notRepairable: true }).panels.hood.severity).toBe('severe');
});

test('aluminum applies to the sizes and oversize, and R&I is added after it', () => {
  const { lines } = priceHood({ dime: 1, quarter: 3, oversize: 1, aluminum: true, riCents: 5000 });
  expect(lines).toEqual([
    { key: 'hood:dime', panelKey: 'hood', label: '1 dime', cents: 6500 },
    { key: 'hood:quarter', panelKey: 'hood', label: '3 quarter', cents: 12000 },
    { key: 'hood:oversize', panelKey: 'hood', label: '1 oversize', cents: 5000 },
    { key: 'hood:markup:aluminum', panelKey: 'hood', label: 'Aluminum 25%', cents: 5875 },
    { key: 'hood:ri', panelKey: 'hood', label: 'R&I', cents: 5000 },
  ]);
});

test('a crease is priced by the inch beside the coin dents', () => {
  const dents = { crease: { panelKey: 'hood', lengthInches: 4, crease: true } };
  expect(priceHood({ quarter: 3 }, { dents }).lines.map((line) => line.cents)).toEqual([
    12000, 40000,
  ]);
});

test.each([
  [{ adjustmentPct: -10 }, 'Discount 10%', 10800],
  [{ adjustmentPct: 12.34 }, 'Add-on 12.34%', 13481],
  [{ adjustmentPct: -100 }, 'Discount 100%', 0],
  [{ adjustmentCents: -2000 }, 'Discount', 10000],
  [{ adjustmentCents: -50000 }, 'Discount', 0],
  [{ adjustmentCents: 50000 }, 'Add-on', 24000],
])('%j on 120.00 is a line %p and a total of %i', (adjustment, label, totalCents) => {
  expect(priceHood({ quarter: 3 }, adjustment)).toMatchObject({
    totalCents,
    lines: [{ cents: 12000 }, { key: 'adjustment', label, cents: totalCents - 12000 }],
  });
});

test('tax is on the adjusted total and is not part of it', () => {
  expect(priceHood({ quarter: 3 }, { adjustmentPct: -10, taxRatePct: 8.25 })).toMatchObject({
    totalCents: 10800,
    taxCents: 891,
  });
});
