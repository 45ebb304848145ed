import { readBook } from '../../db/bulk';
import { auditBook } from '../../domain/backup/checkBook';
import {
  partOf,
  type BackupRefusal,
  type FailsAudit,
  type Progress,
} from '../../domain/backup/format';
import { writeBackup } from '../../domain/backup/write';
import { countsOf, type Book, type Counts } from '../../domain/records/collections';
import { accept, type Result } from '../../domain/result';
import type { Context } from '../context';

export type Job<T = void> = Promise<Result<T, BackupRefusal>>;

export interface Exported {
  createdAt: number;
  settledGames: number;
}

export interface Made extends Exported {
  data: Uint8Array;
  counts: Counts;
  /** Set on a rescue file, which import refuses. */
  problem: FailsAudit | null;
}

export async function backUp(book: Book, createdAt: number, progress: Progress): Job<Made> {
  const problem = await auditBook(book, partOf(progress, 0, 0.4));
  const file = await writeBackup({ createdAt, book }, partOf(progress, 0.4, 1));
  if (!file.ok) return file;
  const counts = countsOf(book);
  return accept({ data: file.value, createdAt, settledGames: counts.settlements, counts, problem });
}

export async function makeBackup({ db, now }: Context, progress: Progress): Job<Made> {
  const createdAt = now();
  const book = await readBook(db, partOf(progress, 0, 0.35));
  return backUp(book, createdAt, partOf(progress, 0.35, 1));
}
