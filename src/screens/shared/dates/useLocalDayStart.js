import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { getCorrectedTime } from '../../../redux/records/recordThunks.js';
import { useServices } from '../../../services/ServicesContext.js';

/** The start of the local day in epoch milliseconds, read again whenever the app is reopened. */
export function useLocalDayStart() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () =>
    startOfDay(dispatch(getCorrectedTime())).getTime(),
  );
}
