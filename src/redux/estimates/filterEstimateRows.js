import { listSearchTerms } from '@dentwright/domain/estimates/estimateSearch.js';
import { getBlockSearchText, getRowSearchText, listBlocks } from './searchBlocks.js';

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
  for (const block of listBlocks(rows)) {
    if (matches.length >= limit) break;
    if (terms.every((term) => getBlockSearchText(block).includes(term))) {
      matches.push(...block.filter(isMatch));
    }
  }
  return matches.slice(0, limit);
}
