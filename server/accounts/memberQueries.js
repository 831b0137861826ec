import { sql } from 'kysely';

/** Returns every membership of `email`: the active one first, then the most recently joined. */
export function listMembersByEmail(db, email) {
  return db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .orderBy(sql`status = 'active'`, 'desc')
    .orderBy('joinedAt', (order) => order.desc().nullsLast())
    .orderBy('id')
    .execute();
}

export async function findActiveMember(db, email) {
  const members = await listMembersByEmail(db, email);
  return members.find((member) => member.status === 'active');
}

export function findMemberByUserId(db, userId) {
  return db.selectFrom('members').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export function updateMember(db, memberId, values) {
  return db
    .updateTable('members')
    .set(values)
    .where('id', '=', memberId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function isActiveEmailConflict(error) {
  return error.constraint === 'members_active_email';
}
