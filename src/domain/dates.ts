import { lightFormat } from 'date-fns/lightFormat';

// Named here, because date-fns's `format` would bring its whole locale into the first load.
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

/** "3 Mar". */
export function monthDayText(time: number): string {
  const date = new Date(time);
  return `${date.getDate()} ${MONTHS[date.getMonth()]}`;
}

/** "3 Mar 2024". */
export const dateText = (time: number): string =>
  `${monthDayText(time)} ${new Date(time).getFullYear()}`;

/** "Sun, 3 Mar 2024". */
export const fullDateText = (time: number): string =>
  `${WEEKDAYS[new Date(time).getDay()]}, ${dateText(time)}`;

/** "9:05 pm". */
export const timeText = (time: number): string => lightFormat(time, 'h:mm aaa');

export const csvDate = (time: number): string => lightFormat(time, 'yyyy-MM-dd');

export const csvTime = (time: number): string => lightFormat(time, 'HH:mm');
