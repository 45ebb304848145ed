import { backUpLive } from '../../db/bulkBackup';
import { MAX_BYTES, type BackupRefusal, type Progress } from '../../domain/backup/format';
import type { Written } from '../../domain/backup/write';
import { accept, refuse, type Result } from '../../domain/result';
import type { Context } from '../context';

export type Job<T = void> = Promise<Result<T, BackupRefusal>>;

export type Made = Written;

/** The book as it stood at one moment. It holds up no commit, and stops if `progress` throws. */
export async function makeBackup({ db, now }: Context, progress: Progress): Job<Made> {
  const made = await backUpLive(db, now, progress);
  return made.size > MAX_BYTES ? refuse({ code: 'tooLarge' }) : accept(made);
}
