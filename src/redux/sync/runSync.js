import { MAX_SYNC_CHANGES } from '@dentwright/domain/validation/limits.js';
import { DUPLICATE_VIN_WINDOW_MS } from '@dentwright/domain/vinDigests/vinDigests.js';
import { ApiRequestError } from '../../services/api/ApiRequestError.js';
import { postSync } from '../../services/api/syncApi.js';
import { LocalReadError } from '../localStore/OrderedStorage.js';
import { getEntryKey } from '../localStore/storageKeys.js';
import { applySyncResponse } from './applySyncResponse.js';
import { buildSyncBatch } from './buildSyncBatch.js';
import { storeServerState } from './storeServerState.js';
import { syncCompleted, syncFailed, syncStarted } from './syncSlice.js';

const BASE_TIMEOUT_MS = 20_000;
const MAX_TIMEOUT_FACTOR = 6;
/** A slow mobile uplink sends about 10 KB a second. */
const UPLOAD_CHARACTERS_PER_MS = 10;

/** The deadline grows with each failure, so that a large page also gets through a slow link. */
function getTimeoutMs(batch, failureCount) {
  const uploadMs = Math.round(batch.jsonLength / UPLOAD_CHARACTERS_PER_MS);
  return BASE_TIMEOUT_MS * Math.min(failureCount + 1, MAX_TIMEOUT_FACTOR) + uploadMs;
}

function purgeExpiredVinDigests(localStore) {
  const cutoffMs = Date.parse(localStore.cursor.lastSyncAt) - DUPLICATE_VIN_WINDOW_MS;
  const removals = localStore.indexes.vinDigest
    .listRows()
    .filter(({ createdAt }) => Date.parse(createdAt) < cutoffMs)
    .map(({ id }) => [getEntryKey('vinDigest', id), null]);
  if (removals.length > 0) storeServerState(localStore, { serverCopiesByKey: new Map(removals) });
}

/** Resolves with the response, or with null if `batch` or its response is too large and can be split. */
async function sendBatch({ api, cursor }, batch, { failureCount, signal }) {
  const body = { position: cursor.position, lastSyncAt: cursor.lastSyncAt, changes: batch.changes };
  try {
    return await postSync(api, { body, timeoutMs: getTimeoutMs(batch, failureCount), signal });
  } catch (error) {
    if (error.status === 413 && batch.changes.length > 1) return null;
    throw error;
  }
}

/** Resolves with true once both sides are current, or with false if the store cannot take a page. */
async function exchangeUntilCurrent(localStore, { ids, failureCount, signal }) {
  let maxChangeCount = MAX_SYNC_CHANGES;
  let hasMore = true;
  while (hasMore) {
    const batch = await localStore.runExclusive(() =>
      buildSyncBatch(localStore, { ids, maxChangeCount }),
    );
    // Changes are saved before they are sent. If that fails they still go, since the server is then
    // the only place that can keep them.
    if (batch.pendingChanges.length > 0) await localStore.storage.flush();
    // The previous page is written while the next one downloads.
    const [response, isWritable] = await Promise.all([
      sendBatch(localStore, batch, { failureCount, signal }),
      localStore.storage.flush(),
    ]);
    if (!isWritable) return false;
    if (response === null) {
      maxChangeCount = Math.ceil(batch.changes.length / 2);
      continue;
    }

    localStore.changeClock.observeServerTime(response.serverTime);
    await localStore.runExclusive(() => {
      if (localStore.isClosed) return;
      applySyncResponse(localStore, batch, response);
      purgeExpiredVinDigests(localStore);
    });
    if (localStore.isClosed) return false;
    hasMore = batch.hasMore || response.hasMore || response.reset;
  }
  return localStore.storage.flush();
}

function getErrorKind(error) {
  if (error instanceof ApiRequestError) return error.kind;
  if (error instanceof LocalReadError) return 'storage';
  console.error('Sync failed with an unexpected error', error);
  return 'internal';
}

/** Sends all pending changes and stores all that the server has. Resolves with whether it did. */
export async function runSync(localStore, options) {
  try {
    await localStore.loadIndexes();
    localStore.dispatch(syncStarted());
    const isCurrent = await exchangeUntilCurrent(localStore, options);
    localStore.dispatch(isCurrent ? syncCompleted() : syncFailed('storage'));
    return isCurrent;
  } catch (error) {
    localStore.dispatch(syncFailed(getErrorKind(error)));
    return false;
  }
}
