import { formatDocumentNumber } from '@dentwright/domain/sync/documentNumbers.js';
import { COUNTERS_KEY, getEntryKey } from '../localStore/storageKeys.js';
import { loadViews, saveCommand } from './saveCommand.js';
import { saveEditInOrder } from './saveEdit.js';
import { saveUnrepeatable } from './saveUnrepeatable.js';

/**
 * Sets fields of a record. For an open, resident or new record Redux is updated synchronously.
 * Resolves once the edit is durable, and rejects with ChangeRefusedError or LocalReadError. A failed
 * write is retried and shown by the sync status, and the promise stays pending meanwhile.
 */
export function editRecord({ kind, id, patch, create = false }) {
  return async (dispatch, getState, { ids, localStores }) => {
    const localStore = localStores.getOpenStore();
    const edit = { changeId: ids.createId(), kind, id, patch, create };
    await saveEditInOrder(localStore, edit);
    await localStore.storage.waitUntilDurable();
    return { changeId: edit.changeId };
  };
}

/** Runs a command of domain/sync/commands.js. Resolves and rejects like `editRecord`. */
export function runCommand({ type, payload }) {
  return async (dispatch, getState, { ids, localStores }) => {
    const localStore = localStores.getOpenStore();
    const changeId = ids.createId();
    await saveUnrepeatable(localStore, () =>
      localStore.runExclusive(() => saveCommand(localStore, { changeId, type, payload })),
    );
    return { changeId };
  };
}

/** Resolves with the current views in the order of `ids`, without the records that do not exist. */
export function loadRecords({ kind, ids }) {
  return async (dispatch, getState, { localStores }) => {
    const localStore = localStores.getOpenStore();
    return localStore.runExclusive(() => loadViews(localStore, kind, ids));
  };
}

/** Keeps a record current in Redux until `closeRecord`, which must follow even if this rejects. */
export function openRecord({ kind, id }) {
  return async (dispatch, getState, { localStores }) => {
    const localStore = localStores.getOpenStore();
    const key = getEntryKey(kind, id);
    localStore.publisher.markOpen(key);
    if (!localStore.cache.isLoaded(key)) {
      await localStore.runExclusive(() => localStore.cache.loadEntries([key]));
    }
    localStore.publisher.publishChanges({ keys: [key], includesIndexes: false });
  };
}

export function closeRecord({ kind, id }) {
  return (dispatch, getState, { localStores }) => {
    // Screens unmount after sign-out has closed the store.
    localStores.current?.publisher.markClosed(getEntryKey(kind, id));
    dispatch(publishIndexRows());
  };
}

/** Updates the list rows that edits of an open record's damage have left behind. */
export function publishIndexRows() {
  return (dispatch, getState, { localStores }) => localStores.current?.publisher.publishChanges();
}

/** Resolves with the next number of this store's series, such as `B-1042`, once its count is saved. */
export function issueNumber(kind) {
  return async (dispatch, getState, { localStores }) => {
    const localStore = localStores.getOpenStore();
    const issuedCount = localStore.counters[kind] ?? 0;
    await saveUnrepeatable(localStore, () => {
      localStore.counters = { ...localStore.counters, [kind]: issuedCount + 1 };
      localStore.storage.write(COUNTERS_KEY, localStore.counters);
    });
    localStore.assertOpen();
    return formatDocumentNumber({ kind, series: localStore.series, issuedCount });
  };
}

/** Returns the current time as an ISO string, corrected by the server's offset. */
export function getCorrectedTime() {
  return (dispatch, getState, { localStores }) =>
    new Date(localStores.getOpenStore().changeClock.getCorrectedTimeMs()).toISOString();
}
