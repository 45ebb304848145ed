import type { DeviceContext } from '../src/actions/context';
import { replaceBook } from '../src/db/bulk';
import type { Db } from '../src/db/database';
import { DEVICE_FILE, FIRST_FILE, IN_MEMORY, SET_ASIDE } from '../src/db/fileNames';
import { defineFiles } from '../src/db/files';
import { Shelf } from '../src/db/shelf';
import { upgradeDatabase } from '../src/db/upgrade';
import type { Book } from '../src/domain/records/collections';
import { openTestDriver, type TestDriver } from './database';

const newId = () => crypto.randomUUID().slice(-12);

/** Files that outlive a shelf. `first`, if given, is the first book, and is never closed. */
export function memoryFiles(first?: Db) {
  const drivers = new Map<string, TestDriver>();
  let commitsLeft = Infinity;

  const files = defineFiles({
    pragmas: '',
    async openDriver(file) {
      if (file === IN_MEMORY) return openTestDriver();
      const driver = openTestDriver(drivers.get(file)?.sqlite.serialize());
      drivers.set(file, driver);
      async function exec(script: string) {
        if (script.endsWith('commit') && commitsLeft-- <= 0) throw new Error('Killed');
        await driver.exec(script);
      }
      return { all: driver.all, exec, close: async () => {} };
    },
    listBooks: async () =>
      [...drivers.keys()].filter((file) => file !== DEVICE_FILE && !file.startsWith(SET_ASIDE)),
    remove: async (file) => void (commitsLeft >= 0 && drivers.delete(file)),
    async setAside(file) {
      drivers.set(SET_ASIDE + file, drivers.get(file)!);
      drivers.delete(file);
    },
  });

  const kept = first && Object.assign(Object.create(first), { close: async () => {} });
  return {
    ...files,
    openBook: async (file, opening) =>
      kept && file === FIRST_FILE ? kept : files.openBook(file, opening),
    drivers,
    names: () => [...drivers.keys()],
    /** As a kill would, fails every commit after so many more, until the next `startShelf`. */
    cutAfter: (commits: number) => void (commitsLeft = commits),
    wasCut: () => commitsLeft < 0,
  };
}

const arrivals = new WeakMap<Shelf, { bookId: string; db?: Db; failure?: unknown }>();

/** Launches the app's storage on these files. */
export async function startShelf(files = memoryFiles(), commits = Infinity): Promise<Shelf> {
  files.cutAfter?.(commits);
  const shelf = new Shelf(files, newId, (connection, version) =>
    upgradeDatabase(connection, version, { now: 1, keep: async () => {}, progress: () => {} }),
  );
  shelf.onArrival = ({ bookId, db: opening }) =>
    opening.then(
      (db) => void arrivals.set(shelf, { bookId, db }),
      (failure) => void arrivals.set(shelf, { bookId, failure }),
    );
  await shelf.start();
  return shelf;
}

/** For an action on the open book of a shelf that no app shows. Throws if that failed to open. */
export function contextOf(shelf: Shelf): DeviceContext {
  const { bookId, db, failure } = arrivals.get(shelf)!;
  if (!db) throw failure;
  return { shelf, bookId, db, now: Date.now, newId };
}

const shelves = new WeakMap<Db, Promise<Shelf>>();

/** The shelf of a device whose first book is this database. */
export function shelfOf(db: Db, files = memoryFiles(db)): Promise<Shelf> {
  if (!shelves.has(db)) shelves.set(db, startShelf(files));
  return shelves.get(db)!;
}

/** Lists another book without opening it, and gives its id. */
export async function addBook(shelf: Shelf, name: string, book?: Book): Promise<string> {
  const cover = { id: newId(), name, isPutAway: false };
  await shelf.adopt({ books: [await shelf.build(cover, book && ((db) => replaceBook(db, book)))] });
  return cover.id;
}
