import { computeHmac } from '../security/hmac.js';

/**
 * Returns the user id (a version 8 UUID) of a technician invited at `email`. A phone keeps its work
 * under that id, so it must come out the same if a restored backup has lost the invitation.
 */
export function deriveUserId({ appSecret }, { orgId, email }) {
  const digest = computeHmac(appSecret, `user-id.${orgId}.${email}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
