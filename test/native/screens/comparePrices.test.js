import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { screen } from '@testing-library/react-native';
import { openEstimate } from '../support/offlineEstimate.js';
import { pressControl } from '../support/renderApp.js';

const HAIL_ESTIMATE = { workType: 'hail', panels: { roof: { hailCount: 40 } } };

function buildListRecords(name, prices) {
  const id = prices.listType;
  const versionId = `${id}-version`;
  return [
    { kind: 'priceList', id, name, listType: prices.listType, currentVersionId: versionId },
    { kind: 'priceListVersion', id: versionId, priceListId: id, prices },
  ];
}

async function openComparison(options) {
  await openEstimate(options);
  await pressControl('Review');
  await pressControl('More actions');
  await pressControl('Compare prices');
}

async function switchHailToSizedList() {
  const otherRecords = buildListRecords('Standard hail', STARTER_PRICES.hailByPanel);
  await openComparison({ estimate: HAIL_ESTIMATE, otherRecords });
  await pressControl('Quarter', 'radio');
  await pressControl('Use this list');
}

test('the comparison starts on a list whose prices differ', async () => {
  const otherRecords = [
    ...buildListRecords('A copy', STARTER_PRICES.matrix),
    ...buildListRecords('Per car', STARTER_PRICES.flat),
  ];

  await openComparison({ estimate: { panels: { hood: { quarter: 3 } } }, otherRecords });

  expect(await screen.findByText('Per car pays $40.00 less')).toBeVisible();
});

test('Use this list reprices the estimate at the hail size that was compared', async () => {
  await switchHailToSizedList();

  expect(await screen.findByText('Total $625.00')).toBeVisible();
});

test('Undo after Use this list also removes the hail size', async () => {
  await switchHailToSizedList();

  await pressControl('Undo');

  expect(await screen.findByText(/^40 hail dents ·/)).toBeVisible();
});
