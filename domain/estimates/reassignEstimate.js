import { z } from 'zod';
import { assertOwner } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { idSchema } from '../validation/fieldSchemas.js';
import { buildHistoryPatch } from './history.js';

async function reassignEstimate(context, { estimateId, authorId }) {
  const estimate = await context.getVisibleRecord('estimate', estimateId);
  assertOwner(context.actor, 'hand an estimate to another member');
  const member = await context.findRecord('member', authorId);
  if (member?.status !== 'active') {
    throw new ChangeRefusedError('member_inactive', 'That person is no longer on the team');
  }
  if (estimate.authorId === authorId) return;
  context.patchRecord('estimate', estimateId, {
    authorId,
    history: buildHistoryPatch(context, estimate, 'reassigned', { assigneeId: authorId }),
  });
}

export const reassignEstimateCommand = {
  payloadSchema: z.strictObject({ estimateId: idSchema, authorId: idSchema }),
  execute: reassignEstimate,
};
