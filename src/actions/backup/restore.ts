import { readBackupMark } from '../../db/queries/backupMark';
import type { Progress } from '../../domain/backup/format';
import { markOfReplaced, markOfRestored } from '../../domain/backup/reminder';
import { accept } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import type { Context } from '../context';
import type { Job } from './export';
import { checkBackup, importBackup, type Incoming } from './import';
import { changeMark } from './mark';
import { openCopy } from './safetyCopies';

export type Chosen = Incoming & { isSafetyCopy: boolean };

export async function checkChosen(
  context: Context,
  source: Uint8Array | SafetyCopy,
  progress: Progress,
): Job<Chosen> {
  const isSafetyCopy = 'name' in source;
  const file = isSafetyCopy ? await openCopy(source) : source;
  const backup = await checkBackup(context, file, progress);
  return backup.ok ? accept({ ...backup.value, isSafetyCopy }) : backup;
}

export async function importChosen(context: Context, backup: Chosen, progress: Progress): Job {
  const { isSafetyCopy, counts, createdAt } = backup;
  const marking = await changeMark(context.db, (mark) =>
    isSafetyCopy ? markOfRestored(mark, counts) : markOfReplaced(mark, createdAt),
  );
  return importBackup(context, backup, progress, {
    reason: isSafetyCopy ? 'restore' : 'import',
    mark: await readBackupMark(context.db),
    alongside: [marking],
  });
}
