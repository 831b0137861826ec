const CHANGE_DELAY_MS = 1_000;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Decides when to sync. Runs never overlap, and a timer is always set between them.
 *
 * @param {(options: {failureCount: number}) => Promise<boolean>} parameters.runSync Never rejects.
 */
export function createSyncScheduler({ clock, runSync }) {
  let timer = null;
  let currentRun = null;
  let queuedRun = null;
  let failureCount = 0;
  let hasUnsentChange = false;
  let isStopped = false;

  function getNextDelayMs() {
    if (failureCount === 0) return hasUnsentChange ? CHANGE_DELAY_MS : POLL_INTERVAL_MS;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    // Jitter keeps the phones that lost a server together from returning together.
    return delayMs - (Math.abs(clock.now()) % (delayMs / 2));
  }

  function resetTimer() {
    clock.clearTimeout(timer);
    if (!isStopped) timer = clock.setTimeout(runNow, getNextDelayMs());
  }

  async function executeRun() {
    clock.clearTimeout(timer);
    hasUnsentChange = false;
    const hasSucceeded = await runSync({ failureCount });
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    currentRun = null;
    resetTimer();
    return hasSucceeded;
  }

  /** Resolves with the outcome of a run that started after this call. */
  function runNow() {
    if (isStopped) return Promise.resolve(false);
    if (!currentRun) {
      currentRun = executeRun();
      return currentRun;
    }
    queuedRun ??= currentRun.then(() => {
      queuedRun = null;
      return runNow();
    });
    return queuedRun;
  }

  return {
    runNow,
    scheduleAfterChange() {
      const isAlreadyScheduled = hasUnsentChange || currentRun !== null || failureCount > 0;
      hasUnsentChange = true;
      if (!isAlreadyScheduled) resetTimer();
    },
    stop() {
      isStopped = true;
      clock.clearTimeout(timer);
    },
  };
}
