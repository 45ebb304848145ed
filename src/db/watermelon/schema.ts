import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { COLUMNS_OF, COLLECTIONS } from '../columns';

/** Raise the version, and add its migration, with any change to columns, indexes or totals. */
export const SCHEMA = appSchema({
  version: 2,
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

export const MIGRATIONS = schemaMigrations({ migrations: [{ toVersion: 2, steps: [] }] });
