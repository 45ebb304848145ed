import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import Database from '@nozbe/watermelondb/Database';
import Model from '@nozbe/watermelondb/Model';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import * as v from 'valibot';

import type { Change } from '../../domain/records/changes';
import { SCHEMAS } from '../../domain/records/collections';
import { createAdapter } from './adapter';
import { COLLECTIONS, toRow } from '../columns';
import type { Connection } from '../connection';
import { SCHEMA } from './schema';
import { StorageError } from '../storageError';

export type Watermelon = Database;

export const createWatermelon = (connection: Connection) =>
  new Database({
    adapter: createAdapter(connection),
    modelClasses: COLLECTIONS.map(
      (collection) =>
        class extends Model {
          static override table = collection;
        },
    ),
  });

/** Checked first, since Watermelon would quietly store NaN or '40' in a number column as 0. */
export function validated(change: Change): Change {
  if (change.op === 'remove') return change;
  const parsed = v.safeParse(SCHEMAS[change.collection], change.record, { abortEarly: true });
  if (parsed.success) return { ...change, record: parsed.output } as Change;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue) ?? 'record';
  throw new StorageError('invalid', `${change.collection}.${field}: ${issue.message}`);
}

function toRaw(change: Change) {
  const row = change.op === 'remove' ? { id: change.id } : toRow(change.collection, change.record);
  return sanitizedRaw(row, SCHEMA.tables[change.collection]!);
}

export const toOperation = (change: Change): BatchOperation =>
  change.op === 'remove'
    ? ['destroyPermanently', change.collection, change.id]
    : [change.op, change.collection, toRaw(change)];

function prepare(watermelon: Database, change: Change): Model {
  const collection = watermelon.get(change.collection);
  if (change.op === 'create') return collection.prepareCreateFromDirtyRaw(toRaw(change));
  // Watermelon's types give `modelClass` the type of an instance.
  const ModelClass = collection.modelClass as unknown as typeof Model;
  const model = new ModelClass(collection, toRaw(change));
  // A row that is only marked as deleted would still count in sums and block its id.
  return change.op === 'update' ? model.prepareUpdate() : model.prepareDestroyPermanently();
}

/** Each model lives for one batch, so a failed batch leaves no changed model to be saved later. */
export const writeBatch = (watermelon: Database, changes: readonly Change[]): Promise<void> =>
  watermelon.write(async () => {
    await watermelon.batch(changes.map((change) => prepare(watermelon, change)));
    for (const { collection } of changes) watermelon.get(collection)._cache.unsafeClear();
  });
