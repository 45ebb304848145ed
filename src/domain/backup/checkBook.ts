import * as v from 'valibot';

import { auditSteps } from '../audit/audit';
import type { Problem } from '../audit/problem';
import { SCHEMAS, type Book, type BookCollection, type RecordOf } from '../records/collections';
import { accept, refuse, type Result } from '../result';
import { badRecord } from './fault';
import type { BackupRefusal, FailsAudit, Progress } from './format';

/** Checks the record that comes next in its table of `books`. */
export function parseRecord(
  book: Book,
  collection: BookCollection,
  record: Record<string, unknown>,
): Result<RecordOf<BookCollection>, BackupRefusal> {
  const parsed = v.safeParse(SCHEMAS[collection], record, { abortEarly: true });
  return parsed.success
    ? accept(parsed.output)
    : refuse(badRecord(book, collection, record, parsed.issues[0]));
}

function hintFor(book: Book, { collection, id }: Problem): string | number | null {
  const records: RecordOf<BookCollection>[] = book[collection];
  const record = records.find((candidate) => candidate.id === id);
  if (!record) return null;
  if ('name' in record) return record.name;
  if ('startedAt' in record) return record.startedAt;
  return 'date' in record ? record.date : null;
}

export async function auditBook(book: Book, progress: Progress): Promise<FailsAudit | null> {
  const steps = auditSteps(book);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await progress(step.value);
  const problem = step.value;
  return problem && { code: 'failsAudit', problem, hint: hintFor(book, problem) };
}
