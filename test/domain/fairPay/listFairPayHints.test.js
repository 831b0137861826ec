import { listFairPayHints } from '@dentwright/domain/fairPay/listFairPayHints.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { STARTER_RI_CATALOG } from '@dentwright/domain/priceLists/starterRiCatalog.js';
import { applyPatch } from '@dentwright/domain/sync/patch.js';
import { HAIL_CLAIM_DAMAGE, HAIL_CLAIM_PRICES } from '../../support/priceFixtures.js';

const { matrix, hailByPanel, flat } = STARTER_PRICES;
const RI_CATALOG = STARTER_RI_CATALOG.map((item, index) => ({ ...item, id: `item${index}` }));
const DENTED_ROOF = { panels: { roof: { quarter: 3 } } };
const OFF_MATRIX_COWL = {
  workType: 'hail',
  panels: { cowl: { hailCount: 90, hailSize: 'dime', riCents: 2000 } },
};

function listHints(fields, { prices = matrix, otherLists = [] } = {}) {
  const estimate = { workType: 'retail', bodyStyle: 'sedan', ...fields };
  return listFairPayHints({
    estimate,
    prices,
    otherLists,
    riCatalog: RI_CATALOG,
    riRateCents: 6000,
  });
}

const listAmounts = (...args) => listHints(...args).map(({ title, cents }) => [title, cents]);

test('a plain door ding gets no hint', () => {
  expect(listHints({ panels: { lf_door: { dime: 1 } } })).toEqual([]);
});

test('the complete hail claim gets no hint', () => {
  expect(
    listHints({ workType: 'hail', ...HAIL_CLAIM_DAMAGE }, { prices: HAIL_CLAIM_PRICES }),
  ).toEqual([]);
});

test('roof dents suggest the headliner', () => {
  expect(listAmounts(DENTED_ROOF)).toEqual([['Headliner R&I', 18000]]);
});

test.each([
  ['a plain R&I amount', { panels: { roof: { quarter: 3, riCents: 9000 } } }],
  [
    'a free line',
    { ...DENTED_ROOF, lines: { line: { description: 'Drop head liner', cents: 9000 } } },
  ],
  [
    'a removed charge',
    { panels: { roof: { quarter: 3, notRepairable: true, chargeRemoved: true } } },
  ],
  ['a dismissal', { ...DENTED_ROOF, dismissedHints: { 'headliner:roof': { removed: false } } }],
])('%s suppresses the headliner hint', (_, fields) => {
  expect(listHints(fields)).toEqual([]);
});

test.each(['suv', 'van'])('a %s roof suggests the large roof markup', (bodyStyle) => {
  expect(listAmounts({ ...DENTED_ROOF, bodyStyle })).toContainEqual(['Large roof markup', 3000]);
});

test('a markup that would add nothing is not suggested', () => {
  const fields = { bodyStyle: 'suv', panels: { roof: { quarter: 3, aluminum: true, riCents: 1 } } };
  expect(listHints(fields, { prices: { ...matrix, stacking: 'highest' } })).toEqual([]);
});

test('an aluminum-bodied model suggests the aluminum markup', () => {
  expect(
    listAmounts({ year: 2019, make: 'Ford', model: 'F-150', panels: { hood: { quarter: 3 } } }),
  ).toEqual([['Aluminum markup', 3000]]);
});

test('hail work suggests a per-panel charge that is on no panel', () => {
  expect(listAmounts({ workType: 'hail', panels: { lf_door: { hailCount: 4 } } })).toEqual([
    ['Corrosion protection', 1000],
  ]);
});

test('the amount is what the total gains after a discount', () => {
  expect(listHints({ ...DENTED_ROOF, adjustmentPct: -10 })[0].cents).toBe(16200);
});

test('an accepted hint is not suggested again', () => {
  const fields = { ...DENTED_ROOF, bodyStyle: 'suv' };
  const patches = listHints(fields).map((hint) => hint.patch);
  expect(listHints(patches.reduce(applyPatch, fields))).toEqual([]);
});

test('an unpriced panel is offered the repair price of another list', () => {
  const [hint] = listHints(OFF_MATRIX_COWL, {
    prices: hailByPanel,
    otherLists: [{ name: 'Own', prices: matrix }],
  });
  expect(hint.patch.panels.cowl.overrideCents).toBe(65000);
});

test('an unpriced panel is not offered a flat rate', () => {
  const otherLists = [
    { name: 'Dealer', prices: { ...flat, flatRate: { per: 'panel', cents: 8000 } } },
  ];
  expect(listHints(OFF_MATRIX_COWL, { prices: hailByPanel, otherLists })).toMatchObject([
    { panelKey: 'cowl', patch: null, cents: null },
  ]);
});
