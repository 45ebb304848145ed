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

/** How many changes a reminder should name, or 0 while none is due. */
export function changesToRemindOf(mark: BackupMark, firstUse: number | null, now: number): number {
  if (firstUse === null) return 0;
  const unsaved = mark.changes - mark.savedChanges;
  const age = now - (mark.at ?? firstUse);
  // A date in the future came from a wrong clock, so the true age may be anything.
  return unsaved >= MANY_CHANGES || age >= MANY_WEEKS_MS || age < 0 ? unsaved : 0;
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
