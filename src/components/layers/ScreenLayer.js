import { useContext, useMemo } from 'react';
import { LayerContext } from './LayerContext.js';

/** Hides a screen's modals and toasts while another screen covers it. */
export function ScreenLayer({ isActive, children }) {
  const { modalMutex } = useContext(LayerContext);
  const layer = useMemo(() => ({ modalMutex, isActive }), [modalMutex, isActive]);
  return <LayerContext value={layer}>{children}</LayerContext>;
}
