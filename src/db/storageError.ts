type Kind = 'full' | 'damaged' | 'newer' | 'unavailable' | 'gone' | 'invalid' | 'failed';

/** What every failure to open, read or write the database becomes. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly kind: Kind;

  constructor(kind: Kind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}

// expo-sqlite passes on SQLite's message but not its code, so the wording is all there is to go by.
const SIGNS: [Kind, RegExp][] = [
  ['full', /disk is full|quota|no space|only part of .* was written/i],
  ['damaged', /malformed|not a database|unsupported file format/i],
  ['invalid', /constraint failed|no such record/i],
  ['unavailable', /unable to open|could not open|readonly database/i],
];

export function toStorageError(cause: unknown, otherwise: Kind = 'failed'): StorageError {
  if (cause instanceof StorageError) return cause;
  const message = String(cause);
  const kind = SIGNS.find(([, sign]) => sign.test(message))?.[0] ?? otherwise;
  return new StorageError(kind, message, cause);
}

/** For a job on several books, which goes on without one that is damaged. */
export function nullIfDamaged(error: unknown): null {
  if (toStorageError(error).kind !== 'damaged') throw error;
  return null;
}
