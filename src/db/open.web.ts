import { openGuardedDriver } from './browser/guardedDriver';
import { FILE_HELD } from './browser/held';
import { entriesOf, folderAt, poolPath } from './browser/poolFolder';
import { holdTabLock } from './browser/tabLock';
import { guardingLoad } from './browser/worker';
import { PRAGMAS } from './database';
import { openExpoDriver } from './expoDriver';
import { BOOKS_FOLDER, DEVICE_FILE, FIRST_FILE, IN_MEMORY, SET_ASIDE } from './fileNames';
import { defineFiles, type Files } from './files';

// In WAL mode a full quota can report failure for a write that did commit.
const FILE_PRAGMAS =
  'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma synchronous = full';

async function remove(file: string) {
  const path = poolPath(file);
  if (!(await folderAt(path))) return;
  await (await folderAt(path.slice(0, -1)))?.removeEntry(path.at(-1)!, { recursive: true });
}

/** `onBlocked` is called when another tab has the books. Opening goes on once that tab lets go. */
export const storedFiles = (onBlocked: () => void): Files =>
  defineFiles({
    pragmas: FILE_PRAGMAS,
    async openDriver(file, isOpenBook = () => false) {
      if (file === IN_MEMORY) return openExpoDriver(file);
      await holdTabLock(onBlocked);
      const open = () => openGuardedDriver(file, PRAGMAS + FILE_PRAGMAS, isOpenBook);
      for (;;) {
        try {
          const driver = await guardingLoad(open);
          // Asks the browser not to evict the books when space runs low. It may refuse.
          if (file === DEVICE_FILE) navigator.storage.persist().catch(() => undefined);
          return driver;
        } catch (error) {
          // A tab can hold the files after its lock has gone. Each attempt waits a while for them.
          if (!String(error).includes(FILE_HELD)) throw error;
          onBlocked();
        }
      }
    },
    async listBooks() {
      const [first, later] = await Promise.all(
        [poolPath(FIRST_FILE), [BOOKS_FOLDER]].map(folderAt),
      );
      const files = (await entriesOf(later)).map(([name]) => `${BOOKS_FOLDER}/${name}`);
      return first ? [FIRST_FILE, ...files] : files;
    },
    remove,
    /** Its whole pool moves, since a damaged file may no longer say what it holds. */
    async setAside(file) {
      const root = await navigator.storage.getDirectory();
      const kept = await root.getDirectoryHandle(`${SET_ASIDE}${Date.now()}`, { create: true });
      const pool = await folderAt(poolPath(file));
      for (const [name, part] of await entriesOf(pool)) await part.move(kept, name);
      await remove(file);
    },
  });

export async function deleteDamagedBook(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const [name] of await entriesOf(root)) {
    if (name.startsWith(SET_ASIDE)) await root.removeEntry(name, { recursive: true });
  }
}
