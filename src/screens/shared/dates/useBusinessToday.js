import { useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { getBusinessToday } from '../../../redux/settings/getBusinessToday.js';
import { useServices } from '../../../services/ServicesContext.js';

/** Today's date in the business's time zone, read again whenever the app is reopened. */
export function useBusinessToday() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () => dispatch(getBusinessToday()));
}
