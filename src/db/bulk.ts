import encodeValue from '@nozbe/watermelondb/adapters/sqlite/encodeValue';

import type { Change } from '../domain/records/changes';
import {
  BOOK_TABLES,
  emptyBooks,
  type Books,
  type BookTable,
  type RecordOf,
} from '../domain/records/tables';
import { batchScript } from './adapter';
import { COLUMNS_OF, parseStored, toRow, type Column } from './columns';
import type { Driver } from './connection';
import type { Db } from './database';
import { CREATE_INDEXES, DROP_INDEXES } from './indexes';
import { toOperation, validated } from './models';
import { selectNumber, selectRows } from './read';
import { CREATE_TOTALS, DROP_TOTALS } from './totals';

/** Told how much of a long job is done, from 0 to 1. */
type OnProgress = (fraction: number) => void;

/** Rows in one trip to SQLite's thread. The screen gets its turn while each trip is under way. */
const PAGE = 2000;

function asJson({ name, type }: Column): string {
  if (type === 'json') return `json("${name}")`;
  return type === 'boolean' ? `json(iif("${name}", 'true', 'false'))` : `"${name}"`;
}

/** A page crosses to JavaScript as one text, which is far quicker than value by value. */
async function readPage(db: Db, table: BookTable, after: number) {
  const fields = COLUMNS_OF[table].map((column) => `'${column.name}', ${asJson(column)}`);
  const [page] = await selectRows<{ records: string; last: number | null }>(
    db,
    `select json_group_array(json_object(${fields.join()})) as records, max(position) as last
     from (select rowid as position, * from "${table}" where rowid > ? order by rowid limit ${PAGE})`,
    [after],
  );
  if (!page?.last) return undefined;
  return { records: parseStored(page.records) as unknown[], last: page.last };
}

/** Every book table as it stood at one moment. Commits wait for it; other reads go on. */
export const readBooks = (db: Db, onProgress?: OnProgress): Promise<Books> =>
  db.snapshot(async () => {
    const counts = BOOK_TABLES.map((table) => `(select count(*) from "${table}")`);
    const total = await selectNumber(db, `select ${counts.join(' + ')}`);
    const books = emptyBooks();
    let done = 0;
    for (const table of BOOK_TABLES) {
      let page = await readPage(db, table, 0);
      while (page) {
        (books[table] as unknown[]).push(...page.records);
        done += page.records.length;
        onProgress?.(done / total);
        page = await readPage(db, table, page.last);
      }
    }
    if (total === 0) onProgress?.(1);
    return books;
  });

/** Literals in one statement measured up to twice as quick as a JSON parameter for `json_each`. */
function insertScript<T extends BookTable>(table: T, records: readonly RecordOf<T>[]): string {
  const names = COLUMNS_OF[table].map(({ name }) => `"${name}"`);
  const rows = records.map((record) => Object.values(toRow(table, record)).map(encodeValue).join());
  return `insert into "${table}" (${names.join()}) values (${rows.join('),(')})`;
}

async function insertBooks(driver: Driver, books: Books, onProgress: OnProgress) {
  const total = BOOK_TABLES.reduce((sum, table) => sum + books[table].length, 0);
  let done = 0;
  let inserting = Promise.resolve();
  for (const table of BOOK_TABLES) {
    for (let from = 0; from < books[table].length; from += PAGE) {
      const records = books[table].slice(from, from + PAGE);
      // Each page is encoded while SQLite's thread inserts the one before.
      const script = insertScript(table, records);
      await inserting;
      inserting = driver.exec(script);
      onProgress(done / total);
      done += records.length;
    }
  }
  await inserting;
}

/** The share of a replacement's time that goes into inserting. The rest builds the indexes. */
const INSERTING = 0.7;

/** Random ids touch every page of a table's index, which the usual 2 MB cannot hold. */
const LARGE_CACHE = 'pragma cache_size = -32000;';
/** On a phone the old records would linger in the write-ahead log. */
const TIDY_UP = 'pragma cache_size = -2000; pragma wal_checkpoint(truncate)';

/**
 * Replaces every book table in one transaction, with books that are already validated. The device's
 * tables stay, but for the changes `alongside`. It joins the writer queue itself, so it must not be
 * called inside `db.write`.
 */
export async function replaceBooks(
  db: Db,
  books: Books,
  { onProgress, alongside = [] }: { onProgress?: OnProgress; alongside?: Change[] } = {},
): Promise<void> {
  const operations = alongside.map((change) => toOperation(validated(change)));

  const replace = async (driver: Driver) => {
    // Building indexes and totals once at the end is quicker than keeping them row by row.
    const deletes = BOOK_TABLES.map((table) => `delete from "${table}";`);
    await driver.exec(LARGE_CACHE + DROP_TOTALS + DROP_INDEXES + deletes.join(''));
    await insertBooks(driver, books, (fraction) => onProgress?.(fraction * INSERTING));
    await driver.exec(CREATE_INDEXES + CREATE_TOTALS + batchScript(operations));
  };
  try {
    await db.rewrite(() => db.connection.transaction(replace));
  } finally {
    // Whether this succeeds has no bearing on which books the file holds.
    await db.connection.exec(TIDY_UP).catch(() => undefined);
  }
  onProgress?.(1);
}
