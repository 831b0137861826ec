import { selectUpdateImpact } from '../../../src/redux/estimates/estimatePatches.js';
import { updateEstimate } from '../../../src/redux/estimates/estimateThunks.js';
import { HOOD_DAMAGE, startDraftPhone } from './draftFixture.js';

let phone;
let loadEstimate;
let createDraft;

beforeEach(async () => {
  ({ phone, loadEstimate, createDraft } = await startDraftPhone());
});
afterEach(() => phone.close());

async function updateDraft({ id }, fields) {
  await phone.dispatch(updateEstimate({ estimateId: id, fields }));
  return loadEstimate(id);
}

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
