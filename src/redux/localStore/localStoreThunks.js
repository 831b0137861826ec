import { requestNumberSeries } from '../../services/api/syncApi.js';
import { startSync } from '../sync/startSync.js';
import { writeFailureChanged } from '../sync/syncSlice.js';
import { LocalStore } from './LocalStore.js';
import { localCopyDropped, localStoreClosed, localStoreOpened } from './localStoreActions.js';
import { readStoreContents } from './readStoreContents.js';
import { removeStoreContents } from './removeStoreContents.js';
import { getStoreName, META_KEY, STORE_VERSION } from './storageKeys.js';

export class StoreVersionError extends Error {
  constructor() {
    super('The work on this phone was saved by a newer version. Update Dentwright to open it.');
    this.name = 'StoreVersionError';
  }
}

async function readOrCreateMeta(storage, api) {
  const storedMeta = await storage.read(META_KEY);
  if (storedMeta?.version > STORE_VERSION) throw new StoreVersionError();
  if (storedMeta) return storedMeta;
  const meta = { version: STORE_VERSION, series: await requestNumberSeries(api) };
  storage.write(META_KEY, meta);
  return meta;
}

async function closeCurrentStore(localStores, dispatch) {
  const localStore = localStores.current;
  if (!localStore) return;
  localStores.current = null;
  localStore.isClosed = true;
  localStore.sync.stop();
  dispatch(localStoreClosed());
  await localStore.runExclusive(() => localStore.storage.flush());
}

/**
 * Opens the store of `user` and starts syncing it with the API client's current token. Rejects with
 * LocalReadError, StoreVersionError, or ApiRequestError when a new store gets no number series.
 */
export function openLocalStore({ user }) {
  return (dispatch, getState, { api, appState, clock, config, ids, localStores, network }) => {
    const name = getStoreName(config.apiUrl, user);
    const token = api.getToken();

    return localStores.lifecycleMutex.runExclusive(async () => {
      if (localStores.current?.name === name) {
        localStores.current.token = token;
        return;
      }
      await closeCurrentStore(localStores, dispatch);

      const storage = localStores.getStorage(name);
      const { series } = await readOrCreateMeta(storage, api);
      const contents = await readStoreContents(storage);
      const actor = { userId: user.id, role: user.role };
      const options = { name, actor, token, storage, series, contents };
      const localStore = new LocalStore({ ...options, api, clock, dispatch });
      localStores.current = localStore;

      // Rows of journaled records are rebuilt here, which repairs the index after an app kill.
      localStore.publisher.updateIndexRows(contents.loadedKeys);
      localStore.publisher.publishChanges({ keys: contents.loadedKeys });
      storage.onWriteErrorChanged = (error) => localStore.dispatch(writeFailureChanged(!!error));
      storage.onWriteErrorChanged(storage.writeError);

      localStore.sync = startSync(localStore, { appState, clock, ids, network });
      const { flags, cursor, refusals } = contents;
      dispatch(localStoreOpened({ storeName: name, actor, flags, cursor, refusals }));
      localStore.sync.runNow();
    });
  };
}

export function closeLocalStore() {
  return (dispatch, getState, { localStores }) =>
    localStores.lifecycleMutex.runExclusive(() => closeCurrentStore(localStores, dispatch));
}

/** Closes the store of `user` if it is open, and deletes what the server also has, or everything. */
export function dropLocalCopy({ user, keepUnsynced }) {
  return (dispatch, getState, { config, localStores }) =>
    localStores.lifecycleMutex.runExclusive(async () => {
      const storeName = getStoreName(config.apiUrl, user);
      if (localStores.current?.name === storeName) await closeCurrentStore(localStores, dispatch);
      const storage = localStores.getStorage(storeName);
      // This version cannot tell which values of a newer format are unsynced.
      if (keepUnsynced && (await storage.read(META_KEY))?.version > STORE_VERSION) return;
      await removeStoreContents(storage, { keepUnsynced });
      dispatch(localCopyDropped({ storeName, keepUnsynced }));
    });
}
