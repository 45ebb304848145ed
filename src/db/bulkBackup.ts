import { partOf, type Progress, type StoredBook } from '../domain/backup/format';
import { toPages } from '../domain/backup/pages';
import { regroup } from '../domain/backup/regroup';
import { writeFile, type Written } from '../domain/backup/write';
import { countsOf, emptyBook } from '../domain/records/collections';
import { OWNERS_PER_PART } from '../domain/records/parts';
import { FORMAT, ownerFieldsIn } from '../domain/upgrade/upgrade';
import { withLargerCache } from './bulk';
import {
  listSql,
  readParts,
  scan,
  selectValue,
  STORED_TODAY,
  type PartQuery,
  type Reader,
  type Stored,
} from './bulkRead';
import { parseStored } from './columns';
import type { Db } from './database';
import { StorageError, toStorageError } from './storageError';

type Found = Omit<StoredBook, 'format'>;

/** The plus keeps SQLite from searching an index for its nulls. */
const areNull = (fields: string[]) =>
  ['true', ...fields.map((field) => `+${field} is null`)].join(' and ');

async function ownersIn(reader: Reader, stored: Stored, format: number): Promise<string[]> {
  const fields = ownerFieldsIn(format, stored.collection);
  if (fields.at(-1) !== 'id') return [];
  const sql = `select json_group_array(id) from (
    select id from "${stored.collection}" where ${areNull(fields.slice(0, -1))} order by rowid)`;
  return parseStored(String(await selectValue(reader, sql))) as string[];
}

function ownedSql(stored: Stored, format: number): string {
  const searches = ownerFieldsIn(format, stored.collection).map(
    (field, at, fields) => `select rowid from "${stored.collection}"
      where ${field} in owners and ${areNull(fields.slice(0, at))}`,
  );
  return listSql(stored, `rowid in (${searches.join(' union all ')})`);
}

/** Finds each part's records through the indexes. */
async function byOwner(reader: Reader, collections: Stored[], format: number): Promise<Found> {
  const counts = countsOf(emptyBook());
  const ids = new Set<string>();
  for (const stored of collections) {
    const { collection } = stored;
    counts[collection] = Number(await selectValue(reader, `select count(*) from "${collection}"`));
    for (const id of await ownersIn(reader, stored, format)) ids.add(id);
  }

  const owned = collections.filter((stored) => ownerFieldsIn(format, stored.collection).length > 0);
  const shared = collections.filter((stored) => !owned.includes(stored));
  const queries: PartQuery[] = [
    [`select ${shared.map((each) => listSql(each, 'true')).join()}`, []],
  ];
  const lists = owned.map((stored) => ownedSql(stored, format));
  const sql = `with owners as (select value from json_each(?)) select ${lists.join()}`;
  for (const owners = [...ids]; owners.length > 0;) {
    queries.push([sql, [JSON.stringify(owners.splice(0, OWNERS_PER_PART))]]);
  }

  async function* parts(progress: Progress) {
    let unread = Object.values(counts).reduce((sum, count) => sum + count);
    for await (const part of readParts(reader, collections, queries, progress)) {
      for (const records of Object.values(part)) unread -= records.length;
      yield part;
    }
    if (unread !== 0) throw new StorageError('damaged', 'Some records have lost their owner');
  }
  return { counts, parts };
}

/** Holds the whole book as text, but misses nothing when an owner is gone or an index is damaged. */
async function byScan(
  reader: Reader,
  collections: Stored[],
  format: number,
  progress: Progress,
): Promise<Found> {
  const counts = countsOf(emptyBook());
  async function* pages() {
    for await (const records of scan(reader, collections, progress)) {
      for (const page of toPages(records, 0)) {
        counts[page.table] += page.rows.length;
        yield page;
      }
    }
  }
  return { parts: await regroup(pages(), format), counts };
}

/** Writes the backup of a book that must not change meanwhile. An old file gives its own layout. */
export async function backUp(
  reader: Reader,
  createdAt: number,
  progress: Progress,
  { format, collections } = { format: FORMAT, collections: STORED_TODAY },
): Promise<Written> {
  try {
    return await writeFile(
      { format, ...(await byOwner(reader, collections, format)) },
      createdAt,
      progress,
    );
  } catch (error) {
    if (toStorageError(error).kind !== 'damaged') throw error;
    const found = await byScan(reader, collections, format, partOf(progress, 0, 0.5));
    return writeFile({ format, ...found }, createdAt, partOf(progress, 0.5, 1));
  }
}

class BookChangedError extends Error {}

/** Holds no commit back: when one lands, it starts again. */
export async function backUpLive(db: Db, now: () => number, progress: Progress): Promise<Written> {
  const countChanges = () => selectValue(db.connection, 'total_changes()');
  let isStale = false;
  const stopListening = db.onCommit(() => (isStale = true));
  const unlessStale: Progress = async (fraction) => {
    await progress(fraction);
    if (isStale) throw new BookChangedError();
  };
  return withLargerCache(db.connection, async () => {
    for (;;) {
      isStale = false;
      const changes = await countChanges();
      const written = await backUp(db.connection, now(), unlessStale).catch((error: unknown) => {
        if (!(error instanceof BookChangedError)) throw error;
      });
      // Listeners hear of a commit some time after reads can see it, so SQLite has the last word.
      if (written && changes === (await countChanges())) return written;
    }
  }).finally(stopListening);
}
