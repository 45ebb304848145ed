import { BOOK_COLLECTIONS, type BookCollection } from '../domain/records/collections';
import { COLUMNS_OF, type Column } from './columns';
import type { Driver } from './connection';

/** Records as the text of a JSON list, which crosses to JavaScript far quicker than value by value. */
export interface Page {
  collection: BookCollection;
  json: string;
}

export type Reader = Pick<Driver, 'all'>;

const ROWS_PER_PAGE = 2000;
/** A read is several trips, so with fewer than this SQLite's thread would wait for ours. */
const PAGES_AHEAD = 8;

function asJson({ name, type }: Column): string {
  if (type === 'json') return `json("${name}")`;
  return type === 'boolean' ? `json(iif("${name}", 'true', 'false'))` : `"${name}"`;
}

async function readPage(reader: Reader, collection: BookCollection, after: number): Promise<Page> {
  const fields = COLUMNS_OF[collection].map((column) => `'${column.name}', ${asJson(column)}`);
  const [row] = await reader.all(
    `select json_group_array(json_object(${fields.join()})) as json
     from (select * from "${collection}" where rowid > ? and rowid <= ? order by rowid)`,
    [after, after + ROWS_PER_PAGE],
  );
  return { collection, json: String(row?.json) };
}

/** Visits every page of the books in order, with the fraction that it completes. */
export async function eachPage(
  reader: Reader,
  visit: (page: Page, fraction: number) => unknown,
): Promise<void> {
  const lastRows = BOOK_COLLECTIONS.map(
    (collection) => `(select max(rowid) from "${collection}") as "${collection}"`,
  );
  const [last] = await reader.all(`select ${lastRows.join()}`, []);
  const waiting = BOOK_COLLECTIONS.flatMap((collection) =>
    Array.from(
      { length: Math.ceil(Number(last?.[collection]) / ROWS_PER_PAGE) },
      (_, place) => () => readPage(reader, collection, place * ROWS_PER_PAGE),
    ),
  );
  const total = waiting.length;
  const reading: Promise<Page>[] = [];
  function next() {
    for (const start of waiting.splice(0, PAGES_AHEAD - reading.length)) {
      const page = start();
      // Its failure is met when its turn comes.
      page.catch(() => undefined);
      reading.push(page);
    }
    return reading.shift();
  }

  try {
    for (let page = next(); page; page = next()) {
      await visit(await page, 1 - (waiting.length + reading.length) / total);
    }
  } finally {
    // No read may overlap the rollback that follows a failure.
    await Promise.allSettled(reading);
  }
}
