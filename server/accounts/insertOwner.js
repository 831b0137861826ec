import { writeMemberRecord } from '../team/writeMemberRecord.js';

/** Adds the owner within a record transaction, and returns the `members` row. */
export async function insertOwner(transaction, values) {
  const owner = await transaction.db
    .insertInto('members')
    .values({ ...values, role: 'owner', status: 'active' })
    .returningAll()
    .executeTakeFirstOrThrow();
  await writeMemberRecord(transaction, owner);
  return owner;
}
