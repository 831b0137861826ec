import {
  createMissingHailSizePatch,
  findMajorityHailSize,
} from '@dentwright/domain/panels/hailSizes.js';
import { getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { getNextPanelKey } from '@dentwright/domain/panels/walkOrder.js';
import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { MAX_DENT_COUNT } from '@dentwright/domain/validation/limits.js';
import { selectEstimate } from '../estimates/selectEstimate.js';
import {
  selectDentTool,
  selectEntryMode,
  selectHailSelection,
  selectLastKeypadEstimateId,
  selectVisiblePanelKeys,
} from './damageSelectors.js';
import { dentToolChanged, hailCountTyped, panelSelected } from './damageSlice.js';
import { editDamage, editPanel } from './damageThunks.js';

function getSelectedEntry(state) {
  const { estimateId, panelKey } = selectHailSelection(state);
  return getPanelEntry(selectEstimate(state, estimateId), panelKey);
}

/**
 * A panel that already has a count brings its own majority size, and any other takes the keypad's.
 * The keypad starts each estimate on the size that its counted panels mostly have.
 */
export function pickHailPanel({ estimateId, panelKey }) {
  return (dispatch, getState) => {
    const estimate = selectEstimate(getState(), estimateId);
    const entry = getPanelEntry(estimate, panelKey);
    const isFirstPick = selectLastKeypadEstimateId(getState()) !== estimateId;
    const initialSize = isFirstPick ? findMajorityHailSize(estimate) : null;
    const hailSize = entry.hailCount > 0 ? entry.hailSize : initialSize;
    dispatch(panelSelected({ estimateId, panelKey, hailSize }));
  };
}

export function pickNextHailPanel() {
  return (dispatch, getState) => {
    const { estimateId, panelKey } = selectHailSelection(getState());
    const nextKey = getNextPanelKey(panelKey, selectVisiblePanelKeys(getState(), estimateId));
    dispatch(pickHailPanel({ estimateId, panelKey: nextKey }));
  };
}

function enterHailCount(hailCount) {
  return async (dispatch, getState) => {
    if (hailCount > MAX_DENT_COUNT) {
      throw new ChangeRefusedError('invalid_input', `Enter a count from 0 to ${MAX_DENT_COUNT}`);
    }
    const { estimateId, panelKey } = selectHailSelection(getState());
    if (hailCount === 0 && getSelectedEntry(getState()).hailCount === 0) return;

    const hasSize = selectEntryMode(getState(), estimateId) === 'hailCountWithSize';
    const fields = hasSize
      ? { hailCount, hailSize: selectDentTool(getState()).size }
      : { hailCount };
    const saved = dispatch(editPanel({ estimateId, panelKey, fields, undoGroup: 'keypad' }));
    dispatch(hailCountTyped());
    await saved;
  };
}

/** The first digit after picking a panel replaces its count; later digits append to it. */
export function typeHailDigit(digit) {
  return (dispatch, getState) => {
    const { hasTyped } = selectHailSelection(getState());
    const typedCount = hasTyped ? getSelectedEntry(getState()).hailCount : 0;
    return dispatch(enterHailCount(typedCount * 10 + digit));
  };
}

export function deleteHailDigit() {
  return (dispatch, getState) =>
    dispatch(enterHailCount(Math.floor(getSelectedEntry(getState()).hailCount / 10)));
}

export function pickHailSize(size) {
  return async (dispatch, getState) => {
    dispatch(dentToolChanged({ size }));
    const { hailCount, hailSize } = getSelectedEntry(getState());
    if (hailCount === 0 || hailSize === size) return;
    const { estimateId, panelKey } = selectHailSelection(getState());
    await dispatch(editPanel({ estimateId, panelKey, fields: { hailSize: size } }));
  };
}

/** Gives `hailSize` to the keypad, and to every panel whose hail was counted without a size. */
export function fillMissingHailSizes({ estimateId, hailSize }) {
  return (dispatch, getState) => {
    const patch = createMissingHailSizePatch(selectEstimate(getState(), estimateId), hailSize);
    dispatch(dentToolChanged({ size: hailSize }));
    return dispatch(editDamage({ estimateId, patch }));
  };
}
