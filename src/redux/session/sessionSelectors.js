export const selectSessionStatus = (state) => state.session.status;
export const selectUser = (state) => state.session.user;
export const selectIsOwner = (state) => state.session.user?.role === 'owner';
export const selectSignOut = (state) => state.session.signOut;
export const selectStartFailure = (state) => state.session.startFailure;
export const selectIsUpdateNoticeShown = (state) => state.session.updateNotice === 'shown';
