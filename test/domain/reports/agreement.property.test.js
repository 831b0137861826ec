import { filterByCustomer } from '@dentwright/domain/customers/customerKey.js';
import { ALL_TIME, isDateInPeriod } from '@dentwright/domain/dates/periods.js';
import { getInvoiceOnDate } from '@dentwright/domain/invoices/invoiceOnDate.js';
import { sumInvoiceBalances } from '@dentwright/domain/invoices/invoiceState.js';
import { getInvoiceBalance } from '@dentwright/domain/invoices/ledger.js';
import { buildStatement } from '@dentwright/domain/invoices/statement.js';
import { sumField } from '@dentwright/domain/money/sumField.js';
import { buildPayStatement } from '@dentwright/domain/pay/payStatement.js';
import { summarizeTeamPay } from '@dentwright/domain/pay/teamPay.js';
import { buildReceivables } from '@dentwright/domain/reports/receivables.js';
import { buildRevenueBreakdown } from '@dentwright/domain/reports/revenueBreakdown.js';
import { buildRevenueTimeline } from '@dentwright/domain/reports/revenueTimeline.js';
import fc from 'fast-check';
import { sumCsvCents } from '../../support/reportFixtures.js';
import { createScenarioArbitrary, runScenario } from './randomBusiness.js';
import { CUSTOMER_NAMES, RANDOM_COMMANDS } from './randomCommands.js';

const listRows = (files, content) =>
  files.filter((file) => file.content === content).flatMap(({ rows }) => rows);

const sumRevenue = (items) => ({
  invoicedCents: sumField(items, 'invoicedCents'),
  collectedCents: sumField(items, 'collectedCents'),
});

function listStatements(invoiceRows, period) {
  return CUSTOMER_NAMES.map((customerName) =>
    buildStatement(filterByCustomer(invoiceRows, { customerName }), period),
  );
}

function expectOverviewToAgree({ invoiceRows, receipts }, { period, timeline }) {
  const { byWorkType, byTechnician } = buildRevenueBreakdown(invoiceRows, period);
  const periodReceipts = receipts.filter(({ date }) => isDateInPeriod(date, period));
  expect(timeline.collectedCents).toBe(sumField(periodReceipts, 'cents'));
  expect(timeline).toMatchObject(sumRevenue(byWorkType));
  expect(timeline).toMatchObject(sumRevenue(byTechnician));
}

function expectStatementsToAgree({ invoiceRows }, { period, timeline }) {
  const statements = listStatements(invoiceRows, period);
  expect(timeline).toMatchObject({
    invoicedCents: sumField(statements, 'invoicedCents'),
    collectedCents: sumField(statements, 'paidCents'),
    writtenOffCents: sumField(statements, 'writtenOffCents'),
  });
  for (const row of invoiceRows) {
    expect(
      getInvoiceBalance(getInvoiceOnDate(row, period.endDate)).writtenOffCents,
    ).toBeGreaterThanOrEqual(0);
  }
}

function expectExportsToAgree(
  { months },
  { period, timeline, filesByFormat: { quickbooks, xero } },
) {
  const sumNetCents = (files, ...columns) =>
    sumCsvCents(listRows(files, 'invoices'), ...columns) -
    sumCsvCents(listRows(files, 'voids'), 'Total');
  expect(sumNetCents(quickbooks, '*ItemAmount')).toBe(timeline.invoicedCents);
  expect(sumNetCents(xero, '*UnitAmount', 'TaxAmount')).toBe(timeline.invoicedCents);
  expect(listRows(quickbooks, 'invoices').filter((row) => Number(row['*ItemAmount']) < 0)).toEqual(
    [],
  );

  // A payment with an earlier date is in a later month's export.
  const paymentRows = months
    .flatMap(({ filesByFormat }) => listRows(filesByFormat.payments, 'payments'))
    .filter((row) => row.Date.startsWith(period.startDate.slice(5, 7)));
  expect(sumCsvCents(paymentRows, 'Amount')).toBe(timeline.collectedCents);
  expect(sumCsvCents(paymentRows, 'Written off')).toBe(timeline.writtenOffCents);
}

function expectBalancesToAgree({ invoiceRows, receipts, months }) {
  const { period } = months.at(-1);
  const issuedCents = sumField(
    invoiceRows.filter(({ status }) => status === 'issued'),
    'totalCents',
  );
  const writtenOffCents = sumField(invoiceRows.map(getInvoiceBalance), 'writtenOffCents');
  const expectedCents = issuedCents - sumField(receipts, 'cents') - writtenOffCents;
  const { ageRanges, debtors, creditCents } = buildReceivables(invoiceRows, period.endDate);
  expect(sumInvoiceBalances(invoiceRows, period.endDate).balanceCents).toBe(expectedCents);
  expect(sumField(listStatements(invoiceRows, period), 'closingBalanceCents')).toBe(expectedCents);
  expect(sumField(ageRanges, 'owedCents') - creditCents).toBe(expectedCents);
  expect(sumField(debtors, 'owedCents') - creditCents).toBe(expectedCents);
}

function expectPayStatementsToChain({ payEntryRows, months }) {
  let outstandingCents = 0;
  for (const { period } of months) {
    const statement = buildPayStatement(payEntryRows, period);
    outstandingCents += statement.earnedCents - statement.collectedCents;
    expect(statement.outstandingCents).toBe(outstandingCents);
  }
}

function expectPayToAgreeWithInvoice({ payEntryRows }, invoice) {
  const rows = payEntryRows.filter(({ invoiceId }) => invoiceId === invoice.id);
  const { total, business, statementsByPayeeId } = summarizeTeamPay({
    invoiceRows: [invoice],
    payEntryRows: rows,
    period: ALL_TIME,
  });
  const { paidCents, writtenOffCents, balanceCents } = getInvoiceBalance(invoice);
  const isVoid = invoice.status === 'void';

  for (const { collectedCents, outstandingCents } of [business, ...statementsByPayeeId.values()]) {
    expect(Math.min(collectedCents, outstandingCents)).toBeGreaterThanOrEqual(0);
  }
  if (balanceCents <= 0) expect(total.outstandingCents).toBe(0);
  if (invoice.taxCents === 0)
    expect(total.collectedCents).toBe(isVoid ? 0 : Math.min(paidCents, invoice.totalCents));
  if (writtenOffCents > 0) return;
  expect(total.earnedCents).toBe(isVoid ? 0 : invoice.subtotalCents);
  for (const { payeeId, shareCents } of rows) {
    expect(statementsByPayeeId.get(payeeId).earnedCents).toBe(isVoid ? 0 : shareCents);
  }
}

function expectAllReportsToAgree(business) {
  for (const closedMonth of business.months) {
    const month = {
      ...closedMonth,
      timeline: buildRevenueTimeline(business.invoiceRows, closedMonth.period),
    };
    expectOverviewToAgree(business, month);
    expectStatementsToAgree(business, month);
    expectExportsToAgree(business, month);
  }
  expectBalancesToAgree(business);
  expectPayStatementsToChain(business);
  for (const invoice of business.invoiceRows) expectPayToAgreeWithInvoice(business, invoice);
}

test('invoices, payments, statements, pay, the overview and exports agree to the cent in every month', async () => {
  const appliedCommandNames = new Set();
  const scenarios = createScenarioArbitrary({ taxRatesPct: [0, 6.25, 8.875] });
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const business = await runScenario(scenario);
    expectAllReportsToAgree(business);
    for (const name of business.appliedCommandNames) appliedCommandNames.add(name);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
  expect(appliedCommandNames).toEqual(new Set(Object.keys(RANDOM_COMMANDS)));
});

test("without tax, each month's shares add up to what was invoiced less what was written off", async () => {
  const scenarios = createScenarioArbitrary({ taxRatesPct: [0] });
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { months, invoiceRows, payEntryRows } = await runScenario(scenario);
    for (const { period } of months) {
      const { invoicedCents, writtenOffCents } = buildRevenueTimeline(invoiceRows, period);
      const { business, statementsByPayeeId } = summarizeTeamPay({
        invoiceRows,
        payEntryRows,
        period,
      });
      expect(sumField([business, ...statementsByPayeeId.values()], 'earnedCents')).toBe(
        invoicedCents - writtenOffCents,
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});
