import { listActiveApprovals } from '../approvals/approvals.js';
import { listActiveBillings } from '../invoices/billings.js';

function deriveStatus(estimate) {
  if (listActiveBillings(estimate).length > 0) return 'invoiced';
  return listActiveApprovals(estimate).length > 0 ? 'approved' : 'draft';
}

/**
 * A command calls this after patching the approvals or billings of `estimate`. The status is not one
 * of the kind's `deriveFields`, since the next change of a batch reads it before those are computed.
 */
export function updateEstimateStatus(context, estimate) {
  const status = deriveStatus(estimate);
  if (status !== estimate.status) context.patchRecord('estimate', estimate.id, { status });
  // Only a draft can be deleted or declined.
  const hasDraftState = estimate.status === 'draft' || estimate.deletedAt || estimate.declined;
  if (status !== 'draft' && hasDraftState) {
    context.patchRecord('estimate', estimate.id, { deletedAt: null, declined: false });
  }
}
