import { sumField } from '@dentwright/domain/money/sumField.js';
import { getPayEntryId, HOST_PAYEE_ID } from '@dentwright/domain/pay/payKinds.js';
import { listItems } from '@dentwright/domain/sync/patch.js';
import {
  buildPricePatch,
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
} from '../../support/memoryOrganization.js';

const NEXT_MONTH = '2027-02-03';

let organization;
let estimateId;
let invoiceId;

beforeEach(async () => {
  organization = createMemoryOrganization();
  estimateId = organization.createEstimate(TECHNICIAN, {
    ...buildPricePatch(100_000),
    taxRatePct: 10,
  });
  organization.editRecord(OWNER, 'payPlan', TECHNICIAN.userId, { payPct: 50 });
  organization.editRecord(OWNER, 'payPlan', COLLEAGUE.userId, { payPct: 40 });
  const shares = [
    { userId: TECHNICIAN.userId, pct: 75 },
    { userId: COLLEAGUE.userId, pct: 25 },
  ];
  organization.editRecord(OWNER, 'paySplit', estimateId, { shares, hostCutPct: 20 });
  invoiceId = await organization.issueInvoice(TECHNICIAN, [estimateId]);
});

const getPayEntry = (payeeId = TECHNICIAN.userId) =>
  organization.getRecord('payEntry', getPayEntryId(invoiceId, payeeId));

function sumPostings(isIncluded = () => true) {
  const postings = listItems(getPayEntry().postings).filter(isIncluded);
  return {
    earnedCents: sumField(postings, 'earnedCents'),
    collectedCents: sumField(postings, 'collectedCents'),
  };
}

function correctPay(shareCents, actor = OWNER) {
  const payeeId = TECHNICIAN.userId;
  return organization.correctPay(actor, { invoiceId, payeeId, shareCents, date: NEXT_MONTH });
}

test('the host cut comes off the top, then the split, then each rate, all before tax', () => {
  const payeeIds = [HOST_PAYEE_ID, TECHNICIAN.userId, COLLEAGUE.userId];
  expect(payeeIds.map((payeeId) => getPayEntry(payeeId).shareCents)).toEqual([
    20_000, 30_000, 8000,
  ]);
});

test('a later change of rate leaves the share as it was invoiced', async () => {
  organization.editRecord(OWNER, 'payPlan', TECHNICIAN.userId, { payPct: 10 });
  await organization.recordPayment(OWNER, { [invoiceId]: 110_000 });
  expect(sumPostings()).toEqual({ earnedCents: 30_000, collectedCents: 30_000 });
});

test("a colleague's entry does not name the customer", () => {
  expect(JSON.stringify(getPayEntry(COLLEAGUE.userId))).not.toContain('Retail customer');
});

test('a part payment collects the same part of the share', async () => {
  await organization.recordPayment(OWNER, { [invoiceId]: 55_000 });
  expect(sumPostings().collectedCents).toBe(15_000);
});

test('an overpayment collects no more than the share', async () => {
  await organization.recordPayment(OWNER, { [invoiceId]: 500_000 });
  expect(sumPostings().collectedCents).toBe(30_000);
});

test('a write-off leaves nothing outstanding', async () => {
  await organization.recordPayment(OWNER, { [invoiceId]: 99_000 });
  await organization.writeOffBalance(OWNER, { invoiceId, cents: 11_000 });
  expect(sumPostings()).toEqual({ earnedCents: 27_000, collectedCents: 27_000 });
});

test('a void takes the share back in the period of the void', async () => {
  await organization.voidAndReissue(OWNER, invoiceId, {
    reopenEstimateId: estimateId,
    date: NEXT_MONTH,
  });
  expect(sumPostings(({ date }) => date === NEXT_MONTH).earnedCents).toBe(-30_000);
});

test('a correction posts the difference in the current period', async () => {
  await correctPay(35_000);
  expect(sumPostings(({ date }) => date === NEXT_MONTH).earnedCents).toBe(5000);
});

test('a correction cannot share out more than the invoice', async () => {
  await expect(correctPay(72_001)).rejects.toMatchObject({ code: 'exceeds_subtotal' });
});

test('a technician cannot correct a share', async () => {
  await expect(correctPay(35_000, TECHNICIAN)).rejects.toMatchObject({ code: 'forbidden' });
});
