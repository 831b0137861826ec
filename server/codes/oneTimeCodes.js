import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@dentwright/domain/accounts/accountSchemas.js';
import { DAY_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { sql } from 'kysely';
import { createFieldError } from '../errors/ApiError.js';
import { computeHmac } from '../security/hmac.js';
import { listCodeThrottles } from '../throttles/throttleRules.js';
import { throttleFailures } from '../throttles/throttles.js';

export const CODE_LIFETIME_MINUTES = 30;
export const INVITATION_LIFETIME_DAYS = 7;
const MAX_ATTEMPTS = 5;

const LIFETIME_MS_BY_PURPOSE = {
  invitation: INVITATION_LIFETIME_DAYS * DAY_MS,
  reset: CODE_LIFETIME_MINUTES * MINUTE_MS,
  deletion: CODE_LIFETIME_MINUTES * MINUTE_MS,
};

// The hash is keyed because an unkeyed hash of so few digits is easy to reverse.
const hashCode = ({ appSecret }, memberId, code) =>
  computeHmac(appSecret, `code.${memberId}.${code}`);

const createInvalidCodeError = () =>
  createFieldError(400, 'invalid_code', 'code', 'This code is wrong or has expired');

export function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the member's previous code for `purpose`. */
export async function storeCode({ config, clock }, db, { memberId, purpose, code }) {
  const values = {
    codeHash: hashCode(config, memberId, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + LIFETIME_MS_BY_PURPOSE[purpose]),
  };
  await db
    .insertInto('oneTimeCodes')
    .values({ memberId, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['memberId', 'purpose']).doUpdateSet(values))
    .execute();
}

/**
 * Counts an attempt against each of the address's codes, and returns the one that matches as
 * `{memberId, orgId, userId, purpose, codeHash}`. Pass that to `redeemCode`.
 */
export function verifyCode(app, { purpose, email, code, ip }) {
  return throttleFailures(app, listCodeThrottles({ email, ip }), async () => {
    const candidates = await app.db
      .updateTable('oneTimeCodes')
      .from('members')
      .set({ attemptCount: sql`attempt_count + 1` })
      .whereRef('members.id', '=', 'memberId')
      .where('email', '=', email)
      .where('purpose', '=', purpose)
      .where('attemptCount', '<', MAX_ATTEMPTS)
      .where('expiresAt', '>', new Date(app.clock.now()))
      .returning(['memberId', 'orgId', 'userId', 'purpose', 'codeHash'])
      .execute();
    const verifiedCode = candidates.find(
      ({ memberId, codeHash }) => codeHash === hashCode(app.config, memberId, code),
    );
    if (!verifiedCode) throw createInvalidCodeError();
    return verifiedCode;
  });
}

/** Uses up a verified code in the transaction of the action it permits, so that it works once. */
export async function redeemCode(trx, { memberId, purpose, codeHash }) {
  await trx
    .deleteFrom('oneTimeCodes')
    .where((expression) => expression.and({ memberId, purpose, codeHash }))
    .returning('memberId')
    .executeTakeFirstOrThrow(createInvalidCodeError);
}

export async function deleteMemberCodes(db, memberId) {
  await db.deleteFrom('oneTimeCodes').where('memberId', '=', memberId).execute();
}

export async function deleteAllCodes(db) {
  await db.deleteFrom('oneTimeCodes').execute();
}
