import type { Driver } from './connection';
import { openDatabase, type Db } from './database';
import type { Upgrade } from './migrate';
import { createQueue } from './queue';
import { toStorageError } from './storageError';

export interface OpenOptions {
  /** Called when another browser tab has the book. Opening goes on once that tab lets go. */
  onBlocked: () => void;
  upgrade: Upgrade;
}

export const BOOK_FILE = 'books.db';

/** Starts the name of whatever is kept of a damaged database. */
export const SET_ASIDE = 'damaged-';

let opened: Db | undefined;
const queue = createQueue();

const inTurn = <T>(work: () => Promise<T>) =>
  queue(work).catch((error: unknown) => {
    throw toStorageError(error, 'unavailable');
  });

/** A second connection to the file would have a stale cache, and in a browser no lock either. */
export const openOnce = (openDriver: () => Promise<Driver>, pragmas: string, upgrade: Upgrade) =>
  inTurn(async () => {
    if (opened && !opened.isClosed) return opened;
    await opened?.close();
    return (opened = await openDatabase(await openDriver(), pragmas, upgrade));
  });

/** Closes the book, and keeps it closed during `work` on its files. */
export const whileClosed = (work: () => Promise<void>) =>
  inTurn(async () => {
    await opened?.close();
    await work();
  });
