import { fillNewBook } from '../../db/bulk';
import { readFirstUse } from '../../db/queries/backupMark';
import { readImportLoss } from '../../db/queries/importLoss';
import type { Shelf } from '../../db/shelf';
import { nullIfDamaged } from '../../db/storageError';
import { checkRoom } from '../../domain/backup/arrival';
import type { Contents } from '../../domain/backup/contents';
import { partOf, type BookHead, type Progress } from '../../domain/backup/format';
import { lossFrom, NOTHING_HELD, type Loss } from '../../domain/backup/loss';
import { checkFile } from '../../domain/backup/read';
import { markOfReplaced, markOfRestored, NEW_MARK } from '../../domain/backup/reminder';
import type { ListedBook } from '../../domain/books/device';
import { create } from '../../domain/records/changes';
import type { Book, Counts } from '../../domain/records/collections';
import { accept, refuse } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import type { DeviceContext } from '../context';
import type { Job } from './export';
import { openCopy } from './safetyCopies';

export interface IncomingBook {
  /** In a file of its own, which counts for nothing until it is imported. */
  built: ListedBook;
  counts: Counts;
  replaces: ListedBook | undefined;
  /** Null if the book that it replaces cannot be read. */
  loss: Loss | null;
}

/** A backup that has passed every check, and waits for the scorekeeper's word. */
export interface Incoming {
  createdAt: number;
  isSafetyCopy: boolean;
  /** Its one book is not named, so it may replace the open one or be added beside it. */
  isUnnamed: boolean;
  books: IncomingBook[];
  /** The device's books that it leaves as they are. */
  staying: ListedBook[];
  /** Those that were never named or used, which it drops. */
  untouched: ListedBook[];
}

export async function untouchedAmong(shelf: Shelf, books: ListedBook[]): Promise<ListedBook[]> {
  const untouched: ListedBook[] = [];
  for (const book of books.filter(({ name }) => name === null)) {
    // Its file is asked, since the summary of a damaged book is an empty one's.
    const isEmpty = shelf.visit(book.id, async (db) => (await readFirstUse(db)) === null);
    if (await isEmpty.catch(nullIfDamaged)) untouched.push(book);
  }
  return untouched;
}

const lossIn = (shelf: Shelf, book: ListedBook | undefined, contents: Contents) =>
  book
    ? shelf.visit(book.id, (db) => readImportLoss(db, contents)).catch(nullIfDamaged)
    : lossFrom(NOTHING_HELD, contents);

/** Builds each book while it checks it, so that the file is read only once. */
export async function checkBackup(
  { shelf, bookId }: DeviceContext,
  source: Uint8Array | SafetyCopy,
  progress: Progress,
): Job<Incoming> {
  const isSafetyCopy = 'name' in source;
  const listed = await shelf.books();
  const here = (wanted: string) => listed.find(({ id }) => id === wanted);
  const unwanted = new Set<ListedBook>();

  async function build(parts: AsyncIterable<Book>, head: BookHead, createdAt: number) {
    const cover = head.cover ?? here((isSafetyCopy && source.bookId) || bookId)!;
    const old = here(cover.id)?.summary.mark ?? NEW_MARK;
    const mark = isSafetyCopy ? markOfRestored(old, head.counts) : markOfReplaced(old, createdAt);
    const built = await shelf.build(cover, (db) =>
      fillNewBook(db, parts, [create('backupMarks', mark)]),
    );
    unwanted.add(built);
    return built;
  }

  try {
    const file = isSafetyCopy ? await openCopy(source) : source;
    const checked = await checkFile(file, partOf(progress, 0, 0.9), build);
    if (!checked.ok) return checked;
    const books: IncomingBook[] = [];
    for (const { taken: built, contents } of checked.value.books) {
      const replaces = here(built.id);
      const loss = await lossIn(shelf, replaces, contents);
      books.push({ built, counts: contents.counts, replaces, loss });
    }

    const others = listed.filter((book) => !books.some(({ replaces }) => replaces === book));
    const untouched = await untouchedAmong(shelf, others);
    const staying = others.filter((book) => !untouched.includes(book));
    const noRoom = checkRoom(listed.length, staying.length + books.length);
    if (noRoom) return refuse(noRoom);

    for (const { built } of books) unwanted.delete(built);
    const { createdAt } = checked.value;
    const isUnnamed = checked.value.books.some(({ cover }) => !cover);
    return accept({ createdAt, isSafetyCopy, isUnnamed, books, staying, untouched });
  } finally {
    await shelf.discard([...unwanted]);
  }
}
