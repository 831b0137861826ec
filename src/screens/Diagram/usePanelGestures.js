import { useCallback } from 'react';
import { tapPanel } from '../../redux/damage/tapPanel.js';
import { useServices } from '../../services/ServicesContext.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

/** The handlers keep their identity between renders, because every circle is memoized on them. */
export function usePanelGestures({ estimateId, isReadOnly, onOpenDetail }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const { haptics } = useServices();

  const handleTap = useCallback(
    (panelKey) => {
      haptics.playTap();
      if (isReadOnly) onOpenDetail(panelKey);
      else dispatchWithErrorToast(tapPanel({ estimateId, panelKey }));
    },
    [dispatchWithErrorToast, estimateId, haptics, isReadOnly, onOpenDetail],
  );

  const handleHold = useCallback(
    (panelKey) => {
      haptics.playHold();
      onOpenDetail(panelKey);
    },
    [haptics, onOpenDetail],
  );

  return { handleTap, handleHold };
}
