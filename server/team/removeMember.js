import { endMemberSessions } from '../access/sessions.js';
import { findMemberByUserId, updateMember } from '../accounts/memberQueries.js';
import { deleteMemberCodes } from '../codes/oneTimeCodes.js';
import { writeMemberRecord } from './writeMemberRecord.js';

/** Removes a member within a record transaction. Someone who never joined is deleted instead. */
export async function removeMember(transaction, { userId }) {
  const { db } = transaction;
  const member = await findMemberByUserId(db, userId);
  if (!member?.joinedAt) {
    await db.deleteFrom('members').where('userId', '=', userId).execute();
    return;
  }
  await deleteMemberCodes(db, member.id);
  await writeMemberRecord(transaction, await updateMember(db, member.id, { status: 'removed' }));
  await endMemberSessions(db, { memberId: member.id, endReason: 'member_removed' });
}
