// Each book's file says which book it is, so that the device's list can be rebuilt from the files.
import { NO_SUMMARY, type Cover, type ListedBook } from '../domain/books/device';
import { put } from '../domain/records/changes';
import type { Db } from './database';
import { FIRST_FILE } from './fileNames';
import type { Hold } from './holds';
import { readSummary } from './queries/summary';
import { findRecord } from './read';
import { toStorageError } from './storageError';

const readCover = (db: Db) => findRecord(db, 'covers', 'cover');

export const writeCover = (db: Db, { id, name, isPutAway }: Cover): Promise<void> =>
  db.write(async (commit) =>
    commit([put('covers', { id: 'cover', bookId: id, name, isPutAway }, await readCover(db))]),
  );

/**
 * The entry for a file that the list does not name, or none if it was never finished. A damaged
 * file is listed too, and so is a second file of a listed book, as a book of its own.
 */
export async function entryOfStray(
  { file, db: opening }: Hold,
  listed: readonly ListedBook[],
  newId: () => string,
): Promise<ListedBook | undefined> {
  const cover: Cover = { id: newId(), name: null, isPutAway: false };
  try {
    const db = await opening;
    const found = await readCover(db);
    if (!found && file !== FIRST_FILE) return undefined;
    if (found) Object.assign(cover, { name: found.name, isPutAway: found.isPutAway });
    if (found && !listed.some(({ id }) => id === found.bookId)) cover.id = found.bookId;
    else await writeCover(db, cover);
    return { ...cover, file, summary: await readSummary(db) };
  } catch (error) {
    if (toStorageError(error).kind !== 'damaged') throw error;
    return { ...cover, file, summary: NO_SUMMARY };
  }
}
