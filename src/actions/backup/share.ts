import { lightFormat } from 'date-fns/lightFormat';

import type { Db } from '../../db/database';
import { readBackupMark } from '../../db/queries/backupMark';
import type { FailsAudit, Progress } from '../../domain/backup/format';
import { NEW_MARK } from '../../domain/backup/reminder';
import { accept } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import type { Delivery } from '../../domain/sharedFile';
import { deliverFile } from '../../platform/sharing';
import type { Context } from '../context';
import { makeBackup, type Job } from './export';
import { changeMark } from './mark';
import { openCopy } from './safetyCopies';

/** A file on its way off the device. */
export interface Outgoing {
  data: Uint8Array;
  createdAt: number;
  /** It holds a book that fails its audit, so no import will take it. */
  isRescue: boolean;
  /** What the audit has just found. A safety copy does not keep it. */
  problem?: FailsAudit | null;
  /** Only on a backup of the book as it stands: neither a rescue file nor a safety copy is one. */
  markAsSaved?: () => Promise<void>;
}

/** The backup stands even if this fails, as on a full disk. Home then goes on reminding. */
const markAsSaved = (db: Db, at: number, savedChanges: number) =>
  db
    .write(async (commit) =>
      commit([await changeMark(db, (mark) => ({ ...mark, at, savedChanges }))]),
    )
    .catch(() => undefined);

export async function packBook(context: Context, progress: Progress): Job<Outgoing> {
  // Read first, so that a change made meanwhile counts as unsaved. Damage here stops no export.
  const { changes } = await readBackupMark(context.db).catch(() => NEW_MARK);
  const made = await makeBackup(context, progress);
  if (!made.ok) return made;
  const { createdAt, problem } = made.value;
  return accept({
    ...made.value,
    isRescue: problem !== null,
    markAsSaved: problem ? undefined : () => markAsSaved(context.db, createdAt, changes),
  });
}

export const packCopy = async (copy: SafetyCopy): Promise<Outgoing> => ({
  data: await openCopy(copy),
  createdAt: copy.createdAt,
  isRescue: !copy.passesAudit,
});

export async function send(outgoing: Outgoing): Promise<Delivery> {
  const { data, createdAt, isRescue } = outgoing;
  const kind = isRescue ? 'rescue' : 'backup';
  const name = `rummy-${kind}-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
  const delivery = await deliverFile({ name, mimeType: 'application/zip', data });
  if (delivery === 'saved') await outgoing.markAsSaved?.();
  return delivery;
}
