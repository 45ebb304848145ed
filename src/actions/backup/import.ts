import { readAhead, replaceBook, type Outgoing } from '../../db/bulk';
import { partOf, sideBySide, type Backup, type Progress } from '../../domain/backup/format';
import { readBackup } from '../../domain/backup/read';
import { writeBackup } from '../../domain/backup/write';
import type { Book } from '../../domain/records/collections';
import { accept, refuse } from '../../domain/result';
import { listCopies, readCopy, removeCopiesExcept, writeCopy } from '../../platform/safetyCopies';
import type { Context } from '../context';
import type { Job } from './export';
import { markOf } from './share';

/** A backup that has passed every check, and waits for the scorekeeper's word. */
export interface Incoming extends Backup {
  isSafetyCopy: boolean;
  outgoing: Promise<Outgoing | undefined>;
}

/** Checks a chosen file, or the safety copy that was made at a given time. */
export async function checkBackup(
  { db }: Context,
  source: Uint8Array | number,
  progress: Progress,
): Job<Incoming> {
  const isSafetyCopy = typeof source === 'number';
  const file = isSafetyCopy ? await readCopy(source) : source;
  // If this fails the import reads again, and says why.
  const outgoing = readAhead(db).catch(() => undefined);
  const backup = await readBackup(file, progress);
  return backup.ok ? accept({ ...backup.value, isSafetyCopy, outgoing }) : backup;
}

/** Replaces the books in one transaction, which commits only once their safety copy is written. */
export async function importBackup(context: Context, backup: Incoming, progress: Progress): Job {
  const createdAt = context.now();
  const earlier = await listCopies();
  let copyId = createdAt;
  while (earlier.includes(copyId)) copyId += 1;
  // A safety copy never left this device, so its games count as not backed up.
  const backedUp = backup.isSafetyCopy ? 0 : backup.book.settlements.length;
  const alongside = [await markOf(context, backup.createdAt, backedUp)];
  const progressOf = sideBySide(progress, { copying: 0.4, replacing: 0.6 });

  let hasCopyFailed = false;
  async function keep(parseOld: (progress: Progress) => Promise<Book>) {
    try {
      const book = await parseOld(partOf(progressOf('copying'), 0, 0.3));
      const copy = await writeBackup({ createdAt, book }, partOf(progressOf('copying'), 0.3, 1));
      if (!copy.ok) throw new Error(copy.refusal.code);
      await writeCopy(copyId, copy.value);
    } catch (error) {
      hasCopyFailed = true;
      throw error;
    }
  }

  let kept = earlier;
  try {
    await replaceBook(context.db, backup.book, {
      onProgress: progressOf('replacing'),
      alongside,
      keep,
      ahead: await backup.outgoing,
    });
    kept = [copyId];
    return accept(undefined);
  } catch (error) {
    if (hasCopyFailed) return refuse({ code: 'safetyCopyFailed' });
    throw error;
  } finally {
    // A copy too many does no harm, and must not make a finished import look failed.
    await removeCopiesExcept(kept).catch(() => undefined);
  }
}
