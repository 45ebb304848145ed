import { lightFormat } from 'date-fns/lightFormat';

import { findRecord } from '../../db/read';
import { put, type Change } from '../../domain/records/changes';
import { accept } from '../../domain/result';
import { shareFile, SHARING_ALWAYS_SAVES } from '../../platform/sharing';
import type { Context } from '../context';
import type { Exported, Job, Made } from './export';

export async function markOf({ db }: Context, at: number, settledGames: number): Promise<Change> {
  const stored = await findRecord(db, 'backupMarks', 'backup');
  return put('backupMarks', { id: 'backup', at, settledGames }, stored);
}

/** The backup stands even if this fails, as on a full disk. Home then goes on reminding. */
export function markAsSaved(context: Context, { createdAt, settledGames }: Exported): void {
  context.db
    .write(async (commit) => commit([await markOf(context, createdAt, settledGames)]))
    .catch(() => undefined);
}

/** Gives the backup back where only the scorekeeper can tell whether it was saved. */
export async function shareBackup(
  context: Context,
  { data, ...exported }: Made,
): Job<Exported | null> {
  const name = `rummy-backup-${lightFormat(exported.createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
  await shareFile({ name, mimeType: 'application/zip', data });
  if (!SHARING_ALWAYS_SAVES) return accept(exported);
  markAsSaved(context, exported);
  return accept(null);
}
