import { DEFAULT_TIME_ZONE, SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord } from '../records/recordSelectors.js';
import { selectBusinessName } from '../session/sessionSelectors.js';

/** Undefined until a first download has brought the record. */
export const selectSettings = (state) => selectRecord(state, 'settings', SETTINGS_ID);

/** Has a name and a time zone even on a phone that lost its signal before its first download. */
export const selectDocumentSettings = createSelector(
  [selectSettings, selectBusinessName],
  (settings, businessName) => ({ timeZone: DEFAULT_TIME_ZONE, ...settings, businessName }),
);
