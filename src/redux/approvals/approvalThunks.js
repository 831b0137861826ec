import {
  buildApprovalPayload,
  buildReopenPayload,
} from '@dentwright/domain/approvals/approvals.js';
import { runCommand } from '../records/recordThunks.js';

/**
 * Approves `estimate` as the person saw it, even if a sync has changed the record since.
 *
 * @param {object} [details] `party`, `method`, `approverName` and `signature`.
 */
export function approveEstimate(estimate, details) {
  return runCommand({ type: 'approveEstimate', payload: buildApprovalPayload(estimate, details) });
}

export function reopenEstimate(estimate) {
  return runCommand({ type: 'reopenEstimate', payload: buildReopenPayload(estimate) });
}
