import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';
import { useServices } from '../../services/ServicesContext.js';

/** Today's date in the business's time zone, read again whenever the app is reopened. */
export function useBusinessToday() {
  const { appState, clock } = useServices();
  const timeZone = useSelector((state) => selectDocumentSettings(state).timeZone);
  return useSyncExternalStore(appState.subscribe, () => getBusinessDate(clock.now(), timeZone));
}
