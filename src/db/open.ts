import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { openExpoDriver } from './expoDriver';
import { BOOKS_FOLDER, FIRST_FILE, SET_ASIDE } from './fileNames';
import { defineFiles, type Files } from './files';

const folder = () => new Directory(`file://${defaultDatabaseDirectory}`);

/** A database and the files that SQLite keeps beside it. */
const partsOf = (file: string): File[] =>
  ['', '-wal', '-shm', '-journal']
    .map((suffix) => new File(folder(), file + suffix))
    .filter((part) => part.exists);

/** Only in a browser can another copy of the app block this one. */
export const storedFiles = (_onBlocked: () => void): Files =>
  defineFiles({
    pragmas:
      'pragma journal_mode = wal; pragma synchronous = full; pragma checkpoint_fullfsync = on',
    openDriver: (file) => openExpoDriver(file),
    async listBooks() {
      const books = new Directory(folder(), BOOKS_FOLDER);
      const later = books.exists ? books.list().map(({ name }) => `${BOOKS_FOLDER}/${name}`) : [];
      return [FIRST_FILE, ...later].filter(
        (file) => file.endsWith('.db') && new File(folder(), file).exists,
      );
    },
    async remove(file) {
      for (const part of partsOf(file)) part.delete();
    },
    async setAside(file) {
      // Out of the books' folder, all of which Android backs up.
      const prefix = `${SET_ASIDE}${Date.now()}-`;
      for (const part of partsOf(file)) await part.move(new File(folder(), prefix + part.name));
    },
  });

/** For "Delete all data": a damaged file still holds names and amounts. */
export async function deleteDamagedBook(): Promise<void> {
  for (const file of folder().list()) if (file.name.startsWith(SET_ASIDE)) file.delete();
}
