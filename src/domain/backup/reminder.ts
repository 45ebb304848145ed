import { LEDGER_COLLECTIONS } from '../ledger/postings';
import type { Counts } from '../records/collections';
import type { BackupMark } from '../records/device';

/** About one long night of play. */
const MANY_CHANGES = 50;
const MANY_WEEKS_MS = 4 * 7 * 24 * 60 * 60 * 1000;

export const NEW_MARK: BackupMark = {
  id: 'backup',
  at: null,
  changes: 0,
  savedChanges: 0,
  hasOwnWork: false,
};

interface Standing {
  mark: BackupMark;
  /** Null while the book is empty. */
  firstUse: number | null;
}

/** How many changes a reminder should name, in all these books, or 0 while none is due. */
export function changesToRemindOf(books: readonly Standing[], now: number): number {
  let unsaved = 0;
  let isOverdue = false;
  for (const { mark, firstUse } of books) {
    if (firstUse === null || mark.changes <= mark.savedChanges) continue;
    unsaved += mark.changes - mark.savedChanges;
    const age = now - (mark.at ?? firstUse);
    // A date in the future came from a wrong clock, so the true age may be anything.
    isOverdue ||= age >= MANY_WEEKS_MS || age < 0;
  }
  return isOverdue || unsaved >= MANY_CHANGES ? unsaved : 0;
}

/** When the book that has waited longest was backed up, or null if one never was. */
export function lastBackupOfAll(books: readonly Standing[]): number | null {
  const times = books.flatMap(({ mark, firstUse }) => mark.at ?? (firstUse === null ? [] : 0));
  return times.length > 0 ? Math.min(...times) || null : null;
}

/** The mark of a book that lacks nothing: it is the backup made `at` that time, or it is empty. */
export const markOfReplaced = (mark: BackupMark, at: number | null): BackupMark => ({
  ...mark,
  at,
  savedChanges: mark.changes,
  hasOwnWork: false,
});

/** A safety copy never left this device, so all that was entered in it waits for a backup. */
export function markOfRestored(mark: BackupMark, counts: Counts): BackupMark {
  const { players, games, rounds, seatEvents, settlements } = counts;
  const entered = Object.values(LEDGER_COLLECTIONS).reduce(
    (sum, name) => sum + counts[name],
    players + games + rounds + seatEvents + settlements,
  );
  return { ...markOfReplaced(mark, null), changes: mark.changes + Math.max(entered, 1) };
}
