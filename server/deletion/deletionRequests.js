import { randomUUID } from 'node:crypto';
import { DELETION_GRACE_DAYS } from '@dentwright/domain/accounts/deletion.js';
import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { z } from 'zod';

export const DELETION_GRACE_MS = DELETION_GRACE_DAYS * DAY_MS;

export const FINISHED_REQUEST_VALUES = { state: 'done', orgId: null, role: null, email: null };

export const deletionRequestSchema = z.object({
  id: z.guid(),
  userId: z.guid(),
  state: z.enum(['received', 'done']),
  requestedAt: z.iso.datetime(),
  scheduledFor: z.iso.datetime(),
});

/** Returns the user's request that can still be withdrawn, in its API shape, or null. */
export async function findPendingDeletionRequest(db, userId) {
  const row = await db
    .selectFrom('deletionRequests')
    .select(['id', 'userId', 'state', 'requestedAt'])
    .where('userId', '=', userId)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    requestedAt: row.requestedAt.toISOString(),
    scheduledFor: new Date(row.requestedAt.getTime() + DELETION_GRACE_MS).toISOString(),
  };
}

/** Returns false if `member` already has a pending request. */
export async function insertDeletionRequest(db, member, requestedAt) {
  const { userId, orgId, role, email } = member;
  const result = await db
    .insertInto('deletionRequests')
    .values({ id: randomUUID(), userId, orgId, role, email, requestedAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0n;
}

/** Returns false if the user has no pending request. */
export async function deletePendingDeletionRequest(db, userId) {
  const result = await db
    .deleteFrom('deletionRequests')
    .where('userId', '=', userId)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
  return result.numDeletedRows > 0n;
}

/** Idempotent: a repeated request returns the first and keeps its date. */
export function requestDeletion({ db, clock, ledger }, member) {
  const { orgId, userId, role } = member;
  return db.transaction().execute(async (trx) => {
    if (await insertDeletionRequest(trx, member, new Date(clock.now()))) {
      await ledger.appendEntry(trx, { type: 'deletionRequested', orgId, userId, role });
    }
    return findPendingDeletionRequest(trx, userId);
  });
}

/** Returns false if there was no request left to withdraw. */
export function withdrawDeletion({ db, ledger }, { orgId, userId }) {
  return db.transaction().execute(async (trx) => {
    const isWithdrawn = await deletePendingDeletionRequest(trx, userId);
    if (isWithdrawn) await ledger.appendEntry(trx, { type: 'deletionWithdrawn', orgId, userId });
    return isWithdrawn;
  });
}
