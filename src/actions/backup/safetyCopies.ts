import { createQueue } from '../../db/queue';
import type { Written } from '../../domain/backup/write';
import { BOOK_COLLECTIONS, type Counts } from '../../domain/records/collections';
import type { BackupMark } from '../../domain/records/device';
import {
  copiesAmong,
  isHalfWritten,
  nameOf,
  type CopyReason,
  type SafetyCopy,
  type StoredFile,
} from '../../domain/safetyCopies/copy';
import { copiesToKeep } from '../../domain/safetyCopies/policy';
import {
  listCopyFiles,
  readCopyFile,
  removeCopyFile,
  writeCopyFile,
} from '../../platform/safetyCopies';

/** A daily copy may still be on its way to the disk when an import or a deletion begins. */
const inTurn = createQueue();

/** A restore can still fail after its own copy is stored, so that must not thin its source away. */
let lastOpened: string | undefined;

export const isEmptyBook = (counts: Counts): boolean =>
  BOOK_COLLECTIONS.every((collection) => collection === 'settings' || !counts[collection]);

/** Latest first. */
export const listCopies = async (): Promise<SafetyCopy[]> =>
  copiesAmong(await inTurn(listCopyFiles));

export function openCopy({ name }: SafetyCopy): Promise<Uint8Array> {
  lastOpened = name;
  return readCopyFile(name);
}

/** A file too many does no harm, and must not make a finished copy look failed. */
const discard = (files: readonly StoredFile[]) =>
  Promise.allSettled(files.map(({ name }) => removeCopyFile(name)));

/** A database that has yet to be upgraded has no mark to go by. */
const UNMARKED = { changes: 0, hasOwnWork: true };

/**
 * Keeps one book's backup, unless that is empty, and only then thins the older ones. Rejects if the
 * copy could not be written whole. It never touches the database.
 */
export const storeCopy = (
  { data, createdAt, books }: Written,
  reason: CopyReason,
  { changes, hasOwnWork }: Pick<BackupMark, 'changes' | 'hasOwnWork'> = UNMARKED,
): Promise<void> =>
  inTurn(async () => {
    const { cover, counts, problem } = books[0]!;
    if (isEmptyBook(counts)) return;
    const earlier = await listCopyFiles();
    await discard(earlier.filter(isHalfWritten));

    const serial = (copiesAmong(earlier)[0]?.serial ?? 0) + 1;
    const facts = { serial, createdAt, reason, hasOwnWork, changes, passesAudit: !problem };
    const size = data.length;
    const bookId = cover?.id ?? null;
    const file = { name: nameOf({ ...facts, bookId, contents: counts, size }), size };
    try {
      await writeCopyFile(file.name, data);
    } catch (error) {
      await discard([file]);
      throw error;
    }

    const copies = copiesAmong([file, ...earlier]);
    const kept = copiesToKeep(copies);
    await discard(copies.filter((copy) => !kept.includes(copy) && copy.name !== lastOpened));
  });

export const removeAllCopies = (): Promise<void> =>
  inTurn(async () => {
    for (const { name } of await listCopyFiles()) await removeCopyFile(name);
  });
