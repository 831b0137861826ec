/** Copies the public part of a `members` row into the record that the team's phones receive. */
export function writeMemberRecord(transaction, { userId, name, role, status }) {
  return transaction.writePatch({ kind: 'member', id: userId, patch: { name, role, status } });
}
