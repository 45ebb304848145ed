import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

export const PERIODS = ['all', 'week', 'month', 'year', 'custom'] as const;

export interface Period {
  preset: (typeof PERIODS)[number];
  /** The days chosen for `custom`, in either order. */
  days: [number, number];
}

/** Its days are the last thirty, from which `custom` starts. */
export const allTime = (now: number): Period => ({
  preset: 'all',
  days: [subDays(now, 29).getTime(), now],
});

/** Whole local days, with both ends included. */
export function rangeOf({ preset, days }: Period, now: number): { from: number; to: number } {
  if (preset === 'all') return { from: 0, to: Number.MAX_SAFE_INTEGER };
  const first = {
    week: subDays(now, 6),
    month: startOfMonth(now),
    year: startOfYear(now),
    custom: Math.min(...days),
  }[preset];
  return {
    from: startOfDay(first).getTime(),
    to: endOfDay(preset === 'custom' ? Math.max(...days) : now).getTime(),
  };
}
