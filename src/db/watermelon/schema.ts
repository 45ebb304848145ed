import { encodeMigrationSteps } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';

import { COLUMNS_OF, COLLECTIONS } from '../columns';

/**
 * Raise the version with a release's first change to columns, indexes or totals. A file of a lower
 * one is rebuilt, and a change to the book's records also needs a step in domain/upgrade.
 */
export const SCHEMA = appSchema({
  version: 3,
  tables: COLLECTIONS.map((name) =>
    tableSchema({
      name,
      columns: COLUMNS_OF[name].slice(1).map((column) => ({
        ...column,
        type: column.type === 'json' ? 'string' : column.type,
      })),
    }),
  ),
});

/** Watermelon indexes every collection's sync status, and nothing here syncs. */
const STATUS_INDEX = /create index [^;]+\("_status"\);/g;

/** Lets a batch fail when an update or a delete found no row: SQL can raise only in a trigger. */
const ROW_CHECK = `
  create view rowCheck as select 1 as changed;
  create trigger rowCheck_insert instead of insert on rowCheck when new.changed = 0
  begin select raise(abort, 'no such record'); end;`;

/** Creates every collection, without indexes or totals, and marks the file with the version. */
export function schemaScript(): string {
  const collections = encodeMigrationSteps(
    Object.values(SCHEMA.tables).map((schema) => ({ type: 'create_table', schema })),
  );
  return `${collections.replace(STATUS_INDEX, '')} ${ROW_CHECK}
    pragma user_version = ${SCHEMA.version};`;
}
