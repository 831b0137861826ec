import { damageReducer } from './damage/damageSlice.js';
import { flagsReducer } from './flags/flagsSlice.js';
import { photosReducer } from './photos/photosSlice.js';
import { recordsReducer } from './records/recordsSlice.js';
import { sessionReducer } from './session/sessionSlice.js';
import { syncReducer } from './sync/syncSlice.js';

export const rootReducer = {
  damage: damageReducer,
  flags: flagsReducer,
  photos: photosReducer,
  records: recordsReducer,
  session: sessionReducer,
  sync: syncReducer,
};
