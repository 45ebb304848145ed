import { partOf, recordsIn, type LeftOut, type Progress } from '../domain/backup/format';
import { toPages } from '../domain/backup/pages';
import { startRegrouping } from '../domain/backup/regroup';
import { writeFile, type StoredBook, type Written } from '../domain/backup/write';
import type { Cover } from '../domain/books/device';
import { countsOf, emptyBook } from '../domain/records/collections';
import { OWNERS_PER_PART } from '../domain/records/parts';
import { FORMAT, ownerFieldsIn } from '../domain/upgrade/upgrade';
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

/** A book to back up. It need be open only during `read`. */
export interface Source {
  cover: Cover | null;
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
}

export const sourceOf = (reader: Reader, cover: Cover | null): Source => ({
  cover,
  read: (work) => work(reader),
});

/** How a file holds its book. An old one gives its own. */
interface Layout {
  format: number;
  collections: Stored[];
}

/** An entry of no game has about an eighth of a game's records. */
const ENTRIES_PER_PART = 8 * OWNERS_PER_PART;

const PARTS_PER_READ = 6;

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
      where ${field} in (select value from json_each(part.value)) and ${areNull(fields.slice(0, at))}`,
  );
  return listSql(stored, `rowid in (${searches.join(' union all ')})`);
}

async function survey(reader: Reader, { format, collections }: Layout) {
  const counts = countsOf(emptyBook());
  const ids = new Set<string>();
  const inUse: Stored[] = [];
  for (const stored of collections) {
    const { collection } = stored;
    counts[collection] = Number(await selectValue(reader, `select count(*) from "${collection}"`));
    if (counts[collection] === 0) continue;
    inUse.push(stored);
    for (const id of await ownersIn(reader, stored, format)) ids.add(id);
  }

  const isOwned = ({ collection }: Stored) => ownerFieldsIn(format, collection).length > 0;
  const shared = collections.filter((stored) => !isOwned(stored));
  const queries: PartQuery[] = [
    [`select ${shared.map((each) => listSql(each, 'true')).join()}`, []],
  ];
  const lists = inUse.filter(isOwned).map((stored) => ownedSql(stored, format));
  const sql = `select ${lists.join()} from json_each(?) as part`;
  const parts: string[][] = [];
  // The games come first.
  for (let owners = [...ids], from = 0; from < owners.length; from += parts.at(-1)!.length) {
    parts.push(
      owners.slice(from, from + (from < counts.games ? OWNERS_PER_PART : ENTRIES_PER_PART)),
    );
  }
  while (parts.length > 0) queries.push([sql, [JSON.stringify(parts.splice(0, PARTS_PER_READ))]]);
  return { counts, queries };
}

/** Finds each part's records through the indexes. */
async function byOwner({ cover, read }: Source, layout: Layout): Promise<StoredBook> {
  const { counts, queries } = await read((reader) => survey(reader, layout));
  async function* parts(reader: Reader, progress: Progress) {
    let unread = recordsIn(counts);
    for await (const part of readParts(reader, layout.collections, queries, progress)) {
      for (const records of Object.values(part)) unread -= records.length;
      yield part;
    }
    if (unread !== 0) throw new StorageError('damaged', 'Some records have lost their owner');
  }
  return {
    cover,
    counts,
    open: (work) => read((reader) => work((progress) => parts(reader, progress))),
  };
}

/** Holds the whole book as text, but misses nothing when an owner is gone or an index is damaged. */
const byScan = ({ cover, read }: Source, layout: Layout, progress: Progress) =>
  read(async (reader): Promise<StoredBook> => {
    const counts = countsOf(emptyBook());
    const { add, parts } = startRegrouping(layout.format);
    for await (const records of scan(reader, layout.collections, progress)) {
      for (const page of toPages(records, 0)) {
        counts[page.table] += page.rows.length;
        add(page);
      }
    }
    return { cover, counts, open: (work) => work(parts) };
  });

export interface Made extends Written {
  leftOut: LeftOut[];
}

/**
 * Writes the backup of books that must not change meanwhile. Whenever one turns out damaged or
 * faulty it starts again, to scan that book or to go without it. With no sound book to back up,
 * it gives a rescue file of those that can be read.
 */
export async function backUp(
  sources: readonly Source[],
  createdAt: number,
  progress: Progress,
  layout: Layout = { format: FORMAT, collections: STORED_TODAY },
): Promise<Made> {
  const wanted = new Set(sources);
  const damaged = new Set<Source>();
  const leftOut: LeftOut[] = [];
  let lastRead = sources[0]!;

  function leaveOut(source: Source, isReadable: boolean) {
    wanted.delete(source);
    leftOut.push({ cover: source.cover!, isReadable });
  }

  async function write() {
    const books: StoredBook[] = [];
    for (const source of wanted) {
      const watched: Source = { ...source, read: (work) => (lastRead = source).read(work) };
      const find = damaged.has(source) ? byScan : byOwner;
      books.push(await find(watched, layout, partOf(progress, 0, 0)));
    }
    return writeFile({ format: layout.format, createdAt, books }, progress);
  }

  for (;;) {
    try {
      const written = await write();
      const faulty = [...wanted].filter((_, place) => written.books[place]!.problem);
      if (faulty.length === 0 || faulty.length === wanted.size) return { ...written, leftOut };
      for (const source of faulty) leaveOut(source, true);
    } catch (error) {
      if (toStorageError(error).kind !== 'damaged') throw error;
      if (!damaged.has(lastRead)) damaged.add(lastRead);
      else if (wanted.size > 1) leaveOut(lastRead, false);
      else throw error;
    }
  }
}

class BookChangedError extends Error {}

/** Runs a long reading that holds none of this book's commits back: when one lands, it starts again. */
export async function untilUnchanged<T>(
  db: Db,
  progress: Progress,
  read: (progress: Progress) => Promise<T>,
): Promise<T> {
  const countChanges = () => selectValue(db.connection, 'total_changes()');
  let isStale = false;
  const stopListening = db.onCommit(() => (isStale = true));
  const unlessStale: Progress = async (fraction) => {
    await progress(fraction);
    if (isStale) throw new BookChangedError();
  };
  try {
    for (;;) {
      isStale = false;
      const changes = await countChanges();
      const value = await read(unlessStale).catch((error: unknown) => {
        if (!(error instanceof BookChangedError)) throw error;
      });
      // Listeners hear of a commit some time after reads can see it, so SQLite has the last word.
      if (value && changes === (await countChanges())) return value;
    }
  } finally {
    stopListening();
  }
}
