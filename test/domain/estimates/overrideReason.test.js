import { createMemoryOrganization, TECHNICIAN } from '../../support/memoryOrganization.js';

const OVERRIDE = { overrideCents: 5000, overrideReason: 'Repeat customer' };

/** Returns the hood's entry after `hoodPatch` is applied to `storedHood`. */
function editHood(storedHood, hoodPatch) {
  const { createEstimate, editRecord, getRecord } = createMemoryOrganization();
  const estimateId = createEstimate(TECHNICIAN, { panels: { hood: storedHood } });
  editRecord(TECHNICIAN, 'estimate', estimateId, { panels: { hood: hoodPatch } });
  return getRecord('estimate', estimateId).panels.hood;
}

test.each([
  ['sets a price without a reason', { overrideCents: 6000 }],
  ['sets a price of zero without a reason', { overrideCents: 0 }],
  ['sets a price with a blank reason', { overrideCents: 6000, overrideReason: ' ' }],
  ['removes only the reason', { overrideReason: '' }],
])('an edit that %s is refused', (_description, hoodPatch) => {
  expect(() => editHood(OVERRIDE, hoodPatch)).toThrow('panels.hood.overrideReason: Enter a reason');
});

test('removing an override needs no reason', () => {
  expect(editHood(OVERRIDE, { overrideCents: null, overrideReason: '' }).overrideCents).toBeNull();
});

test('a new reason is accepted after another phone has removed the override', () => {
  const hood = editHood({ overrideCents: null }, { overrideReason: 'Braced' });
  expect(hood.overrideReason).toBe('Braced');
});
