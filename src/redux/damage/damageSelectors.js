import { canEditEstimate } from '@dentwright/domain/estimates/status.js';
import { isPanelMarked } from '@dentwright/domain/panels/describePanel.js';
import { PANEL_KEYS, listVisiblePanelKeys } from '@dentwright/domain/panels/panels.js';
import { getEntryMode } from '@dentwright/domain/pricing/entryMode.js';
import { listItems } from '@dentwright/domain/sync/patch.js';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectEstimate } from '../estimates/selectEstimate.js';
import { selectEstimatePrices, selectPricedEstimate } from '../prices/priceSelectors.js';
import { selectActor } from '../records/recordSelectors.js';

const NO_ENTRIES = [];

export const selectDentTool = (state) => state.damage.dentTool;
export const selectHailSelection = (state) => state.damage.selection;
export const selectLastKeypadEstimateId = (state) => state.damage.lastKeypadEstimateId;

export function selectKeypadPanelKey(state, estimateId) {
  const selection = selectHailSelection(state);
  return selection?.estimateId === estimateId ? selection.panelKey : null;
}

export function selectUndoEntries(state, estimateId) {
  const { undoHistory } = state.damage;
  return undoHistory.estimateId === estimateId ? undoHistory.entries : NO_ENTRIES;
}

export function selectEntryMode(state, estimateId) {
  const { workType } = selectEstimate(state, estimateId);
  return getEntryMode(workType, selectEstimatePrices(state, estimateId));
}

export function selectIsReadOnly(state, estimateId) {
  return !canEditEstimate(selectActor(state), selectEstimate(state, estimateId));
}

const selectPhotoCounts = createSelector(
  (state, estimateId) => selectEstimate(state, estimateId).photos,
  (photos) => {
    const counts = Object.fromEntries(PANEL_KEYS.map((panelKey) => [panelKey, 0]));
    for (const { panelKey } of listItems(photos)) {
      if (panelKey) counts[panelKey] += 1;
    }
    return counts;
  },
);

// Undamaged panels share one summary, so they also share one result.
const addPhotoCount = weakMapMemoize((summary, photoCount) => ({ ...summary, photoCount }));

const selectPanelSummaries = createSelector(
  [selectPricedEstimate, selectPhotoCounts],
  ({ panels }, photoCounts) =>
    Object.fromEntries(
      PANEL_KEYS.map((panelKey) => [
        panelKey,
        addPhotoCount(panels[panelKey], photoCounts[panelKey]),
      ]),
    ),
);

/** The panel's priced summary plus `photoCount`. Compare results with shallowEqual. */
export function selectPanelSummary(state, estimateId, panelKey) {
  return selectPanelSummaries(state, estimateId)[panelKey];
}

/** Compare results with shallowEqual. */
export const selectVisiblePanelKeys = createSelector(
  [selectEstimate, selectPanelSummaries],
  ({ bodyStyle, panels }, summaries) => {
    const hasContent = (key) =>
      isPanelMarked(summaries[key]) ||
      summaries[key].photoCount > 0 ||
      Boolean(panels?.[key]?.note);
    return listVisiblePanelKeys(bodyStyle, PANEL_KEYS.filter(hasContent));
  },
);

/** Compare results with shallowEqual. */
export function selectRunningTotal(state, estimateId) {
  const { panels, totalCents, unpricedCount } = selectPricedEstimate(state, estimateId);
  const markedPanels = Object.values(panels).filter(isPanelMarked);
  return {
    totalCents,
    unpricedCount,
    panelCount: markedPanels.length,
    dentCount: markedPanels.reduce((sum, panel) => sum + panel.dentCount, 0),
  };
}
