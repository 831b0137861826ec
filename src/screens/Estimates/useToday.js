import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext.js';

/** The start of the local day in epoch milliseconds, read again whenever the app is reopened. */
export function useToday() {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.subscribe, () => startOfDay(clock.now()).getTime());
}
