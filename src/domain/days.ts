import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

/** A calendar date as `2027-03-01`, which no change of time zone moves. Days sort as text. */
export type Day = string;

export const FIRST_DAY: Day = '0001-01-01';
export const LAST_DAY: Day = '9999-12-31';
/** An earlier one is a year that was typed short. */
export const FIRST_TYPED_DAY: Day = '1970-01-01';

const NIGHT_ENDS_AT = 6;

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Noon of the day in this time zone, which no summer time skips. */
export function dateOf(day: Day): Date {
  const date = new Date(2000, 0, 1, 12);
  date.setFullYear(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)));
  return date;
}

export const dayOf = (time: number | Date): Day => lightFormat(time, 'yyyy-MM-dd');

/** The day of a game that starts at this time. */
export const gameDayOf = (time: number): Day =>
  dayOf(new Date(time).getHours() < NIGHT_ENDS_AT ? subDays(time, 1) : time);

export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' &&
  DAY.test(value) &&
  (value.slice(8) < '29' || new Date(value).getUTCDate() >= 29);

export type DayRefusal = { code: 'dateUnreadable' | 'dateInFuture' };

/** Checks a typed day. The one that a record `had` may stay, wherever a wrong clock put it. */
export function checkDay(day: Day, now: number, had?: Day): DayRefusal | null {
  if (day === had || day === dayOf(now)) return null;
  if (!isDay(day) || day < FIRST_TYPED_DAY) return { code: 'dateUnreadable' };
  return day > dayOf(now) ? { code: 'dateInFuture' } : null;
}
