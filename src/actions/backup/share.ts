import { lightFormat } from 'date-fns/lightFormat';

import type { Shelf } from '../../db/shelf';
import type { FailsAudit, LeftOut, Progress } from '../../domain/backup/format';
import type { ListedBook } from '../../domain/books/device';
import type { BackupMark } from '../../domain/records/device';
import { accept } from '../../domain/result';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import type { Delivery } from '../../domain/sharedFile';
import { deliverFile } from '../../platform/sharing';
import type { DeviceContext } from '../context';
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
  leftOut?: LeftOut[];
  /** Only on a backup of books as they stand: neither a rescue file nor a safety copy is one. */
  markAsSaved?: () => Promise<void>;
}

/** The backup stands even if this fails, as on a full disk. Home then goes on reminding. */
async function markAsSaved(shelf: Shelf, books: ListedBook[], at: number) {
  for (const { id, summary } of books) {
    const saved = (mark: BackupMark) => ({ ...mark, at, savedChanges: summary.mark.changes });
    await shelf
      .visit(id, (db) => db.write(async (commit) => commit([await changeMark(db, saved)])))
      .catch(() => undefined);
  }
}

/** Every book on the device, or only the one named. */
export async function packBooks(
  context: DeviceContext,
  progress: Progress,
  bookId?: string,
): Job<Outgoing> {
  // Their marks are read first, so that a change made meanwhile counts as unsaved.
  const listed = (await context.shelf.books()).filter(({ id }) => !bookId || id === bookId);
  const made = await makeBackup(context, listed, progress);
  if (!made.ok) return made;
  const { data, createdAt, books, leftOut } = made.value;
  const { problem } = books[0]!;
  const saved = listed.filter(({ id }) => books.some(({ cover }) => cover?.id === id));
  return accept({
    data,
    createdAt,
    problem,
    leftOut,
    isRescue: problem !== null,
    markAsSaved: problem ? undefined : () => markAsSaved(context.shelf, saved, createdAt),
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
