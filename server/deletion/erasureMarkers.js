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

export async function hasErasureMarker(db, id) {
  const marker = await db
    .selectFrom('erasureMarkers')
    .select('idHash')
    .where('idHash', '=', hashToken(id))
    .executeTakeFirst();
  return marker !== undefined;
}

export async function deleteErasureMarker(db, id) {
  await db.deleteFrom('erasureMarkers').where('idHash', '=', hashToken(id)).execute();
}
