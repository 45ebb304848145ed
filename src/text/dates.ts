import { msg } from '@lingui/core/macro';
import { lightFormat } from 'date-fns/lightFormat';

import { dateOf, type Day } from '../domain/days';
import type { AnyGame } from '../domain/records/game';
import { appI18n } from './i18n';

// Named here, because date-fns's `format` would bring its whole locale into the first load.
const MONTHS = [
  ...[msg`Jan`, msg`Feb`, msg`Mar`, msg`Apr`, msg`May`, msg`Jun`],
  ...[msg`Jul`, msg`Aug`, msg`Sep`, msg`Oct`, msg`Nov`, msg`Dec`],
];
const WEEKDAYS = [msg`Sun`, msg`Mon`, msg`Tue`, msg`Wed`, msg`Thu`, msg`Fri`, msg`Sat`];

/** A stored day, or a moment in this time zone. */
type When = Day | number;

function partsOf(when: When, i18n: typeof appI18n) {
  const date = typeof when === 'string' ? dateOf(when) : new Date(when);
  return {
    weekday: i18n._(WEEKDAYS[date.getDay()]!),
    day: date.getDate(),
    month: i18n._(MONTHS[date.getMonth()]!),
    year: date.getFullYear(),
  };
}

/** "3 Mar". */
export function monthDayText(when: When, i18n = appI18n): string {
  const { day, month } = partsOf(when, i18n);
  return i18n._(msg`${day} ${month}`);
}

/** "3 Mar 2024". */
export function dateText(when: When, i18n = appI18n): string {
  const { day, month, year } = partsOf(when, i18n);
  return i18n._(msg`${day} ${month} ${year}`);
}

/** "Sun, 3 Mar 2024". */
export function fullDateText(when: When, i18n = appI18n): string {
  const { weekday, day, month, year } = partsOf(when, i18n);
  return i18n._(msg`${weekday}, ${day} ${month} ${year}`);
}

/** "9:05 pm". */
export function timeText(time: number, i18n = appI18n): string {
  const clock = lightFormat(time, 'h:mm');
  return i18n._(new Date(time).getHours() < 12 ? msg`${clock} am` : msg`${clock} pm`);
}

/** When a game began, unless it was entered after its day. */
export const startText = (game: Pick<AnyGame, 'startedAt' | 'backdated'>, i18n = appI18n) =>
  game.backdated ? undefined : timeText(game.startedAt, i18n);

/** "3 Mar 2024, 9:05 pm", with no line break inside the time. */
export function momentText(moment: number, i18n = appI18n): string {
  const date = dateText(moment, i18n);
  const time = timeText(moment, i18n).replace(' ', '\u00a0');
  return i18n._(msg`${date}, ${time}`);
}

export const csvTime = (time: number): string => lightFormat(time, 'HH:mm');
