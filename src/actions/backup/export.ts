import { withLargerCache } from '../../db/bulk';
import { backUp, untilUnchanged, type Made, type Source } from '../../db/bulkBackup';
import { MAX_BYTES, type BackupRefusal, type Progress } from '../../domain/backup/format';
import type { Cover } from '../../domain/books/device';
import { accept, refuse, type Result } from '../../domain/result';
import type { DeviceContext } from '../context';

export type Job<T = void> = Promise<Result<T, BackupRefusal>>;

/** Some books as they stood at one moment. It holds up no commit, and stops if `progress` throws. */
export async function makeBackup(
  { shelf, db, now }: DeviceContext,
  books: readonly Cover[],
  progress: Progress,
): Job<Made> {
  const sources = books.map((cover): Source => ({
    cover,
    read: (work) =>
      shelf.visit(cover.id, ({ connection }) =>
        withLargerCache(connection, () => work(connection)),
      ),
  }));
  // Only the open book can change meanwhile.
  const made = await untilUnchanged(db, progress, (reading) => backUp(sources, now(), reading));
  if (made.size <= MAX_BYTES) return accept(made);
  return refuse({ code: books.length > 1 ? 'tooLargeTogether' : 'tooLarge' });
}
