import { DAY_MS } from './durations.js';

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(timeZone);
}

export function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the calendar date, `YYYY-MM-DD`, of `time` (epoch milliseconds or ISO text) in `timeZone`.
 * Invoices, payments and pay carry such dates, so every device puts them in the same period.
 */
export function getBusinessDate(time, timeZone) {
  const [month, day, year] = getFormatter(timeZone).format(new Date(time)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
