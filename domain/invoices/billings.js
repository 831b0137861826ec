import { getLatestApproval } from '../approvals/approvals.js';
import { listItems } from '../sync/patch.js';
import { sumField } from './ledger.js';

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

/** Returns the approved amount, tax included, that no invoice bills. Negative means overbilled. */
export function getUnbilledCents(estimate) {
  const approval = getLatestApproval(estimate);
  if (!approval) return 0;
  return approval.priced.totalCents + approval.priced.taxCents - getBilledCents(estimate);
}
