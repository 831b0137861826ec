import { deriveId } from '../security/deriveId.js';

/**
 * A phone keeps its work under the user id, so the id must come out the same when a restored backup
 * lacks the membership and it is created again.
 */
export function deriveUserId({ appSecret }, { orgId, email }) {
  return deriveId(appSecret, `user-id.${orgId}.${email}`);
}
