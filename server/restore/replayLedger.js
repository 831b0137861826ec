import { sql } from 'kysely';
import { hasOrganization } from '../accounts/hasOrganization.js';
import { findActiveMember, findMemberByUserId, updateMember } from '../accounts/memberQueries.js';
import { applySubscriptionEvent } from '../billing/subscriptions.js';
import {
  deletePendingDeletionRequest,
  FINISHED_REQUEST_VALUES,
  insertDeletionRequest,
} from '../deletion/deletionRequests.js';
import { eraseOrganization, eraseTechnician } from '../deletion/erasure.js';
import { deleteErasureMarker, insertErasureMarkers } from '../deletion/erasureMarkers.js';
import { removeMember } from '../team/removeMember.js';
import { writeMemberRecord } from '../team/writeMemberRecord.js';
import { markEntryApplied } from './createLedger.js';

const ERASURE_TYPES = ['organizationErased', 'technicianErased'];

function createCounterReplayer(columnName) {
  return ({ db }, entry) =>
    db
      .updateTable('organizations')
      .set({ [columnName]: sql`greatest(${sql.ref(columnName)}, ${entry[columnName]})` })
      .where('id', '=', entry.orgId)
      .execute();
}

/** Also closes the request, whose confirmation was mailed before the restore. */
function createErasureReplayer(eraseData) {
  return async (transaction, entry) => {
    await eraseData(transaction, entry);
    await transaction.db
      .updateTable('deletionRequests')
      .set({ ...FINISHED_REQUEST_VALUES, erasedAt: new Date(entry.recordedAtMs) })
      .where('userId', '=', entry.userId)
      .where('state', '=', 'received')
      .execute();
  };
}

/** The ledger does not hold the new password, so the member must reset it. */
function invalidatePassword({ db }, { userId }) {
  return db
    .updateTable('members')
    .set({ passwordHash: null })
    .where('userId', '=', userId)
    .execute();
}

/** A requester whom the backup lacks has no address, but their phones must still drop their copy. */
async function restoreDeletionRequest({ db }, { orgId, userId, role, recordedAtMs }) {
  const email = (await findMemberByUserId(db, userId))?.email;
  await insertDeletionRequest(db, { orgId, userId, role, email }, new Date(recordedAtMs));
}

/** Undoes an earlier removal or erasure, which would make the member's phone drop its copy. */
async function reinstateMember(transaction, { userId }) {
  const { db } = transaction;
  await deleteErasureMarker(db, userId);
  const member = await findMemberByUserId(db, userId);
  if (!member?.joinedAt || (await findActiveMember(db, member.email))) return;
  const values = { status: 'active', passwordHash: null };
  await writeMemberRecord(transaction, await updateMember(db, member.id, values));
}

/** For each entry type, `(transaction, entry) => Promise`, which repeats the event. */
const REPLAYERS = {
  apiNumberIssued: createCounterReplayer('apiNumberCount'),
  deletionRequested: restoreDeletionRequest,
  deletionWithdrawn: ({ db }, { userId }) => deletePendingDeletionRequest(db, userId),
  memberJoined: reinstateMember,
  memberRemoved: removeMember,
  organizationErased: createErasureReplayer(eraseOrganization),
  passwordChanged: invalidatePassword,
  seriesIssued: createCounterReplayer('seriesCount'),
  subscriptionChanged: ({ db }, entry) => applySubscriptionEvent(db, entry),
  technicianErased: createErasureReplayer(eraseTechnician),
};

export async function filterUnappliedEntries(db, entries) {
  const appliedRows = await db.selectFrom('appliedLedgerEntries').select('id').execute();
  const appliedIds = new Set(appliedRows.map(({ id }) => id));
  return entries.filter(({ id }) => !appliedIds.has(id));
}

/** Repeats the event of `entry`, unless its organization is not in the database. */
export function replayEntry({ db, records }, entry) {
  return db.transaction().execute(async (trx) => {
    await markEntryApplied(trx, entry);
    if (ERASURE_TYPES.includes(entry.type)) await insertErasureMarkers(trx, entry);
    if (!(await hasOrganization(trx, entry.orgId))) return;
    await records.transactWithin(trx, entry.orgId, (transaction) =>
      REPLAYERS[entry.type](transaction, entry),
    );
  });
}
