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

const ofBook = (copies: Copies, id: string | null) => copies.filter(({ bookId }) => bookId === id);

/**
 * Thins one book's copies with age, and ranks the rest. Copies of it as it was only imported are
 * counted apart and come last, so that no number of them takes the place of work done here.
 */
function ranked(all: Copies) {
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

  return [...new Set([...neverThinned, ...whileTheyFit])]
    .filter((copy) => copy !== undefined)
    .map((copy, place) => ({ copy, rank: neverThinned.includes(copy) ? 0 : place }));
}

/** The books take turns at what room there is, so that a busy one cannot crowd the others out. */
export function copiesToKeep(copies: Copies, maxBytes = COPIES_MAX_BYTES): SafetyCopy[] {
  const bookIds = [...new Set(copies.map(({ bookId }) => bookId))];
  const wanted = bookIds.flatMap((id) => ranked(ofBook(copies, id)));
  const kept = new Set<SafetyCopy>();
  let bytes = 0;
  for (const { copy, rank } of wanted.sort((a, b) => a.rank - b.rank)) {
    if (rank > 0 && bytes + copy.size > maxBytes) continue;
    kept.add(copy);
    bytes += copy.size;
  }
  return copies.filter((copy) => kept.has(copy));
}

/** One copy of a book a day, and only of work that no copy holds yet. */
export function isDailyCopyDue(all: Copies, bookId: string, mark: BackupMark, now: number) {
  const copies = ofBook(all, bookId);
  if (!mark.hasOwnWork || copies[0]?.changes === mark.changes) return false;
  const last = copies.find(({ reason }) => reason === 'daily');
  return !last || startOfDay(last.createdAt).getTime() !== startOfDay(now).getTime();
}
