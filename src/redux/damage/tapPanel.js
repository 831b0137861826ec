import { isHailEntryMode } from '@dentwright/domain/pricing/entryMode.js';
import { selectDentTool, selectEntryMode } from './damageSelectors.js';
import { addCoinDent, addMeasuredDent } from './damageThunks.js';
import { pickHailPanel } from './hailKeypadThunks.js';

/** Does what a tap on a circle means in the estimate's entry mode. */
export function tapPanel({ estimateId, panelKey }) {
  return (dispatch, getState) => {
    const entryMode = selectEntryMode(getState(), estimateId);
    if (isHailEntryMode(entryMode)) return dispatch(pickHailPanel({ estimateId, panelKey }));
    if (entryMode !== 'inch') return dispatch(addCoinDent({ estimateId, panelKey }));

    const { lengthInches, crease } = selectDentTool(getState());
    return dispatch(addMeasuredDent({ estimateId, panelKey, lengthInches, crease }));
  };
}
