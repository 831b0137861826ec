/**
 * The `clock` service with timers that fire only in `advance`. The time follows `getBaseTime`, so
 * by default it stays close to a real server's.
 */
export function createManualClock(getBaseTime = Date.now) {
  const timers = new Set();
  let elapsedMs = 0;
  let skewMs = 0;

  return {
    now: () => getBaseTime() + elapsedMs + skewMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => void timers.delete(timer),

    /** Makes the wall clock wrong without affecting timers, as changing a phone's date does. */
    setSkew(newSkewMs) {
      skewMs = newSkewMs;
    },
    advance(durationMs) {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter((timer) => timer.dueMs <= elapsedMs);
      for (const timer of dueTimers.sort((left, right) => left.dueMs - right.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}
