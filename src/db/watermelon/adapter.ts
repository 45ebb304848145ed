import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import encodeValue from '@nozbe/watermelondb/adapters/sqlite/encodeValue';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import { countChange } from '../changeCount';
import type { Connection } from '../connection';
import { SCHEMA } from './schema';

export const literal: (text: string) => string = encodeValue;

/**
 * Statements that carry their values as escaped literals, so that a batch is a single script.
 * Operations are encoded one by one: given a thousand, `encodeBatch` also rebuilds every index.
 */
export const batchScript = (operations: BatchOperation[]): string =>
  operations
    .flatMap((operation) => {
      const statements = encodeBatch([operation], SCHEMA).map(([, , sql, [params = []]]) => {
        let next = 0;
        return sql.replace(/\?/g, () => encodeValue(params[next++]));
      });
      return operation[0] === 'create'
        ? statements
        : [...statements, 'insert into rowCheck values (changes())'];
    })
    .join(';');

function answer<T>(work: Promise<T>, callback: ResultCallback<T>) {
  work.then(
    (value) => callback({ value }),
    (error: Error) => callback({ error }),
  );
}

const refused = (feature: string) => () => {
  throw new Error(`This adapter does not offer ${feature}`);
};

export function createAdapter(connection: Connection): DatabaseAdapter {
  // A fetched model stays in its collection's cache for good, so the heap would grow with use.
  const fetchModels = refused('fetching models: use the readers in read.ts');
  const sync = refused('sync');
  const localStorage = refused('localStorage, which bypasses batches');
  return {
    schema: SCHEMA,
    dbName: 'books',
    unsafeQueryRaw: (query, callback) => answer(connection.all(...encodeQuery(query)), callback),
    batch(operations, callback) {
      const counting = countChange(operations.map(([, collection]) => collection));
      answer(connection.transaction(batchScript(operations) + counting), callback);
    },
    find: fetchModels,
    query: fetchModels,
    queryIds: fetchModels,
    count: fetchModels,
    getDeletedRecords: sync,
    destroyDeletedRecords: sync,
    unsafeLoadFromSync: sync,
    provideSyncJson: sync,
    getLocal: localStorage,
    setLocal: localStorage,
    removeLocal: localStorage,
    unsafeExecute: refused('writes outside a batch'),
    unsafeResetDatabase: refused('erasing the database'),
  };
}
