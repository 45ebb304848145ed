import * as v from 'valibot';

import { startAudit } from '../audit/audit';
import { BOOK_COLLECTIONS, SCHEMAS, type Book, type BookCollection } from '../records/collections';
import type { RawPart } from '../records/parts';
import { addContents, noContents, type Contents } from './contents';
import { badRecord } from './fault';
import { RefusedError } from './format';

function parsePart(raw: RawPart, collections: BookCollection[], before: Contents): Book {
  const part = { ...raw } as Book;
  for (const collection of collections) part[collection] = [];
  for (const collection of collections) {
    for (const record of raw[collection]) {
      const parsed = v.safeParse(SCHEMAS[collection], record, { abortEarly: true });
      if (!parsed.success) {
        throw new RefusedError(badRecord(before, part, collection, record, parsed.issues[0]));
      }
      (part[collection] as unknown[]).push(parsed.output);
    }
  }
  return part;
}

/** Puts every record through its schema and the whole through the audit, or refuses. */
export async function checkBook(parts: AsyncIterable<RawPart>): Promise<Contents> {
  const contents = noContents();
  const auditor = startAudit();
  for await (const raw of parts) {
    const part = parsePart(raw, BOOK_COLLECTIONS, contents);
    if (auditor.check(part)) break;
    addContents(contents, part);
  }
  const finding = auditor.finish();
  if (finding) throw new RefusedError({ code: 'failsAudit', ...finding });
  return contents;
}

/** Most of a book. Their schemas change nothing that is stored. */
const STORED_AS_READ = ['rounds', 'results', 'ledgerEntries'];

/** A second reading of parts that have been checked. Schemas strip the nested keys that they lack. */
export async function* checkedParts(parts: AsyncIterable<RawPart>) {
  const collections = BOOK_COLLECTIONS.filter((name) => !STORED_AS_READ.includes(name));
  for await (const raw of parts) yield parsePart(raw, collections, noContents());
}
