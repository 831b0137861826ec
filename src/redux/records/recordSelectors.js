import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareNewestFirst } from '../localStore/indexPages.js';

const NO_ROWS = Object.freeze([]);

const sortOldestFirst = weakMapMemoize((recordsById) =>
  Object.values(recordsById).sort(compareNewestFirst).reverse(),
);

/** `{userId, role}` of the open local store, or null while none is open. */
export const selectActor = (state) => state.records.actor;

/** Finds a resident record, or one that `useOpenRecord` or `openRecord` holds open. */
export const selectRecord = (state, kind, id) => state.records.byKind[kind]?.[id];

/** All records of a resident kind, oldest first. */
export function selectResidentRecords(state, kind) {
  const recordsById = state.records.byKind[kind];
  return recordsById ? sortOldestFirst(recordsById) : NO_ROWS;
}

/** The list rows of a kind, newest first. Until the index is loaded, only the newest ones. */
export const selectIndexRows = (state, kind) => state.records.indexes[kind]?.rows ?? NO_ROWS;

export const selectIsIndexLoaded = (state, kind) => Boolean(state.records.indexes[kind]?.isLoaded);
