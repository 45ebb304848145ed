import * as v from 'valibot';

import { auditSteps } from '../audit/audit';
import type { Problem } from '../audit/problem';
import { SCHEMAS, type Books, type BookTable, type RecordOf } from '../records/tables';
import { accept, refuse, type Result } from '../result';
import type { BackupRefusal, Progress } from './format';

const LONGEST_MESSAGE = 120;

/** Both parts can quote the file, so both are cut short. */
export const faultOf = (issue: v.BaseIssue<unknown>) => ({
  field: (v.getDotPath(issue) ?? '').slice(0, LONGEST_MESSAGE),
  message: issue.message.slice(0, LONGEST_MESSAGE),
});

/** `place` is the record's place in its table, from 0. */
export function parseRecord(
  table: BookTable,
  place: number,
  record: unknown,
): Result<RecordOf<BookTable>, BackupRefusal> {
  const parsed = v.safeParse(SCHEMAS[table], record, { abortEarly: true });
  if (parsed.success) return accept(parsed.output);
  return refuse({ code: 'badRecord', table, place, ...faultOf(parsed.issues[0]) });
}

function hintFor(books: Books, { table, id }: Problem): string | number | null {
  const records: RecordOf<BookTable>[] = books[table];
  const record = records.find((candidate) => candidate.id === id);
  if (!record) return null;
  if ('name' in record) return record.name;
  if ('startedAt' in record) return record.startedAt;
  return 'date' in record ? record.date : null;
}

export async function auditBooks(books: Books, progress: Progress): Promise<BackupRefusal | null> {
  const steps = auditSteps(books);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await progress(step.value);
  const problem = step.value;
  return problem && { code: 'failsAudit', problem, hint: hintFor(books, problem) };
}
