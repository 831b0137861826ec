import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { sql } from 'kysely';
import { defineStatement } from '../database/preparedStatements.js';
import { ApiError } from '../errors/ApiError.js';
import { createToken, hashToken } from '../security/tokens.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const RETENTION_MS = 730 * DAY_MS;

/** The keys are both the values of `sessions.end_reason` and the codes of a 401 response. */
export const SESSION_END_MESSAGES = {
  unauthorized: 'Sign in again to continue',
  member_removed: 'Your account owner removed you from the team',
  account_deleted: 'Your account was deleted at your request',
  organization_deleted: "Your team's account was deleted by its owner",
};

function createSessionError(endReason) {
  const error = new ApiError(401, endReason, SESSION_END_MESSAGES[endReason]);
  error.headers['www-authenticate'] = 'Bearer';
  return error;
}

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession({ db, clock }, memberId) {
  const token = createToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), memberId, lastUsedAt: new Date(clock.now()) })
    .execute();
  return token;
}

const querySession = defineStatement(
  ({ value }, column) => sql`
    SELECT sessions.id AS session_id, last_used_at, end_reason, member_id,
      org_id, user_id, role, members.name, email, members.status, subscription_status, past_due_since
    FROM sessions
    LEFT JOIN members ON members.id = sessions.member_id
    LEFT JOIN organizations ON organizations.id = members.org_id
    WHERE ${sql.ref(column)} = ${value}`,
);

async function authenticateSession({ db, clock }, column, value) {
  const [row] = await querySession(db, { value }, column);
  if (!row) throw createSessionError('unauthorized');

  const { sessionId, lastUsedAt, endReason, status, subscriptionStatus, pastDueSince, ...member } =
    row;
  if (endReason) throw createSessionError(endReason);
  const idleMs = clock.now() - lastUsedAt.getTime();
  if (status !== 'active' || idleMs > IDLE_TIMEOUT_MS) throw createSessionError('unauthorized');

  // At most one write a day, so that an ordinary request costs a single read.
  if (idleMs > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: new Date(clock.now()) })
      .where('id', '=', sessionId)
      .execute();
  }
  return { sessionId, member, subscription: { subscriptionStatus, pastDueSince } };
}

/** Returns `{sessionId, member, subscription}`, or throws a 401 whose code is the end reason. */
export async function authenticateToken(app, token) {
  if (!token) throw createSessionError('unauthorized');
  return authenticateSession(app, 'sessions.tokenHash', hashToken(token));
}

/** Like `authenticateToken`, for a `sessionId` that the caller took from a verified signature. */
export function authenticateSessionId(app, sessionId) {
  return authenticateSession(app, 'sessions.id', sessionId);
}

export async function deleteSession(db, sessionId) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endMemberSessions(db, { memberId, endReason, exceptSessionId = null }) {
  await db
    .updateTable('sessions')
    .set({ endReason })
    .where('memberId', '=', memberId)
    .where('id', 'is distinct from', exceptSessionId)
    .execute();
}

export async function endAllSessions(db) {
  await db
    .updateTable('sessions')
    .set({ endReason: 'unauthorized' })
    .where('endReason', 'is', null)
    .execute();
}

export async function deleteExpiredSessions({ db, clock }) {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', new Date(clock.now() - RETENTION_MS))
    .execute();
}
