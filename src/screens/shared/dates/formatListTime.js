import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats `time` relative to `today`: "9:41 AM", "Yesterday", "Jan 4" or "Dec 28, 2025". */
export function formatListTime(time, today) {
  const ageInDays = differenceInCalendarDays(today, time);
  if (ageInDays === 0) return format(time, 'h:mm a');
  if (ageInDays === 1) return 'Yesterday';
  return format(time, isSameYear(time, today) ? 'MMM d' : 'MMM d, yyyy');
}
