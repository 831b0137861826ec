import { listItems } from '../sync/patch.js';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
  transfer: 'Transfer',
  insurer: 'Insurer',
};

export const PAYMENT_METHODS = Object.keys(PAYMENT_METHOD_LABELS);

/**
 * Lists the ledger of an invoice or of its index row, in the order recorded. Each entry is
 * `{id, type, date, cents}`, and positive `cents` lower the balance:
 * - payment: `method`, `reference`. One payment has the same id on every invoice that it covers.
 * - reversal (negative): `reversedId`, `method`, `reference`, `reason`
 * - writeOff (negative when undone, then with `reversedId`): `reason`
 * - transfer (credit moved in, or out when negative): `otherInvoiceId`, `otherInvoiceNumber`
 */
export function listLedgerEntries(invoice) {
  return listItems(invoice.ledger).sort((first, second) => first.sequence - second.sequence);
}

/** The id derives from the reversed entry's, so that two phones reverse it only once. */
export function getReversalId(entryId) {
  return `${entryId}:reversed`;
}

/** `balanceCents` is negative for an overpayment, and for credit left on a void invoice. */
export function getInvoiceBalance(invoice) {
  let paidCents = 0;
  let writtenOffCents = 0;
  for (const { type, cents } of Object.values(invoice.ledger ?? {})) {
    if (type === 'writeOff') writtenOffCents += cents;
    else paidCents += cents;
  }
  const owedCents = invoice.status === 'void' ? 0 : invoice.totalCents;
  return { paidCents, writtenOffCents, balanceCents: owedCents - paidCents - writtenOffCents };
}

export function isInvoiceOverdue(invoice, today) {
  return invoice.dueDate < today && getInvoiceBalance(invoice).balanceCents > 0;
}
