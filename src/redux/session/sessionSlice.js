import { createSlice } from '@reduxjs/toolkit';

/**
 * `status` is one of:
 * - `restoring`: the keychain has not been read yet
 * - `startFailed`: the keychain or the local store could not be opened; see `startFailure`
 * - `signedOut`: `signOut` says who was signed out and why, if anyone was
 * - `inactive`: the password was right but the subscription is not active
 * - `signedIn`
 *
 * The token is never in this state: the API client holds it.
 */
const initialState = {
  status: 'restoring',
  user: null,
  startFailure: null,
  signOut: null,
  isChecking: false,
  updateNotice: 'none',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: user }) {
      return { ...state, status: 'signedIn', user, signOut: null };
    },
    subscriptionFoundInactive(state, { payload: user }) {
      return { ...state, status: 'inactive', user, signOut: null };
    },
    startFailed(state, { payload: { user, reason } }) {
      return { ...state, status: 'startFailed', user, startFailure: reason };
    },
    signedOut(state, { payload: reason }) {
      const { user } = state;
      const signOut =
        reason && user ? { reason, email: user.email, businessName: user.businessName } : null;
      return { ...state, status: 'signedOut', user: null, signOut };
    },
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
    checkStarted(state) {
      state.isChecking = true;
    },
    checkFinished(state) {
      state.isChecking = false;
    },
    updateRequired(state) {
      if (state.updateNotice === 'none' || state.status !== 'signedIn')
        state.updateNotice = 'shown';
    },
    updatePostponed(state) {
      state.updateNotice = 'postponed';
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  checkFinished,
  checkStarted,
  signedIn,
  signedOut,
  startFailed,
  subscriptionFoundInactive,
  updatePostponed,
  updateRequired,
  userUpdated,
} = sessionSlice.actions;
