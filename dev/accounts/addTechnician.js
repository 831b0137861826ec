import { hashPassword } from '../../server/accounts/passwords.js';
import { deriveUserId } from '../../server/team/deriveUserId.js';
import { writeMemberRecord } from '../../server/team/writeMemberRecord.js';

/** Adds an active technician without an invitation mail, and returns the `members` row. */
export async function addTechnician(app, { orgId, name, email, password }) {
  const member = await app.db
    .insertInto('members')
    .values({
      orgId,
      userId: deriveUserId(app.config, { orgId, email }),
      role: 'tech',
      status: 'active',
      name,
      email,
      passwordHash: await hashPassword(password),
      joinedAt: new Date(app.clock.now()),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await app.records.transact(orgId, (transaction) => writeMemberRecord(transaction, member));
  return member;
}
