import { getInvoiceBalance } from '../invoices/ledger.js';
import { allocateCents } from '../money/allocateCents.js';

/**
 * Returns how much of an invoice's amount before tax is earned (not void or written off) and
 * collected. Payments and write-offs cover that amount and its tax in proportion.
 */
export function getPreTaxTotals(invoice) {
  if (invoice.status === 'void') return { earnedCents: 0, collectedCents: 0 };
  const { paidCents, writtenOffCents } = getInvoiceBalance(invoice);
  const payableCents = Math.max(0, invoice.totalCents - writtenOffCents);
  const appliedCents = Math.min(payableCents, Math.max(0, paidCents));
  const [collectedCents, forgoneCents] = allocateCents(invoice.subtotalCents, [
    appliedCents,
    writtenOffCents,
    payableCents - appliedCents,
  ]);
  return { earnedCents: invoice.subtotalCents - forgoneCents, collectedCents };
}

/**
 * Returns `{earnedCents, collectedCents}` for each of `sharesCents`. They are allocated together
 * with the business's remainder, since rounding each alone could pay out more than was collected.
 */
export function allocateShareTotals(invoice, sharesCents) {
  const { subtotalCents } = invoice;
  const totals = getPreTaxTotals(invoice);
  const businessCents = sharesCents.reduce((rest, cents) => rest - cents, subtotalCents);
  const weights = [...sharesCents, Math.max(0, businessCents)];
  const collectedParts = allocateCents(totals.collectedCents, weights);
  const forgoneParts = allocateCents(
    subtotalCents - totals.earnedCents,
    weights.map((cents, index) => cents - collectedParts[index]),
  );
  return sharesCents.map((cents, index) => ({
    earnedCents: cents - forgoneParts[index],
    collectedCents: collectedParts[index],
  }));
}
