import { selectEstimateRows } from './estimateSelectors.js';
import { getBlockSearchText, listBlocks } from './searchBlocks.js';

/** Builds the search texts ahead of the first keystroke, and yields to input after each block. */
export function prepareSearch() {
  return async (dispatch, getState, { clock }) => {
    const getBlocks = () => listBlocks(selectEstimateRows(getState()));
    for (let index = 0; index < getBlocks().length; index += 1) {
      const block = getBlocks()[index];
      await new Promise((resolve) => clock.setTimeout(resolve, 0));
      getBlockSearchText(block);
    }
  };
}
