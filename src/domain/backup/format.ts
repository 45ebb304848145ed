import type { Finding } from '../audit/audit';
import type { BookCollection, Counts } from '../records/collections';
import type { FieldFault } from '../records/fieldFault';
import type { RawPart } from '../records/parts';

export const APP = 'rummy-score-ledger';

/** Bounds a file and what it inflates to. 20,000 games of twelve rounds take 82 MB. */
export const MAX_BYTES = 128 * 1024 * 1024;

export interface StoredBook {
  format: number;
  counts: Counts;
  parts: Stream<RawPart>;
}

export type BackupRefusal =
  | { code: 'tooLarge' | 'zipDamaged' | 'jsonDamaged' | 'notABackup' | 'severalBackups' }
  | { code: 'notUtf8' | 'newerFormat' }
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
