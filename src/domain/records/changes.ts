import type { RecordOf, Table } from './collections';

/** One step of an action's batch. A batch names each record at most once. */
export type Change = {
  [T in Table]:
    | { op: 'create' | 'update'; table: T; record: RecordOf<T> }
    | { op: 'remove'; table: T; id: string };
}[Table];

export const create = <T extends Table>(table: T, record: RecordOf<T>) =>
  ({ op: 'create', table, record }) as Change;

export const update = <T extends Table>(table: T, record: RecordOf<T>) =>
  ({ op: 'update', table, record }) as Change;

export const remove = (table: Table, id: string) => ({ op: 'remove', table, id }) as Change;

/** Creates the record, or updates it when `existing` was found. */
export const put = <T extends Table>(table: T, record: RecordOf<T>, existing: unknown) =>
  existing ? update(table, record) : create(table, record);
