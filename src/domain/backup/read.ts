import * as v from 'valibot';

import { TimeSchema } from '../records/fields';
import { BOOK_TABLES, emptyBooks, SCHEMAS, type Books } from '../records/tables';
import { accept, refuse, type Result } from '../result';
import { checkBooks } from './checkBooks';
import {
  APP,
  FORMAT,
  MAX_BYTES,
  partOf,
  type Backup,
  type BackupRefusal,
  type Progress,
} from './format';
import { unzip } from './zip';

const OursSchema = v.object({ app: v.literal(APP), format: v.optional(v.unknown()) });

const FileSchema = v.looseObject({
  format: v.literal(FORMAT),
  createdAt: TimeSchema,
  counts: v.record(v.string(), v.number()),
});

const RECORDS_PER_STEP = 500;
const LONGEST_MESSAGE = 120;

function parseJson(bytes: Uint8Array): Result<unknown, BackupRefusal> {
  try {
    // The decoder drops a byte-order mark, and throws on bytes that are not UTF-8.
    return accept(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch {
    return refuse({ code: 'jsonDamaged' });
  }
}

async function parseBooks(
  file: v.InferOutput<typeof FileSchema>,
  progress: Progress,
): Promise<Result<Books, BackupRefusal>> {
  const books = emptyBooks();
  for (const [done, table] of BOOK_TABLES.entries()) {
    const records = file[table];
    if (!Array.isArray(records) || records.length !== file.counts[table]) {
      return refuse({ code: 'countDiffers', table });
    }
    for (const [place, record] of records.entries()) {
      const parsed = v.safeParse(SCHEMAS[table], record, { abortEarly: true });
      if (!parsed.success) {
        const [issue] = parsed.issues;
        const field = (v.getDotPath(issue) ?? '').slice(0, LONGEST_MESSAGE);
        const message = issue.message.slice(0, LONGEST_MESSAGE);
        return refuse({ code: 'badRecord', table, place, field, message });
      }
      (books[table] as unknown[]).push(parsed.output);
      if (place % RECORDS_PER_STEP === 0) {
        await progress((done + place / records.length) / BOOK_TABLES.length);
      }
    }
  }
  return accept(books);
}

/** Reads a zipped or bare backup, checking every record and then the whole. */
export async function readBackup(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Result<Backup, BackupRefusal>> {
  if (bytes.length > MAX_BYTES) return refuse({ code: 'tooLarge' });
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const json = isZip ? await unzip(bytes, partOf(progress, 0, 0.3)) : accept(bytes);
  if (!json.ok) return json;
  const parsed = parseJson(json.value);
  if (!parsed.ok) return parsed;

  if (!v.is(OursSchema, parsed.value)) return refuse({ code: 'notABackup' });
  const { format } = parsed.value;
  if (typeof format === 'number' && format > FORMAT) return refuse({ code: 'newerFormat' });
  const file = v.safeParse(FileSchema, parsed.value);
  if (!file.success) return refuse({ code: 'jsonDamaged' });

  const books = await parseBooks(file.output, partOf(progress, 0.3, 0.6));
  if (!books.ok) return books;
  const refusal = await checkBooks(books.value, partOf(progress, 0.6, 1));
  return refusal
    ? refuse(refusal)
    : accept({ createdAt: file.output.createdAt, books: books.value });
}
