import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { sql } from 'kysely';
import { ApiError } from '../errors/ApiError.js';
import { computeHmac } from '../security/hmac.js';

// A throttle is `{key, limit, windowMs}`. Keys hold e-mail and IP addresses, so only a hash is stored.
const hashKey = (config, { key }) => computeHmac(config.appSecret, `throttle.${key}`);

function createThrottledError(remainingMs) {
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const duration = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const error = new ApiError(429, 'too_many_attempts', `Too many tries. Try again in ${duration}.`);
  error.headers['retry-after'] = Math.ceil(remainingMs / 1000);
  return error;
}

function incrementCounter({ db, config }, throttle, nowMs) {
  const isExpired = sql`throttles.expires_at <= ${new Date(nowMs)}`;
  return db
    .insertInto('throttles')
    .values({
      keyHash: hashKey(config, throttle),
      attemptCount: 1,
      expiresAt: new Date(nowMs + throttle.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE throttles.attempt_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE throttles.expires_at END`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

async function refundAttempt({ db, config }, throttles) {
  for (const throttle of throttles) {
    await db
      .updateTable('throttles')
      .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
      .where('keyHash', '=', hashKey(config, throttle))
      .execute();
  }
}

/**
 * Counts one attempt against every throttle, or throws a 429. A refused attempt counts against
 * none, so that one blocked account cannot exhaust the limit of a shared IP address.
 */
export async function consumeAttempt(app, throttles) {
  const nowMs = app.clock.now();
  for (const [index, throttle] of throttles.entries()) {
    const { attemptCount, expiresAt } = await incrementCounter(app, throttle, nowMs);
    if (attemptCount > throttle.limit) {
      await refundAttempt(app, throttles.slice(0, index + 1));
      throw createThrottledError(expiresAt.getTime() - nowMs);
    }
  }
}

/**
 * Runs `attempt` and counts it only if it throws. It is counted first and refunded on success,
 * so that parallel guesses cannot exceed the limit.
 */
export async function throttleFailures(app, throttles, attempt) {
  await consumeAttempt(app, throttles);
  const result = await attempt();
  await refundAttempt(app, throttles);
  return result;
}

export async function resetThrottles({ db, config }, throttles) {
  const keyHashes = throttles.map((throttle) => hashKey(config, throttle));
  await db.deleteFrom('throttles').where('keyHash', 'in', keyHashes).execute();
}

export async function deleteExpiredThrottles({ db, clock }) {
  await db.deleteFrom('throttles').where('expiresAt', '<=', new Date(clock.now())).execute();
}
