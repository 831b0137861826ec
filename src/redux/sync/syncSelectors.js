import { createSelector } from '@reduxjs/toolkit';
import { getEntryKey, parseEntryKey } from '../localStore/storageKeys.js';
import { summarizeRecord } from './summarizeRecord.js';

/** Pay entries only follow an invoice, so the user does not count them as work of their own. */
const selectPendingRecords = createSelector([(state) => state.sync.pendingKeys], (keys) =>
  keys.map(parseEntryKey).filter(({ kind }) => kind !== 'payEntry'),
);

/** Up to `limit` pending records as `{kind, id, summary}`. */
export const selectPendingSummaries = createSelector(
  [selectPendingRecords, (state) => state.records, (state, limit) => limit],
  (pendingRecords, { byKind, indexes }, limit) =>
    pendingRecords
      .slice(-limit)
      .reverse()
      .map(({ kind, id }) => {
        const row = indexes[kind]?.rows.find((candidate) => candidate.id === id);
        return { kind, id, summary: row ?? summarizeRecord(byKind[kind]?.[id]) };
      }),
);

/** Refused changes, newest first. */
export const selectRefusals = createSelector([(state) => state.sync.refusalsById], (refusalsById) =>
  Object.values(refusalsById).sort(
    (first, second) => Date.parse(second.refusedAt) - Date.parse(first.refusedAt),
  ),
);

function getProblem({ errorKind, isConnected }) {
  if (errorKind === 'network') return isConnected ? 'unreachable' : 'offline';
  return errorKind;
}

/** `problem` is null, `offline`, `unreachable`, `storage`, `internal` or an ApiRequestError kind. */
export const selectSyncStatus = createSelector(
  [(state) => state.sync, selectPendingRecords, selectRefusals],
  (sync, pendingRecords, refusals) => ({
    isSyncing: sync.isSyncing,
    problem: getProblem(sync),
    lastSyncAt: sync.lastSyncAt,
    download: sync.download,
    pendingCount: pendingRecords.length,
    refusedCount: refusals.length,
    pendingPhotoCount: sync.photos.pendingCount,
    failedPhotoCount: sync.photos.failedCount,
    hasWriteFailure: sync.hasWriteFailure,
    hasReadFailure: sync.hasReadFailure,
  }),
);

/** The number of records, photos and refused changes that exist only on this phone. */
export function selectUnsyncedCount(state) {
  const status = selectSyncStatus(state);
  return (
    status.pendingCount + status.refusedCount + status.pendingPhotoCount + status.failedPhotoCount
  );
}

export const selectIsRecordPending = (state, kind, id) =>
  state.sync.pendingKeys.includes(getEntryKey(kind, id));

export const selectIsFirstDownloadRunning = (state) => state.sync.download !== null;

export const selectHasWriteFailure = (state) => state.sync.hasWriteFailure;
