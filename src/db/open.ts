import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { openDatabase, type Db } from './database';
import { BOOKS, fileOf, openExpoDriver, type OpenOptions } from './expoDriver';
import { toStorageError } from './storageError';

const PRAGMAS = 'pragma journal_mode = wal; pragma synchronous = full';

export async function openBooks({ name = BOOKS }: OpenOptions): Promise<Db> {
  try {
    return await openDatabase(await openExpoDriver(fileOf(name)), PRAGMAS);
  } catch (error) {
    throw toStorageError(error, 'unavailable');
  }
}

/** A database and the files that SQLite keeps beside it. */
function filesOf(name: string): File[] {
  const directory = new Directory(`file://${defaultDatabaseDirectory}`);
  return ['', '-wal', '-shm', '-journal']
    .map((suffix) => new File(directory, fileOf(name) + suffix))
    .filter((file) => file.exists);
}

/** The database must be closed. */
export async function deleteBooks(name: string): Promise<void> {
  for (const file of filesOf(name)) file.delete();
}

/** Keeps the damaged file under another name, so that the next `openBooks` starts a new one. */
export async function setAsideDamagedBooks(): Promise<void> {
  const prefix = `damaged-${Date.now()}-`;
  for (const file of filesOf(BOOKS)) file.rename(prefix + file.name);
}
