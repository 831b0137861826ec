import { fetchMembershipEndCode } from '../../services/api/accountApi.js';
import { dropLocalCopy } from '../localStore/localStoreThunks.js';
import { listKnownUsers, removeKnownUser } from './knownUsers.js';
import { selectUser } from './sessionSelectors.js';

const DELETION_CODES = ['account_deleted', 'organization_deleted'];

/** Drops what the server's `code` says that `user` may no longer keep. Other codes drop nothing. */
export function dropEndedMembership(user, code) {
  return async (dispatch, getState, services) => {
    const isDeleted = DELETION_CODES.includes(code);
    if (!isDeleted && code !== 'member_removed') return;
    await dispatch(dropLocalCopy({ user, keepUnsynced: !isDeleted }));
    await services.share.removeSharedFiles();
    if (isDeleted) await removeKnownUser(services, user);
  };
}

/**
 * Drops the copy of each signed-out user whose removal or deletion the server confirms. A refused
 * sign-in is no such proof: it concerns one membership of the address, and after a restore from
 * backup this phone may hold the only copy of another's work.
 */
export function dropEndedMemberships() {
  return async (dispatch, getState, services) => {
    const currentUserId = selectUser(getState())?.id;
    const users = (await listKnownUsers(services)).filter((user) => user.id !== currentUserId);
    for (const user of users) {
      await dispatch(dropEndedMembership(user, await fetchMembershipEndCode(services.api, user)));
    }
  };
}
