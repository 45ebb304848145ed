import { readBackupMark } from '../../db/queries/backupMark';
import { toStorageError } from '../../db/storageError';
import { partOf, type Progress } from '../../domain/backup/format';
import { accept, refuse } from '../../domain/result';
import type { CopyReason } from '../../domain/safetyCopies/copy';
import type { DeviceContext } from '../context';
import { makeBackup, type Job } from './export';
import { storeCopy } from './safetyCopies';

/** Stores a safety copy of a book, by default the open one. The sample gets none. */
export async function keepCopy(
  context: DeviceContext,
  reason: CopyReason,
  progress: Progress,
  bookId = context.bookId,
): Job {
  const cover = context.shelf.device.get().books.find(({ id }) => id === bookId);
  if (!cover) return accept(undefined);
  return context.shelf.visit(bookId, async (db): Job => {
    // After any write that is still on its way.
    const mark = await db.write(() => readBackupMark(db));
    const made = await makeBackup({ ...context, db }, [cover], progress);
    if (!made.ok) return made;
    // The last chance to stop: no daily copy may follow "Delete all data".
    await progress(1);
    return storeCopy(made.value, reason, mark).then(accept, (error: unknown) =>
      refuse({ code: 'safetyCopyFailed', cause: String(error) }),
    );
  });
}

/** Before books lose their files. One that is too damaged to copy has its file set aside. */
export async function keepOutgoing(
  context: DeviceContext,
  reason: CopyReason,
  progress: Progress,
  bookIds: readonly string[],
): Job {
  const damaged: string[] = [];
  for (const [place, id] of bookIds.entries()) {
    const copying = partOf(progress, place / bookIds.length, (place + 1) / bookIds.length);
    try {
      const kept = await keepCopy(context, reason, copying, id);
      if (!kept.ok) return kept;
    } catch (error) {
      // The screens are using the open book's file, and ask about its damage themselves.
      if (toStorageError(error).kind !== 'damaged' || id === context.bookId) throw error;
      damaged.push(id);
    }
  }
  for (const id of damaged) await context.shelf.setFileAside(id);
  return accept(undefined);
}
