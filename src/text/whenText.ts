import { t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { dateOf, type Day } from '../domain/days';
import { dateText, monthDayText } from './dates';

/** "Today", "Yesterday", "3 Mar", or "3 Mar 2024" in another year. */
export function dayText(day: Day, now = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, dateOf(day));
  if (daysAgo === 0) return t`Today`;
  if (daysAgo === 1) return t`Yesterday`;
  return isSameYear(dateOf(day), now) ? monthDayText(day) : dateText(day);
}
