import { ALL_TIME, getPeriod } from '@dentwright/domain/dates/periods.js';
import { summarizeTeamPay } from '@dentwright/domain/pay/teamPay.js';
import {
  buildPricePatch,
  COLLEAGUE,
  createMemoryOrganization,
  OWNER,
  TECHNICIAN,
  TODAY,
} from '../../support/memoryOrganization.js';

const JANUARY = getPeriod('month', TODAY);
const FEBRUARY = getPeriod('month', '2027-02-01');

let organization;

beforeEach(() => {
  organization = createMemoryOrganization();
  setPayPct(TECHNICIAN, 50);
});

function setPayPct({ userId }, payPct) {
  organization.editRecord(OWNER, 'payPlan', userId, { payPct });
}

const createJob = () => organization.createEstimate(TECHNICIAN, buildPricePatch(10_000));
const invoiceJobs = (estimateIds = [createJob()]) => organization.issueInvoice(OWNER, estimateIds);

function correctPay(invoiceId, { userId }, shareCents) {
  const date = FEBRUARY.startDate;
  return organization.correctPay(OWNER, { invoiceId, payeeId: userId, shareCents, date });
}

function summarizePay(period) {
  return summarizeTeamPay({
    invoiceRows: organization.listIndexRows('invoice'),
    payEntryRows: organization.listIndexRows('payEntry'),
    period,
  });
}

const getStatement = (period, { userId } = TECHNICIAN) =>
  summarizePay(period).statementsByPayeeId.get(userId);

test('an unpaid share stays on later statements as outstanding', async () => {
  await invoiceJobs();
  expect(getStatement(FEBRUARY)).toMatchObject({
    openingCents: 5000,
    earnedCents: 0,
    lines: [{ outstandingCents: 5000 }],
  });
});

test('a collected share is not on later statements', async () => {
  await organization.recordPayment(OWNER, { [await invoiceJobs()]: 10_000 });
  expect(getStatement(FEBRUARY).lines).toEqual([]);
});

test('a correction leaves the period of the invoice as it was', async () => {
  await correctPay(await invoiceJobs(), TECHNICIAN, 7000);
  expect([JANUARY, FEBRUARY].map((period) => getStatement(period).earnedCents)).toEqual([
    5000, 2000,
  ]);
});

test('the business pays for a correction in the period of the correction', async () => {
  await correctPay(await invoiceJobs(), TECHNICIAN, 7000);
  expect(summarizePay(FEBRUARY).business.earnedCents).toBe(-2000);
});

test('a share that a correction adds names its vehicle', async () => {
  await correctPay(await invoiceJobs(), COLLEAGUE, 1000);
  expect(getStatement(FEBRUARY, COLLEAGUE).lines[0].row.firstVehicleName).toBe('2021 Honda Accord');
});

test('two halves of an odd payment add up to that payment', async () => {
  const estimateId = createJob();
  const shares = [TECHNICIAN, COLLEAGUE].map(({ userId }) => ({ userId, pct: 50 }));
  for (const share of shares) setPayPct(share, 100);
  organization.editRecord(OWNER, 'paySplit', estimateId, { shares });
  await organization.recordPayment(OWNER, { [await invoiceJobs([estimateId])]: 333 });
  expect(shares.map((share) => getStatement(JANUARY, share).collectedCents)).toEqual([167, 166]);
});

test('a reissue keeps the rate at which its vehicles were first invoiced', async () => {
  const estimateIds = [createJob(), createJob()];
  const invoiceId = await invoiceJobs(estimateIds);
  setPayPct(TECHNICIAN, 10);
  await organization.voidAndReissue(OWNER, invoiceId, { reopenEstimateId: estimateIds[0] });
  expect(getStatement(ALL_TIME).earnedCents).toBe(5000);
});

test('a reissue of the same vehicles keeps a correction', async () => {
  const invoiceId = await invoiceJobs();
  await correctPay(invoiceId, TECHNICIAN, 7000);
  await organization.voidAndReissue(OWNER, invoiceId);
  expect(getStatement(ALL_TIME).earnedCents).toBe(7000);
});

test('a payment dated before a write-off undoes it in the period of the write-off', async () => {
  const invoiceId = await invoiceJobs();
  await organization.writeOffBalance(OWNER, { invoiceId, cents: 10_000, date: FEBRUARY.startDate });
  await organization.recordPayment(OWNER, { [invoiceId]: 10_000 }, JANUARY.endDate);
  expect([JANUARY, FEBRUARY].map((period) => getStatement(period).earnedCents)).toEqual([5000, 0]);
});
