import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  createChargePatch,
  createMarkupPatch,
  listMarkupOptions,
} from '@dentwright/domain/pricing/panelRules.js';
import { priceEstimate } from '@dentwright/domain/pricing/priceEstimate.js';
import { createRiItemPatch, getRiItemCents } from '@dentwright/domain/pricing/riItems.js';
import { applyPatch } from '@dentwright/domain/sync/patch.js';

const { matrix, hailByPanel } = STARTER_PRICES;

const buildEstimate = (...patches) =>
  patches.reduce(applyPatch, { workType: 'retail', bodyStyle: 'sedan' });
const buildHoodPatch = (hood) => ({ panels: { hood } });
const listAmounts = (estimate, prices = matrix) =>
  priceEstimate(estimate, prices).lines.map(({ label, cents }) => [label, cents]);

describe('R&I items', () => {
  const addToPanels = (catalogItem, panelKeys) =>
    buildEstimate(
      ...panelKeys.map((panelKey) => createRiItemPatch({ catalogItem, panelKey, rateCents: 6000 })),
    );

  test('a shared item is billed once', () => {
    const estimate = addToPanels({ id: 'item', name: 'Headliner', hours: 3, shared: true }, [
      'roof',
      'l_rail',
    ]);
    expect(listAmounts(estimate)).toEqual([['R&I Headliner, 3 h at $60.00', 18000]]);
  });

  test('any other item is billed on each panel', () => {
    const estimate = addToPanels({ id: 'item', name: 'Lamp', flatCents: 2500 }, [
      'l_quarter',
      'r_quarter',
    ]);
    expect(listAmounts(estimate)).toEqual([
      ['R&I Lamp', 2500],
      ['R&I Lamp', 2500],
    ]);
  });

  test('an item without a panel is billed to the vehicle', () => {
    const riItems = { antenna: { name: 'Antenna', panelKey: null, flatCents: 2500 } };
    expect(priceEstimate(buildEstimate({ riItems }), matrix).totalCents).toBe(2500);
  });

  test('hours times rate rounds a half cent up', () => {
    expect(getRiItemCents({ hours: 1.15, rateCents: 5250 })).toBe(6038);
  });
});

describe('per-panel charges', () => {
  const buildHail = (...panelKeys) => ({
    panels: Object.fromEntries(panelKeys.map((key) => [key, { hailCount: 1, hailSize: 'dime' }])),
  });
  const getLastAmount = (...patches) => listAmounts(buildEstimate(...patches), hailByPanel).at(-1);

  test('an automatic charge counts each repaired panel', () => {
    expect(getLastAmount(buildHail('hood', 'roof'))).toEqual([
      'Corrosion protection, 2 panels at $10.00',
      2000,
    ]);
  });

  test('the vehicle cap limits it', () => {
    expect(getLastAmount(buildHail('hood', 'roof', 'trunk', 'cowl'))).toEqual([
      'Corrosion protection, 4 panels (vehicle maximum)',
      3000,
    ]);
  });

  test('it can be removed from one panel', () => {
    const removal = createChargePatch({
      panelKey: 'hood',
      chargeKey: 'corrosion_protection',
      selected: false,
    });
    expect(getLastAmount(buildHail('hood', 'roof'), removal)[1]).toBe(1000);
  });
});

test('an override replaces dents, oversize and markups, and R&I adds on top', () => {
  const hood = { quarter: 3, oversize: 1, aluminum: true, riCents: 5000, overrideCents: 30000 };
  expect(listAmounts(buildEstimate(buildHoodPatch(hood)))).toEqual([
    ['3 quarter, 1 oversize', 30000],
    ['R&I', 5000],
  ]);
});

test('a not-repairable panel keeps its charge', () => {
  expect(listAmounts(buildEstimate(buildHoodPatch({ quarter: 3, notRepairable: true })))).toEqual([
    ['3 quarter', 12000],
  ]);
});

test('removing the charge of a not-repairable panel keeps its damage on the estimate', () => {
  const hood = { quarter: 3, riCents: 5000, notRepairable: true, chargeRemoved: true };
  expect(listAmounts(buildEstimate(buildHoodPatch(hood)))).toEqual([['3 quarter (no charge)', 0]]);
});

test('free lines appear in the order they were added, without the removed ones', () => {
  const lines = {
    a: { description: 'Second', cents: 200, addedAt: '2027-01-02T00:00:00.000Z' },
    b: { description: 'First', cents: 100, addedAt: '2027-01-01T00:00:00.000Z' },
    c: { description: 'Removed', cents: 300, removed: true },
  };
  expect(listAmounts(buildEstimate({ lines }))).toEqual([
    ['First', 100],
    ['Second', 200],
  ]);
});

describe('damage entered under another work type, body style or list', () => {
  const ceramicMarkup = createMarkupPatch({
    panelKey: 'hood',
    markupKey: 'ceramic_coating',
    selected: true,
  });

  test('coin counts on the hail matrix need a price', () => {
    expect(
      listAmounts(
        buildEstimate({ workType: 'hail' }, buildHoodPatch({ quarter: 3, hailCount: 40 })),
      ),
    ).toEqual([
      ['40 hail dents', 45000],
      ['3 quarter', null],
    ]);
  });

  test('a hail count on the retail matrix needs a price', () => {
    expect(listAmounts(buildEstimate(buildHoodPatch({ hailCount: 40 })))).toEqual([
      ['40 hail dents', null],
    ]);
  });

  test('a cab corner is still billed on a sedan', () => {
    expect(listAmounts(buildEstimate({ panels: { l_cab_corner: { quarter: 3 } } }))).toEqual([
      ['3 quarter', 12000],
    ]);
  });

  test('a markup that the list lacks needs a price', () => {
    expect(listAmounts(buildEstimate(buildHoodPatch({ quarter: 3 }), ceramicMarkup))[1]).toEqual([
      'Ceramic coating',
      null,
    ]);
  });

  test('a markup that the list lacks can still be switched off', () => {
    expect(listMarkupOptions(buildEstimate(ceramicMarkup), matrix, 'hood').at(-1)).toEqual({
      key: 'ceramic_coating',
      name: 'Ceramic coating',
      pct: null,
      selected: true,
    });
  });

  test('missing prices leave the dents unpriced', () => {
    const estimate = buildEstimate(buildHoodPatch({ quarter: 3, oversize: 1, aluminum: true }));
    expect(priceEstimate(estimate, undefined)).toMatchObject({
      unpricedCount: 1,
      lines: [{ cents: null }, { cents: null }],
    });
  });

  test('damage that is left out is printed as not included', () => {
    const estimate = buildEstimate(buildHoodPatch({ quarter: 3, hailCount: 40, leftOut: true }));
    expect(priceEstimate(estimate, matrix)).toMatchObject({
      unpricedCount: 0,
      lines: [{ cents: 12000 }, { label: '40 hail dents (not included)', cents: 0 }],
    });
  });
});
