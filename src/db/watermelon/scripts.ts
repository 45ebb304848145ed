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

function valuesOf(collection: Collection, records: readonly Fields[]): string {
  const columns = COLUMNS_OF[collection];
  const pieces: string[] = [];
  for (const record of records) {
    for (const { name, type } of columns)
      pieces.push(encodeValue(toStored(type, record[name])), ',');
    pieces[pieces.length - 1] = '),(';
  }
  pieces.pop();
  return pieces.join('');
}

/**
 * Gathers records as text, for one statement to a collection. Literals measured up to twice as
 * quick as a JSON parameter for `json_each`.
 */
export function gatherInserts() {
  const gathered = new Map<Collection, string[]>();
  let length = 0;
  return {
    length: () => length,
    add(collection: Collection, records: readonly Fields[]): void {
      if (records.length === 0) return;
      const values = valuesOf(collection, records);
      length += values.length;
      if (!gathered.get(collection)?.push(values)) gathered.set(collection, [values]);
    },
    takeScript(): string {
      const statements = [...gathered].map(([collection, values]) => {
        const names = COLUMNS_OF[collection].map(({ name }) => `"${name}"`);
        return `insert into "${collection}" (${names.join()}) values (${values.join('),(')});`;
      });
      gathered.clear();
      length = 0;
      return statements.join('');
    },
  };
}

/** Inserts rows of an older schema. A column that they lack gets null, or else 0, '' or false. */
export const carryOverScript = (collection: Collection, rows: Row[]): string =>
  batchScript(
    rows.map((row) => ['create', collection, sanitizedRaw(row, SCHEMA.tables[collection]!)]),
  );
