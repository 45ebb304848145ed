import * as v from 'valibot';

import { TimeSchema } from '../records/fields';
import { BOOK_COLLECTIONS, emptyBook, type Book } from '../records/collections';
import { accept, refuse, type Result } from '../result';
import { auditBook, parseRecord } from './checkBook';
import { fieldOf } from './fault';
import {
  APP,
  FORMAT,
  MAX_BYTES,
  partOf,
  type Backup,
  type BackupRefusal,
  type Progress,
} from './format';
import { parseJson } from './json';
import { PageSchema, recordsOf, seatsOf } from './pages';
import { isZip, unzip } from './zip';

const OursSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const FileSchema = v.object({
  format: v.literal(FORMAT),
  createdAt: TimeSchema,
  counts: v.record(v.string(), v.number()),
  pages: v.array(PageSchema),
});

/** The backup's own zip may have been zipped again. */
const ZIP_DEPTH = 2;

async function unwrap(file: Uint8Array, progress: Progress) {
  let content: Result<Uint8Array, BackupRefusal> = accept(file);
  for (let depth = 0; depth < ZIP_DEPTH && content.ok && isZip(content.value); depth += 1) {
    content = await unzip(content.value, progress);
  }
  return content;
}

async function parseBook(
  { counts, pages }: v.InferOutput<typeof FileSchema>,
  progress: Progress,
): Promise<Result<Book, BackupRefusal>> {
  const book = emptyBook();
  let done = 0;
  // Games come before their rounds in this order, whatever the order of the pages.
  for (const collection of BOOK_COLLECTIONS) {
    const records: unknown[] = book[collection];
    const seats = seatsOf(book.games);
    for (const page of pages.filter((candidate) => candidate.table === collection)) {
      for (const record of recordsOf(page, seats)) {
        const parsed = parseRecord(book, collection, record);
        if (!parsed.ok) return parsed;
        records.push(parsed.value);
      }
      done += 1;
      await progress(done / pages.length);
    }
    if (records.length !== counts[collection]) return refuse({ code: 'countDiffers', collection });
  }
  return accept(book);
}

/** Reads a zipped or bare backup, checking every record and then the whole. */
export async function readBackup(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Result<Backup, BackupRefusal>> {
  if (bytes.length > MAX_BYTES) return refuse({ code: 'tooLarge' });
  const json = await unwrap(bytes, partOf(progress, 0, 0.2));
  if (!json.ok) return json;
  const parsed = await parseJson(json.value, partOf(progress, 0.2, 0.3));
  if (!parsed.ok) return parsed;

  if (!v.is(OursSchema, parsed.value)) return refuse({ code: 'notABackup' });
  const { format } = parsed.value;
  if (typeof format === 'number' && format > FORMAT) return refuse({ code: 'newerFormat' });
  const file = v.safeParse(FileSchema, parsed.value, { abortEarly: true });
  if (!file.success) return refuse({ code: 'badLayout', field: fieldOf(file.issues[0]) });

  const book = await parseBook(file.output, partOf(progress, 0.3, 0.6));
  if (!book.ok) return book;
  const refusal = await auditBook(book.value, partOf(progress, 0.6, 1));
  return refusal ? refuse(refusal) : accept({ createdAt: file.output.createdAt, book: book.value });
}
