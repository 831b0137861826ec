import { format } from 'date-fns/format';

/** "Jan 15" with a no-break space, in the phone's time zone. */
export function formatMonthDay(isoTime) {
  return format(new Date(isoTime), 'MMM\u00A0d');
}
