import { BOOK_TABLES } from '../records/tables';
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
import { concat, zip } from './zip';

const RECORDS_PER_STEP = 1000;

/** Built a slice at a time: one call to `stringify` would freeze a phone for seconds. */
async function toJson({ createdAt, books }: Backup, progress: Progress): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const write = (text: string) => chunks.push(encoder.encode(text));
  const counts = Object.fromEntries(BOOK_TABLES.map((table) => [table, books[table].length]));

  write(JSON.stringify({ app: APP, format: FORMAT, createdAt, counts }).slice(0, -1));
  for (const [place, table] of BOOK_TABLES.entries()) {
    const records = books[table];
    write(`,\n"${table}":[`);
    for (let from = 0; from < records.length; from += RECORDS_PER_STEP) {
      const slice = JSON.stringify(records.slice(from, from + RECORDS_PER_STEP)).slice(1, -1);
      write(from === 0 ? slice : `,${slice}`);
      await progress((place + from / records.length) / BOOK_TABLES.length);
    }
    write(']');
  }
  write('}\n');
  return concat(chunks);
}

export async function writeBackup(
  backup: Backup,
  progress: Progress,
): Promise<Result<Uint8Array, BackupRefusal>> {
  const json = await toJson(backup, partOf(progress, 0, 0.2));
  const file = json.length <= MAX_BYTES && (await zip(json, partOf(progress, 0.2, 1)));
  return file ? accept(file) : refuse({ code: 'tooLarge' });
}
