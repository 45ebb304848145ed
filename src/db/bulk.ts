import encodeValue from '@nozbe/watermelondb/adapters/sqlite/encodeValue';

import { partOf, type Progress } from '../domain/backup/format';
import type { Change } from '../domain/records/changes';
import {
  BOOK_COLLECTIONS,
  countRecords,
  emptyBook,
  type Book,
  type BookCollection,
} from '../domain/records/collections';
import { batchScript } from './watermelon/adapter';
import { eachPage, type Page, type Reader } from './bulkPages';
import { COLUMNS_OF, parseStored, toStored } from './columns';
import type { Driver } from './connection';
import type { Db } from './database';
import { CREATE_INDEXES, DROP_INDEXES } from './indexes';
import { toOperation, validated } from './watermelon/models';
import { CREATE_TOTALS, DROP_TOTALS } from './totals';

function addPage(book: Book, { collection, json }: Page) {
  (book[collection] as unknown[]).push(...(parseStored(json) as unknown[]));
}

/** Every book table as it stood at one moment. Commits wait for it; other reads go on. */
export const readBook = (db: Db, onProgress?: Progress): Promise<Book> =>
  db.snapshot(async () => {
    const book = emptyBook();
    await eachPage(db.connection, (page, fraction) => {
      addPage(book, page);
      return onProgress?.(fraction);
    });
    return book;
  });

/** The books as unparsed text, and how many rows had been changed on `db` when it was read. */
export interface Outgoing {
  db: Db;
  changes: unknown;
  pages: Page[];
}

const countChanges = async (reader: Reader) =>
  (await reader.all('select total_changes() as changes', []))[0]?.changes;

async function readOutgoing(db: Db, reader: Reader): Promise<Outgoing> {
  const pages: Page[] = [];
  await eachPage(reader, (page) => pages.push(page));
  return { db, changes: await countChanges(reader), pages };
}

/** Reads what a replacement will keep, while SQLite's thread has nothing else to do. */
export const readAhead = (db: Db): Promise<Outgoing> =>
  db.snapshot(() => readOutgoing(db, db.connection));

async function parsePages(pages: Page[], progress: Progress): Promise<Book> {
  const book = emptyBook();
  for (const [place, page] of pages.entries()) {
    addPage(book, page);
    await progress(place / pages.length);
  }
  return book;
}

const ROWS_PER_INSERT = 2500;

/** Literals in one statement measured up to twice as quick as a JSON parameter for `json_each`. */
function insertScript(
  collection: BookCollection,
  records: readonly Record<string, unknown>[],
): string {
  const columns = COLUMNS_OF[collection];
  const rows = records.map((record) =>
    columns.map(({ name, type }) => encodeValue(toStored(type, record[name]))).join(),
  );
  const names = columns.map(({ name }) => `"${name}"`);
  return `insert into "${collection}" (${names.join()}) values (${rows.join('),(')})`;
}

async function insertBook(driver: Driver, book: Book, progress: Progress) {
  const total = countRecords(book);
  let done = 0;
  let inserting = Promise.resolve();
  for (const collection of BOOK_COLLECTIONS) {
    for (let from = 0; from < book[collection].length; from += ROWS_PER_INSERT) {
      const records = book[collection].slice(from, from + ROWS_PER_INSERT);
      // Each page is encoded while SQLite's thread inserts the one before.
      const script = insertScript(collection, records);
      await inserting;
      inserting = driver.exec(script);
      void progress(done / total);
      done += records.length;
    }
  }
  await inserting;
}

const DELETE_BOOK = BOOK_COLLECTIONS.map((collection) => `delete from "${collection}";`).join('');

/** Every page is written twice, emptied and filled, unless the cache holds it until the commit. */
const LARGE_CACHE = 'pragma cache_size = -64000;';
/** On a phone the old records would linger in the write-ahead log. */
const TIDY_UP = 'pragma cache_size = -2000; pragma shrink_memory; pragma wal_checkpoint(truncate)';

interface Replacing {
  onProgress?: Progress;
  /** Changes to the device's tables, which otherwise stay as they are. */
  alongside?: Change[];
  /**
   * Keeps the books that are going, while SQLite's thread replaces them. Nothing is committed until
   * it resolves, or at all if it rejects.
   */
  keep?: (parseOld: (progress: Progress) => Promise<Book>) => Promise<void>;
  /** From `readAhead`. The books are read again if anything has been written since. */
  ahead?: Outgoing;
}

/**
 * Replaces every book table in one transaction, with books that are already validated. It joins the
 * writer queue itself, so it must not be called inside `db.write`.
 */
export async function replaceBook(
  db: Db,
  book: Book,
  { onProgress = () => undefined, alongside = [], keep, ahead }: Replacing = {},
): Promise<void> {
  const operations = alongside.map((change) => toOperation(validated(change)));

  async function swap(driver: Driver) {
    // Building indexes and totals once at the end is quicker than keeping them row by row.
    await driver.exec(LARGE_CACHE + DROP_TOTALS + DROP_INDEXES + DELETE_BOOK);
    await insertBook(driver, book, partOf(onProgress, 0.05, 0.7));
    await driver.exec(CREATE_INDEXES);
    void onProgress(0.8);
    await driver.exec(CREATE_TOTALS + batchScript(operations));
    void onProgress(0.9);
  }

  async function replace(driver: Driver) {
    if (!keep) return swap(driver);
    const isCurrent = ahead?.db === db && ahead.changes === (await countChanges(driver));
    const { pages } = isCurrent ? ahead : await readOutgoing(db, driver);
    const jobs = [swap(driver), keep((progress) => parsePages(pages, progress))];
    // Both must end before either fails, or a statement could follow the rollback.
    await Promise.allSettled(jobs);
    await Promise.all(jobs);
  }

  try {
    await db.rewrite(() => db.connection.transaction(replace));
  } finally {
    // Whether this succeeds has no bearing on which books the file holds.
    await db.connection.exec(TIDY_UP).catch(() => undefined);
  }
  void onProgress(1);
}
