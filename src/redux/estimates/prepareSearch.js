import { selectEstimateRows } from './estimateSelectors.js';
import { getBlockSearchText, ROWS_PER_BLOCK } from './filterEstimateRows.js';

/** Builds the search texts ahead of the first keystroke, and yields to input after each block. */
export function prepareSearch() {
  return async (dispatch, getState, { clock }) => {
    const getRows = () => selectEstimateRows(getState());
    for (let startIndex = 0; startIndex < getRows().length; startIndex += ROWS_PER_BLOCK) {
      await new Promise((resolve) => clock.setTimeout(resolve, 0));
      getBlockSearchText(getRows(), startIndex);
    }
  };
}
