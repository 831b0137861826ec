import { addDaysToDate } from '../dates/businessDate.js';
import { ALL_TIME } from '../dates/periods.js';
import { getInvoiceOnDate, hasActivityInPeriod } from '../invoices/invoiceOnDate.js';
import { isInvoiceOpen } from '../invoices/invoiceState.js';
import { buildPayStatement, sumPayFigures } from './payStatement.js';
import { getPreTaxTotals } from './shareTotals.js';

function sumInvoicesBeforeTax(invoiceRows, { startDate, endDate }) {
  const openingDate = addDaysToDate(startDate, -1);
  // Most invoices were settled before the period, and add nothing to any figure.
  const relevantRows = invoiceRows.filter(
    (row) =>
      isInvoiceOpen(row) || hasActivityInPeriod(row, { startDate, endDate: ALL_TIME.endDate }),
  );
  return sumPayFigures(
    relevantRows.map((row) => {
      const opening = getPreTaxTotals(getInvoiceOnDate(row, openingDate));
      const closing = getPreTaxTotals(getInvoiceOnDate(row, endDate));
      return {
        earnedCents: closing.earnedCents - opening.earnedCents,
        collectedCents: closing.collectedCents - opening.collectedCents,
        outstandingCents: closing.earnedCents - closing.collectedCents,
      };
    }),
  );
}

function groupByPayeeId(payEntryRows) {
  const rowsByPayeeId = new Map();
  for (const row of payEntryRows) {
    if (!rowsByPayeeId.has(row.payeeId)) rowsByPayeeId.set(row.payeeId, []);
    rowsByPayeeId.get(row.payeeId).push(row);
  }
  return rowsByPayeeId;
}

/**
 * Divides the invoices' amounts before tax (`total`) into a pay statement for each payee and what
 * the `business` keeps.
 */
export function summarizeTeamPay({ invoiceRows, payEntryRows, period }) {
  const statementsByPayeeId = new Map(
    [...groupByPayeeId(payEntryRows)].map(([payeeId, rows]) => [
      payeeId,
      buildPayStatement(rows, period),
    ]),
  );
  const total = sumInvoicesBeforeTax(invoiceRows, period);
  const shared = sumPayFigures([...statementsByPayeeId.values()]);
  const business = {
    earnedCents: total.earnedCents - shared.earnedCents,
    collectedCents: total.collectedCents - shared.collectedCents,
    outstandingCents: total.outstandingCents - shared.outstandingCents,
  };
  return { total, business, statementsByPayeeId };
}
