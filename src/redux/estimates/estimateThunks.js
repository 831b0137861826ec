import { hasDamage } from '@dentwright/domain/pricing/hasDamage.js';
import { listItems } from '@dentwright/domain/sync/patch.js';
import { createNotFoundError } from '@dentwright/domain/sync/recordKinds.js';
import { editRecord, getCorrectedTime, issueNumber, loadRecords } from '../records/recordThunks.js';
import { editEstimate } from './editEstimate.js';
import { selectCreationPatch, selectUpdatePatch } from './estimatePatches.js';

const loadEstimate = (estimateId) => async (dispatch) => {
  const [estimate] = await dispatch(loadRecords({ kind: 'estimate', ids: [estimateId] }));
  if (!estimate) throw createNotFoundError('estimate');
  return estimate;
};

/** Creates a numbered draft and resolves with its id. `fields.priceListId` is optional. */
export function createEstimate(fields) {
  return async (dispatch, getState, { ids }) => {
    const id = ids.createId();
    const number = await dispatch(issueNumber('estimate'));
    const patch = { ...selectCreationPatch(getState(), fields), number };
    await dispatch(editRecord({ kind: 'estimate', id, patch, create: true }));
    return id;
  };
}

/** Pass only the `fields` that changed, so that another phone's edits of the others survive. */
export function updateEstimate({ estimateId, fields }) {
  return async (dispatch, getState) => {
    if (Object.keys(fields).length === 0) return;
    const estimate = await dispatch(loadEstimate(estimateId));
    await dispatch(editEstimate(estimateId, selectUpdatePatch(getState(), estimate, fields)));
  };
}

export function deleteDraft(estimateId) {
  return (dispatch) =>
    dispatch(editEstimate(estimateId, { deletedAt: dispatch(getCorrectedTime()) }));
}

export function restoreDraft(estimateId) {
  return editEstimate(estimateId, { deletedAt: null });
}

export function setEstimateDeclined({ estimateId, declined }) {
  return editEstimate(estimateId, { declined });
}

function isEmptyDraft(estimate) {
  return (
    estimate.status === 'draft' &&
    !estimate.declined &&
    !estimate.notes &&
    !hasDamage(estimate) &&
    listItems(estimate.lines).length === 0 &&
    listItems(estimate.photos).length === 0 &&
    listItems(estimate.panels).every((panel) => !panel.note)
  );
}

/** Deletes a draft that records nothing about its vehicle. Resolves with true if it did. */
export function deleteDraftIfEmpty(estimateId) {
  return async (dispatch) => {
    const isEmpty = isEmptyDraft(await dispatch(loadEstimate(estimateId)));
    if (isEmpty) await dispatch(deleteDraft(estimateId));
    return isEmpty;
  };
}
