import { addDaysToDate } from '@dentwright/domain/dates/businessDate.js';
import { isVoidedByConflict } from '@dentwright/domain/invoices/invoiceState.js';
import { isOwner } from '@dentwright/domain/sync/audience.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocalFlag } from '../flags/flagsSlice.js';
import { selectActor, selectIndexRows, selectIsIndexLoaded } from '../records/recordSelectors.js';
import { selectIsFirstDownloadRunning } from '../sync/syncSelectors.js';

export const DISMISSED_NOTICES_FLAG = 'dismissedVoidNoticeIds';

// Dismissals stay on one phone, so without a limit a new phone would show every past notice.
const NOTICE_DAY_COUNT = 90;

/** Newest first. */
export const selectInvoiceRows = (state) => selectIndexRows(state, 'invoice');

export function selectInvoiceRow(state, invoiceId) {
  return selectInvoiceRows(state).find(({ id }) => id === invoiceId);
}

/** While this is true, older invoices are missing and a sum of the rows would be wrong. */
export function selectAreInvoicesLoading(state) {
  return !selectIsIndexLoaded(state, 'invoice') || selectIsFirstDownloadRunning(state);
}

/** The rows of invoices that were kept as void, for their author and the owner, until dismissed. */
export const selectVoidNotices = createSelector(
  [
    selectInvoiceRows,
    selectActor,
    (state) => selectLocalFlag(state, DISMISSED_NOTICES_FLAG),
    (state, today) => today,
  ],
  (rows, actor, dismissedIds, today) => {
    const earliestDate = addDaysToDate(today, -NOTICE_DAY_COUNT);
    return rows.filter(
      (row) =>
        isVoidedByConflict(row) &&
        row.voidDate >= earliestDate &&
        (isOwner(actor) || row.authorId === actor.userId) &&
        !dismissedIds?.includes(row.id),
    );
  },
);
