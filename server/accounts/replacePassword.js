import { endMemberSessions } from '../access/sessions.js';
import { deleteMemberCodes } from '../codes/oneTimeCodes.js';
import { updateMember } from './memberQueries.js';

/** Sets the password in `trx`, ends the sessions other than `exceptSessionId`, and returns the member. */
export async function replacePassword(
  { ledger },
  trx,
  { memberId, passwordHash, exceptSessionId },
) {
  const member = await updateMember(trx, memberId, { passwordHash });
  await endMemberSessions(trx, { memberId, endReason: 'unauthorized', exceptSessionId });
  await deleteMemberCodes(trx, memberId);
  const { orgId, userId } = member;
  await ledger.appendEntry(trx, { type: 'passwordChanged', orgId, userId });
  return member;
}
