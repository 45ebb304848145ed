import { auditSteps } from '../audit/audit';
import type { Problem } from '../audit/problem';
import type { Books, BookTable, RecordOf } from '../records/tables';
import type { BackupRefusal, Progress } from './format';

function hintFor(books: Books, { table, id }: Problem): string | number | null {
  const records: RecordOf<BookTable>[] = books[table];
  const record = records.find((candidate) => candidate.id === id);
  if (!record) return null;
  if ('name' in record) return record.name;
  if ('startedAt' in record) return record.startedAt;
  return 'date' in record ? record.date : null;
}

/** The audit that export and import share, so that the app never writes what it would refuse. */
export async function checkBooks(books: Books, progress: Progress): Promise<BackupRefusal | null> {
  const steps = auditSteps(books);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await progress(step.value);
  const problem = step.value;
  return problem && { code: 'failsAudit', problem, hint: hintFor(books, problem) };
}
