import { ChangeRefusedError } from './ChangeRefusedError.js';

/** A record's audience is one of these, or a user id. The owner is in every audience. */
export const TEAM_AUDIENCE = 'team';
export const OWNER_AUDIENCE = 'owner';

/** Acts for someone with a customer link, and for the server's own corrections. */
export const SERVER_ACTOR = { userId: null, role: 'owner' };

export function isOwner(actor) {
  return actor.role === 'owner';
}

export function isInAudience(actor, audience) {
  return isOwner(actor) || audience === TEAM_AUDIENCE || audience === actor.userId;
}

/** @param {string} action Completes the sentence "Only the account owner can ...". */
export function assertOwner(actor, action) {
  if (!isOwner(actor))
    throw new ChangeRefusedError('forbidden', `Only the account owner can ${action}`);
}

/** Builds the `resolvePatch` of a kind that only the owner edits. */
export function createOwnerPatchResolver(action) {
  return ({ actor, patch }) => {
    assertOwner(actor, action);
    return patch;
  };
}
