import { format } from 'date-fns/format';

import { readBooks, replaceBooks } from '../db/bulk';
import { deleteDamagedBooks } from '../db/open';
import { findRecord } from '../db/read';
import { checkBooks } from '../domain/backup/checkBooks';
import { partOf, type Backup, type BackupRefusal, type Progress } from '../domain/backup/format';
import { readBackup } from '../domain/backup/read';
import { writeBackup } from '../domain/backup/write';
import { put, type Change } from '../domain/records/changes';
import { emptyBooks } from '../domain/records/tables';
import { accept, refuse, type Result } from '../domain/result';
import { listCopies, readCopy, removeCopiesExcept, writeCopy } from '../platform/safetyCopies';
import { clearSharedFiles, shareFile } from '../platform/sharing';
import type { Context } from './context';

type Job<T = void> = Promise<Result<T, BackupRefusal>>;

async function markOf({ db }: Context, at: number, settledGames: number): Promise<Change> {
  const stored = await findRecord(db, 'backupMarks', 'backup');
  return put('backupMarks', { id: 'backup', at, settledGames }, stored);
}

export async function exportBackup(context: Context, progress: Progress): Job {
  const { db } = context;
  const createdAt = context.now();
  const books = await readBooks(db, partOf(progress, 0, 0.3));
  const refusal = await checkBooks(books, partOf(progress, 0.3, 0.5));
  if (refusal) return refuse(refusal);
  const file = await writeBackup({ createdAt, books }, partOf(progress, 0.5, 1));
  if (!file.ok) return file;

  const name = `rummy-backup-${format(createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
  await shareFile({ name, mimeType: 'application/zip', data: file.value });
  await db.write(async (commit) =>
    commit([await markOf(context, createdAt, books.settlements.length)]),
  );
  return accept(undefined);
}

export { readBackup };

/** The books as they were before the latest import or restore. */
export const readSafetyCopy = async (progress: Progress): Job<Backup> =>
  readBackup(await readCopy(Math.max(...(await listCopies()))), progress);

/** Keeps the books as a safety copy, and only then replaces them, in one transaction. */
export async function importBackup(
  context: Context,
  backup: Backup & { isSafetyCopy: boolean },
  progress: Progress,
): Job {
  const { db, now } = context;
  const books = await readBooks(db, partOf(progress, 0, 0.1));
  const copy = await writeBackup({ createdAt: now(), books }, partOf(progress, 0.1, 0.4));
  if (!copy.ok) return refuse({ code: 'safetyCopyFailed' });
  const earlier = await listCopies();
  const copyId = Math.max(0, ...earlier) + 1;
  // A safety copy never left this device, so its games count as not backed up.
  const backedUp = backup.isSafetyCopy ? 0 : backup.books.settlements.length;
  const alongside = [await markOf(context, backup.createdAt, backedUp)];

  let kept = earlier;
  try {
    const isSafe = await writeCopy(copyId, copy.value).then(
      () => true,
      () => false,
    );
    if (!isSafe) return refuse({ code: 'safetyCopyFailed' });
    await replaceBooks(db, backup.books, { onProgress: partOf(progress, 0.4, 1), alongside });
    kept = [copyId];
    return accept(undefined);
  } finally {
    // A copy too many does no harm, and must not make a finished import look failed.
    await removeCopiesExcept(kept).catch(() => undefined);
  }
}

/** Empties the books and removes every other copy on the device. The entitlement stays. */
export async function deleteAllData(context: Context): Job {
  const alongside = [await markOf(context, context.now(), 0)];
  await replaceBooks(context.db, emptyBooks(), { alongside });
  await removeCopiesExcept([]);
  await clearSharedFiles();
  await deleteDamagedBooks();
  return accept(undefined);
}
