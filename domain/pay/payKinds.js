import { z } from 'zod';
import { createOwnerPatchResolver, OWNER_AUDIENCE } from '../sync/audience.js';
import { pickFields } from '../sync/pickFields.js';
import { createPatchSchema, idSchema, percentSchema } from '../validation/fieldSchemas.js';
import { sumSplitPct } from './divideJob.js';

/** The payee of the host shop's cut. Every other payee is a user id. */
export const HOST_PAYEE_ID = 'host';
export const MAX_TECHNICIANS_PER_JOB = 20;

const PAY_ENTRY_INDEX_FIELDS = [
  'id',
  'createdAt',
  'payeeId',
  'invoiceId',
  'invoiceNumber',
  'invoiceDate',
  'shareCents',
  'postings',
];

export function getPayEntryId(invoiceId, payeeId) {
  return `${invoiceId}:${payeeId}`;
}

export const paySharesSchema = z
  .array(z.strictObject({ userId: idSchema.max(50), pct: percentSchema }))
  .max(MAX_TECHNICIANS_PER_JOB, `Split a job between ${MAX_TECHNICIANS_PER_JOB} people at most`)
  .refine((shares) => sumSplitPct(shares) === 100, 'The split must add up to 100%')
  .refine(
    (shares) => new Set(shares.map(({ userId }) => userId)).size === shares.length,
    'List each person only once',
  );

/** A member's percent of their part of each job. The record's id is the member's user id. */
export const payPlanKind = {
  label: 'pay rate',
  resident: true,
  getAudience: (payPlan) => payPlan.id,
  editSchema: z.strictObject({ payPct: percentSchema }),
  resolvePatch: createOwnerPatchResolver('change pay'),
};

/**
 * How one job is divided. The record's id is the estimate's. Null `shares` give the whole job to
 * its author, and a null `hostCutPct` takes the business's.
 */
export const paySplitKind = {
  label: 'pay split',
  getAudience: () => OWNER_AUDIENCE,
  toIndexRow: (paySplit) => pickFields(paySplit, ['id', 'createdAt', 'shares', 'hostCutPct']),
  editSchema: createPatchSchema({
    shares: paySharesSchema.nullable(),
    hostCutPct: percentSchema.nullable(),
  }),
  resolvePatch: createOwnerPatchResolver('change pay'),
};

/**
 * One payee's share of one invoice, which is all that a technician receives of a colleague's job.
 * `postings` is append-only: each holds `{type, date, earnedCents, collectedCents}` as differences.
 */
export const payEntryKind = {
  label: 'pay entry',
  getAudience: ({ payeeId }) => (payeeId === HOST_PAYEE_ID ? OWNER_AUDIENCE : payeeId),
  toIndexRow: (payEntry) => ({
    ...pickFields(payEntry, PAY_ENTRY_INDEX_FIELDS),
    jobCount: payEntry.jobs.length,
    firstVehicleName: payEntry.jobs[0]?.vehicleName ?? null,
  }),
};
