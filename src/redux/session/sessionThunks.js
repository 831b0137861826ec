import { dropEndedMemberships } from './localCopyThunks.js';
import { selectSessionStatus, selectUser } from './sessionSelectors.js';
import {
  checkFinished,
  checkStarted,
  signedOut,
  startFailed,
  updateRequired,
} from './sessionSlice.js';
import {
  applyUser,
  openSession,
  runTransition,
  suspendSession,
  terminateSession,
} from './sessionTransitions.js';

async function openStoredSession(dispatch, getState, { keychain }) {
  try {
    const session = await keychain.getSession();
    await dispatch(session ? openSession(session) : signedOut(null));
  } catch {
    // A keychain that cannot be read is not a sign-out.
    dispatch(startFailed({ user: null, reason: 'storage' }));
  }
}

/** Signs in from the keychain without waiting for the network, then checks with the server. */
export function restoreSession() {
  return async (dispatch, getState, { api }) => {
    await dispatch(runTransition(api.getToken(), openStoredSession));
    await Promise.allSettled([dispatch(checkSubscription()), dispatch(dropEndedMemberships())]);
  };
}

/** Never rejects. Does nothing while another check is running. */
export function checkSubscription() {
  return async (dispatch, getState, { api, billing }) => {
    const token = api.getToken();
    if (!token || getState().session.isChecking) return;

    dispatch(checkStarted());
    try {
      const user = await billing.getStatus({ token });
      await dispatch(runTransition(token, applyUser({ token, user })));
    } catch {
      // No answer never signs anyone out. A refusal reaches handleSessionError from the API client.
    } finally {
      dispatch(checkFinished());
    }
  };
}

/** Resolves to whether the subscription is active again, in which case the user is signed in. */
export function restoreSubscription() {
  return async (dispatch, getState, { api, billing }) => {
    const token = api.getToken();
    const user = await billing.restore({ token });
    await dispatch(runTransition(token, applyUser({ token, user })));
    return user.subscriptionActive;
  };
}

function suspendCurrentSession(dispatch, getState, { api }) {
  if (selectSessionStatus(getState()) === 'inactive') return undefined;
  const user = { ...selectUser(getState()), subscriptionActive: false };
  return dispatch(suspendSession({ token: api.getToken(), user }));
}

function handleSessionError({ kind, code }) {
  return (dispatch, getState, { api }) => {
    if (kind === 'upgradeRequired') return dispatch(updateRequired());
    const transition = kind === 'unauthorized' ? terminateSession(code) : suspendCurrentSession;
    return dispatch(runTransition(api.getToken(), transition));
  };
}

/** Reacts to refused requests and to each foreground. Returns a function that stops doing so. */
export function watchSession() {
  return (dispatch, getState, { api, appState }) => {
    const unsubscribeFromErrors = api.onSessionError((error) =>
      dispatch(handleSessionError(error)),
    );
    const unsubscribeFromAppState = appState.subscribe((state) => {
      if (state === 'active') dispatch(checkSubscription());
    });
    return () => {
      unsubscribeFromErrors();
      unsubscribeFromAppState();
    };
  };
}
