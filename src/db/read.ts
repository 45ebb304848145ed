import * as Q from '@nozbe/watermelondb/QueryDescription';

import type { RecordOf, Table } from '../domain/records/collections';
import { toRecord } from './columns';
import type { Row, SqlValue } from './connection';
import type { Db } from './database';

/** Records by Watermelon's clauses. Columns are named as the record's fields. */
export async function queryRecords<T extends Table>(
  db: Db,
  table: T,
  ...clauses: Q.Clause[]
): Promise<RecordOf<T>[]> {
  const rows: Row[] = await db.watermelon.get(table).query(clauses).unsafeFetchRaw();
  try {
    return rows.map((row) => toRecord(table, row));
  } catch (error) {
    db.connection.onDamage?.();
    throw error;
  }
}

/** Records by SQL that selects whole rows of the table. Values go in `params`, never in the text. */
export const selectRecords = <T extends Table>(
  db: Db,
  table: T,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<RecordOf<T>[]> => queryRecords(db, table, Q.unsafeSqlQuery(sql, [...params]));

/** Plain rows, for aggregates. Booleans come as 0 or 1, and nested values as JSON text. */
export const selectRows = <R = Row>(db: Db, sql: string, params: readonly SqlValue[] = []) =>
  db.connection.all(sql, params) as Promise<R[]>;

/** The one number that a query selects, or 0 where it finds none. */
export async function selectNumber(
  db: Db,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<number> {
  const [row = {}] = await selectRows(db, sql, params);
  return Number(Object.values(row)[0] ?? 0);
}

export async function findRecord<T extends Table>(
  db: Db,
  table: T,
  id: string,
): Promise<RecordOf<T> | undefined> {
  const cached = (table === 'games' || table === 'drafts') && db.games.get(id);
  if (cached) return (table === 'games' ? cached.log.game : cached.draft) as RecordOf<T>;
  const [record] = await selectRecords(db, table, `select * from "${table}" where id = ?`, [id]);
  return record;
}

/** The records that exist among any number of ids, in no particular order. */
export const findByIds = <T extends Table>(db: Db, table: T, ids: readonly string[]) =>
  selectRecords(
    db,
    table,
    `select * from "${table}" where id in (select value from json_each(?))`,
    [JSON.stringify(ids)],
  );

export const findWhere = <T extends Table>(db: Db, table: T, equalTo: Partial<RecordOf<T>>) =>
  queryRecords(
    db,
    table,
    ...Object.entries(equalTo).map(([field, value]) => Q.where(field, value as Q.Value)),
  );
