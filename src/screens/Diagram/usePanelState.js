import { useContext, useEffect, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { FieldScrollContext } from '../../components/scrolling/FieldScrollContext.js';
import { selectKeypadPanelKey, selectPanelSummary } from '../../redux/damage/damageSelectors.js';

/**
 * Subscribes to one panel only. While the hail keypad edits that panel, the view that holds
 * `viewRef` is kept scrolled into sight, like a focused text field.
 */
export function usePanelState(estimateId, panelKey) {
  const summary = useSelector(
    (state) => selectPanelSummary(state, estimateId, panelKey),
    shallowEqual,
  );
  const isSelected = useSelector((state) => selectKeypadPanelKey(state, estimateId) === panelKey);
  const { trackField, untrackField } = useContext(FieldScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isSelected) return undefined;
    trackField(viewRef);
    return () => untrackField(viewRef);
  }, [isSelected, trackField, untrackField]);

  return { summary, isSelected, viewRef };
}
