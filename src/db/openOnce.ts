import type { Driver } from './connection';
import { openDatabase, type Db } from './database';
import { createQueue } from './queue';
import { toStorageError } from './storageError';

export interface OpenOptions {
  /** Picks another database than the real books. */
  name?: string;
  /** Called when another browser tab has the books. Opening goes on once that tab lets go. */
  onBlocked: () => void;
}

export const BOOKS = 'books';

/** Starts the name of whatever is kept of a damaged database. */
export const SET_ASIDE = 'damaged-';

export const fileOf = (name: string) => `${name}.db`;

const opened = new Map<string, Db>();
const queue = createQueue();

const inTurn = <T>(work: () => Promise<T>) =>
  queue(work).catch((error: unknown) => {
    throw toStorageError(error, 'unavailable');
  });

/** A second connection to a file would have a stale cache, and in a browser no lock either. */
export const openOnce = (name: string, openDriver: () => Promise<Driver>, pragmas: string) =>
  inTurn(async () => {
    const open = opened.get(name);
    if (open && !open.isClosed) return open;
    await open?.close();
    const db = await openDatabase(await openDriver(), pragmas);
    opened.set(name, db);
    return db;
  });

/** Closes a database, or else every one, and keeps it closed during `work` on its files. */
export const whileClosed = (name: string | undefined, work: () => Promise<void>) =>
  inTurn(async () => {
    for (const [openName, db] of opened) {
      if (name === undefined || name === openName) await db.close();
    }
    await work();
  });
