import { buildDraftCopy } from '@dentwright/domain/estimates/buildDraftCopy.js';
import { REFUSAL_PREFIX } from '../localStore/storageKeys.js';
import { copyPhotosToDraft } from '../photos/photoThunks.js';
import { editRecord, issueNumber } from '../records/recordThunks.js';
import { refusalRemoved } from './syncSlice.js';

export function discardRefusal(refusalId) {
  return (dispatch, getState, { localStores }) => {
    const { journal, storage } = localStores.getOpenStore();
    storage.write(REFUSAL_PREFIX + refusalId, null);
    journal.removeKeys([REFUSAL_PREFIX + refusalId]);
    dispatch(refusalRemoved(refusalId));
    return storage.waitUntilDurable();
  };
}

/** Saves each estimate of a refused change as a new draft. Resolves with their `{id, number}`. */
export function saveRefusalAsDrafts(refusalId) {
  return async (dispatch, getState, { ids, localStores }) => {
    const localStore = localStores.getOpenStore();
    const runStep = (thunk) => {
      localStore.assertOpen();
      return dispatch(thunk);
    };
    const drafts = [];
    for (const source of getState().sync.refusalsById[refusalId].estimates) {
      const id = ids.createId();
      const number = await runStep(issueNumber('estimate'));
      const patch = { ...buildDraftCopy(source), number };
      await runStep(editRecord({ kind: 'estimate', id, patch, create: true }));
      await runStep(copyPhotosToDraft({ source, estimateId: id }));
      drafts.push({ id, number });
    }
    await runStep(discardRefusal(refusalId));
    return drafts;
  };
}
