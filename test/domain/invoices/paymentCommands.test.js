import { listHistory } from '@dentwright/domain/estimates/history.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import {
  buildPricePatch,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
  TODAY,
} from '../../support/memoryOrganization.js';

let organization;
let estimateId;
let invoiceId;

beforeEach(async () => {
  organization = createMemoryOrganization();
  estimateId = organization.createEstimate(TECHNICIAN, buildPricePatch(10_000));
  invoiceId = await organization.issueInvoice(TECHNICIAN, [estimateId]);
});

const getBalance = (id = invoiceId) => getInvoiceBalance(organization.getRecord('invoice', id));
const listBalanceCents = (...ids) => ids.map((id) => getBalance(id).balanceCents);
const recordPayment = (cents) => organization.recordPayment(TECHNICIAN, { [invoiceId]: cents });

function reverseEntry(entryId, actor = OWNER) {
  return organization.reversePayment(actor, { entryId, invoiceIds: [invoiceId] });
}

const writeOffBalance = (cents) => organization.writeOffBalance(OWNER, { invoiceId, cents });

function issueOtherInvoice(fields) {
  const otherId = organization.createEstimate(TECHNICIAN, { ...buildPricePatch(5000), ...fields });
  return organization.issueInvoice(TECHNICIAN, [otherId]);
}

function transferCredit(toInvoiceId, cents) {
  return organization.runCommand(OWNER, 'transferCredit', {
    fromInvoiceId: invoiceId,
    toInvoiceId,
    cents,
    date: TODAY,
  });
}

test('two payments of the full amount both count and show an overpayment', async () => {
  await recordPayment(10_000);
  await recordPayment(10_000);
  expect(getBalance()).toMatchObject({ paidCents: 20_000, balanceCents: -10_000 });
});

test('one check covers several invoices', async () => {
  const otherId = await issueOtherInvoice();
  await organization.recordPayment(TECHNICIAN, { [invoiceId]: 10_000, [otherId]: 2000 });
  expect(listBalanceCents(invoiceId, otherId)).toEqual([0, 3000]);
});

test("the last payment puts Paid in the estimate's history", async () => {
  await recordPayment(4000);
  await recordPayment(6000);
  const history = listHistory(organization.getRecord('estimate', estimateId));
  expect(history.map(({ type }) => type)).toEqual(['created', 'approved', 'invoiced', 'paid']);
});

test('a payment that two phones reverse is reversed once', async () => {
  const paymentId = await recordPayment(4000);
  await reverseEntry(paymentId);
  await reverseEntry(paymentId);
  expect(getBalance().balanceCents).toBe(10_000);
});

test('a technician cannot reverse a payment', async () => {
  await expect(reverseEntry(await recordPayment(4000), TECHNICIAN)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a write-off cannot exceed the balance', async () => {
  await recordPayment(9000);
  await expect(writeOffBalance(1001)).rejects.toMatchObject({ code: 'exceeds_balance' });
});

test('a payment after a write-off undoes the write-off', async () => {
  await writeOffBalance(10_000);
  await recordPayment(4000);
  expect(getBalance()).toEqual({ paidCents: 4000, writtenOffCents: 6000, balanceCents: 0 });
});

test('a payment moves to the reissue', async () => {
  await recordPayment(4000);
  const reissueId = await organization.voidAndReissue(OWNER, invoiceId);
  expect(listBalanceCents(invoiceId, reissueId)).toEqual([0, 6000]);
});

test('a payment that arrives after the reissue follows it', async () => {
  const reissueId = await organization.voidAndReissue(OWNER, invoiceId);
  await recordPayment(4000);
  expect(listBalanceCents(invoiceId, reissueId)).toEqual([0, 6000]);
});

test('reversing a payment that had moved takes it off the reissue', async () => {
  const paymentId = await recordPayment(4000);
  const reissueId = await organization.voidAndReissue(OWNER, invoiceId);
  await reverseEntry(paymentId);
  expect(listBalanceCents(invoiceId, reissueId)).toEqual([0, 10_000]);
});

test('a payment stays as credit until the reopened car is invoiced again', async () => {
  await recordPayment(4000);
  await organization.voidAndReissue(OWNER, invoiceId, { reopenEstimateId: estimateId });
  expect(getBalance().balanceCents).toBe(-4000);
  const reissueId = await organization.issueInvoice(TECHNICIAN, [estimateId]);
  expect(listBalanceCents(invoiceId, reissueId)).toEqual([0, 6000]);
});

test("an overpayment can move to the customer's other invoice", async () => {
  const otherId = await issueOtherInvoice();
  await recordPayment(12_000);
  await transferCredit(otherId, 2000);
  expect(listBalanceCents(invoiceId, otherId)).toEqual([0, 3000]);
});

test('credit cannot move to another customer', async () => {
  const otherId = await issueOtherInvoice({ customerName: 'Another customer' });
  await recordPayment(12_000);
  await expect(transferCredit(otherId, 2000)).rejects.toMatchObject({ code: 'invalid_target' });
});

test("a technician's invoice takes no credit from a void invoice that spans authors", async () => {
  const ownId = organization.createEstimate(TECHNICIAN, buildPricePatch(10_000));
  const otherId = organization.createEstimate(OWNER, buildPricePatch(70_000));
  const sharedId = await organization.issueInvoice(OWNER, [ownId, otherId]);
  await organization.recordPayment(OWNER, { [sharedId]: 80_000 });
  await organization.voidInvoice(OWNER, { invoiceId: sharedId });

  const ownInvoiceId = await organization.issueInvoice(TECHNICIAN, [ownId]);

  expect(listBalanceCents(sharedId, ownInvoiceId)).toEqual([-80_000, 10_000]);
});
