import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { closeLocalStore, openLocalStore } from '../localStore/localStoreThunks.js';
import { saveKnownUser } from './knownUsers.js';
import { dropEndedMembership } from './localCopyThunks.js';
import { selectSessionStatus, selectUser } from './sessionSelectors.js';
import {
  signedIn,
  signedOut,
  startFailed,
  subscriptionFoundInactive,
  userUpdated,
} from './sessionSlice.js';

const mutexesByStore = new WeakMap();

/**
 * Dispatches `transition` once earlier transitions have finished, unless the session's token is no
 * longer `expectedToken` by then: a late answer about one session must not alter the next.
 */
export function runTransition(expectedToken, transition) {
  return (dispatch, getState, { api }) => {
    if (!mutexesByStore.has(getState)) mutexesByStore.set(getState, new Mutex());
    return mutexesByStore.get(getState).runExclusive(async () => {
      if (api.getToken() === expectedToken) await dispatch(transition);
    });
  };
}

function getStartFailureReason(error) {
  if (error.name === 'StoreVersionError') return 'storeVersion';
  return error.name === 'ApiRequestError' ? 'connection' : 'storage';
}

export function openSession({ token, user }) {
  return async (dispatch, getState, services) => {
    services.api.setToken(token);
    try {
      // A full disk must not lock the user out of saved work. The next start writes this again.
      await Promise.allSettled([saveKnownUser(services, user)]);
      await dispatch(openLocalStore({ user }));
      dispatch(signedIn(user));
    } catch (error) {
      dispatch(startFailed({ user, reason: getStartFailureReason(error) }));
    }
  };
}

/** Moves to the state that `user`, the server's latest answer for `token`, calls for. */
export function applyUser({ token, user }) {
  return async (dispatch, getState, services) => {
    if (!user.subscriptionActive) {
      await dispatch(suspendSession({ token, user }));
    } else if (selectSessionStatus(getState()) !== 'signedIn') {
      await services.keychain.setSession({ token, user });
      await dispatch(openSession({ token, user }));
    } else if (!isEqual(user, selectUser(getState()))) {
      dispatch(userUpdated(user));
      await services.keychain.setSession({ token, user });
    }
  };
}

// In the two transitions below the server has already refused the token. If a cleanup step fails,
// the next start restores the session, is refused again, and repeats the step.

/** Signs out for a lapse. The token stays in memory only, for billing, export and deletion. */
export function suspendSession({ token, user }) {
  return async (dispatch, getState, { api, keychain }) => {
    api.setToken(token);
    dispatch(subscriptionFoundInactive(user));
    await Promise.allSettled([dispatch(closeLocalStore()), keychain.clearSession()]);
  };
}

/** `code` is that of the server's 401. */
export function terminateSession(code) {
  return async (dispatch, getState, { api, keychain }) => {
    const user = selectUser(getState());
    api.setToken(null);
    dispatch(signedOut(code));
    await Promise.allSettled([dispatch(closeLocalStore())]);
    await Promise.allSettled([
      dispatch(dropEndedMembership(user, code)).then(() => keychain.clearSession()),
    ]);
  };
}
