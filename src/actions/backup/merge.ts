import { readBackupMark } from '../../db/queries/backupMark';
import { findRecord } from '../../db/read';
import { quietly, type Progress, type Stream } from '../../domain/backup/format';
import { upgradeOwnFile } from '../../domain/backup/read';
import { mergedPart, type Merge } from '../../domain/correction/merge';
import type { Book } from '../../domain/records/collections';
import { accept, refuse, type Result } from '../../domain/result';
import { checkMerge } from '../checkMerge';
import type { Context } from '../context';
import type { Made } from './export';
import { replaceAfterCopy } from './import';
import { changeMark } from './mark';

/** A merge can touch most of a book, so the book is built anew from its safety copy, a part at a time. */
export async function mergePlayers(
  context: Context,
  merge: Merge,
  progress = quietly,
): Promise<Result<void>> {
  const { db } = context;
  const merged = await findRecord(db, 'players', merge.mergedId);
  if (merged?.mergedIntoId === merge.keepId) return accept(undefined);
  const checked = await checkMerge(db, merge);
  if (!checked.ok) return checked;

  async function mergedFrom(copy: Made): Promise<Stream<Book>> {
    const parts = await upgradeOwnFile(copy.data, quietly);
    return async function* (reading: Progress) {
      for await (const part of parts(reading)) yield mergedPart(part as Book, merge);
    };
  }
  const counted = await changeMark(db, (mark) => ({
    ...mark,
    changes: mark.changes + 1,
    hasOwnWork: true,
  }));
  const replaced = await replaceAfterCopy(context, mergedFrom, progress, {
    reason: 'merge',
    mark: await readBackupMark(db),
    alongside: [counted],
  });
  return replaced.ok ? replaced : refuse({ code: 'noSafetyCopy' });
}
