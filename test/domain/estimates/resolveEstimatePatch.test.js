import { listHistory } from '@dentwright/domain/estimates/history.js';
import {
  buildPricePatch,
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';

const TAKEN_AT = '2027-01-08T14:00:00.000Z';

let organization;
let estimateId;

beforeEach(() => {
  organization = createMemoryOrganization();
  estimateId = organization.createEstimate(TECHNICIAN, buildPricePatch(10_000));
});

const getEstimate = () => organization.getRecord('estimate', estimateId);
const editEstimate = (patch, actor = TECHNICIAN) =>
  organization.editRecord(actor, 'estimate', estimateId, patch);
const addHoodPhoto = (photoId) =>
  editEstimate({ photos: { [photoId]: { panelKey: 'hood', takenAt: TAKEN_AT } } });

test.each([1950, 2028])('the year %i is accepted in 2027', (year) => {
  editEstimate({ year });
  expect(getEstimate().year).toBe(year);
});

test.each([1949, 2029])('the year %i is refused in 2027', (year) => {
  expect(() => editEstimate({ year })).toThrow('Enter a year from 1950 to 2028');
});

test('a VIN is stored in upper case without spaces or dashes', () => {
  editEstimate({ vin: ' 1hg-cm8263 3a004352' });
  expect(getEstimate().vin).toBe('1HGCM82633A004352');
});

test('a flat adjustment replaces a percent', () => {
  editEstimate({ adjustmentPct: -10 });
  editEstimate({ adjustmentCents: 500 });
  expect(getEstimate()).toMatchObject({ adjustmentPct: 0, total: 10_500 });
});

test("a colleague's edit is refused as not found", () => {
  expect(() => editEstimate({ color: 'Red' }, COLLEAGUE)).toThrow('was not found');
});

test('an approved estimate cannot be deleted', async () => {
  await organization.approveEstimate(TECHNICIAN, estimateId);
  expect(() => editEstimate({ deletedAt: TAKEN_AT })).toThrow('Only a draft can be deleted');
});

test('an eleventh photo of a panel is refused', () => {
  for (let index = 0; index < 10; index += 1) addHoodPhoto(`photo-${index}`);
  expect(() => addHoodPhoto('photo-10')).toThrow('Hood already has 10 photos');
});

test('a new line without its amount is refused', () => {
  expect(() => editEstimate({ lines: { extra: { description: 'Extra' } } })).toThrow(
    'lines.extra.cents',
  );
});

test('a price override is recorded with its reason', () => {
  editEstimate({ panels: { hood: { overrideCents: 5000, overrideReason: 'Repeat customer' } } });
  expect(listHistory(getEstimate())).toMatchObject([
    { type: 'created' },
    { type: 'priceOverridden', panelKey: 'hood', cents: 5000, reason: 'Repeat customer' },
  ]);
});

describe('an invoiced estimate', () => {
  beforeEach(() => organization.issueInvoice(TECHNICIAN, [estimateId]));

  test('is read-only to its technician', () => {
    expect(() => editEstimate({ color: 'Red' })).toThrow('only the account owner');
  });

  test('still takes a photo that arrives late', () => {
    addHoodPhoto('late');
    expect(getEstimate().photos.late.panelKey).toBe('hood');
  });

  test('can be edited by the owner', () => {
    editEstimate({ color: 'Red' }, OWNER);
    expect(getEstimate().color).toBe('Red');
  });
});

test('overrides cannot grow the history without limit', () => {
  const overrideHood = (overrideCents) =>
    editEstimate({ panels: { hood: { overrideCents, overrideReason: 'Quoted' } } });
  for (let cents = 1; cents <= 500; cents += 1) overrideHood(cents);

  expect(() => overrideHood(501)).toThrow('500 times at most');
});
