import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { INITIAL_CURSOR } from '../localStore/readStoreContents.js';
import { CURSOR_KEY, getEntryKey } from '../localStore/storageKeys.js';
import { buildRefusals } from './buildRefusals.js';
import { storeServerState } from './storeServerState.js';
import { responseApplied } from './syncSlice.js';

function collectServerCopies({ records, removed }, unofferedKeys) {
  // A newer server may send kinds that this version of the app does not know.
  const isKnownKind = ({ kind }) => kind in RECORD_KINDS;
  const serverCopiesByKey = new Map();
  for (const { kind, id } of removed.filter(isKnownKind)) {
    serverCopiesByKey.set(getEntryKey(kind, id), null);
  }
  for (const record of records.filter(isKnownKind)) {
    serverCopiesByKey.set(getEntryKey(record.kind, record.id), record);
  }
  // The copy on this phone may be newer than the restored server's, so it must be offered first.
  unofferedKeys.forEach((key) => serverCopiesByKey.delete(key));
  return serverCopiesByKey;
}

function getDownloadProgress(cursor, { records, hasMore, downloadTotal }) {
  const previous =
    cursor.position === null ? { storedCount: 0, totalCount: downloadTotal } : cursor.download;
  if (!previous || !hasMore) return null;
  const storedCount = Math.min(previous.storedCount + records.length, previous.totalCount);
  return { ...previous, storedCount };
}

function saveCursor(localStore, cursor, refusals) {
  localStore.cursor = { ...cursor, clockOffsetMs: localStore.changeClock.offsetMs };
  localStore.storage.write(CURSOR_KEY, localStore.cursor);
  localStore.dispatch(responseApplied({ cursor: localStore.cursor, refusals }));
}

/** Applies the response to `batch`. The cursor is written last, so a kill only repeats the request. */
export function applySyncResponse(localStore, batch, response) {
  const { cache, cursor, restoreKeys } = localStore;
  if (response.reset) {
    localStore.restoreKeys = null;
    saveCursor(localStore, { ...INITIAL_CURSOR, lastSyncAt: cursor.lastSyncAt }, []);
    return;
  }

  const unofferedKeys = restoreKeys.slice(batch.restoredKeyCount);
  const answeredIds = new Set(response.results.map(({ id }) => id));
  const refusals = buildRefusals(cache, batch, response);
  storeServerState(localStore, {
    serverCopiesByKey: collectServerCopies(response, unofferedKeys),
    settledChanges: batch.pendingChanges.filter(({ change }) => answeredIds.has(change.id)),
    refusals,
  });

  localStore.restoreKeys = unofferedKeys;
  const nextCursor = {
    position: response.position,
    lastSyncAt: response.serverTime,
    download: getDownloadProgress(cursor, response),
    lastRestoredKey: unofferedKeys.length > 0 ? restoreKeys[batch.restoredKeyCount - 1] : null,
  };
  saveCursor(localStore, nextCursor, refusals);
}
