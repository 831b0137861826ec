import { Mutex } from 'async-mutex';
import { useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLatestRef } from '../useLatestRef.js';
import { LayerContext } from './LayerContext.js';

// UIKit completes an unanimated dismissal a few frames after React unmounts the modal, and an
// unmounted modal reports no event for it.
const NATIVE_DISMISSAL_MS = 80;

/**
 * Moves a modal through the phases `closed`, `open` and `closing`. It opens only once its layer has
 * no other modal, and starts closing only once the modals nested in it are gone.
 * Call `finishClosing` when the closing animation has ended.
 */
export function useModalLifecycle({ visible, onClosed }) {
  const parentLayer = useContext(LayerContext);
  const [modalMutex] = useState(() => new Mutex());
  const [phase, setPhase] = useState('closed');
  const releaseRef = useRef(null);
  const shouldOpen = Boolean(visible) && parentLayer.isActive;
  const latestRef = useLatestRef({ visible, onClosed });

  useEffect(() => {
    if (!shouldOpen || phase !== 'closed') return undefined;
    let isCanceled = false;
    parentLayer.modalMutex.acquire().then((release) => {
      if (isCanceled) {
        release();
        return;
      }
      releaseRef.current = release;
      Keyboard.dismiss();
      setPhase('open');
    });
    return () => {
      isCanceled = true;
    };
  }, [shouldOpen, phase, parentLayer.modalMutex]);

  useEffect(() => {
    if (shouldOpen || phase !== 'open') return undefined;
    let isCanceled = false;
    modalMutex.waitForUnlock().then(() => {
      if (!isCanceled) setPhase('closing');
    });
    return () => {
      isCanceled = true;
    };
  }, [shouldOpen, phase, modalMutex]);

  const releaseParentLayer = useCallback(() => {
    const release = releaseRef.current;
    if (!release) return;
    releaseRef.current = null;
    setTimeout(() => {
      release();
      if (!latestRef.current.visible) latestRef.current.onClosed?.();
    }, NATIVE_DISMISSAL_MS);
  }, [latestRef]);

  useEffect(() => releaseParentLayer, [releaseParentLayer]);

  const finishClosing = useCallback(() => {
    setPhase('closed');
    releaseParentLayer();
  }, [releaseParentLayer]);

  const layer = useMemo(() => ({ modalMutex, isActive: shouldOpen }), [modalMutex, shouldOpen]);
  return { phase, layer, finishClosing };
}
