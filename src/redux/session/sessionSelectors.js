import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { selectRecord } from '../records/recordSelectors.js';

export const selectSessionStatus = (state) => state.session.status;
export const selectUser = (state) => state.session.user;
export const selectIsOwner = (state) => state.session.user?.role === 'owner';
export const selectSignOut = (state) => state.session.signOut;
export const selectStartFailure = (state) => state.session.startFailure;
export const selectIsUpdateNoticeShown = (state) => state.session.updateNotice === 'shown';

/** The settings record has the name as last edited; it is unavailable without a subscription. */
export const selectBusinessName = (state) =>
  selectRecord(state, 'settings', SETTINGS_ID)?.businessName ?? state.session.user?.businessName;
