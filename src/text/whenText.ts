import { t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { dateText, monthDayText } from './dates';

export { timeText } from './dates';

/** "Today", "Yesterday", "3 Mar", or "3 Mar 2024" in another year. */
export function dayText(time: number, now = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t`Today`;
  if (daysAgo === 1) return t`Yesterday`;
  return isSameYear(time, now) ? monthDayText(time) : dateText(time);
}
