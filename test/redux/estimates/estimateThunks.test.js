import { createCustomerFromEstimate } from '../../../src/redux/customers/customerThunks.js';
import { selectNextCarFields } from '../../../src/redux/estimates/estimateSelectors.js';
import {
  deleteDraft,
  deleteDraftIfEmpty,
  restoreDraft,
  setEstimateDeclined,
} from '../../../src/redux/estimates/estimateThunks.js';
import { editRecord, openRecord } from '../../../src/redux/records/recordThunks.js';
import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { HOOD_DAMAGE, startDraftPhone } from './draftFixture.js';

let phone;
let loadEstimate;
let createDraft;
beforeEach(async () => {
  ({ phone, loadEstimate, createDraft } = await startDraftPhone());
});
afterEach(() => phone.close());

describe('createEstimate', () => {
  test('numbers estimates consecutively', async () => {
    const drafts = [await createDraft(), await createDraft()];
    expect(drafts.map(({ number }) => number)).toEqual(['A-1001', 'A-1002']);
  });

  test("takes the work type's price list", async () => {
    expect((await createDraft()).priceListVersionId).toBe('retail-v1');
  });

  test("takes the business's tax rate", async () => {
    expect((await createDraft()).taxRatePct).toBe(8.25);
  });

  test("takes a saved customer's price list", async () => {
    expect((await createDraft({ customerId: 'dealer' })).priceListVersionId).toBe('perCar-v1');
  });

  test("takes a saved customer's tax exemption", async () => {
    expect((await createDraft({ customerId: 'dealer' })).taxRatePct).toBe(0);
  });

  test('takes a chosen price list', async () => {
    expect((await createDraft({ priceListId: 'perCar' })).priceListVersionId).toBe('perCar-v1');
  });

  test('ignores a chosen price list that cannot price the work type', async () => {
    expect((await createDraft({ priceListId: 'hail' })).priceListId).toBe('retail');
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
