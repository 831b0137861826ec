import {
  acceptInvitation,
  confirmReset,
  createSession,
  registerAccount,
  revokeSession,
} from '../../services/api/accountApi.js';
import { closeLocalStore } from '../localStore/localStoreThunks.js';
import { dropEndedMemberships } from './localCopyThunks.js';
import { signedOut } from './sessionSlice.js';
import { checkSubscription } from './sessionThunks.js';
import { applyUser, runTransition } from './sessionTransitions.js';

const ENDED_MEMBERSHIP_CODES = ['member_removed', 'no_account'];

/** `sendRequest(api, values)` resolves with `{token, user}`. The thunk rejects with its error. */
function authenticateUser(sendRequest, values) {
  return async (dispatch, getState, { api }) => {
    const session = await sendRequest(api, values);
    await dispatch(runTransition(null, applyUser(session)));
    await dispatch(checkSubscription());
  };
}

export const createAccount = (values) => authenticateUser(registerAccount, values);
export const joinTeam = (values) => authenticateUser(acceptInvitation, values);
export const resetPassword = (values) => authenticateUser(confirmReset, values);

export function signIn(credentials) {
  return async (dispatch) => {
    try {
      await dispatch(authenticateUser(createSession, credentials));
    } catch (error) {
      if (ENDED_MEMBERSHIP_CODES.includes(error.code)) {
        // A cleanup that fails is repeated at the next attempt, and must not replace the refusal.
        await Promise.allSettled([dispatch(dropEndedMemberships())]);
      }
      throw error;
    }
  };
}

async function closeSession(dispatch, getState, { api, keychain }) {
  // First, so that a keychain failure leaves the user visibly signed in.
  await keychain.clearSession();
  api.setToken(null);
  dispatch(signedOut(null));
  await dispatch(closeLocalStore());
}

/** Works offline. The local store, with any unsynced work, stays on the phone. */
export function signOut() {
  return async (dispatch, getState, { api }) => {
    const token = api.getToken();
    await dispatch(runTransition(token, closeSession));
    // Offline, the token cannot be revoked. No copy of it is left, and it expires on the server.
    if (token) await Promise.allSettled([revokeSession(api, token)]);
  };
}
