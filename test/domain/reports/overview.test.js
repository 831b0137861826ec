import { getPeriod } from '@dentwright/domain/dates/periods.js';
import { getApprovalRate } from '@dentwright/domain/reports/approvalRate.js';
import { buildReceivables } from '@dentwright/domain/reports/receivables.js';
import { buildRevenueBreakdown } from '@dentwright/domain/reports/revenueBreakdown.js';
import { buildRevenueTimeline } from '@dentwright/domain/reports/revenueTimeline.js';

const JANUARY = getPeriod('month', '2027-01-01');

const INVOICE_ROW = {
  customerId: null,
  customerName: 'Metro Ford',
  status: 'issued',
  issueDate: '2027-01-03',
  dueDate: '2027-01-03',
  totalCents: 400,
};
const PARTLY_PAID_ROW = {
  ...INVOICE_ROW,
  ledger: { check: { type: 'payment', date: '2027-01-04', cents: 200 } },
};

test("a month's weeks start on Monday and are cut to the month", () => {
  const { buckets } = buildRevenueTimeline([PARTLY_PAID_ROW], JANUARY);
  expect(buckets.slice(0, 2)).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-01-03', invoicedCents: 400, collectedCents: 0 },
    { startDate: '2027-01-04', endDate: '2027-01-10', invoicedCents: 0, collectedCents: 200 },
  ]);
});

test('a year is charted by month', () => {
  expect(buildRevenueTimeline([], getPeriod('year', '2027-01-01')).buckets).toHaveLength(12);
});

test("a payment is credited to an invoice's technicians in proportion", () => {
  const portions = [
    { workType: 'route', authorId: 'tess', cents: 100 },
    { workType: 'route', authorId: 'theo', cents: 300 },
  ];
  expect(buildRevenueBreakdown([{ ...PARTLY_PAID_ROW, portions }], JANUARY).byTechnician).toEqual([
    { key: 'theo', invoicedCents: 300, collectedCents: 150 },
    { key: 'tess', invoicedCents: 100, collectedCents: 50 },
  ]);
});

describe('the approval rate', () => {
  function getJanuaryRate(rows) {
    const januaryRows = rows.map((row) => ({ ...row, createdAt: '2027-01-15T12:00:00Z' }));
    return getApprovalRate(januaryRows, JANUARY, 'UTC');
  }

  test('is the approved part of all estimates', () => {
    const rows = [
      { status: 'approved' },
      { status: 'draft' },
      { status: 'draft' },
      { status: 'draft', declined: true },
    ];
    expect(getJanuaryRate(rows)).toEqual({
      totalCount: 4,
      approvedCount: 1,
      waitingCount: 2,
      declinedCount: 1,
      ratePct: 25,
    });
  });

  test('counts an invoiced estimate as approved', () => {
    expect(getJanuaryRate([{ status: 'invoiced' }]).approvedCount).toBe(1);
  });

  test('leaves out a deleted estimate', () => {
    const deletedRow = { status: 'draft', deletedAt: '2027-01-16T00:00:00Z' };
    expect(getJanuaryRate([deletedRow]).totalCount).toBe(0);
  });
});

test.each([
  ['2027-02-01T05:59:00Z', 'America/Chicago', 1],
  ['2027-02-01T06:00:00Z', 'America/Chicago', 0],
  ['2027-01-01T05:59:00Z', 'America/Chicago', 0],
  ['2026-12-31T11:00:00Z', 'Pacific/Auckland', 1],
])('an estimate from %s in %s adds %d to January', (createdAt, timeZone, expectedCount) => {
  expect(getApprovalRate([{ createdAt, status: 'draft' }], JANUARY, timeZone).totalCount).toBe(
    expectedCount,
  );
});

test.each([
  ['2027-01-03', 'Not overdue'],
  ['2027-01-04', '1–30 days overdue'],
  ['2027-02-03', '31–60 days overdue'],
  ['2027-04-04', 'Over 90 days overdue'],
])('on %s, an invoice due on January 3 counts as %s', (today, label) => {
  const { ageRanges } = buildReceivables([PARTLY_PAID_ROW], today);
  expect(ageRanges.filter(({ owedCents }) => owedCents > 0)).toMatchObject([
    { label, owedCents: 200 },
  ]);
});

test("an invoice from before a customer was saved counts toward that customer's debt", () => {
  const rows = [
    { ...INVOICE_ROW, customerId: 'metro' },
    { ...INVOICE_ROW, customerName: 'metro ford' },
  ];
  expect(buildReceivables(rows, '2027-01-08').debtors).toMatchObject([
    { customerId: 'metro', owedCents: 800, overdueDayCount: 5 },
  ]);
});
