import { getCustomerNameKey } from '../customers/customerKey.js';
import { countDaysBetween } from '../dates/businessDate.js';
import { getInvoiceBalance } from '../invoices/ledger.js';
import { sumField } from '../money/sumField.js';

const AGE_RANGES = [
  { label: 'Not overdue', maxOverdueDayCount: 0 },
  { label: '1–30 days overdue', maxOverdueDayCount: 30 },
  { label: '31–60 days overdue', maxOverdueDayCount: 60 },
  { label: '61–90 days overdue', maxOverdueDayCount: 90 },
  { label: 'Over 90 days overdue', maxOverdueDayCount: Infinity },
];

/** Invoices that were written under a customer's name before it was saved count as that customer's. */
function groupByCustomer(invoiceRows) {
  const savedRows = invoiceRows.filter(({ customerId }) => customerId);
  const customerIdsByNameKey = new Map(
    savedRows.map((row) => [getCustomerNameKey(row), row.customerId]),
  );
  const groupsByKey = new Map();
  for (const row of invoiceRows) {
    const customerId = row.customerId ?? customerIdsByNameKey.get(getCustomerNameKey(row)) ?? null;
    const key = customerId ?? getCustomerNameKey(row);
    if (!groupsByKey.has(key))
      groupsByKey.set(key, { key, customerId, customerName: row.customerName, rows: [] });
    groupsByKey.get(key).rows.push(row);
  }
  return [...groupsByKey.values()];
}

function summarizeCustomer({ rows, ...customer }, today) {
  const balances = rows.map((row) => ({
    dueDate: row.dueDate,
    cents: getInvoiceBalance(row).balanceCents,
  }));
  const debts = balances
    .filter(({ cents }) => cents > 0)
    .map(({ dueDate, cents }) => ({ cents, overdueDayCount: countDaysBetween(dueDate, today) }));
  const owedCents = sumField(debts, 'cents');
  return {
    ...customer,
    debts,
    owedCents,
    creditCents: owedCents - sumField(balances, 'cents'),
    overdueDayCount: debts.reduce((longest, debt) => Math.max(longest, debt.overdueDayCount), 0),
  };
}

/**
 * Sums what is owed on `today` by age (`ageRanges`) and by customer (`debtors`, largest debt first).
 * Credit is reported beside the debts and not deducted, since it settles no invoice until moved.
 */
export function buildReceivables(invoiceRows, today) {
  const customers = groupByCustomer(invoiceRows).map((group) => summarizeCustomer(group, today));
  const ageRanges = AGE_RANGES.map((range) => ({ ...range, owedCents: 0 }));
  for (const { cents, overdueDayCount } of customers.flatMap(({ debts }) => debts)) {
    ageRanges.find((range) => overdueDayCount <= range.maxOverdueDayCount).owedCents += cents;
  }
  return {
    owedCents: sumField(customers, 'owedCents'),
    creditCents: sumField(customers, 'creditCents'),
    ageRanges,
    debtors: customers
      .filter(({ owedCents }) => owedCents > 0)
      .sort((first, second) => second.owedCents - first.owedCents),
  };
}
