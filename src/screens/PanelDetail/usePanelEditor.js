import { getPanelEntry } from '@dentwright/domain/panels/panelEntries.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectEntryMode,
  selectIsReadOnly,
  selectPanelSummary,
} from '../../redux/damage/damageSelectors.js';
import { editDamage, editPanel } from '../../redux/damage/damageThunks.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectEstimatePrices, selectPricedEstimate } from '../../redux/prices/priceSelectors.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

function selectEstimateState(state, estimateId) {
  return {
    estimate: selectEstimate(state, estimateId),
    prices: selectEstimatePrices(state, estimateId),
    estimateLines: selectPricedEstimate(state, estimateId).lines,
    entryMode: selectEntryMode(state, estimateId),
    isReadOnly: selectIsReadOnly(state, estimateId),
  };
}

/**
 * Returns everything that the sections of Panel detail read and write. It returns null, and causes
 * no renders, while `panelKey` is null.
 */
export function usePanelEditor(estimateId, panelKey) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const isOpen = (state) => Boolean(panelKey && selectEstimate(state, estimateId));
  const estimateState = useSelector(
    (state) => (isOpen(state) ? selectEstimateState(state, estimateId) : null),
    shallowEqual,
  );
  const summary = useSelector(
    (state) => (isOpen(state) ? selectPanelSummary(state, estimateId, panelKey) : null),
    shallowEqual,
  );
  if (!estimateState) return null;

  const { estimate, estimateLines, prices, entryMode, isReadOnly } = estimateState;
  return {
    estimate,
    prices,
    entryMode,
    isReadOnly,
    panelKey,
    summary,
    label: getPanelLabel(panelKey, estimate.bodyStyle),
    entry: getPanelEntry(estimate, panelKey),
    lines: estimateLines.filter((line) => line.panelKey === panelKey),
    editFields(fields) {
      const undoGroup = `${panelKey}/${Object.keys(fields).join()}`;
      dispatchWithErrorToast(editPanel({ estimateId, panelKey, fields, undoGroup }));
    },
    editItems(patch, undoGroup) {
      dispatchWithErrorToast(editDamage({ estimateId, patch, undoGroup }));
    },
  };
}
