import {
  buildEstimateSearchText,
  listSearchTerms,
} from '@dentwright/domain/estimates/estimateSearch.js';
import { weakMapMemoize } from '@reduxjs/toolkit';

export const ROWS_PER_BLOCK = 256;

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

const getBlock = (rows, startIndex) => rows.slice(startIndex, startIndex + ROWS_PER_BLOCK);

/** One substring search in this text rules out a whole block, many times faster than row by row. */
export const getBlockSearchText = weakMapMemoize((rows, startIndex) =>
  getBlock(rows, startIndex).map(getRowSearchText).join('|'),
);

const hasStatus = (row, status) => (status === 'declined' ? row.declined : row.status === status);

/**
 * Returns the first `limit` index rows that are not deleted and pass every given filter.
 * Each word of `query` must occur in a searched field. `status` may also be 'declined'.
 */
export function filterEstimateRows(
  rows,
  { authorId, status, workType, query = '', limit = Infinity },
) {
  const terms = listSearchTerms(query);
  const isMatch = (row) =>
    !row.deletedAt &&
    (!authorId || row.authorId === authorId) &&
    (!status || hasStatus(row, status)) &&
    (!workType || row.workType === workType) &&
    terms.every((term) => getRowSearchText(row).includes(term));

  const matches = [];
  for (let index = 0; index < rows.length && matches.length < limit; index += ROWS_PER_BLOCK) {
    if (terms.every((term) => getBlockSearchText(rows, index).includes(term))) {
      matches.push(...getBlock(rows, index).filter(isMatch));
    }
  }
  return matches.slice(0, limit);
}
