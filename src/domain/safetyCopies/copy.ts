import * as v from 'valibot';

export const COPIES_MAX_BYTES = 100 * 2 ** 20;

const ReasonSchema = v.picklist(['import', 'restore', 'merge', 'deletion', 'upgrade', 'daily']);

/** What was about to happen to the book, or `daily`. */
export type CopyReason = v.InferOutput<typeof ReasonSchema>;

export type Contents = Record<'players' | 'games' | 'payments', number>;

export interface StoredFile {
  name: string;
  size: number;
}

/** A backup of one book. */
export interface SafetyCopy extends StoredFile {
  /** Null in a copy from before books had ids. */
  bookId: string | null;
  /** Orders the copies, since a clock can be wrong. */
  serial: number;
  createdAt: number;
  reason: CopyReason;
  /** The book held work that was done on this device, and was not just as an import left it. */
  hasOwnWork: boolean;
  passesAudit: boolean;
  /** The device's count of changes at the time. */
  changes: number;
  /** Unknown for a copy that release 1 made, until it is opened. */
  contents: Contents | null;
}

/**
 * A copy's name says all that is known of it, so the list needs neither the database nor an index
 * that could disagree with the files. It gives the size, by which a half-written file is told.
 */
export function nameOf(copy: Omit<SafetyCopy, 'name'> & { contents: Contents }): string {
  const { serial, createdAt, reason, hasOwnWork, passesAudit, changes, contents, size } = copy;
  const flags = [hasOwnWork, passesAudit].map(Number);
  const { players, games, payments } = contents;
  const facts = [serial, createdAt, reason, ...flags, changes, players, games, payments, size];
  return [facts, copy.bookId ?? []].flat().join('-');
}

const DIGITS = /^\d+$/;
const NumberSchema = v.pipe(v.string(), v.regex(DIGITS), v.transform(Number));
const NameSchema = v.tuple([
  ...([NumberSchema, NumberSchema, ReasonSchema, NumberSchema, NumberSchema] as const),
  ...([NumberSchema, NumberSchema, NumberSchema, NumberSchema, NumberSchema] as const),
]);

/** Release 1 named a copy by its time alone, and made one only before an import. */
const copyOfRelease1 = (file: StoredFile): SafetyCopy => ({
  ...file,
  bookId: null,
  serial: 0,
  createdAt: Number(file.name),
  reason: 'import',
  hasOwnWork: true,
  passesAudit: true,
  changes: 0,
  contents: null,
});

function copyIn(file: StoredFile): SafetyCopy | 'halfWritten' | 'foreign' {
  if (DIGITS.test(file.name)) return file.size > 0 ? copyOfRelease1(file) : 'halfWritten';
  // Release 1's name for a copy that was being written.
  if (file.name === 'unfinished') return 'halfWritten';
  const words = file.name.split('-');
  const parsed = v.safeParse(NameSchema, words);
  if (!parsed.success) return 'foreign';
  const [serial, createdAt, reason, own, passes, changes, players, games, payments, size] =
    parsed.output;
  if (size !== file.size) return 'halfWritten';
  const flags = { hasOwnWork: own === 1, passesAudit: passes === 1 };
  const contents = { players, games, payments };
  const bookId = words.slice(NameSchema.items.length).join('-') || null;
  return { ...file, ...flags, bookId, serial, createdAt, reason, changes, contents };
}

export const isHalfWritten = (file: StoredFile): boolean => copyIn(file) === 'halfWritten';

/** The whole copies among some files, latest first. */
export const copiesAmong = (files: readonly StoredFile[]): SafetyCopy[] =>
  files
    .map(copyIn)
    .filter((copy) => typeof copy !== 'string')
    .sort((a, b) => b.serial - a.serial || b.createdAt - a.createdAt);

/** Those that are not another book's. A damaged book may have lost its id along with the list. */
export function copiesFor<T extends SafetyCopy>(
  id: string | null,
  listed: readonly { id: string }[],
  copies: readonly T[],
): T[] {
  const isOfAnother = ({ bookId }: T) =>
    bookId === null
      ? listed.length > 1
      : listed.some((book) => book.id === bookId) ||
        copies.some((copy) => copy.bookId === bookId && copy.reason === 'deletion');
  return copies.filter((copy) => copy.bookId === id || !isOfAnother(copy));
}
