import { z } from 'zod';
import { buildHistoryPatch } from '../estimates/history.js';
import { canEditEstimate, createReadOnlyError } from '../estimates/status.js';
import { updateEstimateStatus } from '../estimates/updateEstimateStatus.js';
import { priceEstimate } from '../pricing/priceEstimate.js';
import { businessFieldSchemas } from '../settings/settingsKind.js';
import { SERVER_ACTOR } from '../sync/audience.js';
import { ChangeRefusedError } from '../sync/ChangeRefusedError.js';
import { idSchema, nameSchema } from '../validation/fieldSchemas.js';
import { MAX_SIGNATURE_PATH_LENGTH } from '../validation/limits.js';
import { approvalInputsSchema } from './approvalInputs.js';
import { getLatestApproval, isSamePrice } from './approvals.js';
import { partySchema } from './approver.js';

const signatureSchema = z.strictObject({
  path: z
    .string()
    .max(MAX_SIGNATURE_PATH_LENGTH, 'This signature is too detailed. Clear it and sign again.')
    .regex(/^[MLQTCZ\d\s,.-]+$/i, 'Not an SVG path'),
  width: z.number().positive().max(10_000),
  height: z.number().positive().max(10_000),
});

export const approvalPayloadSchema = z
  .strictObject({
    estimateId: idSchema,
    previousApprovalId: idSchema.nullable(),
    inputs: approvalInputsSchema,
    party: partySchema,
    method: z.enum(['marked', 'signature', 'link']),
    approverName: nameSchema.optional(),
    signature: signatureSchema.optional(),
    terms: businessFieldSchemas.terms.optional(),
  })
  .refine(({ method, signature }) => (method === 'signature') === Boolean(signature), {
    path: ['signature'],
    message: 'Give a signature when, and only when, the method is signature',
  });

export async function priceInputs(context, inputs) {
  const { priceListVersionId } = inputs;
  const version =
    priceListVersionId && (await context.findRecord('priceListVersion', priceListVersionId));
  return priceEstimate(inputs, version?.prices);
}

async function assertApprovable(context, estimate, { method, priced, isSupplement }) {
  if (method === 'link' && context.actor.userId !== SERVER_ACTOR.userId) {
    throw new ChangeRefusedError('forbidden', 'Only the person with the link can approve by link');
  }
  if (priced.unpricedCount > 0) {
    throw new ChangeRefusedError(
      'needs_price',
      'Some damage needs a price. Price it or leave it out.',
    );
  }
  // A technician may record the approval of a supplement that is already on an invoiced estimate,
  // but may not bring in another price that way.
  if (isSupplement && !canEditEstimate(context.actor, estimate)) {
    if (!isSamePrice(priced, await priceInputs(context, estimate))) throw createReadOnlyError();
  }
}

/**
 * Freezes `payload.inputs` with the lines recomputed from them. The approval's id is the change's.
 *
 * @param {boolean} [options.isBilled] The same command invoices this approval, so it must be in force.
 */
export async function approveEstimate(context, payload, { isBilled = false } = {}) {
  const { estimateId, previousApprovalId, ...approval } = payload;
  const { actor, changeId, timestamp } = context;
  const estimate = await context.getVisibleRecord('estimate', estimateId);
  if (estimate.approvals?.[changeId]) return;

  const priced = await priceInputs(context, approval.inputs);
  const latest = getLatestApproval(estimate);
  const isNewPrice = Boolean(latest) && !isSamePrice(latest.priced, priced);
  // An offline approval of an older price stays on record, but does not displace a later one.
  const isSuperseded =
    isNewPrice && !isBilled && latest.id !== previousApprovalId && timestamp < latest.approvedAt;
  const isSupplement = isNewPrice && !isSuperseded;
  await assertApprovable(context, estimate, { method: approval.method, priced, isSupplement });

  const supplementNumber = (latest?.supplementNumber ?? 0) + (isSupplement ? 1 : 0);
  const approved = context.patchRecord('estimate', estimateId, {
    approvals: {
      [changeId]: {
        ...approval,
        priced,
        supplementNumber,
        sequence: Object.keys(estimate.approvals ?? {}).length + 1,
        approvedAt: timestamp,
        userId: actor.userId,
        ...(isSuperseded ? { withdrawnAt: latest.approvedAt } : {}),
      },
    },
    history: buildHistoryPatch(context, estimate, isSupplement ? 'supplemented' : 'approved', {
      approvalId: changeId,
      supplementNumber,
      cents: priced.totalCents,
    }),
  });
  updateEstimateStatus(context, approved);
}

export const approveEstimateCommand = {
  payloadSchema: approvalPayloadSchema,
  execute: approveEstimate,
};
