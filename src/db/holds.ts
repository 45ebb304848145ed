import type { Db } from './database';
import { createQueue } from './queue';
import { toStorageError } from './storageError';

/** Keeps a book's file open until it is released. */
export interface Hold {
  file: string;
  db: Promise<Db>;
  /** Never rejects. */
  release(): Promise<void>;
}

interface Opener {
  open(file: string, mayCreate: boolean): Promise<Db>;
  beforeClose(file: string, db: Db): Promise<void>;
}

/**
 * Gives all who use a file the same `Db`, and closes it after the last. A second connection would
 * have a stale cache, and in a browser no lock either.
 */
export function createHolds({ open, beforeClose }: Opener) {
  const inTurn = createQueue();
  const opened = new Map<string, { db: Promise<Db>; holders: number }>();

  /** Writes that are already in the queue finish first. */
  function close(file: string): Promise<void> {
    const opening = opened.get(file)?.db;
    opened.delete(file);
    return inTurn(async () => {
      const db = await opening;
      if (db) await beforeClose(file, db).finally(db.close);
    }).catch(() => undefined);
  }

  function begin(file: string, mayCreate: boolean) {
    const db = inTurn(() => open(file, mayCreate)).catch((error: unknown) => {
      if (opened.get(file) === entry) opened.delete(file);
      throw toStorageError(error, 'unavailable');
    });
    const entry = { db, holders: 0 };
    opened.set(file, entry);
    return entry;
  }

  function hold(file: string, mayCreate = false): Hold {
    const entry = opened.get(file) ?? begin(file, mayCreate);
    entry.holders += 1;
    async function release() {
      entry.holders -= 1;
      if (entry.holders === 0 && opened.get(file) === entry) await close(file);
    }
    return { file, db: entry.db, release };
  }

  return {
    hold,
    /** Whoever may still hold it. */
    close,
    isHeld: (file: string) => opened.has(file),
    /** No file is opened or closed during this work. */
    inTurn,
  };
}

export const during = <T>({ db, release }: Hold, work: (db: Db) => Promise<T>): Promise<T> =>
  db.then(work).finally(release);
