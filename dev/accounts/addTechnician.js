import { hashPassword } from '../../server/accounts/passwords.js';
import { deriveUserId } from '../../server/team/deriveUserId.js';
import { writeMemberRecord } from '../../server/team/writeMemberRecord.js';

/** Adds an active technician without an invitation mail, and returns the `members` row. */
export async function insertTechnician(app, { orgId, name, email, passwordHash }) {
  const member = await app.db
    .insertInto('members')
    .values({
      orgId,
      userId: deriveUserId(app.config, { orgId, email }),
      role: 'tech',
      status: 'active',
      name,
      email,
      passwordHash,
      joinedAt: new Date(app.clock.now()),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await app.records.transact(orgId, (transaction) => writeMemberRecord(transaction, member));
  return member;
}

/** Like `insertTechnician`, from a plain `password`. */
export async function addTechnician(app, { password, ...fields }) {
  return insertTechnician(app, { ...fields, passwordHash: await hashPassword(password) });
}
