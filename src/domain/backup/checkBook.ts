import * as v from 'valibot';

import { startAudit } from '../audit/audit';
import { BOOK_COLLECTIONS, emptyBook, SCHEMAS, type Book } from '../records/collections';
import type { RawPart } from '../records/parts';
import { addContents, type Contents } from './contents';
import { badRecord } from './fault';
import { RefusedError } from './format';

const FIRST_ISSUE = { abortEarly: true };

function parsePart(raw: RawPart, before: Contents): Book {
  const part = emptyBook();
  for (const collection of BOOK_COLLECTIONS) {
    for (const record of raw[collection]) {
      const parsed = v.safeParse(SCHEMAS[collection], record, FIRST_ISSUE);
      if (!parsed.success) {
        throw new RefusedError(badRecord(before, part, collection, record, parsed.issues[0]));
      }
      (part[collection] as unknown[]).push(parsed.output);
    }
  }
  return part;
}

/**
 * Passes on each part whose records fit their schemas and the audit, and notes it in `contents`.
 * The book is sound only once this has ended without throwing.
 */
export async function* checkedParts(parts: AsyncIterable<RawPart>, contents: Contents) {
  const auditor = startAudit();
  for await (const raw of parts) {
    const part = parsePart(raw, contents);
    if (auditor.check(part)) break;
    addContents(contents, part);
    yield part;
  }
  const finding = auditor.finish();
  if (finding) throw new RefusedError({ code: 'failsAudit', ...finding });
}
