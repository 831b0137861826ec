import { createAction, createSlice } from '@reduxjs/toolkit';
import {
  localDataChanged,
  localStoreClosed,
  localStoreOpened,
} from '../localStore/localStoreActions.js';

const initialState = {
  isSyncing: false,
  /** Why the last sync failed: an ApiRequestError kind, `storage` or `internal`. */
  errorKind: null,
  /** The platform's hint. It only chooses the words for a failed request. */
  isConnected: true,
  lastSyncAt: null,
  /** `{storedCount, totalCount}` until the first download is complete. The total starts as null. */
  download: null,
  pendingKeys: [],
  refusalsById: {},
  photos: { pendingCount: 0, failedCount: 0 },
  hasWriteFailure: false,
  hasReadFailure: false,
};

function applyCursor(state, { position, lastSyncAt, download }) {
  state.lastSyncAt = lastSyncAt;
  state.download = position === null ? { storedCount: 0, totalCount: null } : download;
}

function addRefusals(state, refusals) {
  for (const refusal of refusals) state.refusalsById[refusal.id] = refusal;
}

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
      state.hasReadFailure = false;
    },
    /** The phone has the server's current state. */
    syncCompleted(state) {
      state.isSyncing = false;
      state.errorKind = null;
    },
    syncFailed(state, { payload: errorKind }) {
      state.isSyncing = false;
      state.errorKind = errorKind;
    },
    responseApplied(state, { payload: { cursor, refusals } }) {
      applyCursor(state, cursor);
      addRefusals(state, refusals);
      state.errorKind = null;
    },
    refusalRemoved(state, { payload: refusalId }) {
      delete state.refusalsById[refusalId];
    },
    connectivityChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    photoQueueChanged(state, { payload: { pendingCount, failedCount } }) {
      Object.assign(state.photos, { pendingCount, failedCount });
    },
    writeFailureChanged(state, { payload: hasWriteFailure }) {
      state.hasWriteFailure = hasWriteFailure;
    },
    localReadFailed(state) {
      state.hasReadFailure = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localStoreOpened, (state, { payload: { cursor, refusals } }) => {
        applyCursor(state, cursor);
        addRefusals(state, refusals);
      })
      .addCase(localDataChanged, (state, { payload: { pendingKeys } }) => {
        state.pendingKeys = pendingKeys;
      })
      .addCase(localStoreClosed, () => initialState),
});

export const {
  connectivityChanged,
  localReadFailed,
  photoQueueChanged,
  refusalRemoved,
  responseApplied,
  syncCompleted,
  syncFailed,
  syncStarted,
  writeFailureChanged,
} = syncSlice.actions;

/** `syncNow` was called, so other queues should retry without waiting for their backoff. */
export const syncRequested = createAction('sync/syncRequested');

export const syncReducer = syncSlice.reducer;
