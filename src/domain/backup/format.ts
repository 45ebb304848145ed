import type { Finding } from '../audit/audit';
import type { Cover } from '../books/device';
import { BOOK_COLLECTIONS, type BookCollection, type Counts } from '../records/collections';
import type { FieldFault } from '../records/fieldFault';

export const APP = 'rummy-score-ledger';

/** Bounds a file and what it inflates to. 20,000 games of twelve rounds take 82 MB. */
export const MAX_BYTES = 128 * 1024 * 1024;

/** What a file's first line says of each book. */
export interface BookHead {
  /** Null in a file from before books had names, which holds only one. */
  cover: Cover | null;
  counts: Counts;
}

/** A book that would have spoilt the others' backup. One that can be read has failed its audit. */
export interface LeftOut {
  cover: Cover;
  isReadable: boolean;
}

/** `book` names the one at fault, in a file of several. */
export type BackupRefusal = Fault & { book?: Cover | null };

type Fault =
  | { code: 'tooLarge' | 'zipDamaged' | 'jsonDamaged' | 'notABackup' | 'severalBackups' }
  | { code: 'notUtf8' | 'newerFormat' | 'tooLargeTogether' }
  | { code: 'noRoomForBooks'; excess: number }
  | { code: 'fileFailed' | 'safetyCopyFailed'; cause: string }
  | { code: 'badLayout'; field: string }
  | { code: 'countDiffers'; collection: BookCollection }
  /** `playedAt` is the start of the record's game. With it, a round's `place` is in that game. */
  | {
      code: 'badRecord';
      collection: BookCollection;
      place: number;
      playedAt?: number;
      field: string;
      fault: FieldFault;
    }
  | FailsAudit;

export interface FailsAudit extends Finding {
  code: 'failsAudit';
}

/** Carries a refusal out of a stream. */
export class RefusedError extends Error {
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

export function orRefuse<T>(code: 'jsonDamaged' | 'notUtf8', convert: () => T): T {
  try {
    return convert();
  } catch {
    throw new RefusedError({ code });
  }
}

/**
 * Reports the fraction done. Long jobs await it, which is when the screen gets its turn, and they
 * stop if it throws.
 */
export type Progress = (fraction: number) => Promise<void> | void;

export const quietly: Progress = () => undefined;

/** Something too large to hold, read from its start at each call. */
export type Stream<T> = (progress: Progress) => AsyncIterable<T>;

export const partOf =
  (progress: Progress, from: number, to: number): Progress =>
  (fraction) =>
    progress(from + (to - from) * fraction);

export const recordsIn = (counts: Counts): number =>
  BOOK_COLLECTIONS.reduce((sum, collection) => sum + counts[collection], 0);

/** One book's part of a job on them all, by its size. */
export function shareOf(progress: Progress, books: readonly BookHead[], place: number): Progress {
  const upTo = (end: number) =>
    books.slice(0, end).reduce((sum, { counts }) => sum + 1 + recordsIn(counts), 0);
  return partOf(progress, upTo(place) / upTo(books.length), upTo(place + 1) / upTo(books.length));
}
