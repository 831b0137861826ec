import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { getCorrectedTime } from '../records/recordThunks.js';
import { selectDocumentSettings } from './settingsSelectors.js';

/** Returns today's date in the business's time zone, corrected by the server's clock. */
export function getBusinessToday() {
  return (dispatch, getState) =>
    getBusinessDate(dispatch(getCorrectedTime()), selectDocumentSettings(getState()).timeZone);
}
