import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Db } from './database';
import { openExpoDriver } from './expoDriver';
import { BOOK_FILE, openOnce, SET_ASIDE, whileClosed, type OpenOptions } from './openOnce';

const PRAGMAS =
  'pragma journal_mode = wal; pragma synchronous = full; pragma checkpoint_fullfsync = on';

/** Opening a book that is already open gives the same `Db`. */
export const openBook = ({ upgrade }: OpenOptions): Promise<Db> =>
  openOnce(() => openExpoDriver(BOOK_FILE), PRAGMAS, upgrade);

const folder = () => new Directory(`file://${defaultDatabaseDirectory}`);

/** The database and the files that SQLite keeps beside it. */
const storedFiles = (): File[] =>
  ['', '-wal', '-shm', '-journal']
    .map((suffix) => new File(folder(), BOOK_FILE + suffix))
    .filter((file) => file.exists);

/** Closes the damaged database and keeps it under another name. `openBook` then starts anew. */
export const setAsideDamagedBook = (): Promise<void> =>
  whileClosed(async () => {
    const prefix = `${SET_ASIDE}${Date.now()}-`;
    for (const file of storedFiles()) file.rename(prefix + file.name);
  });

/** For "Delete all data": a damaged file still holds names and amounts. */
export async function deleteDamagedBook(): Promise<void> {
  for (const file of folder().list()) if (file.name.startsWith(SET_ASIDE)) file.delete();
}
