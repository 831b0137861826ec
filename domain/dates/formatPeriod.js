import { formatDate } from './formatDate.js';

const createFormatter = (options) =>
  new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });

const monthFormatter = createFormatter({ year: 'numeric', month: 'long' });
const shortMonthFormatter = createFormatter({ month: 'short' });
const shortDateFormatter = createFormatter({ month: 'short', day: 'numeric' });

/** "2027-01-08" → "Jan 8". */
export function formatShortDate(date) {
  return shortDateFormatter.format(new Date(date));
}

/** "2027-01-08" → "Jan". */
export function formatShortMonth(date) {
  return shortMonthFormatter.format(new Date(date));
}

/** Returns text such as "January 2027" or "Jan 4 – Jan 10, 2027". */
export function formatPeriod({ unit, startDate, endDate }) {
  const startYear = startDate.slice(0, 4);
  if (unit === 'all') return 'All time';
  if (unit === 'year') return startYear;
  if (unit === 'month') return monthFormatter.format(new Date(startDate));
  if (startDate === endDate) return formatDate(startDate);
  const startText = endDate.startsWith(startYear)
    ? formatShortDate(startDate)
    : formatDate(startDate);
  return `${startText} – ${formatDate(endDate)}`;
}
