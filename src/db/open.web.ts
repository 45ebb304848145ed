import { holdTabLock } from './browser/tabLock';
import { guardingLoad } from './browser/worker';
import type { Db } from './database';
import { openExpoDriver } from './expoDriver';
import { BOOK_FILE, openOnce, SET_ASIDE, whileClosed, type OpenOptions } from './openOnce';

// In WAL mode a full quota can report failure for a write that did commit.
const PRAGMAS =
  'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma synchronous = full';

/** Where expo-sqlite keeps every database, in files with random names. */
const POOL_FOLDER = 'expo-sqlite';

const openDriver = () => guardingLoad(() => openExpoDriver(BOOK_FILE));

export async function openBook({ onBlocked, upgrade }: OpenOptions): Promise<Db> {
  await holdTabLock(onBlocked);
  const db = await openOnce(openDriver, PRAGMAS, upgrade);
  // Asks the browser not to evict the books when space runs low. It may refuse.
  navigator.storage.persist().catch(() => undefined);
  return db;
}

interface StoredFile {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Listed in full first, since the callers change the folder. */
async function entriesOf(folder: FileSystemDirectoryHandle) {
  const entries: [string, StoredFile][] = [];
  for await (const entry of folder as unknown as AsyncIterable<[string, StoredFile]>)
    entries.push(entry);
  return entries;
}

/** The whole pool moves, since a damaged file may no longer say which database it holds. */
export const setAsideDamagedBook = (): Promise<void> =>
  whileClosed(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle(POOL_FOLDER);
    const kept = await root.getDirectoryHandle(`${SET_ASIDE}${Date.now()}`, { create: true });
    for (const [name, file] of await entriesOf(pool)) await file.move(kept, name);
  });

export async function deleteDamagedBook(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const [name] of await entriesOf(root)) {
    if (name.startsWith(SET_ASIDE)) await root.removeEntry(name, { recursive: true });
  }
}
