import { useRef, useState } from 'react';

/** Ignores further presses while the promise returned by `onPress` is pending. */
export function useGuardedPress(onPress) {
  // The ref covers a second press that arrives before React has rendered the pending state.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}
