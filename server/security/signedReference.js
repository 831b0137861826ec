import { computeHmac, verifyHmac } from './hmac.js';

/**
 * Returns `ID.EXPIRY.HMAC`, with EXPIRY in epoch seconds. The HMAC covers `purpose`, so a reference
 * signed for one purpose is invalid for any other.
 */
function signReference({ secret, purpose, id, expiresAtMs }) {
  const payload = `${id}.${Math.floor(expiresAtMs / 1000)}`;
  return `${payload}.${computeHmac(secret, `${purpose}.${payload}`)}`;
}

/** Returns `{url, expiresAt}`, where `url` is `baseUrl` with a signed `reference` parameter. */
export function createTemporaryLink(baseUrl, referenceOptions) {
  const url = new URL(baseUrl);
  url.searchParams.set('reference', signReference(referenceOptions));
  return { url: url.toString(), expiresAt: new Date(referenceOptions.expiresAtMs).toISOString() };
}

/** Returns the id in `reference`, or null if the reference is forged or expired. */
export function verifyReference({ secret, purpose, reference, nowMs }) {
  const [id, expirySeconds, hmac = ''] = reference.split('.');
  const isAuthentic = verifyHmac(secret, `${purpose}.${id}.${expirySeconds}`, hmac);
  return isAuthentic && nowMs < Number(expirySeconds) * 1000 ? id : null;
}
