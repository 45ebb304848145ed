import { readBook } from '../../db/bulk';
import { auditBook } from '../../domain/backup/checkBook';
import { partOf, type BackupRefusal, type Progress } from '../../domain/backup/format';
import { writeBackup } from '../../domain/backup/write';
import { accept, refuse, type Result } from '../../domain/result';
import type { Context } from '../context';

export type Job<T = void> = Promise<Result<T, BackupRefusal>>;

export interface Exported {
  createdAt: number;
  settledGames: number;
}

export type Made = Exported & { data: Uint8Array };

/** Each record passed its schema when stored, so books that pass the audit will import. */
export async function makeBackup({ db, now }: Context, progress: Progress): Job<Made> {
  const createdAt = now();
  const book = await readBook(db, partOf(progress, 0, 0.35));
  const refusal = await auditBook(book, partOf(progress, 0.35, 0.6));
  if (refusal) return refuse(refusal);
  const file = await writeBackup({ createdAt, book }, partOf(progress, 0.6, 1));
  if (!file.ok) return file;
  return accept({ data: file.value, createdAt, settledGames: book.settlements.length });
}
