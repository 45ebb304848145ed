import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "9:05 pm". */
export const timeText = (time: number): string => format(time, 'h:mm aaa');

/** "Today", "Yesterday", "3 Mar", or "3 Mar 2024" in another year. */
export function dayText(time: number, now = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}
