import { getEntryKey } from '../localStore/storageKeys.js';
import { selectRefusals } from './syncSelectors.js';
import { syncRequested } from './syncSlice.js';

/**
 * Retries failed local writes and reads, and syncs. Never rejects. Resolves with true once the
 * changes made before this call are answered and the phone has the server's current state.
 */
export function syncNow() {
  return async (dispatch, getState, { localStores }) => {
    const localStore = localStores.current;
    if (!localStore) return false;
    localStore.storage.flush();
    dispatch(syncRequested());
    return localStore.sync.runNow();
  };
}

/**
 * Tells the photo upload queue where a photo item stands:
 * - `serverPhoto`: the item as the server last sent it. Its file can be uploaded.
 * - `localPhoto`: the item as the user sees it.
 * - `isPending`: a change or a download is outstanding, so a missing item may still appear.
 * - `isRefused`: the edit that added the item was refused, and the user may save it in a new draft.
 */
export function getServerPhoto({ estimateId, photoId }) {
  return async (dispatch, getState, { localStores }) => {
    const localStore = localStores.getOpenStore();
    const { cache } = localStore;
    const key = getEntryKey('estimate', estimateId);
    return localStore.runExclusive(async () => {
      await cache.loadEntries([key]);
      const { serverCopy, revokedView } = cache.getEntry(key);
      const { position, download, lastRestoredKey } = localStore.cursor;
      const isDownloading = position === null || download !== null || lastRestoredKey !== null;
      return {
        serverPhoto: revokedView ? undefined : serverCopy?.photos?.[photoId],
        localPhoto: cache.getView(key)?.photos?.[photoId],
        isPending: cache.isPending(key) || isDownloading || localStore.isClosed,
        isRefused: selectRefusals(getState()).some(({ changes }) =>
          changes.some(({ recordId, patch }) => recordId === estimateId && patch.photos?.[photoId]),
        ),
      };
    });
  };
}
