import { buildEstimateSearchText } from '@dentwright/domain/estimates/estimateSearch.js';
import { weakMapMemoize } from '@reduxjs/toolkit';

export const ROWS_PER_BLOCK = 256;

// Index rows are immutable, so each text is built once and reused by every keystroke.
const searchTextsByRow = new WeakMap();
const blocksByOldestRow = new WeakMap();

export function getRowSearchText(row) {
  let searchText = searchTextsByRow.get(row);
  if (searchText === undefined) {
    searchText = buildEstimateSearchText(row);
    searchTextsByRow.set(row, searchText);
  }
  return searchText;
}

/** One substring search in this text rules out a whole block, many times faster than row by row. */
export const getBlockSearchText = weakMapMemoize((block) => block.map(getRowSearchText).join('|'));

function reuseEqualBlock(block) {
  const oldestRow = block[block.length - 1];
  const knownBlock = blocksByOldestRow.get(oldestRow);
  const isEqual =
    knownBlock?.length === block.length && block.every((row, index) => row === knownBlock[index]);
  if (isEqual) return knownBlock;
  blocksByOldestRow.set(oldestRow, block);
  return block;
}

/**
 * Splits `rows` into blocks, newest first. They are counted from the oldest row, so that a new or
 * edited estimate changes one block, and the others keep their identity and their search text.
 */
export const listBlocks = weakMapMemoize((rows) => {
  const blocks = [];
  for (let end = rows.length; end > 0; end -= ROWS_PER_BLOCK) {
    blocks.push(reuseEqualBlock(rows.slice(Math.max(end - ROWS_PER_BLOCK, 0), end)));
  }
  return blocks.reverse();
});
