import { editRecord } from '../records/recordThunks.js';

export function editEstimate(estimateId, patch) {
  return editRecord({ kind: 'estimate', id: estimateId, patch });
}
