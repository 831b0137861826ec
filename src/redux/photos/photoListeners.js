import { isAnyOf } from '@reduxjs/toolkit';
import {
  localCopyDropped,
  localStoreClosed,
  localStoreOpened,
} from '../localStore/localStoreActions.js';
import {
  connectivityChanged,
  responseApplied,
  syncCompleted,
  syncFailed,
  syncRequested,
  syncStarted,
} from '../sync/syncSlice.js';
import { PhotoImages } from './PhotoImages.js';
import { PhotoQueue } from './PhotoQueue.js';
import { removeStorePhotoFiles } from './removePhotoFiles.js';

/** A store that has synced before loses its position only when the server asks it to start over. */
const isResetCursor = ({ position, lastSyncAt }) => position === null && lastSyncAt !== null;

/** Gives each open local store its `photoQueue` and `photoImages`, and passes sync's events on. */
export function registerPhotoListeners(startListening) {
  let queue = null;
  const listenTo = (actionCreators, effect) =>
    startListening({ matcher: isAnyOf(...actionCreators), effect });

  listenTo(
    [localStoreOpened],
    ({ payload }, { dispatch, extra: { clock, files, localStores } }) => {
      const localStore = localStores.getOpenStore();
      queue = new PhotoQueue({ localStore, files, clock, dispatch });
      localStore.photoQueue = queue;
      localStore.photoImages = new PhotoImages({ localStore, files });
      if (isResetCursor(payload.cursor)) queue.handleServerRestored();
    },
  );
  listenTo([responseApplied], ({ payload }) => {
    if (isResetCursor(payload.cursor)) queue.handleServerRestored();
  });
  // Not on opening, where reading a long queue would delay the first rows.
  listenTo([syncStarted], () => queue.loadEntries());
  listenTo([syncCompleted], () => queue.handleSyncCompleted());
  listenTo([syncFailed], () => queue.handleSyncFailed());
  listenTo([connectivityChanged, syncRequested], () => queue?.cancelBackoff());
  listenTo([localStoreClosed], () => queue.stop());
  listenTo([localCopyDropped], ({ payload }, { extra }) => removeStorePhotoFiles(extra, payload));
}
