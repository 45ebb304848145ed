import { rangeOf, type Period } from '../domain/periods';
import { dateText } from './dates';

/** "All time", "3 Mar 2024", or "1 Mar 2024 to 3 Mar 2024". */
export function periodText(period: Period, now: number): string {
  if (period.preset === 'all') return 'All time';
  const { from, to } = rangeOf(period, now);
  return [...new Set([from, to].map((day) => dateText(day)))].join(' to ');
}
