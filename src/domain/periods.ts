import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { dayOf, FIRST_DAY, LAST_DAY, type Day } from './days';

export const PERIODS = ['all', 'week', 'month', 'lastMonth', 'year', 'lastYear', 'custom'] as const;

export interface Period {
  preset: (typeof PERIODS)[number];
  /** The days chosen for `custom`, in either order. */
  days: [Day, Day];
}

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const EVERY_DAY: DayRange = { from: FIRST_DAY, to: LAST_DAY };

/** Its days are the last thirty, from which `custom` starts. */
export const allTime = (now: number): Period => ({
  preset: 'all',
  days: [dayOf(subDays(now, 29)), dayOf(now)],
});

/** The days by which a period is named. */
export function daysOf({ preset, days: [one, other] }: Period, now: number): DayRange {
  const upTo = (last: number | Date, startOf: (last: number | Date) => Date) => ({
    from: dayOf(startOf(last)),
    to: dayOf(last),
  });
  return {
    all: EVERY_DAY,
    week: upTo(now, (last) => subDays(last, 6)),
    month: upTo(now, startOfMonth),
    lastMonth: upTo(subDays(startOfMonth(now), 1), startOfMonth),
    year: upTo(now, startOfYear),
    lastYear: upTo(subDays(startOfYear(now), 1), startOfYear),
    custom: one < other ? { from: one, to: other } : { from: other, to: one },
  }[preset];
}

/** The days to search. A wrong clock can date a record ahead, so today takes in all after it. */
export const daysToSearch = ({ from, to }: DayRange, today: Day): DayRange => ({
  from,
  to: to < today ? to : LAST_DAY,
});

export const rangeOf = (period: Period, now: number): DayRange =>
  daysToSearch(daysOf(period, now), dayOf(now));
