import { lightFormat } from 'date-fns/lightFormat';

import { readAhead, readBooks, replaceBooks, type Outgoing } from '../db/bulk';
import { deleteDamagedBooks } from '../db/open';
import { findRecord } from '../db/read';
import { auditBooks } from '../domain/backup/checkBook';
import {
  partOf,
  sideBySide,
  type Backup,
  type BackupRefusal,
  type Progress,
} from '../domain/backup/format';
import { readBackup } from '../domain/backup/read';
import { writeBackup } from '../domain/backup/write';
import { put, type Change } from '../domain/records/changes';
import { emptyBooks, type Books } from '../domain/records/collections';
import { accept, refuse, type Result } from '../domain/result';
import { clearPickedFiles } from '../platform/pickFile';
import { listCopies, readCopy, removeCopiesExcept, writeCopy } from '../platform/safetyCopies';
import { clearSharedFiles, shareFile, SHARING_ALWAYS_SAVES } from '../platform/sharing';
import type { Context } from './context';

type Job<T = void> = Promise<Result<T, BackupRefusal>>;

export interface Exported {
  createdAt: number;
  settledGames: number;
}

type Made = Exported & { data: Uint8Array };

async function markOf({ db }: Context, at: number, settledGames: number): Promise<Change> {
  const stored = await findRecord(db, 'backupMarks', 'backup');
  return put('backupMarks', { id: 'backup', at, settledGames }, stored);
}

/** Each record passed its schema when stored, so books that pass the audit will import. */
export async function makeBackup({ db, now }: Context, progress: Progress): Job<Made> {
  const createdAt = now();
  const books = await readBooks(db, partOf(progress, 0, 0.35));
  const refusal = await auditBooks(books, partOf(progress, 0.35, 0.6));
  if (refusal) return refuse(refusal);
  const file = await writeBackup({ createdAt, books }, partOf(progress, 0.6, 1));
  if (!file.ok) return file;
  return accept({ data: file.value, createdAt, settledGames: books.settlements.length });
}

/** The backup stands even if this fails, as on a full disk. Home then goes on reminding. */
export function markAsSaved(context: Context, { createdAt, settledGames }: Exported): void {
  context.db
    .write(async (commit) => commit([await markOf(context, createdAt, settledGames)]))
    .catch(() => undefined);
}

/** Gives the backup back where only the scorekeeper can tell whether it was saved. */
export async function shareBackup(
  context: Context,
  { data, ...exported }: Made,
): Job<Exported | null> {
  const name = `rummy-backup-${lightFormat(exported.createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
  await shareFile({ name, mimeType: 'application/zip', data });
  if (!SHARING_ALWAYS_SAVES) return accept(exported);
  markAsSaved(context, exported);
  return accept(null);
}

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
  const backedUp = backup.isSafetyCopy ? 0 : backup.books.settlements.length;
  const alongside = [await markOf(context, backup.createdAt, backedUp)];
  const progressOf = sideBySide(progress, { copying: 0.4, replacing: 0.6 });

  let hasCopyFailed = false;
  async function keep(parseOld: (progress: Progress) => Promise<Books>) {
    try {
      const books = await parseOld(partOf(progressOf('copying'), 0, 0.3));
      const copy = await writeBackup({ createdAt, books }, partOf(progressOf('copying'), 0.3, 1));
      if (!copy.ok) throw new Error(copy.refusal.code);
      await writeCopy(copyId, copy.value);
    } catch (error) {
      hasCopyFailed = true;
      throw error;
    }
  }

  let kept = earlier;
  try {
    await replaceBooks(context.db, backup.books, {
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

/** Empties the books and removes every other copy on the device. The entitlement stays. */
export async function deleteAllData(context: Context, progress: Progress): Job {
  const alongside = [await markOf(context, context.now(), 0)];
  await replaceBooks(context.db, emptyBooks(), { alongside, onProgress: progress });
  await Promise.all([
    removeCopiesExcept([]),
    clearSharedFiles(),
    clearPickedFiles(),
    deleteDamagedBooks(),
  ]);
  return accept(undefined);
}
