import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import {
  selectEffectivePricing,
  selectPricedEstimate,
  selectPricingUpdate,
} from '../../../src/redux/prices/priceSelectors.js';
import { setEstimatePricing } from '../../../src/redux/prices/priceThunks.js';
import { selectRecord } from '../../../src/redux/records/recordSelectors.js';
import { openRecord } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const ESTIMATE_ID = 'estimate';
const DAMAGE = { panels: { hood: { dime: 1 } } };

function buildVersion(id, cents) {
  return {
    kind: 'priceListVersion',
    id,
    priceListId: 'list',
    prices: { ...STARTER_PRICES.flat, flatRate: { per: 'car', cents } },
  };
}

/** The estimate was created at 80.00 a car, and its list has since gone to 95.00. */
async function openEstimateOnOldVersion(fields) {
  const phone = await startOfflineTestPhone({
    records: [
      buildVersion('old', 8000),
      buildVersion('new', 9500),
      { kind: 'priceList', id: 'list', name: 'Dealer', listType: 'flat', currentVersionId: 'new' },
      {
        ...ESTIMATE_FIELDS,
        kind: 'estimate',
        id: ESTIMATE_ID,
        status: 'draft',
        priceListId: 'list',
        priceListVersionId: 'old',
        ...fields,
      },
    ],
  });
  await phone.dispatch(openRecord({ kind: 'estimate', id: ESTIMATE_ID }));
  return phone;
}

test('a draft with no damage follows the newest version', async () => {
  const state = (await openEstimateOnOldVersion({})).getState();
  expect(
    selectEffectivePricing(state, selectRecord(state, 'estimate', ESTIMATE_ID)).priceListVersionId,
  ).toBe('new');
});

test('a draft with damage keeps its version', async () => {
  const phone = await openEstimateOnOldVersion(DAMAGE);
  expect(selectPricedEstimate(phone.getState(), ESTIMATE_ID).totalCents).toBe(8000);
});

test('applying the offered update reprices the draft', async () => {
  const phone = await openEstimateOnOldVersion(DAMAGE);
  await phone.dispatch(
    setEstimatePricing(ESTIMATE_ID, selectPricingUpdate(phone.getState(), ESTIMATE_ID)),
  );
  expect(selectPricedEstimate(phone.getState(), ESTIMATE_ID).totalCents).toBe(9500);
});

test.each([
  ['an approved estimate', { ...DAMAGE, status: 'approved' }],
  ['a draft on the newest version', { ...DAMAGE, priceListVersionId: 'new' }],
  ['a draft with no damage', {}],
])('%s is offered no update', async (_, fields) => {
  const phone = await openEstimateOnOldVersion(fields);
  expect(selectPricingUpdate(phone.getState(), ESTIMATE_ID)).toBeNull();
});

test('an unchanged estimate is priced once', async () => {
  const state = (await openEstimateOnOldVersion(DAMAGE)).getState();
  expect(selectPricedEstimate({ ...state }, ESTIMATE_ID)).toBe(
    selectPricedEstimate(state, ESTIMATE_ID),
  );
});
