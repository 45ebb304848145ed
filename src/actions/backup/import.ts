import { replaceBook } from '../../db/bulk';
import { backUp } from '../../db/bulkBackup';
import type { Reader } from '../../db/bulkRead';
import { readImportLoss } from '../../db/queries/importLoss';
import {
  MAX_BYTES,
  partOf,
  type BackupRefusal,
  type Progress,
  type Stream,
} from '../../domain/backup/format';
import type { Loss } from '../../domain/backup/loss';
import { checkFile } from '../../domain/backup/read';
import type { Change } from '../../domain/records/changes';
import type { Book, Counts } from '../../domain/records/collections';
import type { BackupMark } from '../../domain/records/device';
import { accept, refuse } from '../../domain/result';
import type { Context } from '../context';
import type { Job, Made } from './export';
import { storeCopy } from './safetyCopies';

/** A backup that has passed every check, and waits for the scorekeeper's word. */
export interface Incoming {
  createdAt: number;
  counts: Counts;
  currency: string;
  loss: Loss;
  parts: Stream<Book>;
}

export async function checkBackup(
  { db }: Context,
  file: Uint8Array,
  progress: Progress,
): Job<Incoming> {
  const checked = await checkFile(file, progress);
  if (!checked.ok) return checked;
  const { contents, ...backup } = checked.value;
  const { counts, currency } = contents;
  return accept({ ...backup, counts, currency, loss: await readImportLoss(db, contents) });
}

interface Importing {
  reason: 'import' | 'restore' | 'merge';
  /** That of the book that is going. */
  mark?: BackupMark;
  /** Changes to the device's collections, committed with the book. */
  alongside?: Change[];
}

/** Replaces the book in one transaction, which commits only once its safety copy is stored. */
export async function replaceAfterCopy(
  { db, now }: Context,
  nextBook: (copy: Made) => Promise<Stream<Book>>,
  progress: Progress,
  { reason, mark, alongside }: Importing,
): Job {
  let refusal: BackupRefusal | undefined;
  let next: Stream<Book>;
  const parts: Stream<Book> = (reading) => next(reading);
  async function keep(outgoing: Reader) {
    const copy = await backUp(outgoing, now(), partOf(progress, 0, 0.5));
    try {
      if (copy.size > MAX_BYTES) throw new Error('The copy would be too large to restore');
      await storeCopy(copy, reason, mark);
    } catch (error) {
      refusal = { code: 'safetyCopyFailed', cause: String(error) };
      throw error;
    }
    next = await nextBook(copy);
  }

  try {
    await replaceBook(db, parts, { onProgress: partOf(progress, 0.5, 1), alongside, keep });
    return accept(undefined);
  } catch (error) {
    if (refusal) return refuse(refusal);
    throw error;
  }
}

export const importBackup = (
  context: Context,
  { parts }: Incoming,
  progress: Progress,
  importing: Importing,
): Job => replaceAfterCopy(context, async () => parts, progress, importing);
