import { findMemberByUserId } from '../accounts/memberQueries.js';
import { hashToken } from '../security/tokens.js';

/** Takes an `organizationErased` or `technicianErased` ledger event. Idempotent. */
export async function insertErasureMarkers(db, { type, orgId, userId }) {
  const erasedIds = type === 'organizationErased' ? [userId, orgId] : [userId];
  await db
    .insertInto('erasureMarkers')
    .values(erasedIds.map((id) => ({ idHash: hashToken(id) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function hasErasureMarker(db, id) {
  const marker = await db
    .selectFrom('erasureMarkers')
    .select('idHash')
    .where('idHash', '=', hashToken(id))
    .executeTakeFirst();
  return marker !== undefined;
}

/**
 * Returns `account_deleted`, `organization_deleted` or null. A missing member alone proves nothing:
 * a restored backup can lack one whose phone holds the only copy of their work.
 */
export async function findDeletionCode(db, { orgId, userId }) {
  if (await findMemberByUserId(db, userId)) return null;
  if (await hasErasureMarker(db, userId)) return 'account_deleted';
  return (await hasErasureMarker(db, orgId)) ? 'organization_deleted' : null;
}
