import { replaceBook } from '../../db/bulk';
import { backUp, sourceOf } from '../../db/bulkBackup';
import type { Reader } from '../../db/bulkRead';
import { readBackupMark } from '../../db/queries/backupMark';
import { findRecord } from '../../db/read';
import { MAX_BYTES, partOf, quietly, type Progress } from '../../domain/backup/format';
import { ownParts } from '../../domain/backup/read';
import type { Written } from '../../domain/backup/write';
import { mergedPart, type Merge } from '../../domain/correction/merge';
import type { Book } from '../../domain/records/collections';
import { accept, refuse, type Result } from '../../domain/result';
import { checkMerge } from '../checkMerge';
import type { DeviceContext } from '../context';
import { changeMark } from './mark';
import { storeCopy } from './safetyCopies';

/**
 * A merge can touch most of a book, so the book is built anew from its safety copy, a part at a
 * time, in one transaction.
 */
export async function mergePlayers(
  { db, shelf, bookId, now }: DeviceContext,
  merge: Merge,
  progress = quietly,
): Promise<Result<void>> {
  const merged = await findRecord(db, 'players', merge.mergedId);
  if (merged?.mergedIntoId === merge.keepId) return accept(undefined);
  const checked = await checkMerge(db, merge);
  if (!checked.ok) return checked;

  // The sample is not listed, and its copy is not stored.
  const cover = shelf.device.get().books.find(({ id }) => id === bookId) ?? null;
  const mark = await readBackupMark(db);
  let copy: Written | undefined;
  let isKept = false;
  async function keep(outgoing: Reader) {
    copy = await backUp([sourceOf(outgoing, cover)], now(), partOf(progress, 0, 0.5));
    if (copy.size > MAX_BYTES) throw new Error('The copy would be too large to restore');
    if (cover) await storeCopy(copy, 'merge', mark);
    isKept = true;
  }
  async function* parts(reading: Progress) {
    for await (const part of ownParts(copy!.data)(reading)) yield mergedPart(part as Book, merge);
  }

  const counted = { ...mark, changes: mark.changes + 1, hasOwnWork: true };
  const alongside = [await changeMark(db, () => counted)];
  try {
    await replaceBook(db, parts, { onProgress: partOf(progress, 0.5, 1), alongside, keep });
    return accept(undefined);
  } catch (error) {
    if (copy && !isKept) return refuse({ code: 'noSafetyCopy' });
    throw error;
  }
}
