import { createSyncScheduler } from './createSyncScheduler.js';
import { runSync } from './runSync.js';
import { connectivityChanged } from './syncSlice.js';

/** Syncs `localStore` after changes, on a timer, and when the network or the app state changes. */
export function startSync(localStore, { appState, clock, ids, network }) {
  const abortController = new AbortController();
  const scheduler = createSyncScheduler({
    clock,
    runSync: ({ failureCount }) =>
      runSync(localStore, { ids, failureCount, signal: abortController.signal }),
  });

  let wasConnected = true;
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    localStore.dispatch(connectivityChanged(isConnected));
    // Also on a lost connection: the hint can be wrong, and only a request decides.
    scheduler.runNow();
  });

  const unsubscribeFromAppState = appState.subscribe((state) => {
    localStore.storage.flush();
    const hasPendingChanges = localStore.cache.listPendingKeys().length > 0;
    if (state === 'active' || (state === 'background' && hasPendingChanges)) scheduler.runNow();
  });

  return {
    ...scheduler,
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      scheduler.stop();
      abortController.abort();
    },
  };
}
