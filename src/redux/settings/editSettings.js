import { SETTINGS_ID } from '@dentwright/domain/settings/settingsKind.js';
import { editRecord } from '../records/recordThunks.js';

export function editSettings(patch) {
  return editRecord({ kind: 'settings', id: SETTINGS_ID, patch });
}
