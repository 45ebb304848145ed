import { msg } from '@lingui/core/macro';
import { lightFormat } from 'date-fns/lightFormat';

import { appI18n } from './i18n';

// Named here, because date-fns's `format` would bring its whole locale into the first load.
const MONTHS = [
  ...[msg`Jan`, msg`Feb`, msg`Mar`, msg`Apr`, msg`May`, msg`Jun`],
  ...[msg`Jul`, msg`Aug`, msg`Sep`, msg`Oct`, msg`Nov`, msg`Dec`],
];
const WEEKDAYS = [msg`Sun`, msg`Mon`, msg`Tue`, msg`Wed`, msg`Thu`, msg`Fri`, msg`Sat`];

function partsOf(time: number, i18n: typeof appI18n) {
  const date = new Date(time);
  return {
    weekday: i18n._(WEEKDAYS[date.getDay()]!),
    day: date.getDate(),
    month: i18n._(MONTHS[date.getMonth()]!),
    year: date.getFullYear(),
  };
}

/** "3 Mar". */
export function monthDayText(time: number, i18n = appI18n): string {
  const { day, month } = partsOf(time, i18n);
  return i18n._(msg`${day} ${month}`);
}

/** "3 Mar 2024". */
export function dateText(time: number, i18n = appI18n): string {
  const { day, month, year } = partsOf(time, i18n);
  return i18n._(msg`${day} ${month} ${year}`);
}

/** "Sun, 3 Mar 2024". */
export function fullDateText(time: number, i18n = appI18n): string {
  const { weekday, day, month, year } = partsOf(time, i18n);
  return i18n._(msg`${weekday}, ${day} ${month} ${year}`);
}

/** "9:05 pm". */
export function timeText(time: number, i18n = appI18n): string {
  const clock = lightFormat(time, 'h:mm');
  return i18n._(new Date(time).getHours() < 12 ? msg`${clock} am` : msg`${clock} pm`);
}

/** "3 Mar 2024, 9:05 pm", with no line break inside the time. */
export function momentText(moment: number, i18n = appI18n): string {
  const date = dateText(moment, i18n);
  const time = timeText(moment, i18n).replace(' ', '\u00a0');
  return i18n._(msg`${date}, ${time}`);
}

export const csvDate = (time: number): string => lightFormat(time, 'yyyy-MM-dd');

export const csvTime = (time: number): string => lightFormat(time, 'HH:mm');
