import { DENT_SIZES } from '@dentwright/domain/panels/panels.js';
import { findPriceDrops } from '@dentwright/domain/priceLists/findPriceDrops.js';
import { pricesSchema } from '@dentwright/domain/priceLists/pricesSchema.js';
import { createUnpricedBracket } from '@dentwright/domain/priceLists/sheets/hailTables.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';

const { matrix, hailByPanel } = STARTER_PRICES;
const buildHoodTable = (...ranges) => ({
  hailTables: { hood: ranges.map(([min, max]) => createUnpricedBracket({ min, max })) },
});

test.each(Object.values(STARTER_PRICES))('the starter $listType list is valid', (prices) => {
  expect(pricesSchema.parse(prices)).toEqual(prices);
});

test('no starter price is lower than the bracket before it', () => {
  const hailColumns = Object.values(hailByPanel.hailTables).flatMap((table) =>
    DENT_SIZES.map((size) => table.map((row) => row[size])),
  );
  expect([...Object.values(matrix.cells), ...hailColumns].flatMap(findPriceDrops)).toEqual([]);
});

test.each([
  ['Brackets cannot overlap', buildHoodTable([1, 5], [5, 9])],
  ['Brackets cannot overlap', buildHoodTable([1, null], [6, 9])],
  ['A bracket cannot end before it starts', buildHoodTable([5, 1])],
  ['The aluminum markup is required', { markups: [] }],
  ['Each key must be unique', { markups: [matrix.markups[0], matrix.markups[0]] }],
])('refuses with %p', (message, changes) => {
  expect(pricesSchema.safeParse({ ...hailByPanel, ...changes }).error.issues[0].message).toBe(
    message,
  );
});
