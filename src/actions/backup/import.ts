import { replaceBook } from '../../db/bulk';
import { partOf, sideBySide, type Backup, type Progress } from '../../domain/backup/format';
import { readBackup } from '../../domain/backup/read';
import type { Change } from '../../domain/records/changes';
import { countsOf, type Book, type Counts } from '../../domain/records/collections';
import type { BackupMark } from '../../domain/records/device';
import { accept, refuse } from '../../domain/result';
import type { Context } from '../context';
import { backUp, type Job } from './export';
import { storeCopy } from './safetyCopies';

/** A backup that has passed every check, and waits for the scorekeeper's word. */
export interface Incoming extends Backup {
  counts: Counts;
}

export async function checkBackup(
  _context: Context,
  file: Uint8Array,
  progress: Progress,
): Job<Incoming> {
  const backup = await readBackup(file, progress);
  return backup.ok ? accept({ ...backup.value, counts: countsOf(backup.value.book) }) : backup;
}

interface Importing {
  reason: 'import' | 'restore';
  /** The outgoing book's, which its safety copy records. */
  mark?: BackupMark;
  /** Changes to the device's collections, committed with the book. */
  alongside?: Change[];
}

/** Replaces the book in one transaction, which commits only once its safety copy is written. */
export async function importBackup(
  context: Context,
  backup: Incoming,
  progress: Progress,
  { reason, mark, alongside }: Importing,
): Job {
  const progressOf = sideBySide(progress, { copying: 0.4, replacing: 0.6 });

  let hasCopyFailed = false;
  async function keep(parseOld: (progress: Progress) => Promise<Book>) {
    try {
      const book = await parseOld(partOf(progressOf('copying'), 0, 0.3));
      const copy = await backUp(book, context.now(), partOf(progressOf('copying'), 0.3, 1));
      if (!copy.ok) throw new Error(copy.refusal.code);
      await storeCopy(copy.value, reason, mark);
    } catch (error) {
      hasCopyFailed = true;
      throw error;
    }
  }

  try {
    await replaceBook(context.db, backup.book, {
      onProgress: progressOf('replacing'),
      alongside,
      keep,
    });
    return accept(undefined);
  } catch (error) {
    if (hasCopyFailed) return refuse({ code: 'safetyCopyFailed' });
    throw error;
  }
}
