import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectEstimateRows } from '../../redux/estimates/estimateSelectors.js';
import { filterEstimateRows, warmSearchCache } from '../../redux/estimates/filterEstimateRows.js';
import { selectActor } from '../../redux/records/recordSelectors.js';
import { useFocusedSelector } from '../shared/useFocusedSelector.js';

// After a keystroke only one screenful is searched for and rendered; scrolling asks for more.
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 100;
const CLEARED_FILTERS = { query: '', status: null, workType: null };

export function useEstimateFilters() {
  const allRows = useFocusedSelector(selectEstimateRows);
  const userId = useSelector((state) => selectActor(state)?.userId);
  const [filters, setFilters] = useState({ ...CLEARED_FILTERS, scope: 'mine' });
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);

  const authorId = filters.scope === 'mine' ? userId : null;
  const rows = useMemo(
    () => filterEstimateRows(allRows, { ...filters, authorId, limit }),
    [allRows, filters, authorId, limit],
  );

  function updateFilters(changedFilters) {
    setFilters((current) => ({ ...current, ...changedFilters }));
    setLimit(FIRST_PAGE_SIZE);
  }

  return {
    rows,
    filters,
    isFiltered: Boolean(filters.query.trim() || filters.status || filters.workType),
    hasTeamMatches:
      rows.length === 0 && filterEstimateRows(allRows, { ...filters, limit: 1 }).length > 0,
    updateFilters,
    clearFilters: () => updateFilters(CLEARED_FILTERS),
    loadNextPage: () => setLimit(rows.length + PAGE_SIZE),
    prepareSearch: () => warmSearchCache(allRows),
  };
}
