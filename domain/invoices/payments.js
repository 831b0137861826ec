import { sumField } from '../money/sumField.js';
import { getOwedCents } from './invoiceState.js';
import { getInvoiceBalance, getReversalId, listLedgerEntries } from './ledger.js';

function isEntryReversed(invoice, entryId) {
  return Boolean(invoice.ledger?.[getReversalId(entryId)]);
}

export function canReverseEntry(invoice, { id, type, cents }) {
  if (isEntryReversed(invoice, id)) return false;
  if (type === 'writeOff') return cents > 0 && getInvoiceBalance(invoice).writtenOffCents > 0;
  return type === 'payment';
}

/**
 * Divides `cents` into the `allocations` of `recordPayment`. `invoices` are settled in their order,
 * and the last one takes any overpayment.
 */
export function allocatePayment(cents, invoices) {
  let remainingCents = cents;
  return invoices.flatMap((invoice, index) => {
    const isLast = index === invoices.length - 1;
    const allocatedCents = isLast
      ? remainingCents
      : Math.min(remainingCents, getOwedCents(invoice));
    remainingCents -= allocatedCents;
    return allocatedCents > 0 ? [{ invoiceId: invoice.id, cents: allocatedCents }] : [];
  });
}

function findLatestReissue(invoiceRows, row) {
  const reissue = row.reissuedAsId && invoiceRows.find(({ id }) => id === row.reissuedAsId);
  return reissue ? findLatestReissue(invoiceRows, reissue) : row;
}

/**
 * Joins the parts of one payment, or returns null if no row holds it. Each of its `allocations` is
 * `{cents, invoice, currentInvoice}`, where `currentInvoice` is `invoice` or its latest reissue.
 */
export function findPayment(invoiceRows, paymentId) {
  const paidRows = invoiceRows.filter((row) => row.ledger?.[paymentId]).reverse();
  if (paidRows.length === 0) return null;
  const { date, method, reference } = paidRows[0].ledger[paymentId];
  const allocations = paidRows.map((invoice) => ({
    cents: invoice.ledger[paymentId].cents,
    invoice,
    currentInvoice: findLatestReissue(invoiceRows, invoice),
  }));
  return {
    date,
    method,
    reference,
    cents: sumField(allocations, 'cents'),
    isReversed: paidRows.some((row) => isEntryReversed(row, paymentId)),
    allocations,
  };
}

/** A payment arrives on a reissue as credit, so its method is only on the invoice it was made on. */
function listEntriesWithReplaced(invoice, invoiceRows) {
  return invoiceRows
    .filter((row) => row.reissuedAsId === invoice.id)
    .flatMap((row) => listEntriesWithReplaced(row, invoiceRows))
    .concat(listLedgerEntries(invoice));
}

/** Divides the balance of a claim into `{insurerCents, customerCents}`. Null for other invoices. */
export function getOutstandingClaimShares(invoice, invoiceRows) {
  const claims = invoice.vehicles.filter(
    ({ insurerName, claimNumber, deductibleCents }) =>
      insurerName || claimNumber || deductibleCents != null,
  );
  if (claims.length === 0) return null;
  const insuredCents = claims.reduce(
    (sum, { cents, taxCents, deductibleCents }) =>
      sum + Math.max(0, cents + taxCents - (deductibleCents ?? 0)),
    0,
  );
  const customerEntries = listEntriesWithReplaced(invoice, invoiceRows).filter(
    ({ method }) => method && method !== 'insurer',
  );
  const customerUnpaidCents =
    invoice.totalCents - insuredCents - sumField(customerEntries, 'cents');
  const owedCents = getOwedCents(invoice);
  const customerCents = Math.min(owedCents, Math.max(0, customerUnpaidCents));
  return { insurerCents: owedCents - customerCents, customerCents };
}
