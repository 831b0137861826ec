const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };

const dateFormatter = new Intl.DateTimeFormat('en-US', { ...DATE_OPTIONS, timeZone: 'UTC' });

/** "2027-01-08" → "Jan 8, 2027". */
export function formatDate(date) {
  return dateFormatter.format(new Date(date));
}

/** Returns text such as "Jan 8, 2027, 9:41 AM CST". `time` is epoch milliseconds or ISO text. */
export function formatTimestamp(time, timeZone) {
  const options = { ...DATE_OPTIONS, ...TIME_OPTIONS, timeZone };
  return new Intl.DateTimeFormat('en-US', options).format(new Date(time));
}
