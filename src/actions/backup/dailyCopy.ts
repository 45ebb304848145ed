import { readBackupMark } from '../../db/queries/backupMark';
import { nullIfDamaged } from '../../db/storageError';
import type { Progress } from '../../domain/backup/format';
import { isDailyCopyDue } from '../../domain/safetyCopies/policy';
import type { DeviceContext } from '../context';
import { keepCopy } from './keepCopy';
import { listCopies } from './safetyCopies';

/** Makes the day's safety copy of each book that is due one. `progress` stops it by throwing. */
export async function keepDailyCopy(context: DeviceContext, progress: Progress): Promise<void> {
  const { shelf, bookId, db, now } = context;
  const copies = await listCopies();
  for (const { id, summary } of shelf.device.get().books) {
    const mark = id === bookId ? await readBackupMark(db).catch(nullIfDamaged) : summary.mark;
    if (!mark || !isDailyCopyDue(copies, id, mark, now())) continue;
    await keepCopy(context, 'daily', progress, id).catch(nullIfDamaged);
  }
}
