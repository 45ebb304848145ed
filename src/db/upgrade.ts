import { partOf, type Progress } from '../domain/backup/format';
import { ownParts } from '../domain/backup/read';
import type { Written } from '../domain/backup/write';
import { BOOK_COLLECTIONS, type BookCollection } from '../domain/records/collections';
import { collectionsIn, formatOfSchema, isDropped } from '../domain/upgrade/upgrade';
import { fillBook, inBulk } from './bulk';
import { backUp, sourceOf } from './bulkBackup';
import type { Reader, Stored } from './bulkRead';
import { COLLECTIONS, toRow } from './columns';
import type { Connection } from './connection';
import { readMarkOfRelease1 } from './queries/backupMark';
import { schemaScript } from './watermelon/schema';
import { carryOverScript } from './watermelon/scripts';

// SQLite cannot say which columns are these, and today's records may no longer have them. The lists
// cover the book in every schema before today's.
const OLD_JSON = 'penalties changedPenalties playerIds rules winnerIds scores kinds entries lines';
const OLD_BOOLEANS = 'archived reopened edited won';

function oldTypeOf(column: string) {
  if (OLD_JSON.split(' ').includes(column)) return 'json';
  return OLD_BOOLEANS.split(' ').includes(column) ? 'boolean' : 'string';
}

async function asStored(old: Reader, format: number, collection: BookCollection): Promise<Stored> {
  const rows = await old.all('select name from pragma_table_info(?)', [collection]);
  const fields = rows
    .map(({ name }) => String(name))
    .filter((name) => !name.startsWith('_') && !isDropped(format, collection, name));
  return { collection, columns: fields.map((name) => ({ name, type: oldTypeOf(name) })) };
}

const RELEASE_1_SCHEMA = 2;

/** Leaves today's collections, with nothing in them but the device's own rows. */
async function afreshScript(old: Reader, version: number): Promise<string> {
  // Indexes and triggers go with what they are on.
  const objects = await old.all(
    `select type, name from sqlite_schema where type in ('table', 'view') and name not like 'sqlite%'`,
    [],
  );
  const scripts = [...objects.map(({ type, name }) => `drop ${type} "${name}"`), schemaScript()];
  for (const collection of COLLECTIONS) {
    const isOfBook = BOOK_COLLECTIONS.some((name) => name === collection);
    if (isOfBook || !objects.some(({ name }) => name === collection)) continue;
    const rows =
      collection === 'backupMarks' && version <= RELEASE_1_SCHEMA
        ? [toRow(collection, await readMarkOfRelease1(old))]
        : await old.all(`select * from "${collection}"`, []);
    scripts.push(carryOverScript(collection, rows));
  }
  return scripts.join(';');
}

interface Upgrading {
  now: number;
  /** Stores the old book, in its old format. If this rejects, the file is left as it was. */
  keep: (copy: Written) => Promise<void>;
  progress: Progress;
}

/**
 * Backs an old file up, and rebuilds it from that backup in one transaction. So a database and a
 * backup take the same steps by the same code. A book that fails its audit is upgraded as it is.
 */
export async function upgradeDatabase(
  connection: Connection,
  version: number,
  { now, keep, progress }: Upgrading,
): Promise<void> {
  const format = formatOfSchema(version);
  const collections = await Promise.all(
    collectionsIn(format).map((collection) => asStored(connection, format, collection)),
  );
  const old = sourceOf(connection, null);
  const copy = await backUp([old], now, partOf(progress, 0, 0.5), { format, collections });
  await keep(copy);

  const afresh = await afreshScript(connection, version);
  await inBulk(connection, async (driver) => {
    await driver.exec(afresh);
    await fillBook(driver, ownParts(copy.data), partOf(progress, 0.5, 1));
  });
}
