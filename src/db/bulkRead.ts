import type { Progress } from '../domain/backup/format';
import { BOOK_COLLECTIONS, emptyBook, type BookCollection } from '../domain/records/collections';
import type { Fields, RawPart } from '../domain/records/parts';
import { COLUMNS_OF, parseStored, type Column } from './columns';
import type { Driver, SqlValue } from './connection';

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

/** Records as the text of a JSON list, which crosses to JavaScript far quicker than value by value. */
export function listSql({ collection, columns }: Stored, condition: string): string {
  const fields = columns.map(({ name, type }) => {
    if (type === 'boolean') return `'${name}', json(iif("${name}", 'true', 'false'))`;
    return type === 'json' ? `'${name}', json("${name}")` : `'${name}', "${name}"`;
  });
  return `(select json_group_array(json_object(${fields.join()})) from (
    select * from "${collection}" where ${condition} order by rowid)) as "${collection}"`;
}

/** A query that selects lists from `listSql`. */
export type PartQuery = [sql: string, params: SqlValue[]];

/** A read is several trips, so with fewer than this SQLite's thread would wait for ours. */
const READS_AHEAD = 4;

export async function* readParts(reader: Reader, queries: PartQuery[], progress: Progress) {
  const waiting = [...queries];
  const reading: ReturnType<Reader['all']>[] = [];
  function next() {
    for (const query of waiting.splice(0, READS_AHEAD - reading.length)) {
      const rows = reader.all(...query);
      // Its failure is met when its turn comes.
      rows.catch(() => undefined);
      reading.push(rows);
    }
    return reading.shift();
  }

  try {
    for (let rows = next(); rows; rows = next()) {
      const [lists = {}] = await rows;
      const part: RawPart = emptyBook();
      for (const [collection, json] of Object.entries(lists)) {
        part[collection as BookCollection] = parseStored(String(json)) as Fields[];
      }
      yield part;
      await progress(1 - (waiting.length + reading.length) / queries.length);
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
  yield* readParts(reader, queries, progress);
}
