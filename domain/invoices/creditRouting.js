import { sumField } from '../money/sumField.js';
import { getInvoiceBalance, listLedgerEntries } from './ledger.js';
import { moveCredit } from './ledgerWrites.js';

/** Moves a payment that reached a void invoice late on to the invoice that replaced it. */
export async function forwardCreditToReissue(context, invoiceId, date) {
  const invoice = await context.findRecord('invoice', invoiceId);
  const reissue =
    invoice.reissuedAsId && (await context.findRecord('invoice', invoice.reissuedAsId));
  const cents = getInvoiceBalance(invoice).paidCents;
  if (!reissue || cents <= 0) return;
  await moveCredit(context, { fromInvoiceId: invoiceId, toInvoiceId: reissue.id, cents, date });
  await forwardCreditToReissue(context, reissue.id, date);
}

/** Finds an invoice that has received more credit from `invoice` than it has given back. */
function findCreditHolder(invoice) {
  const transfers = listLedgerEntries(invoice)
    .filter(({ type }) => type === 'transfer')
    .reverse();
  return transfers
    .map(({ otherInvoiceId }) => ({
      invoiceId: otherInvoiceId,
      heldCents: -sumField(
        transfers.filter((entry) => entry.otherInvoiceId === otherInvoiceId),
        'cents',
      ),
    }))
    .find(({ heldCents }) => heldCents > 0);
}

/** Takes back credit that had moved to other invoices before its payment was reversed. */
export async function recallMovedCredit(context, invoiceId, date) {
  const invoice = await context.findRecord('invoice', invoiceId);
  const shortfallCents = -getInvoiceBalance(invoice).paidCents;
  const holder = shortfallCents > 0 && findCreditHolder(invoice);
  if (!holder) return;
  await context.getVisibleRecord('invoice', holder.invoiceId);
  const cents = Math.min(shortfallCents, holder.heldCents);
  await moveCredit(context, {
    fromInvoiceId: holder.invoiceId,
    toInvoiceId: invoiceId,
    cents,
    date,
  });
  await recallMovedCredit(context, holder.invoiceId, date);
  await recallMovedCredit(context, invoiceId, date);
}
