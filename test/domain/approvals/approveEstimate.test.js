import {
  buildApprovalPayload,
  buildReopenPayload,
  getLatestApproval,
} from '@dentwright/domain/approvals/approvals.js';
import {
  buildPricePatch,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';

let organization;
let estimateId;

beforeEach(() => {
  organization = createMemoryOrganization();
  estimateId = organization.createEstimate(TECHNICIAN, buildPricePatch(10_000));
});

const getEstimate = () => organization.getRecord('estimate', estimateId);
const editEstimate = (patch) => organization.editRecord(OWNER, 'estimate', estimateId, patch);
const approveEstimate = (options) => organization.approveEstimate(TECHNICIAN, estimateId, options);

test('an approval freezes what the person saw, not what the estimate has become', async () => {
  const payload = buildApprovalPayload(getEstimate());
  editEstimate(buildPricePatch(99_000));
  await organization.runCommand(TECHNICIAN, 'approveEstimate', payload);
  expect(getEstimate().status).toBe('approved');
  expect(getLatestApproval(getEstimate()).priced.totalCents).toBe(10_000);
});

test('an approval holds no internal note', async () => {
  editEstimate({ notes: 'internal', panels: { hood: { dime: 1, note: 'internal' } } });
  await approveEstimate();
  expect(JSON.stringify(getEstimate().approvals)).not.toContain('internal');
});

test('an override of zero stays zero in the approval', async () => {
  editEstimate({ panels: { hood: { dime: 1, overrideCents: 0, overrideReason: 'Goodwill' } } });
  await approveEstimate();
  expect(getLatestApproval(getEstimate()).priced.totalCents).toBe(10_000);
});

test('an approval brings back an estimate that was deleted elsewhere', async () => {
  editEstimate({ deletedAt: '2027-01-08T15:00:00.000Z' });
  await approveEstimate();
  expect(getEstimate().deletedAt).toBeNull();
});

test('unpriced damage cannot be approved', async () => {
  editEstimate({ panels: { roof: { hailCount: 40 } } });
  await expect(approveEstimate()).rejects.toMatchObject({ code: 'needs_price' });
});

test('a member cannot claim an approval by link', async () => {
  await expect(approveEstimate({ method: 'link' })).rejects.toMatchObject({ code: 'forbidden' });
});

test('a second approval of the same price is no supplement', async () => {
  await approveEstimate();
  await approveEstimate({ party: 'insurer' });
  expect(getLatestApproval(getEstimate())).toMatchObject({ party: 'insurer', supplementNumber: 0 });
});

test('an approval of a new price is the next supplement', async () => {
  await approveEstimate();
  editEstimate(buildPricePatch(15_000));
  await approveEstimate();
  expect(getLatestApproval(getEstimate()).supplementNumber).toBe(1);
});

test('an older offline approval does not displace a later one', async () => {
  const offlinePayload = buildApprovalPayload(getEstimate());
  const offlineTime = getEstimate().updatedAt;
  editEstimate(buildPricePatch(15_000));
  await approveEstimate();
  await organization.runCommand(TECHNICIAN, 'approveEstimate', offlinePayload, offlineTime);
  expect(Object.keys(getEstimate().approvals)).toHaveLength(2);
  expect(getLatestApproval(getEstimate()).priced.totalCents).toBe(15_000);
});

test("a technician's approval cannot reprice an invoiced estimate", async () => {
  await organization.issueInvoice(TECHNICIAN, [estimateId]);
  const payload = buildApprovalPayload({ ...getEstimate(), ...buildPricePatch(1) });
  await expect(
    organization.runCommand(TECHNICIAN, 'approveEstimate', payload),
  ).rejects.toMatchObject({ code: 'estimate_invoiced' });
});

describe('moving back to draft', () => {
  let payload;
  const reopenEstimate = (actor) => organization.runCommand(actor, 'reopenEstimate', payload);

  beforeEach(async () => {
    await approveEstimate();
    payload = buildReopenPayload(getEstimate());
  });

  test('withdraws the approval', async () => {
    await reopenEstimate(OWNER);
    expect([getEstimate().status, getLatestApproval(getEstimate())]).toEqual(['draft', undefined]);
  });

  test('is refused to a technician', async () => {
    await expect(reopenEstimate(TECHNICIAN)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused when the estimate was invoiced meanwhile', async () => {
    await organization.issueInvoice(TECHNICIAN, [estimateId]);
    await expect(reopenEstimate(OWNER)).rejects.toMatchObject({ code: 'estimate_invoiced' });
  });

  test('is refused when the estimate was approved again meanwhile', async () => {
    await approveEstimate();
    await expect(reopenEstimate(OWNER)).rejects.toMatchObject({ code: 'approval_changed' });
  });
});

test('an approval whose inputs hold an incomplete item is refused by its field', async () => {
  const payload = buildApprovalPayload({
    ...getEstimate(),
    markups: { deep: { panelKey: 'hood' } },
  });

  await expect(
    organization.runCommand(TECHNICIAN, 'approveEstimate', payload),
  ).rejects.toMatchObject({ fields: { 'inputs.markups.deep.markupKey': 'Required' } });
});
