import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { selectRecord } from '../records/recordSelectors.js';

/** Undefined until a first download has brought the record. */
export const selectSettings = (state) => selectRecord(state, 'settings', SETTINGS_ID);
