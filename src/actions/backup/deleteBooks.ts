import { deleteDamagedBook } from '../../db/open';
import type { Progress } from '../../domain/backup/format';
import { accept } from '../../domain/result';
import { clearPickedFiles } from '../../platform/pickFile';
import { clearSharedFiles } from '../../platform/sharing';
import type { DeviceContext } from '../context';
import type { Job } from './export';
import { keepOutgoing } from './keepCopy';
import { removeAllCopies } from './safetyCopies';

const idsOn = ({ shelf }: DeviceContext) => shelf.device.get().books.map(({ id }) => id);

/** A device always has a book, so an empty one takes the place of the last. */
async function drop(context: DeviceContext, dropped: string[]) {
  const { shelf, newId } = context;
  const isAnyLeft = idsOn(context).some((id) => !dropped.includes(id));
  const books = isAnyLeft ? [] : [await shelf.build({ id: newId(), name: null, isPutAway: false })];
  await shelf.adopt({ books, dropped });
}

export async function deleteBook(context: DeviceContext, bookId: string, progress: Progress): Job {
  const kept = await keepOutgoing(context, 'deletion', progress, [bookId]);
  return kept.ok ? accept(await drop(context, [bookId])) : kept;
}

/** Removes every book, and every copy of one on the device. The entitlement stays. */
export async function deleteAllData(context: DeviceContext): Job {
  await drop(context, idsOn(context));
  await Promise.all([
    removeAllCopies(),
    clearSharedFiles(),
    clearPickedFiles(),
    deleteDamagedBook(),
  ]);
  return accept(undefined);
}
