import { canSeeRecord, createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { issueApiNumber } from '../sync/numberSeries.js';
import { applyServerEdit } from '../sync/serverChanges.js';
import { buildEstimatePatch } from './buildEstimatePatch.js';
import { changeEstimateStatus } from './changeEstimateStatus.js';

function isWritable(member, estimate, { body, canCreate }) {
  if (!estimate) return canCreate;
  return canSeeRecord(member, estimate) && (!estimate.deletedAt || 'deletedAt' in body);
}

/** Applies a REST body as the edit and the commands that a phone would send, all or nothing. */
export function saveEstimate(app, member, { estimateId, body, canCreate = false }) {
  return app.records.transact(member.orgId, async (transaction) => {
    const estimate = await transaction.getRecord('estimate', estimateId);
    if (!isWritable(member, estimate, { body, canCreate })) throw createNotFoundError('estimate');

    const patch = await buildEstimatePatch(transaction, member, estimate, body);
    if (!estimate) patch.number = await issueApiNumber(app, transaction, member.orgId);
    if (Object.keys(patch).length > 0) {
      await applyServerEdit(transaction, member, {
        kind: 'estimate',
        id: estimateId,
        patch,
        updatedAt: body.updatedAt,
      });
    }
    if (body.status) {
      const edited = await transaction.getRecord('estimate', estimateId);
      await changeEstimateStatus({ app, transaction, member }, edited, body.status);
    }
  });
}
