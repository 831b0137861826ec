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
