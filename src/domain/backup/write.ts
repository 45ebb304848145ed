import { concat } from '../bytes';
import { BOOK_COLLECTIONS, countRecords } from '../records/collections';
import { accept, refuse, type Result } from '../result';
import {
  APP,
  FORMAT,
  MAX_BYTES,
  partOf,
  type Backup,
  type BackupRefusal,
  type Progress,
} from './format';
import { CLOSING } from './json';
import { seatsOf, toPage } from './pages';
import { zip } from './zip';

const RECORDS_PER_PAGE = 1000;

/** A page to a line, so that neither writing nor reading is one long call that freezes the screen. */
async function toJson({ createdAt, book }: Backup, progress: Progress): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const counts = Object.fromEntries(
    BOOK_COLLECTIONS.map((collection) => [collection, book[collection].length]),
  );
  const head = JSON.stringify({ app: APP, format: FORMAT, createdAt, counts, pages: [] });
  const chunks = [encoder.encode(head.slice(0, -CLOSING.length))];

  const seats = seatsOf(book.games);
  const total = countRecords(book);
  let done = 0;
  for (const collection of BOOK_COLLECTIONS) {
    for (let from = 0; from < book[collection].length; from += RECORDS_PER_PAGE) {
      const page = toPage(collection, book[collection].slice(from, from + RECORDS_PER_PAGE), seats);
      chunks.push(encoder.encode(`${done === 0 ? '' : ','}\n${JSON.stringify(page)}`));
      done += page.rows.length;
      await progress(done / total);
    }
  }
  return concat([...chunks, encoder.encode(`\n${CLOSING}\n`)]);
}

export async function writeBackup(
  backup: Backup,
  progress: Progress,
): Promise<Result<Uint8Array, BackupRefusal>> {
  const json = await toJson(backup, partOf(progress, 0, 0.3));
  const file = json.length <= MAX_BYTES && (await zip(json, partOf(progress, 0.3, 1)));
  return file ? accept(file) : refuse({ code: 'tooLarge' });
}
