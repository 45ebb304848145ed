import type { RecordOf, Collection } from './collections';

/** One step of an action's batch. A batch names each record at most once. */
export type Change = {
  [T in Collection]:
    | { op: 'create' | 'update'; collection: T; record: RecordOf<T> }
    | { op: 'remove'; collection: T; id: string };
}[Collection];

export const create = <T extends Collection>(collection: T, record: RecordOf<T>) =>
  ({ op: 'create', collection, record }) as Change;

export const update = <T extends Collection>(collection: T, record: RecordOf<T>) =>
  ({ op: 'update', collection, record }) as Change;

export const remove = (collection: Collection, id: string) =>
  ({ op: 'remove', collection, id }) as Change;

/** Creates the record, or updates it when `existing` was found. */
export const put = <T extends Collection>(collection: T, record: RecordOf<T>, existing: unknown) =>
  existing ? update(collection, record) : create(collection, record);

/** The records that a batch creates or updates in one collection. */
export const written = <T extends Collection>(changes: readonly Change[], collection: T) =>
  changes.flatMap((change) =>
    change.collection === collection && change.op !== 'remove'
      ? [change.record as RecordOf<T>]
      : [],
  );

export const changedId = (change: Change): string =>
  change.op === 'remove' ? change.id : change.record.id;
