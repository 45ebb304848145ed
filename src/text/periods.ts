import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Day } from '../domain/days';
import { daysOf, type Period } from '../domain/periods';
import { dateText } from './dates';
import { appI18n } from './i18n';

const NAMES: Record<Period['preset'], MessageDescriptor> = {
  all: msg`All time`,
  week: msg`Last 7 days`,
  month: msg`This month`,
  lastMonth: msg`Last month`,
  year: msg`This year`,
  lastYear: msg`Last year`,
  custom: msg`Dates`,
};

export const periodName = (preset: Period['preset'], i18n = appI18n): string =>
  i18n._(NAMES[preset]);

/** "3 Mar 2024", or "1 Mar 2024 to 3 Mar 2024". */
export function daysText(from: Day, to: Day, i18n = appI18n): string {
  const [first, last] = [dateText(from, i18n), dateText(to, i18n)];
  return first === last ? first : i18n._(msg`${first} to ${last}`);
}

/** "All time", or its days. */
export function periodText(period: Period, now: number, i18n = appI18n): string {
  if (period.preset === 'all') return periodName('all', i18n);
  const { from, to } = daysOf(period, now);
  return daysText(from, to, i18n);
}
