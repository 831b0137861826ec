import { endMemberSessions } from '../access/sessions.js';
import { findMemberByUserId } from '../accounts/memberQueries.js';
import { listTeamMembers } from '../team/teamQueries.js';
import { writeMemberRecord } from '../team/writeMemberRecord.js';
import { insertErasureMarkers } from './erasureMarkers.js';

const ERASED_MEMBER_NAME = 'Former technician';

/** Deletes a technician's membership. Their work stays, under a `member` record without a name. */
export async function eraseTechnician(transaction, { userId }) {
  const { db } = transaction;
  const member = await findMemberByUserId(db, userId);
  if (!member) return;
  await endMemberSessions(db, { memberId: member.id, endReason: 'account_deleted' });
  await db.deleteFrom('members').where('id', '=', member.id).execute();
  if (member.joinedAt) {
    await writeMemberRecord(transaction, {
      ...member,
      name: ERASED_MEMBER_NAME,
      status: 'removed',
    });
  }
}

/** Deletes the organization's rows, by cascade. The caller removes its media after the commit. */
export async function eraseOrganization({ db }, { orgId }) {
  for (const { id, role } of await listTeamMembers(db, orgId)) {
    const endReason = role === 'owner' ? 'account_deleted' : 'organization_deleted';
    await endMemberSessions(db, { memberId: id, endReason });
  }
  await db.deleteFrom('organizations').where('id', '=', orgId).execute();
}

/** Erases a technician, or an owner's whole organization, in `trx`, and records that it did. */
export async function eraseMembership({ records, ledger }, trx, { orgId, userId, role }) {
  const [type, eraseData] =
    role === 'owner'
      ? ['organizationErased', eraseOrganization]
      : ['technicianErased', eraseTechnician];
  await records.transactWithin(trx, orgId, (transaction) =>
    eraseData(transaction, { orgId, userId }),
  );
  await insertErasureMarkers(trx, { type, orgId, userId });
  await ledger.appendEntry(trx, { type, orgId, userId });
}
