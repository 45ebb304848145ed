// Backups of whole books in memory, which the app itself never holds.
import { backUp, sourceOf } from '../src/db/bulkBackup';
import type { Db } from '../src/db/database';
import { APP, quietly } from '../src/domain/backup/format';
import { toPages } from '../src/domain/backup/pages';
import { checkFile } from '../src/domain/backup/read';
import { startRegrouping } from '../src/domain/backup/regroup';
import { writeFile, type StoredBook } from '../src/domain/backup/write';
import { zip } from '../src/domain/backup/zip';
import type { Cover } from '../src/domain/books/device';
import { dateOf } from '../src/domain/days';
import {
  BOOK_COLLECTIONS,
  countsOf,
  emptyBook,
  type Book,
} from '../src/domain/records/collections';
import { accept } from '../src/domain/result';
import { FORMAT } from '../src/domain/upgrade/upgrade';

interface Backup {
  createdAt: number;
  book: Book;
}

type CoveredBook = { cover: Cover | null; book: Book };

function stored({ cover, book }: CoveredBook): StoredBook {
  const { add, parts } = startRegrouping(FORMAT);
  toPages(book, 0).forEach(add);
  return { cover, counts: countsOf(book), open: (work) => work(parts) };
}

export const writeBooks = async (createdAt: number, books: CoveredBook[], progress = quietly) =>
  (await writeFile({ format: FORMAT, createdAt, books: books.map(stored) }, progress)).data;

/** A backup that names no book, and so replaces the open one. */
export const writeBackup = async ({ createdAt, book }: Backup, progress = quietly) =>
  accept(await writeBooks(createdAt, [{ cover: null, book }], progress));

/** The same of a database, as the app writes it. */
export const backupOf = (db: Db, createdAt = 1, progress = quietly) =>
  backUp([sourceOf(db.connection, null)], createdAt, progress);

/** A book that uses nothing newer than release 1, in that release's records. */
function asRelease1({ corrections, expenses, fundMovements, ...book }: Book) {
  const settledAt = new Map(book.settlements.map((one) => [one.gameId, one.settledAt]));
  const timed = <T extends { day: string; gameId?: string | null }>({ day, ...record }: T) => ({
    ...record,
    date: settledAt.get(record.gameId ?? '') ?? dateOf(day).getTime(),
  });
  const startOf = new Map(book.games.map(({ id, startedAt }) => [id, startedAt]));
  const fields = `id type state playerIds firstDealerId groupId rules reopened winnerIds startedAt endedAt updatedAt`;
  return {
    ...book,
    players: book.players.map(({ payTo, mergedIntoId, ...player }) => player),
    games: book.games.map((game) =>
      Object.fromEntries(
        Object.entries({
          ...game,
          rules: { ...game.rules, deals: undefined, roundTo: undefined },
        }).filter(([field]) => fields.split(' ').includes(field)),
      ),
    ),
    settlements: book.settlements.map(({ welfareRounding, lines, ...one }) => ({
      ...one,
      lines: lines.map(({ rounding, ...line }) => line),
    })),
    results: book.results.map(({ day, gameSeq, ...one }) => ({
      ...one,
      playedAt: startOf.get(one.gameId),
    })),
    // Release 1 numbered every entry by itself.
    ledgerEntries: book.ledgerEntries.map(({ gameDay, isOpening, ...one }, at) => ({
      ...timed(one),
      seq: at + 1,
    })),
    payments: book.payments.map(({ advance, ...one }) => ({
      ...timed(one),
      againstGameIds: [one.gameId ?? []].flat(),
    })),
    adjustments: book.adjustments.map(({ reversesId, ...one }) => ({
      ...timed(one),
      againstGameIds: [],
    })),
    welfareEntries: book.welfareEntries.map(({ sourceId, ...one }) => ({
      ...timed(one),
      id: one.gameId ? one.id : sourceId,
      adjustmentId: one.kind === 'writeOff' ? sourceId : null,
    })),
  };
}

/** As release 1 wrote it, one collection after another, but with the shortest lists that it accepts. */
export function writeFormat1({ createdAt, book }: Backup) {
  const old = asRelease1(book);
  const counts = Object.fromEntries(Object.entries(old).map(([name, all]) => [name, all.length]));
  const lines = [];
  for (const { table, fields, rows } of toPages({ ...emptyBook(), ...old }, 0)) {
    while (rows.length > 0)
      lines.push(JSON.stringify({ table, fields, rows: rows.splice(0, 1000) }));
  }
  const head = JSON.stringify({ app: APP, format: 1, createdAt, counts });
  const json = `${head.slice(0, -1)},"pages":[\n${lines.join(',\n')}\n]}\n`;
  return zip(async (push) => push(new TextEncoder().encode(json)));
}

/** A backup keeps a game's money with the game. This puts it back in the order of recording. */
export function inRecordingOrder(book: Book): Book {
  const seqs = new Map(book.ledgerEntries.map(({ sourceId, seq }) => [sourceId, seq]));
  const sorted = <T extends { id: string; seq?: number }>(records: T[]) =>
    records.toSorted((a, b) => (a.seq ?? seqs.get(a.id)!) - (b.seq ?? seqs.get(b.id)!));
  return {
    ...book,
    ledgerEntries: sorted(book.ledgerEntries),
    payments: sorted(book.payments),
    welfareEntries: sorted(book.welfareEntries),
  };
}

async function joined(parts: AsyncIterable<Book>) {
  const book = emptyBook();
  for await (const part of parts) {
    for (const name of BOOK_COLLECTIONS) (book[name] as unknown[]).push(...part[name]);
  }
  return inRecordingOrder(book);
}

export async function readBooks(file: Uint8Array, progress = quietly) {
  const checked = await checkFile(file, progress, joined);
  if (!checked.ok) return checked;
  const books = checked.value.books.map(({ cover, taken }) => ({ cover, book: taken }));
  return accept({ createdAt: checked.value.createdAt, books });
}

/** The first book of a backup. */
export async function readBackup(file: Uint8Array, progress = quietly) {
  const read = await readBooks(file, progress);
  if (!read.ok) return read;
  return accept({ createdAt: read.value.createdAt, book: read.value.books[0]!.book });
}

/** For comparing books whatever the order of their records. */
export const byId = (book: Book) =>
  Object.fromEntries(
    BOOK_COLLECTIONS.map((name) => [name, book[name].toSorted((a, b) => (a.id < b.id ? -1 : 1))]),
  );
