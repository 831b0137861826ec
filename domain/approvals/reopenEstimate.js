import { z } from 'zod';
import { buildHistoryPatch } from '../estimates/history.js';
import { updateEstimateStatus } from '../estimates/updateEstimateStatus.js';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { idSchema } from '../validation/fieldSchemas.js';
import { getLatestApproval, listActiveApprovals } from './approvals.js';

export const reopenPayloadSchema = z.strictObject({
  estimateId: idSchema,
  approvalId: idSchema.nullable(),
});

/** Moves an estimate back to draft. `approvalId` is the latest approval that the owner saw. */
export async function reopenEstimate(context, { estimateId, approvalId }) {
  const estimate = await context.getVisibleRecord('estimate', estimateId);
  assertOwner(context.actor, 'move an estimate back to draft');
  if (estimate.status === 'draft') return;
  if (estimate.status === 'invoiced') {
    throw new ChangeRefusedError(
      'estimate_invoiced',
      'This estimate is invoiced. Void its invoice first.',
    );
  }
  if (getLatestApproval(estimate)?.id !== approvalId) {
    throw new ChangeRefusedError(
      'approval_changed',
      'This estimate was approved again in the meantime',
    );
  }
  const withdrawals = listActiveApprovals(estimate).map(({ id }) => [
    id,
    { withdrawnAt: context.timestamp },
  ]);
  const reopened = context.patchRecord('estimate', estimateId, {
    approvals: Object.fromEntries(withdrawals),
    history: buildHistoryPatch(context, estimate, 'reopened'),
  });
  updateEstimateStatus(context, reopened);
}

export const reopenEstimateCommand = {
  payloadSchema: reopenPayloadSchema,
  execute: reopenEstimate,
};
