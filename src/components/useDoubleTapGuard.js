import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** For a control that acts on the next item once pressed: the second tap of a double tap is ignored. */
export function useDoubleTapGuard(onPress) {
  const lastPressTimeMsRef = useRef(0);

  return function handlePress(...pressArguments) {
    if (Math.abs(Date.now() - lastPressTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS)
      return undefined;
    lastPressTimeMsRef.current = Date.now();
    return onPress(...pressArguments);
  };
}
