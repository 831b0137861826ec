import { addDaysToDate } from '../dates/businessDate.js';
import { getInvoiceOnDate } from '../invoices/invoiceOnDate.js';
import { buildPayStatement, sumPayFigures } from './payStatement.js';
import { getPreTaxTotals } from './shareTotals.js';

function sumInvoicesBeforeTax(invoiceRows, { startDate, endDate }) {
  const openingDate = addDaysToDate(startDate, -1);
  return sumPayFigures(
    invoiceRows.map((row) => {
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
