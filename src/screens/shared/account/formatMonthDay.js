import { format } from 'date-fns/format';

/** "January 15", in the phone's time zone. */
export function formatMonthDay(isoTime) {
  return format(new Date(isoTime), 'MMMM d');
}
