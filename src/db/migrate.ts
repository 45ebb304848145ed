import { encodeMigrationSteps } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { MigrationStep, SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';

import type { Connection } from './connection';
import { CREATE_INDEXES, DROP_INDEXES } from './indexes';
import { StorageError } from './storageError';
import { CREATE_TOTALS, DROP_TOTALS } from './totals';

/** Lets a script fail when an update or a delete found no row: SQL can raise only in a trigger. */
const ROW_CHECK = `
  create view if not exists rowCheck as select 1 as changed;
  create trigger if not exists rowCheck_insert instead of insert on rowCheck when new.changed = 0
  begin select raise(abort, 'no such record'); end;`;

/** Watermelon indexes every table's sync status, and nothing here syncs. */
const STATUS_INDEX = /create index [^;]+\("_status"\);/g;

function stepsFrom(version: number, schema: AppSchema, migrations: SchemaMigrations) {
  if (version > schema.version) {
    throw new StorageError('newer', `The database is version ${version}, newer than this app`);
  }
  const steps: MigrationStep[] | null | undefined =
    version === 0
      ? Object.values(schema.tables).map((collection) => ({
          type: 'create_table',
          schema: collection,
        }))
      : stepsForMigration({ migrations, fromVersion: version, toVersion: schema.version });
  if (!steps) throw new StorageError('failed', `No migration leads from version ${version}`);
  return steps;
}

/** Creates or upgrades the tables in one transaction. A file that it cannot upgrade is untouched. */
export async function migrate(
  connection: Connection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  // Reading the schema table makes a damaged one fail here, and not in the first screen's query.
  const [file] = await connection.all(
    'select user_version as version, (select count(*) from sqlite_schema) as objects from pragma_user_version',
    [],
  );
  const version = Number(file?.version);
  if (version === schema.version) return;
  if (version <= 0 && file?.objects !== 0) {
    throw new StorageError('damaged', 'The database has tables but no version');
  }
  const steps = encodeMigrationSteps(stepsFrom(version, schema, migrations));
  await connection.transaction(`
    ${DROP_TOTALS} ${DROP_INDEXES}
    ${steps.replace(STATUS_INDEX, '')}
    ${CREATE_INDEXES} ${CREATE_TOTALS} ${ROW_CHECK}
    pragma user_version = ${schema.version}`);
}
