import { flagsReducer } from './flags/flagsSlice.js';
import { recordsReducer } from './records/recordsSlice.js';
import { syncReducer } from './sync/syncSlice.js';

export const rootReducer = {
  flags: flagsReducer,
  records: recordsReducer,
  sync: syncReducer,
};
