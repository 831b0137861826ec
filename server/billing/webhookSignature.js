import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { computeHmac, verifyHmac } from '../security/hmac.js';

export const SIGNATURE_HEADER = 'dentwright-signature';
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Returns the value of the signature header for the raw request `body`. */
export function signWebhook({ secret, body, nowMs }) {
  const timestamp = Math.floor(nowMs / 1000);
  return `t=${timestamp},v1=${computeHmac(secret, `${timestamp}.${body}`)}`;
}

export function verifyWebhook({ secret, body, nowMs, signature = '' }) {
  const [, timestamp, hmac] = signature.match(/^t=(\d+),v1=([0-9a-f]+)$/) ?? [];
  const isRecent = Math.abs(nowMs - Number(timestamp) * 1000) <= CLOCK_TOLERANCE_MS;
  return isRecent && verifyHmac(secret, `${timestamp}.${body}`, hmac);
}
