import { addDaysToDate, getBusinessDate } from '../dates/businessDate.js';
import { isDateInPeriod } from '../dates/periods.js';

/** A time zone conversion is slow on a phone, and only matters within a day of the period's ends. */
function filterCreatedInPeriod(rows, period, timeZone) {
  const boundaryDates = new Set(
    [period.startDate, period.endDate].flatMap((date) =>
      [-1, 0, 1].map((dayCount) => addDaysToDate(date, dayCount)),
    ),
  );
  return rows.filter(({ createdAt }) => {
    const utcDate = createdAt.slice(0, 10);
    const date = boundaryDates.has(utcDate) ? getBusinessDate(createdAt, timeZone) : utcDate;
    return isDateInPeriod(date, period);
  });
}

/** Counts the estimates written in `period` by their outcome so far. `ratePct` is null without any. */
export function getApprovalRate(estimateRows, period, timeZone) {
  const rows = filterCreatedInPeriod(estimateRows, period, timeZone).filter(
    ({ deletedAt }) => !deletedAt,
  );
  const drafts = rows.filter(({ status }) => status === 'draft');
  const approvedCount = rows.length - drafts.length;
  const declinedCount = drafts.filter(({ declined }) => declined).length;
  return {
    totalCount: rows.length,
    approvedCount,
    declinedCount,
    waitingCount: drafts.length - declinedCount,
    ratePct: rows.length > 0 ? Math.round((100 * approvedCount) / rows.length) : null,
  };
}
