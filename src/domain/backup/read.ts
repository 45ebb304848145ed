import { countsOf, emptyBook, type Book } from '../records/collections';
import type { RawPart } from '../records/parts';
import { accept, refuse, type Result } from '../result';
import { collectionsIn, FORMAT, isDropped, upgraded, upgradeFor } from '../upgrade/upgrade';
import { checkedParts } from './checkBook';
import { noContents, type Contents } from './contents';
import {
  MAX_BYTES,
  partOf,
  quietly,
  RefusedError,
  shareOf,
  type BackupRefusal,
  type BookHead,
  type Progress,
  type Stream,
} from './format';
import { parseHead, parseLayout, type Head } from './head';
import { contentOf, readByLine, readWhole, type Json } from './json';
import { fromPages, PageSchema, type Page } from './pages';
import { startRegrouping } from './regroup';

function withoutDropped(page: Page, format: number): Page {
  const drops = page.fields.map((field) => isDropped(format, page.table, field));
  if (!drops.includes(true)) return page;
  const kept = <T>(values: T[]) => values.filter((_, at) => !drops[at]);
  return { ...page, fields: kept(page.fields), rows: page.rows.map(kept) };
}

async function* pagesOf(json: Json, progress: Progress) {
  const { format, books } = parseHead(json.head);
  const found = books.map(() => countsOf(emptyBook()));
  let place = 0;
  for await (const value of json.pages(progress)) {
    const page = parseLayout(PageSchema, value, 'pages', place);
    const counts = found[page.book];
    if (!counts) throw new RefusedError({ code: 'badLayout', field: `pages.${place}.book` });
    counts[page.table] += page.rows.length;
    place += 1;
    yield withoutDropped(page, format);
  }
  for (const [book, { counts }] of books.entries()) {
    const collection = collectionsIn(format).find((name) => found[book]![name] !== counts[name]);
    if (collection) throw new RefusedError({ code: 'countDiffers', collection });
  }
}

/** The unchecked parts of the book at a place in the file. */
type PartsOf = (book: number) => AsyncIterable<RawPart>;

/** The parts as the file numbers them, in one reading, so the books must be taken in order. */
function asWritten(json: Json, progress: Progress): PartsOf {
  const unread = pagesOf(json, progress);
  let next: IteratorResult<Page> | undefined;
  return async function* (book) {
    const pages: Page[] = [];
    let place = 0;
    next ??= await unread.next();
    for (; !next.done && next.value.book <= book; next = await unread.next()) {
      const page = next.value;
      if (page.part === place + 1) {
        yield fromPages(pages.splice(0));
        place += 1;
      }
      if (page.book !== book || page.part !== place) {
        throw new RefusedError({ code: 'badLayout', field: 'part' });
      }
      pages.push(page);
    }
    yield fromPages(pages);
  };
}

async function* inTodaysFormat(format: number, parts: Stream<RawPart>, progress: Progress) {
  yield* upgraded(parts(progress), await upgradeFor(format, parts, progress));
}

/** How much of a check goes to sorting pages, where they need it. */
const SORTING = 0.4;

async function regrouped(json: Json, progress: Progress): Promise<PartsOf> {
  const { format, books } = parseHead(json.head);
  const sorted = books.map(() => startRegrouping(format));
  for await (const page of pagesOf(json, partOf(progress, 0, SORTING)))
    sorted[page.book]!.add(page);
  const checking = partOf(progress, SORTING, 1);
  return (book) => inTodaysFormat(format, sorted[book]!.parts, shareOf(checking, books, book));
}

/** A database that is taking the parts reports a refusal as the cause of its own failure. */
function refusalIn(error: unknown): BackupRefusal {
  const refused = [error, (error as Error).cause].find((each) => each instanceof RefusedError);
  if (!refused) throw error;
  return refused.refusal;
}

/** No other way of reading the file could end differently. */
const FINAL: BackupRefusal['code'][] = ['tooLarge', 'zipDamaged', 'newerFormat'];

function unlessFinal(error: unknown): null {
  if (FINAL.includes(refusalIn(error).code)) throw error;
  return null;
}

/**
 * Must read all of a book's parts, which are checked as it does, and let their errors through. What
 * it makes of them counts only if it is in the result: the file may yet be refused, or read again.
 */
type Take<T> = (parts: AsyncIterable<Book>, book: BookHead, createdAt: number) => Promise<T>;

/** A file that has passed every check. */
interface Checked<T> {
  createdAt: number;
  books: (BookHead & { contents: Contents; taken: T })[];
}

async function check<T>(json: Json, partsOf: PartsOf, take: Take<T>): Promise<Checked<T>> {
  const { createdAt, books } = parseHead(json.head);
  const checked: Checked<T> = { createdAt, books: [] };
  for (const [place, book] of books.entries()) {
    const contents = noContents();
    try {
      const taken = await take(checkedParts(partsOf(place), contents), book, createdAt);
      checked.books.push({ ...book, contents, taken });
    } catch (error) {
      const refusal = refusalIn(error);
      const isOfBook = books.length > 1 && ['badRecord', 'failsAudit'].includes(refusal.code);
      throw new RefusedError(isOfBook ? { ...refusal, book: book.cover } : refusal);
    }
  }
  return checked;
}

/**
 * Tries the ways of reading from the lightest to the most tolerant. A light one can refuse a good
 * file for its layout or its order, but cannot accept a bad one.
 */
async function checkAnyLayout<T>(file: Uint8Array, progress: Progress, take: Take<T>) {
  const opening = partOf(progress, 0, 0);
  const content = await contentOf(file, MAX_BYTES, opening);
  const lines = await readByLine(content, opening).catch(unlessFinal);
  if (lines) {
    const inOneReading = async () =>
      parseHead(lines.head).format === FORMAT && check(lines, asWritten(lines, progress), take);
    const checked = await inOneReading().catch(unlessFinal);
    if (checked) return checked;
    const sorted = await regrouped(lines, progress).catch(unlessFinal);
    if (sorted) return check(lines, sorted, take);
  }
  const whole = await readWhole(content, opening);
  return check(whole, await regrouped(whole, progress), take);
}

/** Checks a zipped or bare backup of any known format: every record, and each book as a whole. */
export async function checkFile<T>(
  file: Uint8Array,
  progress: Progress,
  take: Take<T>,
): Promise<Result<Checked<T>, BackupRefusal>> {
  if (file.length > MAX_BYTES) return refuse({ code: 'tooLarge' });
  try {
    return accept(await checkAnyLayout(file, progress, take));
  } catch (error) {
    return refuse(refusalIn(error));
  }
}

const readOwn = async (file: Uint8Array) =>
  readByLine(await contentOf(file, Infinity, quietly), quietly);

/** The one book in a file that has just been written, whatever its size and its audit's finding. */
export const ownParts = (file: Uint8Array): Stream<RawPart> =>
  async function* (progress) {
    const json = await readOwn(file);
    const parts: Stream<RawPart> = (reading) => asWritten(json, reading)(0);
    yield* inTodaysFormat(parseHead(json.head).format, parts, progress);
  };

/** What the first line of one of the app's own files says. */
export const readHead = (file: Uint8Array): Promise<Head | null> =>
  readOwn(file)
    .then((json) => parseHead(json.head))
    .catch(() => null);
