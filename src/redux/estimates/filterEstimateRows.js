import {
  buildEstimateSearchText,
  listSearchTerms,
} from '@dentwright/domain/estimates/estimateSearch.js';

// Index rows are immutable, so each one's text is built once and reused by every keystroke.
const searchTextsByRow = new WeakMap();

function getRowSearchText(row) {
  let searchText = searchTextsByRow.get(row);
  if (searchText === undefined) {
    searchText = buildEstimateSearchText(row);
    searchTextsByRow.set(row, searchText);
  }
  return searchText;
}

/** Builds the search text of `rows` ahead of the first keystroke. */
export function warmSearchCache(rows) {
  rows.forEach(getRowSearchText);
}

const hasStatus = (row, status) => (status === 'declined' ? row.declined : row.status === status);

/**
 * Returns the first `limit` index rows that are not deleted and pass every given filter.
 * Each word of `query` must occur in a searched field. `status` may also be 'declined'.
 */
export function filterEstimateRows(rows, { authorId, status, workType, query = '', limit }) {
  const terms = listSearchTerms(query);
  const isMatch = (row) =>
    !row.deletedAt &&
    (!authorId || row.authorId === authorId) &&
    (!status || hasStatus(row, status)) &&
    (!workType || row.workType === workType) &&
    terms.every((term) => getRowSearchText(row).includes(term));

  const matches = [];
  for (const row of rows) {
    if (isMatch(row)) matches.push(row);
    if (matches.length === limit) break;
  }
  return matches;
}
