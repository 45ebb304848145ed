import type { RecordOf, Collection } from '../domain/records/collections';
import { toRecord } from './columns';
import type { Row, SqlValue } from './connection';
import type { Db } from './database';
import { fetchRows, type Selection } from './watermelon/fetch';

/** Takes a list of any length as one parameter of JSON. */
export const ANY_OF = 'in (select value from json_each(?))';

async function queryRecords<T extends Collection>(
  db: Db,
  collection: T,
  selection: Selection,
): Promise<RecordOf<T>[]> {
  db.onRead?.('sql' in selection ? selection.sql : collection);
  const rows = await fetchRows(db.watermelon, collection, selection);
  try {
    return rows.map((row) => toRecord(collection, row));
  } catch (error) {
    db.connection.onDamage?.();
    throw error;
  }
}

/** Records by SQL that selects whole rows of the collection. Values go in `params`, never in the text. */
export const selectRecords = <T extends Collection>(
  db: Db,
  collection: T,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<RecordOf<T>[]> => queryRecords(db, collection, { sql, params });

/** Plain rows, for aggregates. Booleans come as 0 or 1, and nested values as JSON text. */
export function selectRows<R = Row>(db: Db, sql: string, params: readonly SqlValue[] = []) {
  db.onRead?.(sql);
  return db.connection.all(sql, params) as Promise<R[]>;
}

/** The one number that a query selects, or 0 where it finds none. */
export async function selectNumber(
  db: Db,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<number> {
  const [row = {}] = await selectRows(db, sql, params);
  return Number(Object.values(row)[0] ?? 0);
}

export async function findRecord<T extends Collection>(
  db: Db,
  collection: T,
  id: string,
): Promise<RecordOf<T> | undefined> {
  db.onRead?.(collection);
  const cached = (collection === 'games' || collection === 'drafts') && db.games.get(id);
  if (cached) return (collection === 'games' ? cached.log.game : cached.draft) as RecordOf<T>;
  const [record] = await selectRecords(
    db,
    collection,
    `select * from "${collection}" where id = ?`,
    [id],
  );
  return record;
}

/** The records that exist among any number of ids, in no particular order. */
export const findByIds = <T extends Collection>(db: Db, collection: T, ids: readonly string[]) =>
  selectRecords(db, collection, `select * from "${collection}" where id ${ANY_OF}`, [
    JSON.stringify(ids),
  ]);

export const findWhere = <T extends Collection>(
  db: Db,
  collection: T,
  equalTo: Partial<RecordOf<T>>,
) => queryRecords(db, collection, { equalTo });
