import { getLatestApproval } from '../approvals/approvals.js';
import { sumField } from '../money/sumField.js';
import { getTotalWithTaxCents } from '../pricing/totalWithTax.js';
import { listItems } from '../sync/patch.js';

/**
 * Lists the invoices that bill an estimate and are not void, oldest first. Each is
 * `{id, number, approvalId, cents, taxCents, isSupplement}`, where `id` is the invoice's.
 */
export function listActiveBillings(estimate) {
  return listItems(estimate.billings)
    .filter((billing) => !billing.voided)
    .sort((first, second) => first.sequence - second.sequence);
}

/** Returns what the invoices in force bill for an estimate, tax included. */
export function getBilledCents(estimate) {
  const billings = listActiveBillings(estimate);
  return sumField(billings, 'cents') + sumField(billings, 'taxCents');
}

/** Returns the `{totalCents, taxCents}` of `priced` that the invoices in force do not bill. */
export function subtractBillings(estimate, priced) {
  const billings = listActiveBillings(estimate);
  return {
    totalCents: priced.totalCents - sumField(billings, 'cents'),
    taxCents: priced.taxCents - sumField(billings, 'taxCents'),
  };
}

/** Returns what a further invoice of an invoiced estimate would bill before tax, or null if none can. */
export function findRemainderCents(estimate) {
  const approval = estimate.status === 'invoiced' && getLatestApproval(estimate);
  if (!approval) return null;
  const { totalCents, taxCents } = subtractBillings(estimate, approval.priced);
  return totalCents >= 0 && taxCents >= 0 && totalCents + taxCents > 0 ? totalCents : null;
}

/** Returns the approved amount, tax included, that no invoice bills. Negative means overbilled. */
export function getUnbilledCents(estimate) {
  const approval = getLatestApproval(estimate);
  if (!approval) return 0;
  return getTotalWithTaxCents(approval.priced) - getBilledCents(estimate);
}
