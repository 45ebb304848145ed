import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { Db } from './database';
import { openExpoDriver } from './expoDriver';
import { BOOKS, fileOf, openOnce, SET_ASIDE, whileClosed, type OpenOptions } from './openOnce';

const PRAGMAS =
  'pragma journal_mode = wal; pragma synchronous = full; pragma checkpoint_fullfsync = on';

/** Opening a database that is already open gives the same `Db`. */
export const openBooks = ({ name = BOOKS }: OpenOptions): Promise<Db> =>
  openOnce(name, () => openExpoDriver(fileOf(name)), PRAGMAS);

const folder = () => new Directory(`file://${defaultDatabaseDirectory}`);

/** A database and the files that SQLite keeps beside it. */
const filesOf = (name: string): File[] =>
  ['', '-wal', '-shm', '-journal']
    .map((suffix) => new File(folder(), fileOf(name) + suffix))
    .filter((file) => file.exists);

/** Closes the database first if it is open. */
export const deleteBooks = (name: string): Promise<void> =>
  whileClosed(name, async () => {
    for (const file of filesOf(name)) file.delete();
  });

/** Closes every database and keeps the damaged one under another name. `openBooks` then starts anew. */
export const setAsideDamagedBooks = (): Promise<void> =>
  whileClosed(undefined, async () => {
    const prefix = `${SET_ASIDE}${Date.now()}-`;
    for (const file of filesOf(BOOKS)) file.rename(prefix + file.name);
  });

/** For "Delete all data": a damaged file still holds names and amounts. */
export async function deleteDamagedBooks(): Promise<void> {
  for (const file of folder().list()) if (file.name.startsWith(SET_ASIDE)) file.delete();
}
