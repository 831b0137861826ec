import { countDaysBetween } from '../dates/businessDate.js';
import { formatCount } from '../text/formatCount.js';
import { getInvoiceBalance, isInvoiceOverdue } from './ledger.js';

// Every function here takes invoices or their index rows, and `today` as a business date.

export const INVOICE_FILTER_LABELS = {
  open: 'Open',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
};

export const getOwedCents = (invoice) => Math.max(0, getInvoiceBalance(invoice).balanceCents);

/** Credit is an overpayment, or a payment that stayed on a void invoice. */
export const getCreditCents = (invoice) => Math.max(0, -getInvoiceBalance(invoice).balanceCents);

export const isInvoiceOpen = (invoice) => getOwedCents(invoice) > 0;

/** @returns {'open' | 'overdue' | 'paid' | 'void'} `paid` includes overpaid and written off. */
export function getInvoiceState(invoice, today) {
  if (invoice.status === 'void') return 'void';
  if (!isInvoiceOpen(invoice)) return 'paid';
  return isInvoiceOverdue(invoice, today) ? 'overdue' : 'open';
}

export function describeInvoiceState(invoice, today) {
  const state = getInvoiceState(invoice, today);
  const { paidCents, writtenOffCents, balanceCents } = getInvoiceBalance(invoice);
  if (state === 'overdue') {
    return `${formatCount(countDaysBetween(invoice.dueDate, today), 'day')} overdue`;
  }
  if (state === 'open' && paidCents > 0) return 'Partly paid';
  if (state === 'paid' && balanceCents < 0) return 'Overpaid';
  if (state === 'paid' && writtenOffCents > 0) return paidCents > 0 ? 'Paid short' : 'Written off';
  return INVOICE_FILTER_LABELS[state];
}

/** `balanceCents` is `owedCents` less `creditCents`. */
export function sumInvoiceBalances(invoices, today) {
  const sums = { owedCents: 0, overdueCents: 0, creditCents: 0 };
  for (const invoice of invoices) {
    const { balanceCents } = getInvoiceBalance(invoice);
    if (balanceCents < 0) sums.creditCents -= balanceCents;
    else sums.owedCents += balanceCents;
    if (isInvoiceOverdue(invoice, today)) sums.overdueCents += balanceCents;
  }
  return { ...sums, balanceCents: sums.owedCents - sums.creditCents };
}

/** Returns `{label, cents}`, in which credit is a positive amount. */
export function describeBalance(balanceCents) {
  return { label: balanceCents < 0 ? 'Credit' : 'Balance due', cents: Math.abs(balanceCents) };
}

/** Returns the `{label, cents}` rows that lead from an invoice's total to its balance. */
export function buildBalanceRows(invoice) {
  const { paidCents, writtenOffCents, balanceCents } = getInvoiceBalance(invoice);
  const deductions = [
    { label: 'Voided', cents: invoice.status === 'void' ? -invoice.totalCents : 0 },
    { label: 'Paid', cents: -paidCents },
    { label: 'Written off', cents: -writtenOffCents },
  ].filter(({ cents }) => cents !== 0);
  return {
    rows: [{ label: 'Total', cents: invoice.totalCents }, ...deductions],
    total: describeBalance(balanceCents),
  };
}

/** True for an invoice that an offline phone issued and the server could not accept. */
export function isVoidedByConflict({ status, voidCause }) {
  return status === 'void' && voidCause !== 'owner';
}
