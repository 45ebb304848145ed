import { partOf, quietly, type Progress, type Stream } from '../domain/backup/format';
import type { Change } from '../domain/records/changes';
import { BOOK_COLLECTIONS, emptyBook, type Book } from '../domain/records/collections';
import type { RawPart } from '../domain/records/parts';
import { scan, STORED_TODAY, type Reader } from './bulkRead';
import type { Connection, Driver } from './connection';
import type { Db } from './database';
import { CREATE_INDEXES, DROP_INDEXES } from './indexes';
import { CREATE_TOTALS, DROP_TOTALS } from './totals';
import { changesScript, gatherInserts } from './watermelon/scripts';

/** The whole book in memory, as it stood at one moment. Commits wait for it; other reads go on. */
export const readBook = (db: Db, progress: Progress = quietly): Promise<Book> =>
  db.snapshot(async () => {
    const book: RawPart = emptyBook();
    for await (const records of scan(db.connection, STORED_TODAY, progress)) {
      for (const collection of BOOK_COLLECTIONS) book[collection].push(...records[collection]);
    }
    return book as Book;
  });

/** Long enough to be worth a trip to SQLite's thread. */
const SCRIPT_LENGTH = 100_000;

/** Fills collections that have no indexes or totals, and then builds those, which is quicker. */
export async function fillBook(driver: Driver, parts: Stream<RawPart>, progress: Progress) {
  let inserting = Promise.resolve();
  const inserts = gatherInserts();
  // The next parts are read and encoded while SQLite's thread inserts these.
  async function send() {
    await inserting;
    inserting = driver.exec(inserts.takeScript());
    inserting.catch(() => undefined);
  }
  try {
    for await (const part of parts(partOf(progress, 0, 0.75))) {
      for (const name of BOOK_COLLECTIONS) inserts.add(name, part[name]);
      if (inserts.length() >= SCRIPT_LENGTH) await send();
    }
    if (inserts.length() > 0) await send();
  } finally {
    // Also after a failure, or a statement could follow the rollback.
    await inserting;
  }
  await driver.exec(CREATE_INDEXES);
  await progress(0.9);
  await driver.exec(CREATE_TOTALS);
}

/** Long jobs go through the indexes in no order, which the usual 2 MB cannot hold. */
export async function withLargerCache<T>(connection: Connection, work: () => Promise<T>) {
  // Whether these succeed has no bearing on the job.
  const setCache = (kilobytes: number) =>
    connection
      .exec(`pragma cache_size = -${kilobytes}; pragma shrink_memory`)
      .catch(() => undefined);
  await setCache(8000);
  return work().finally(() => setCache(2000));
}

/** A transaction that rewrites most of the file. */
export const inBulk = (connection: Connection, work: (driver: Driver) => Promise<void>) =>
  withLargerCache(connection, () => connection.transaction(work)).finally(() =>
    // On a phone the old records would linger in the write-ahead log.
    connection.exec('pragma wal_checkpoint(truncate)').catch(() => undefined),
  );

const DELETE_BOOK = [...BOOK_COLLECTIONS, 'settleUpPlans', 'sheetImports']
  .map((collection) => `delete from "${collection}";`)
  .join('');

interface Replacing {
  onProgress?: Progress;
  /** Changes to the device's collections, which otherwise stay as they are. */
  alongside?: Change[];
  /** Keeps the book that is going, which no commit can change from then on. It may reject. */
  keep?: (outgoing: Reader) => Promise<void>;
}

/**
 * Replaces the book in one transaction, with one that is already validated and comes whole or in
 * parts. It joins the writer queue itself, so it must not be called inside `db.write`.
 */
export async function replaceBook(
  db: Db,
  book: Book | Stream<Book>,
  { onProgress = quietly, alongside = [], keep }: Replacing = {},
): Promise<void> {
  const changes = changesScript(alongside);
  async function* parts(progress: Progress) {
    yield* typeof book === 'function' ? book(progress) : [book];
  }
  await db.rewrite(() =>
    inBulk(db.connection, async (driver) => {
      await keep?.(driver);
      await driver.exec(DROP_TOTALS + DROP_INDEXES + DELETE_BOOK + changes);
      await fillBook(driver, parts, onProgress);
    }),
  );
  void onProgress(1);
}

/** Fills a file that a kill would only leave unlisted, so nothing need be written twice. */
export async function fillNewBook(db: Db, parts: AsyncIterable<Book>, alongside: Change[]) {
  await db.connection.exec('pragma journal_mode = memory');
  await replaceBook(db, () => parts, { alongside });
}
