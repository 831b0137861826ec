import { getCorrectedTime } from '../records/recordThunks.js';
import { editEstimate } from './editEstimate.js';

/** `fields` holds any of `description`, `cents` and `removed`. */
export function editFreeLine({ estimateId, lineId, fields }) {
  return editEstimate(estimateId, { lines: { [lineId]: fields } });
}

export function addFreeLine({ estimateId, description, cents }) {
  return (dispatch, getState, { ids }) => {
    const fields = { description, cents, addedAt: dispatch(getCorrectedTime()) };
    return dispatch(editFreeLine({ estimateId, lineId: ids.createId(), fields }));
  };
}
