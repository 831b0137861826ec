import { isDateInPeriod } from '../dates/periods.js';

export function hasActivityInPeriod({ issueDate, status, voidDate, ledger = {} }, period) {
  return (
    isDateInPeriod(issueDate, period) ||
    (status === 'void' && isDateInPeriod(voidDate, period)) ||
    Object.values(ledger).some(({ date }) => isDateInPeriod(date, period))
  );
}

/** Returns an invoice's index row as it stood at the end of `date`. Before its issue it owes nothing. */
export function getInvoiceOnDate(invoice, date) {
  const isVoided = invoice.status === 'void' && invoice.voidDate <= date;
  const entries = Object.entries(invoice.ledger ?? {}).filter(([, entry]) => entry.date <= date);
  return {
    ...invoice,
    status: isVoided || invoice.issueDate > date ? 'void' : 'issued',
    ledger: Object.fromEntries(entries),
  };
}
