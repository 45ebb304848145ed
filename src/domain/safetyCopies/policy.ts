import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { BackupMark } from '../records/device';
import { COPIES_MAX_BYTES, type SafetyCopy } from './copy';

const [DAYS, WEEKS, MONTHS] = [7, 4, 6];
const LATEST_IMPORTED = 3;

// Every list of copies here is latest first.
type Copies = readonly SafetyCopy[];

/** Only periods that have a copy count, so neither a long break nor a wrong clock empties the list. */
function latestPeriods(copies: Copies, startOf: (time: number) => Date, count: number) {
  const periods = new Map<number, SafetyCopy[]>();
  for (const copy of copies) {
    const start = startOf(copy.createdAt).getTime();
    periods.set(start, [...(periods.get(start) ?? []), copy]);
  }
  return [...periods.values()].slice(0, count);
}

/** An import that failed or an upgrade that was cut short copies the same book again. */
const repeats = (a: SafetyCopy, b: SafetyCopy) =>
  a.contents !== null && a.hasOwnWork && likenessOf(a) === likenessOf(b);

const likenessOf = ({ reason, hasOwnWork, passesAudit, changes, contents }: SafetyCopy) =>
  JSON.stringify([reason, hasOwnWork, passesAudit, changes, contents]);

const passesAudit = (copy: SafetyCopy) => copy.passesAudit;

/**
 * Thins copies with age, and then to `maxBytes`. Copies of books that were only imported are
 * counted apart and come last, so that no number of them takes the place of work done here.
 */
export function copiesToKeep(all: Copies, maxBytes = COPIES_MAX_BYTES): SafetyCopy[] {
  const copies = all.filter((copy, at) => !all.slice(0, at).some((later) => repeats(later, copy)));
  const own = copies.filter((copy) => copy.hasOwnWork);
  const imported = copies.filter((copy) => !copy.hasOwnWork);
  // No later copy need hold what these do, since their book was replaced.
  const replaced = own.filter(({ reason }) => reason !== 'daily' && reason !== 'upgrade');

  const neverThinned = [
    ...[copies[0], copies.find(passesAudit)],
    ...[own[0], own.find(passesAudit), replaced[0]],
  ];
  const whileTheyFit = [
    ...latestPeriods(replaced, startOfMonth, MONTHS).flat(),
    own.find(({ reason }) => reason === 'upgrade'),
    ...latestPeriods(own, startOfDay, DAYS).flat(),
    ...latestPeriods(own, startOfWeek, WEEKS).map((week) => week[0]),
    ...latestPeriods(own, startOfMonth, MONTHS).map((month) => month[0]),
    // A run of wrong imports starts from the book that was wanted.
    ...latestPeriods(imported, startOfDay, LATEST_IMPORTED).map((day) => day.at(-1)),
    ...imported.slice(0, LATEST_IMPORTED),
  ];

  const kept = new Set<SafetyCopy>();
  let bytes = 0;
  for (const copy of [...neverThinned, ...whileTheyFit]) {
    if (!copy || kept.has(copy)) continue;
    if (bytes + copy.size > maxBytes && !neverThinned.includes(copy)) continue;
    kept.add(copy);
    bytes += copy.size;
  }
  return copies.filter((copy) => kept.has(copy));
}

/** One copy a day, and only of work that no copy holds yet. */
export function isDailyCopyDue(copies: Copies, mark: BackupMark, now: number): boolean {
  if (!mark.hasOwnWork || copies[0]?.changes === mark.changes) return false;
  const last = copies.find(({ reason }) => reason === 'daily');
  return !last || startOfDay(last.createdAt).getTime() !== startOfDay(now).getTime();
}
