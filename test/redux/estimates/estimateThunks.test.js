import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';
import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createCustomerFromEstimate } from '../../../src/redux/customers/customerThunks.js';
import { selectUpdateImpact } from '../../../src/redux/estimates/estimatePatches.js';
import { selectNextCarFields } from '../../../src/redux/estimates/estimateSelectors.js';
import {
  createEstimate,
  deleteDraft,
  deleteDraftIfEmpty,
  restoreDraft,
  setEstimateDeclined,
  updateEstimate,
} from '../../../src/redux/estimates/estimateThunks.js';
import { editRecord, openRecord } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startOfflineTestPhone } from '../../support/testPhone.js';

const buildPriceList = (id, prices, fields) => [
  {
    kind: 'priceList',
    id,
    name: id,
    listType: prices.listType,
    currentVersionId: `${id}-v1`,
    ...fields,
  },
  { kind: 'priceListVersion', id: `${id}-v1`, priceListId: id, prices },
];

const RECORDS = [
  { kind: 'settings', id: SETTINGS_ID, taxRatePct: 8.25 },
  ...['retail', 'route', 'hail'].flatMap((workType) =>
    buildPriceList(workType, STARTER_PRICES.matrix, { builtIn: true, matrixWorkType: workType }),
  ),
  ...buildPriceList('perCar', STARTER_PRICES.flat),
  { kind: 'customer', id: 'dealer', name: 'Dealer', priceListId: 'perCar', taxExempt: true },
];
const HOOD_DAMAGE = { panels: { hood: { quarter: 3 } } };

let phone;
beforeEach(async () => {
  phone = await startOfflineTestPhone({ records: RECORDS });
});
afterEach(() => phone.close());

const loadEstimate = (id) => phone.loadRecord('estimate', id);

async function createDraft(fields) {
  return loadEstimate(await phone.dispatch(createEstimate({ ...ESTIMATE_FIELDS, ...fields })));
}

async function updateDraft({ id }, fields) {
  await phone.dispatch(updateEstimate({ estimateId: id, fields }));
  return loadEstimate(id);
}

describe('createEstimate', () => {
  test('numbers estimates consecutively', async () => {
    const drafts = [await createDraft(), await createDraft()];
    expect(drafts.map(({ number }) => number)).toEqual(['A-1001', 'A-1002']);
  });

  test("takes the work type's price list and the business's tax rate", async () => {
    expect(await createDraft()).toMatchObject({
      priceListVersionId: 'retail-v1',
      taxRatePct: 8.25,
    });
  });

  test("takes a saved customer's price list and tax exemption", async () => {
    const draft = await createDraft({ customerId: 'dealer' });
    expect(draft).toMatchObject({ priceListVersionId: 'perCar-v1', taxRatePct: 0 });
  });

  test('takes a chosen price list', async () => {
    expect((await createDraft({ priceListId: 'perCar' })).priceListVersionId).toBe('perCar-v1');
  });

  test('ignores a chosen price list that cannot price the work type', async () => {
    expect((await createDraft({ priceListId: 'hail' })).priceListId).toBe('retail');
  });
});

describe('updateEstimate', () => {
  test('a new work type keeps the damage, even when it has no price there', async () => {
    const updated = await updateDraft(await createDraft(HOOD_DAMAGE), { workType: 'hail' });
    expect(updated).toMatchObject({ ...HOOD_DAMAGE, priceListId: 'hail', unpricedCount: 1 });
  });

  test("an estimate without damage moves to its new customer's price list", async () => {
    const updated = await updateDraft(await createDraft(), { customerId: 'dealer' });
    expect(updated.priceListId).toBe('perCar');
  });

  test('a new customer does not reprice entered damage', async () => {
    const updated = await updateDraft(await createDraft(HOOD_DAMAGE), { customerId: 'dealer' });
    expect(updated).toMatchObject({ priceListId: 'retail', total: 12_000 });
  });

  test('a picked list stays when it suits the new work type', async () => {
    const draft = await createDraft({ priceListId: 'perCar', ...HOOD_DAMAGE });
    expect(await updateDraft(draft, { workType: 'route' })).toMatchObject({
      priceListId: 'perCar',
      total: 8000,
    });
  });

  test('a per-car rate does not follow an estimate into hail work', async () => {
    const draft = await createDraft({ priceListId: 'perCar' });
    expect((await updateDraft(draft, { workType: 'hail' })).priceListId).toBe('hail');
  });

  test('a new list reprices entered damage', async () => {
    const updated = await updateDraft(await createDraft(HOOD_DAMAGE), { priceListId: 'perCar' });
    expect(updated).toMatchObject({ priceListVersionId: 'perCar-v1', total: 8000 });
  });

  test('a tax-exempt customer removes the tax', async () => {
    const updated = await updateDraft(await createDraft(), { customerId: 'dealer' });
    expect(updated.taxRatePct).toBe(0);
  });

  test('a new body style removes only the damage on panels that it lacks', async () => {
    const panels = { ...HOOD_DAMAGE.panels, l_cab_corner: { dime: 1 }, r_cab_corner: { dime: 2 } };
    const pickup = await createDraft({ bodyStyle: 'pickup', panels });
    expect((await updateDraft(pickup, { bodyStyle: 'suv' })).total).toBe(12_000);
  });
});

describe('selectUpdateImpact', () => {
  test('is null when the new body style has every damaged panel', async () => {
    const pickup = await createDraft({ bodyStyle: 'pickup', ...HOOD_DAMAGE });
    expect(selectUpdateImpact(phone.getState(), pickup, { bodyStyle: 'van' })).toBeNull();
  });

  test('is null when a new work type leaves the price as it is', async () => {
    const draft = await createDraft(HOOD_DAMAGE);
    expect(selectUpdateImpact(phone.getState(), draft, { workType: 'route' })).toBeNull();
  });

  test('gives the totals before and after a new list', async () => {
    const draft = await createDraft(HOOD_DAMAGE);
    expect(selectUpdateImpact(phone.getState(), draft, { priceListId: 'perCar' })).toMatchObject({
      previousTotalCents: 12_000,
      totalCents: 8000,
    });
  });

  test('gives the totals before and after a new work type', async () => {
    const draft = await createDraft(HOOD_DAMAGE);
    expect(selectUpdateImpact(phone.getState(), draft, { workType: 'hail' })).toEqual({
      removedPanelKeys: [],
      previousTotalCents: 12_000,
      totalCents: 0,
      unpricedCount: 1,
    });
  });
});

test.each([
  ['keeps a picked list as their own', 'perCar', 'perCar'],
  ['does not keep the default list', 'retail', null],
])('a customer saved from an estimate %s', async (_, priceListId, expected) => {
  const customerId = await phone.dispatch(
    createCustomerFromEstimate({ ...ESTIMATE_FIELDS, priceListId }),
  );
  expect(await phone.loadRecord('customer', customerId)).toMatchObject({
    name: ESTIMATE_FIELDS.customerName,
    priceListId: expected,
  });
});

test('restoreDraft undoes deleteDraft', async () => {
  const { id } = await createDraft(HOOD_DAMAGE);
  await phone.dispatch(deleteDraft(id));
  await phone.dispatch(restoreDraft(id));
  expect(await loadEstimate(id)).toMatchObject({ ...HOOD_DAMAGE, deletedAt: null });
});

test('setEstimateDeclined flags a draft', async () => {
  const { id } = await createDraft();
  await phone.dispatch(setEstimateDeclined({ estimateId: id, declined: true }));
  expect((await loadEstimate(id)).declined).toBe(true);
});

describe('deleteDraftIfEmpty', () => {
  test('deletes a draft with only a vehicle', async () => {
    const { id } = await createDraft();
    await phone.dispatch(deleteDraftIfEmpty(id));
    expect((await loadEstimate(id)).deletedAt).toEqual(expect.any(String));
  });

  test.each([
    ['damage', HOOD_DAMAGE],
    ['a note', { notes: 'Come back Friday' }],
    ['a panel note', { panels: { hood: { note: 'Repainted' } } }],
    ['a free line', { lines: { trip: { description: 'Trip charge', cents: 2500 } } }],
    ['a photo', { photos: { front: { takenAt: '2027-01-04T10:00:00Z' } } }],
  ])('keeps a draft with %s', async (_, patch) => {
    const { id } = await createDraft();
    await phone.dispatch(editRecord({ kind: 'estimate', id, patch }));
    await phone.dispatch(deleteDraftIfEmpty(id));
    expect((await loadEstimate(id)).deletedAt).toBeUndefined();
  });
});

test('the next car inherits the customer, work type and price list, and nothing else', async () => {
  const lotFields = {
    customerId: 'dealer',
    customerName: 'Dealer',
    customerPhone: '555-0142',
    workType: 'route',
    priceListId: 'retail',
  };
  const { id } = await createDraft({ ...lotFields, ...HOOD_DAMAGE, poNumber: '7', color: 'Red' });
  await phone.dispatch(openRecord({ kind: 'estimate', id }));
  expect(selectNextCarFields(phone.getState(), id)).toEqual(lotFields);
});
