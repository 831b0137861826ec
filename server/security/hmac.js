import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC-SHA256 of `message` as lowercase hex. */
export function computeHmac(secret, message) {
  return createHmac('sha256', secret).update(message).digest('hex');
}

export function verifyHmac(secret, message, hmac) {
  const expected = Buffer.from(computeHmac(secret, message));
  const actual = Buffer.from(hmac);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
