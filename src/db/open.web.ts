import { openGuardedDriver } from './browser/guardedDriver';
import { FILE_HELD } from './browser/held';
import { entriesOf, poolFolder } from './browser/poolFolder';
import { holdTabLock } from './browser/tabLock';
import { guardingLoad } from './browser/worker';
import { PRAGMAS, type Db } from './database';
import { BOOK_FILE, openOnce, SET_ASIDE, whileClosed, type OpenOptions } from './openOnce';

// In WAL mode a full quota can report failure for a write that did commit.
const FILE_PRAGMAS =
  'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma synchronous = full';

const openDriver = () => guardingLoad(() => openGuardedDriver(BOOK_FILE, PRAGMAS + FILE_PRAGMAS));

/** A tab can hold the files after its lock has gone. Each attempt waits a while for them. */
const openWhenFree = (options: OpenOptions): Promise<Db> =>
  openOnce(openDriver, FILE_PRAGMAS, options.upgrade).catch((error: unknown) => {
    if (!String(error).includes(FILE_HELD)) throw error;
    options.onBlocked();
    return openWhenFree(options);
  });

export async function openBook(options: OpenOptions): Promise<Db> {
  await holdTabLock(options.onBlocked);
  const db = await openWhenFree(options);
  // Asks the browser not to evict the book when space runs low. It may refuse.
  navigator.storage.persist().catch(() => undefined);
  return db;
}

/** The whole pool moves, since a damaged file may no longer say which database it holds. */
export const setAsideDamagedBook = (): Promise<void> =>
  whileClosed(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await poolFolder();
    const kept = await root.getDirectoryHandle(`${SET_ASIDE}${Date.now()}`, { create: true });
    for (const [name, file] of await entriesOf(pool)) await file.move(kept, name);
  });

export async function deleteDamagedBook(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const [name] of await entriesOf(root)) {
    if (name.startsWith(SET_ASIDE)) await root.removeEntry(name, { recursive: true });
  }
}
