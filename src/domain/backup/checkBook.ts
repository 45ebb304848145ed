import * as v from 'valibot';

import { startAudit } from '../audit/audit';
import { BOOK_COLLECTIONS, emptyBook, SCHEMAS, type Book } from '../records/collections';
import type { RawPart } from '../records/parts';
import { addContents, noContents, type Contents } from './contents';
import { badRecord } from './fault';
import { RefusedError } from './format';

function parsePart(raw: RawPart, before: Contents): Book {
  const part = emptyBook();
  for (const collection of BOOK_COLLECTIONS) {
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
    const part = parsePart(raw, contents);
    if (auditor.check(part)) break;
    addContents(contents, part);
  }
  const finding = auditor.finish();
  if (finding) throw new RefusedError({ code: 'failsAudit', ...finding });
  return contents;
}

/** A second reading of parts that have been checked, without the keys that no schema knows. */
export async function* checkedParts(parts: AsyncIterable<RawPart>) {
  for await (const raw of parts) yield parsePart(raw, noContents());
}
