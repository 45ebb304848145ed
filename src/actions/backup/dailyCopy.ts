import { readBackupMark } from '../../db/queries/backupMark';
import type { Progress } from '../../domain/backup/format';
import { isDailyCopyDue } from '../../domain/safetyCopies/policy';
import type { Context } from '../context';
import { makeBackup } from './export';
import { listCopies, storeCopy } from './safetyCopies';

/** Makes the day's safety copy if it is due. `progress` stops it by throwing. */
export async function keepDailyCopy(context: Context, progress: Progress): Promise<void> {
  const mark = await readBackupMark(context.db);
  if (!isDailyCopyDue(await listCopies(), mark, context.now())) return;
  const made = await makeBackup(context, progress);
  // The last chance to stop: no copy may follow "Delete all data".
  await progress(1);
  if (made.ok) await storeCopy(made.value, 'daily', mark);
}
