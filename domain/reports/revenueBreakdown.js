import { addDaysToDate } from '../dates/businessDate.js';
import { getInvoiceOnDate, hasActivityInPeriod } from '../invoices/invoiceOnDate.js';
import { getInvoiceBalance } from '../invoices/ledger.js';
import { allocateCents } from '../money/allocateCents.js';

/** Running totals are allocated, not each payment, so a paid invoice collects every portion exactly. */
function listPortionsOnDate(row, date) {
  const invoice = getInvoiceOnDate(row, date);
  const weights = row.portions.map(({ cents }) => cents);
  const collectedParts = allocateCents(getInvoiceBalance(invoice).paidCents, weights);
  return weights.map((cents, index) => ({
    invoicedCents: invoice.status === 'void' ? 0 : cents,
    collectedCents: collectedParts[index],
  }));
}

function listPortionChanges(row, openingDate, closingDate) {
  const opening = listPortionsOnDate(row, openingDate);
  const closing = listPortionsOnDate(row, closingDate);
  return row.portions.map(({ workType, authorId }, index) => ({
    workType,
    authorId,
    invoicedCents: closing[index].invoicedCents - opening[index].invoicedCents,
    collectedCents: closing[index].collectedCents - opening[index].collectedCents,
  }));
}

function sumByField(changes, fieldName) {
  const groupsByKey = new Map();
  for (const change of changes) {
    const key = change[fieldName];
    if (!groupsByKey.has(key)) groupsByKey.set(key, { key, invoicedCents: 0, collectedCents: 0 });
    const group = groupsByKey.get(key);
    group.invoicedCents += change.invoicedCents;
    group.collectedCents += change.collectedCents;
  }
  return [...groupsByKey.values()]
    .filter(({ invoicedCents, collectedCents }) => invoicedCents !== 0 || collectedCents !== 0)
    .sort((first, second) => second.invoicedCents - first.invoicedCents);
}

/**
 * Divides what was invoiced and collected in `period` by work type and by the estimates' author.
 * Each list holds `{key, invoicedCents, collectedCents}`, largest first.
 */
export function buildRevenueBreakdown(invoiceRows, period) {
  const openingDate = addDaysToDate(period.startDate, -1);
  const changes = invoiceRows
    .filter((row) => hasActivityInPeriod(row, period))
    .flatMap((row) => listPortionChanges(row, openingDate, period.endDate));
  return {
    byWorkType: sumByField(changes, 'workType'),
    byTechnician: sumByField(changes, 'authorId'),
  };
}
