import type { Connection } from './connection';
import { CREATE_INDEXES } from './indexes';
import { StorageError } from './storageError';
import { CREATE_TOTALS } from './totals';
import { SCHEMA, schemaScript } from './watermelon/schema';

/** Brings a file of an older schema up to date. It is handed in, since few starts need its code. */
export type Upgrade = (connection: Connection, version: number) => Promise<void>;

/** Sets up a new file or has an old one upgraded. A file that it cannot use is untouched. */
export async function migrate(
  connection: Connection,
  mayCreate: boolean,
  upgrade?: Upgrade,
): Promise<void> {
  // Reading the schema table makes a damaged one fail here, and not in the first screen's query.
  const [file] = await connection.all(
    'select user_version as version, (select count(*) from sqlite_schema) as objects from pragma_user_version',
    [],
  );
  const version = Number(file?.version);
  if (version === SCHEMA.version) return;
  if (version > SCHEMA.version) {
    throw new StorageError('newer', `The database is version ${version}, newer than this app`);
  }
  if (version > 0) {
    if (!upgrade) throw new StorageError('failed', `Version ${version} needs an upgrade`);
    return upgrade(connection, version);
  }
  if (file?.objects !== 0) {
    throw new StorageError('damaged', 'The database has tables but no version');
  }
  if (!mayCreate) throw new StorageError('damaged', 'The database is missing');
  await connection.transaction(schemaScript() + CREATE_INDEXES + CREATE_TOTALS);
}
