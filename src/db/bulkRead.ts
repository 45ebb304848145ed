import type { Progress } from '../domain/backup/format';
import { BOOK_COLLECTIONS, emptyBook, type BookCollection } from '../domain/records/collections';
import { recordOf, type RawPart } from '../domain/records/parts';
import { COLUMNS_OF, parseStored, type Column } from './columns';
import type { Driver, Row, SqlValue } from './connection';

export type Reader = Pick<Driver, 'all'>;

/** A collection of the book, with the columns that the file has for it. */
export interface Stored {
  collection: BookCollection;
  columns: Pick<Column, 'name' | 'type'>[];
}

export const STORED_TODAY: Stored[] = BOOK_COLLECTIONS.map((collection) => ({
  collection,
  columns: COLUMNS_OF[collection],
}));

/** Rows as the text of a JSON list, which crosses to JavaScript far quicker than value by value. */
export function listSql({ collection, columns }: Stored, condition: string): string {
  const values = columns.map(({ name, type }) => {
    if (type === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
    return type === 'json' ? `json("${name}")` : `"${name}"`;
  });
  return `(select json_group_array(json_array(${values.join()})) from (
    select * from "${collection}" where ${condition} order by rowid)) as "${collection}"`;
}

/** A query that selects lists from `listSql`. */
export type PartQuery = [sql: string, params: SqlValue[]];

function partFrom(lists: Row, collections: Stored[]): RawPart {
  const part: RawPart = emptyBook();
  for (const { collection, columns } of collections) {
    const fields = columns.map(({ name }) => name);
    const rows = parseStored(String(lists[collection] ?? '[]')) as unknown[][];
    part[collection] = rows.map((row) => recordOf(fields, row));
  }
  return part;
}

/** A read is several trips, so with fewer than this SQLite's thread would wait for ours. */
const READS_AT_ONCE = 2;

export async function* readParts(
  reader: Reader,
  collections: Stored[],
  queries: PartQuery[],
  progress: Progress,
) {
  const reading: Promise<Row[]>[] = [];
  try {
    for (let done = 0; done < queries.length; done += 1) {
      for (const [sql, params] of queries.slice(done + reading.length, done + READS_AT_ONCE)) {
        // The driver keeps one prepared statement for a text, so reads that overlap get their own.
        const rows = reader.all(`/* ${(done + reading.length) % READS_AT_ONCE} */ ${sql}`, params);
        // Its failure is met when its turn comes.
        rows.catch(() => undefined);
        reading.push(rows);
      }
      const rows = await reading.shift()!;
      while (rows.length > 0) yield partFrom(rows.shift()!, collections);
      await progress((done + 1) / queries.length);
    }
  } finally {
    // No read may overlap the rollback that follows a failure.
    await Promise.allSettled(reading);
  }
}

export const selectValue = async (reader: Reader, sql: string) =>
  (await reader.all(`select (${sql}) as value`, []))[0]?.value;

const ROWS_PER_READ = 2000;

/** Every record in the order of storing, one collection after another. It relies on no index. */
export async function* scan(reader: Reader, collections: Stored[], progress: Progress) {
  const queries: PartQuery[] = [];
  for (const stored of collections) {
    const last = Number(await selectValue(reader, `select max(rowid) from "${stored.collection}"`));
    const sql = `select ${listSql(stored, 'rowid > ? and rowid <= ?')}`;
    for (let after = 0; after < last; after += ROWS_PER_READ) {
      queries.push([sql, [after, after + ROWS_PER_READ]]);
    }
  }
  yield* readParts(reader, collections, queries, progress);
}
