import type { Progress } from '../../domain/backup/format';
import { accept } from '../../domain/result';
import { readCopy } from '../../platform/safetyCopies';
import type { Context } from '../context';
import type { Job } from './export';
import { checkBackup, importBackup, type Incoming } from './import';
import { markOf } from './share';

export type Chosen = Incoming & { isSafetyCopy: boolean };

/** Checks a chosen file, or the safety copy that was made at a given time. */
export async function checkChosen(
  context: Context,
  source: Uint8Array | number,
  progress: Progress,
): Job<Chosen> {
  const isSafetyCopy = typeof source === 'number';
  const backup = await checkBackup(
    context,
    isSafetyCopy ? await readCopy(source) : source,
    progress,
  );
  return backup.ok ? accept({ ...backup.value, isSafetyCopy }) : backup;
}

export async function importChosen(context: Context, backup: Chosen, progress: Progress): Job {
  // A safety copy never left this device, so its games count as not backed up.
  const backedUp = backup.isSafetyCopy ? 0 : backup.counts.settlements;
  return importBackup(context, backup, progress, {
    reason: backup.isSafetyCopy ? 'restore' : 'import',
    alongside: [await markOf(context, backup.createdAt, backedUp)],
  });
}
