import { msg } from '@lingui/core/macro';

import { dateOf, type Day } from '../domain/days';
import { appI18n } from './i18n';

const MONTHS = [
  ...[msg`January`, msg`February`, msg`March`, msg`April`],
  msg({ message: 'May', context: 'month in full' }),
  ...[msg`June`, msg`July`, msg`August`, msg`September`],
  ...[msg`October`, msg`November`, msg`December`],
];

/** "March 2024". */
export function monthYearText(day: Day, i18n = appI18n): string {
  const date = dateOf(day);
  const [month, year] = [i18n._(MONTHS[date.getMonth()]!), date.getFullYear()];
  return i18n._(msg`${month} ${year}`);
}
