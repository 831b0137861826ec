import { damageReducer } from './damage/damageSlice.js';
import { estimateListReducer } from './estimates/estimateListSlice.js';
import { flagsReducer } from './flags/flagsSlice.js';
import { photosReducer } from './photos/photosSlice.js';
import { recordsReducer } from './records/recordsReducer.js';
import { sessionReducer } from './session/sessionSlice.js';
import { syncReducer } from './sync/syncSlice.js';

export const rootReducer = {
  damage: damageReducer,
  estimateList: estimateListReducer,
  flags: flagsReducer,
  photos: photosReducer,
  records: recordsReducer,
  session: sessionReducer,
  sync: syncReducer,
};
