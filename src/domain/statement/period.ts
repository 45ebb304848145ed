import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { dateOf, dayOf, FIRST_TYPED_DAY, isDay, type Day } from '../days';
import type { DayRange } from '../periods';

const APRIL = 3;

/** The periods that have a name: so many whole months, counted from a month of the year. */
const SHAPES = {
  month: { months: 1, firstMonth: 0 },
  year: { months: 12, firstMonth: 0 },
  financialYear: { months: 12, firstMonth: APRIL },
};

type Term = keyof typeof SHAPES;
export const TERMS = Object.keys(SHAPES) as Term[];

/** Months since the year 0. */
const monthOf = (day: Day) => dateOf(day).getFullYear() * 12 + dateOf(day).getMonth();

function wholeMonths(first: number, count: number): DayRange {
  const [year, month] = [Math.floor(first / 12), first % 12];
  return {
    from: dayOf(new Date(year, month, 1, 12)),
    to: dayOf(new Date(year, month + count, 0, 12)),
  };
}

const isSame = (one: DayRange, other: DayRange) => one.from === other.from && one.to === other.to;

export function termAround(term: Term, day: Day): DayRange {
  const { months, firstMonth } = SHAPES[term];
  return wholeMonths(monthOf(day) - ((monthOf(day) - firstMonth) % months), months);
}

export const termOf = (days: DayRange): Term | undefined =>
  TERMS.find((term) => isSame(days, termAround(term, days.from)));

function shifted({ from, to }: DayRange, by: number): DayRange {
  const months = monthOf(to) - monthOf(from) + 1;
  if (isSame({ from, to }, wholeMonths(monthOf(from), months)))
    return wholeMonths(monthOf(from) + by * months, months);
  const length = differenceInCalendarDays(dateOf(to), dateOf(from)) + 1;
  const moved = (day: Day) => dayOf(addDays(dateOf(day), by * length));
  return { from: moved(from), to: moved(to) };
}

/** Today takes in the days after it, so a later start would count those a second time. */
const isPeriod = (days: Partial<DayRange>, today: Day): days is DayRange =>
  isDay(days.from) &&
  isDay(days.to) &&
  days.from >= FIRST_TYPED_DAY &&
  days.from <= days.to &&
  days.from <= today;

/** The period just before or after, of as many whole months or else days. Null if there is none. */
export function neighbour(days: DayRange, by: -1 | 1, today: Day): DayRange | null {
  const next = shifted(days, by);
  return isPeriod(next, today) ? next : null;
}

/** The days that an address asks for, or this month if they make no period. */
export const periodFrom = ({ from, to }: Partial<DayRange>, today: Day): DayRange => {
  const days = { from, to };
  return isPeriod(days, today) ? days : termAround('month', today);
};
