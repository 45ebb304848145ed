import type { Problem } from '../audit/problem';
import type { Book, BookCollection } from '../records/collections';

export const APP = 'rummy-score-ledger';
export const FORMAT = 1;

/** Bounds a file and what it inflates to. 20,000 games of twelve rounds take 82 MB. */
export const MAX_BYTES = 128 * 1024 * 1024;

export interface Backup {
  createdAt: number;
  book: Book;
}

export type BackupRefusal =
  | { code: 'tooLarge' | 'zipDamaged' | 'jsonDamaged' | 'notABackup' | 'severalBackups' }
  | { code: 'notUtf8' | 'newerFormat' | 'fileFailed' | 'safetyCopyFailed' }
  | { code: 'badLayout'; field: string }
  | { code: 'countDiffers'; collection: BookCollection }
  /** `playedAt` is the start of the record's game. With it, a round's `place` is in that game. */
  | {
      code: 'badRecord';
      collection: BookCollection;
      place: number;
      playedAt?: number;
      field: string;
      message: string;
    }
  | FailsAudit;

export interface FailsAudit {
  code: 'failsAudit';
  problem: Problem;
  /** A name or a time by which a person can find the record. */
  hint: string | number | null;
}

/** Reports the fraction done. Long jobs await it, which is when the screen gets its turn. */
export type Progress = (fraction: number) => Promise<void> | void;

export const partOf =
  (progress: Progress, from: number, to: number): Progress =>
  (fraction) =>
    progress(from + (to - from) * fraction);

/** One progress for each of several jobs that run at once, given each one's share of the whole. */
export function sideBySide<Job extends string>(progress: Progress, shares: Record<Job, number>) {
  const done = new Map<Job, number>();
  return (job: Job): Progress =>
    (fraction) => {
      done.set(job, fraction * shares[job]);
      return progress([...done.values()].reduce((sum, part) => sum + part));
    };
}
