import encodeValue from '@nozbe/watermelondb/adapters/sqlite/encodeValue';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { Change } from '../../domain/records/changes';
import type { Collection } from '../../domain/records/collections';
import type { Fields } from '../../domain/records/parts';
import { COLUMNS_OF, toStored } from '../columns';
import type { Row } from '../connection';
import { batchScript } from './adapter';
import { toOperation, validated } from './models';
import { SCHEMA } from './schema';

// SQL for the transactions that are too large for models.

export const changesScript = (changes: Change[]): string =>
  batchScript(changes.map((change) => toOperation(validated(change))));

/** Literals in one statement measured up to twice as quick as a JSON parameter for `json_each`. */
export function insertScript(collection: Collection, records: readonly Fields[]): string {
  if (records.length === 0) return '';
  const columns = COLUMNS_OF[collection];
  const rows = records.map((record) =>
    columns.map(({ name, type }) => encodeValue(toStored(type, record[name]))).join(),
  );
  const names = columns.map(({ name }) => `"${name}"`);
  return `insert into "${collection}" (${names.join()}) values (${rows.join('),(')});`;
}

/** Inserts rows of an older schema. A column that they lack gets null, or else 0, '' or false. */
export const carryOverScript = (collection: Collection, rows: Row[]): string =>
  batchScript(
    rows.map((row) => ['create', collection, sanitizedRaw(row, SCHEMA.tables[collection]!)]),
  );
