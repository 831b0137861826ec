import { flagsReducer } from './flags/flagsSlice.js';
import { recordsReducer } from './records/recordsSlice.js';
import { sessionReducer } from './session/sessionSlice.js';
import { syncReducer } from './sync/syncSlice.js';

export const rootReducer = {
  flags: flagsReducer,
  records: recordsReducer,
  session: sessionReducer,
  sync: syncReducer,
};
