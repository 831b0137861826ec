import { createSession, SESSION_END_MESSAGES } from '../access/sessions.js';
import { ApiError, createFieldError } from '../errors/ApiError.js';
import { recoverOwnerAccount } from '../restore/lostOrganizations.js';
import { listMembersByEmail } from './memberQueries.js';
import { verifyPassword } from './passwords.js';
import { loadUser } from './users.js';

const createWrongPasswordError = () =>
  createFieldError(401, 'wrong_password', 'password', 'Incorrect password');

export const createNoAccountError = () =>
  createFieldError(404, 'no_account', 'email', 'No account for this e-mail');

/** Returns the active membership of `email`, or else the one it was last removed from. */
export async function getAccount(app, email) {
  await recoverOwnerAccount(app, email);
  const [member] = await listMembersByEmail(app.db, email);
  if (!member?.joinedAt) throw createNoAccountError();
  return member;
}

export function assertNotRemoved(member) {
  if (member.status !== 'active') {
    throw new ApiError(403, 'member_removed', SESSION_END_MESSAGES.member_removed);
  }
}

export async function verifyCredentials(app, { email, password }) {
  const member = await getAccount(app, email);
  if (member.passwordHash && !(await verifyPassword(member.passwordHash, password))) {
    throw createWrongPasswordError();
  }
  assertNotRemoved(member);
  if (!member.passwordHash) {
    throw new ApiError(403, 'password_reset_required', 'Reset your password to sign in again');
  }
  return member;
}

/** Starts a session for the `members` row whose credentials were verified: `{token, user}`. */
export async function signIn(app, member) {
  const token = await app.db.transaction().execute(async (trx) => {
    // Without this lock, a session could start after a concurrent password reset ended the others.
    await trx
      .selectFrom('members')
      .select('id')
      .where('id', '=', member.id)
      .where('passwordHash', '=', member.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createWrongPasswordError);
    return createSession({ db: trx, clock: app.clock }, member.id);
  });
  return { token, user: await loadUser(app, member) };
}
