import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectActor } from '../records/recordSelectors.js';
import { selectEstimateRows } from './estimateSelectors.js';
import { filterEstimateRows } from './filterEstimateRows.js';

/** `{query, status, workType, scope, limit}` */
export const selectListFilters = (state) => state.estimateList;

export function selectIsListFiltered(state) {
  const { query, status, workType } = selectListFilters(state);
  return Boolean(query.trim() || status || workType);
}

/** Equal results keep their identity, so a keystroke that changes no row does not render the list. */
export const selectListedRows = createSelector(
  [selectEstimateRows, selectListFilters, (state) => selectActor(state)?.userId],
  (rows, filters, userId) =>
    filterEstimateRows(rows, { ...filters, authorId: filters.scope === 'mine' ? userId : null }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectHasTeamMatches = createSelector(
  [selectEstimateRows, selectListFilters],
  (rows, filters) => filterEstimateRows(rows, { ...filters, limit: 1 }).length > 0,
);
