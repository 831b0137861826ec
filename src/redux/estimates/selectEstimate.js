import { selectRecord } from '../records/recordSelectors.js';

/** Undefined unless the estimate is held open. */
export const selectEstimate = (state, estimateId) => selectRecord(state, 'estimate', estimateId);
