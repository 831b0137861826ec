import { buildReopenPayload } from '@dentwright/domain/approvals/approvals.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { canSeeRecord } from '@dentwright/domain/sync/recordKinds.js';
import {
  buildPricePatch,
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';

let organization;
let firstId;
let secondId;

beforeEach(() => {
  organization = createMemoryOrganization();
  [firstId, secondId] = [10_010, 20_010].map((cents) =>
    organization.createEstimate(TECHNICIAN, { ...buildPricePatch(cents), taxRatePct: 5 }),
  );
});

const getEstimate = (id) => organization.getRecord('estimate', id);
const getInvoice = (id) => organization.getRecord('invoice', id);
const repriceFirst = (cents) =>
  organization.editRecord(OWNER, 'estimate', firstId, buildPricePatch(cents));
const invoiceFirstAtCurrentPrice = () =>
  organization.issueInvoice(OWNER, [firstId], { currentPriceEstimateIds: [firstId] });

test('tax rounds per estimate, and the invoice only adds', async () => {
  const invoiceId = await organization.issueInvoice(TECHNICIAN, [firstId, secondId]);
  expect(getInvoice(invoiceId)).toMatchObject({
    subtotalCents: 30_020,
    taxCents: 1502,
    totalCents: 31_522,
  });
});

test('the due date follows the terms', async () => {
  const invoiceId = await organization.issueInvoice(TECHNICIAN, [firstId], { termsDays: 30 });
  expect(getInvoice(invoiceId).dueDate).toBe('2027-02-07');
});

test('repricing an estimate leaves its invoice unchanged', async () => {
  const invoice = getInvoice(await organization.issueInvoice(TECHNICIAN, [firstId]));
  repriceFirst(50_000);
  expect(getInvoice(invoice.id)).toEqual(invoice);
});

test('an invoice that spans authors is hidden from technicians', async () => {
  const colleagueId = organization.createEstimate(COLLEAGUE, buildPricePatch(100));
  const invoice = getInvoice(await organization.issueInvoice(OWNER, [firstId, colleagueId]));
  expect([OWNER, TECHNICIAN, COLLEAGUE].map((actor) => canSeeRecord(actor, invoice))).toEqual([
    true,
    false,
    false,
  ]);
});

test("a technician cannot invoice a colleague's estimate", async () => {
  await expect(organization.issueInvoice(COLLEAGUE, [firstId])).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the second of two offline invoices of one car is kept as void', async () => {
  const offlinePayload = organization.prepareInvoice([firstId, secondId]);
  await organization.issueInvoice(OWNER, [firstId]);
  await organization.runCommand(TECHNICIAN, 'issueInvoice', offlinePayload);
  expect(getInvoice(offlinePayload.invoiceId)).toMatchObject({
    status: 'void',
    voidCause: 'duplicate',
    conflictEstimateIds: [firstId],
    totalCents: 31_522,
  });
  expect(getEstimate(secondId).status).toBe('draft');
});

test('an offline invoice of an approval that was withdrawn is kept as void', async () => {
  await organization.approveEstimate(TECHNICIAN, firstId);
  const offlinePayload = organization.prepareInvoice([firstId]);
  await organization.runCommand(OWNER, 'reopenEstimate', buildReopenPayload(getEstimate(firstId)));
  await organization.runCommand(TECHNICIAN, 'issueInvoice', offlinePayload);
  expect(getInvoice(offlinePayload.invoiceId)).toMatchObject({
    status: 'void',
    voidCause: 'changed',
  });
});

describe('an offline invoice of an approval that the server refused', () => {
  function prepareInvoiceOfUnknownApproval() {
    const payload = organization.prepareInvoice([firstId]);
    return { ...payload, vehicles: [{ ...payload.vehicles[0], approvalId: 'refused' }] };
  }

  beforeEach(() => organization.approveEstimate(TECHNICIAN, firstId));

  test('is kept as void, at the amount that the customer was billed', async () => {
    const offlinePayload = prepareInvoiceOfUnknownApproval();
    repriceFirst(5000);
    await invoiceFirstAtCurrentPrice();
    await organization.runCommand(TECHNICIAN, 'issueInvoice', offlinePayload);
    expect(getInvoice(offlinePayload.invoiceId)).toMatchObject({
      status: 'void',
      voidCause: 'duplicate',
      totalCents: 10_511,
    });
  });

  test('still takes the payment that was recorded on it', async () => {
    const offlinePayload = prepareInvoiceOfUnknownApproval();
    const { invoiceId } = offlinePayload;
    await organization.runCommand(TECHNICIAN, 'issueInvoice', offlinePayload);
    await organization.recordPayment(TECHNICIAN, { [invoiceId]: 10_511 });
    expect(getInvoiceBalance(getInvoice(invoiceId)).paidCents).toBe(10_511);
  });
});

test('an unapproved supplement is left off by default', async () => {
  await organization.approveEstimate(TECHNICIAN, firstId);
  repriceFirst(15_000);
  expect(getInvoice(await organization.issueInvoice(OWNER, [firstId])).subtotalCents).toBe(10_010);
});

test("a supplement's own invoice bills the difference", async () => {
  await organization.issueInvoice(TECHNICIAN, [firstId]);
  repriceFirst(15_000);
  const [vehicle] = getInvoice(await invoiceFirstAtCurrentPrice()).vehicles;
  expect(vehicle).toMatchObject({ supplementNumber: 1, cents: 4990, taxCents: 249 });
  expect(sumField(vehicle.lines, 'cents')).toBe(4990);
});

test.each([
  [10_010, 'already_invoiced'],
  [9000, 'overbilled'],
])('a second invoice at %i cents is refused as %s', async (cents, code) => {
  await organization.issueInvoice(TECHNICIAN, [firstId]);
  repriceFirst(cents);
  await expect(invoiceFirstAtCurrentPrice()).rejects.toMatchObject({ code });
});

describe('void and reissue', () => {
  let invoiceId;

  beforeEach(async () => {
    invoiceId = await organization.issueInvoice(TECHNICIAN, [firstId, secondId], {
      poNumber: '007',
    });
  });

  const reissueWithoutFirst = () =>
    organization.voidAndReissue(OWNER, invoiceId, { reopenEstimateId: firstId });

  test('links the void invoice to its reissue', async () => {
    const reissueId = await reissueWithoutFirst();
    expect(getInvoice(invoiceId)).toMatchObject({ status: 'void', reissuedAsId: reissueId });
  });

  test('keeps the PO', async () => {
    expect(getInvoice(await reissueWithoutFirst()).poNumber).toBe('007');
  });

  test('leaves a reopened car off the new invoice', async () => {
    expect(getInvoice(await reissueWithoutFirst()).subtotalCents).toBe(20_010);
  });

  test('moves only the reopened car back to draft', async () => {
    await reissueWithoutFirst();
    expect([firstId, secondId].map((id) => getEstimate(id).status)).toEqual(['draft', 'invoiced']);
  });

  test('bills a repriced car at its new price', async () => {
    repriceFirst(9000);
    const reissueId = await organization.voidAndReissue(OWNER, invoiceId, {
      repricedEstimateIds: [firstId],
    });
    expect(getInvoice(reissueId).subtotalCents).toBe(29_010);
  });

  test("keeps the deductible on the first invoice's reissue, beside a supplement's invoice", async () => {
    organization.editRecord(OWNER, 'estimate', firstId, { deductibleCents: 5000 });
    repriceFirst(15_000);
    const supplementId = await invoiceFirstAtCurrentPrice();
    const reissueId = await organization.voidAndReissue(OWNER, invoiceId);
    const deductibles = [reissueId, supplementId].map(
      (id) => getInvoice(id).vehicles[0].deductibleCents,
    );
    expect(deductibles).toEqual([5000, null]);
  });

  test('is refused to a technician', async () => {
    await expect(organization.voidAndReissue(TECHNICIAN, invoiceId)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
