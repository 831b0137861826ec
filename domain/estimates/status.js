import { isOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';

export const STATUS_LABELS = { draft: 'Draft', approved: 'Approved', invoiced: 'Invoiced' };
export const STATUSES = Object.keys(STATUS_LABELS);

export function canEditEstimate(actor, estimate) {
  return isOwner(actor) || estimate.status !== 'invoiced';
}

export function canDeleteEstimate(estimate) {
  return estimate.status === 'draft';
}

export function createReadOnlyError() {
  return new ChangeRefusedError(
    'estimate_invoiced',
    'This estimate is invoiced, so only the account owner can change it',
  );
}
