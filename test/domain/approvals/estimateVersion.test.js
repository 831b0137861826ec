import { getApprovedVersion } from '@dentwright/domain/approvals/estimateVersion.js';
import { createEstimateFixture, SIGNATURE, SIGNED_BY_DANA } from '../../support/estimateFixture.js';

const ADD_RI = { panels: { hood: { riCents: 5000 } } };

let fixture;
let approvalId;

beforeEach(async () => {
  fixture = createEstimateFixture();
  approvalId = await fixture.approve(SIGNED_BY_DANA);
});

describe('the current version', () => {
  test('has the signature while nothing has changed', () => {
    expect(fixture.getVersion().approvals).toMatchObject([{ signature: SIGNATURE }]);
  });

  test('keeps the signature after an internal note changes', () => {
    fixture.edit({ notes: 'Call first', panels: { hood: { note: 'Glue pull' } } });

    expect(fixture.getVersion().approvals).toMatchObject([{ signature: SIGNATURE }]);
  });

  test.each([
    ['the vehicle', { model: 'Civic' }],
    ['a dent count within its bracket', { panels: { hood: { quarter: 4 } } }],
  ])('stays approved but loses the signature after %s changes', (description, patch) => {
    fixture.edit(patch);

    expect(fixture.getVersion()).toMatchObject({
      state: 'approved',
      approvals: [{ isExact: false, signature: undefined }],
    });
  });

  test('is an unapproved Supplement 1 after the price changes', () => {
    fixture.edit(ADD_RI);

    expect(fixture.getVersion()).toMatchObject({
      state: 'pending',
      supplementNumber: 1,
      baseline: { id: approvalId },
      approvals: [],
    });
  });

  test('is the signed one again after the change is undone', () => {
    fixture.edit(ADD_RI);
    fixture.edit({ panels: { hood: { riCents: 0 } } });

    expect(fixture.getVersion()).toMatchObject({
      supplementNumber: 0,
      approvals: [{ signature: SIGNATURE }],
    });
  });

  test('compares Supplement 2 with Supplement 1', async () => {
    fixture.edit(ADD_RI);
    const supplementId = await fixture.approve();
    fixture.edit({ adjustmentPct: 10 });

    expect(fixture.getVersion()).toMatchObject({
      supplementNumber: 2,
      baseline: { id: supplementId },
    });
  });

  test('is an unsigned draft after the estimate is reopened', async () => {
    await fixture.reopen();

    expect(fixture.getVersion()).toMatchObject({ state: 'draft', approvals: [] });
  });
});

describe('an approved version', () => {
  test('keeps its total and signature after the price changes', () => {
    fixture.edit(ADD_RI);

    expect(getApprovedVersion(fixture.getEstimate(), approvalId)).toMatchObject({
      priced: { totalCents: 12000 },
      approvals: [{ signature: SIGNATURE }],
    });
  });

  test('of a supplement keeps its baseline after the estimate is reopened and approved', async () => {
    fixture.edit(ADD_RI);
    const supplementId = await fixture.approve();
    await fixture.reopen();
    await fixture.approve();

    expect(getApprovedVersion(fixture.getEstimate(), supplementId)).toMatchObject({
      state: 'withdrawn',
      baseline: { id: approvalId },
    });
  });
});
