import { listExtraGroups } from '@dentwright/domain/panels/panelExtras.js';
import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { applyPatch } from '@dentwright/domain/sync/patch.js';

const RI_CATALOG = [
  { id: 'headliner', name: 'Headliner', hours: 3, panelKeys: ['roof', 'l_rail'], shared: true },
  { id: 'lamp', name: 'Tail lamp', flatCents: 2500, panelKeys: ['l_quarter', 'r_quarter'] },
];

function listRiOptions(estimate, panelKey, overrides) {
  const context = { prices: STARTER_PRICES.matrix, riCatalog: RI_CATALOG, riRateCents: 6000 };
  const groups = listExtraGroups({ estimate, panelKey, ...context, ...overrides });
  return groups.find((group) => group.title === 'R&I items').options;
}

function toggleFirstRiOption(estimate, panelKey) {
  return applyPatch(estimate, listRiOptions(estimate, panelKey)[0].togglePatch);
}

test('a panel offers only its own R&I items', () => {
  expect(listRiOptions({}, 'roof')).toMatchObject([
    { name: 'Headliner', amount: '$180.00', selected: false },
  ]);
});

test('a shared item shows as selected on every panel that offers it', () => {
  const estimate = toggleFirstRiOption({}, 'roof');

  expect(listRiOptions(estimate, 'l_rail')).toMatchObject([{ selected: true }]);
});

test('an unshared item is selected per panel', () => {
  const estimate = toggleFirstRiOption({}, 'l_quarter');

  expect(listRiOptions(estimate, 'r_quarter')).toMatchObject([{ selected: false }]);
});

test('toggling a selected item removes it', () => {
  const estimate = toggleFirstRiOption(toggleFirstRiOption({}, 'roof'), 'roof');

  expect(listRiOptions(estimate, 'roof')).toMatchObject([{ selected: false }]);
});

test('a selected item keeps the rate at which it was added', () => {
  const estimate = toggleFirstRiOption({}, 'roof');

  expect(listRiOptions(estimate, 'roof', { riRateCents: 9000 })).toMatchObject([
    { amount: '$180.00' },
  ]);
});

test('a selected item is still listed after it leaves the catalog', () => {
  const estimate = toggleFirstRiOption({}, 'roof');

  expect(listRiOptions(estimate, 'roof', { riCatalog: [] })).toMatchObject([
    { name: 'Headliner', selected: true },
  ]);
});
