import { replaceBook } from '../../db/bulk';
import { deleteDamagedBook } from '../../db/open';
import type { Progress } from '../../domain/backup/format';
import { emptyBook } from '../../domain/records/collections';
import { accept } from '../../domain/result';
import { clearPickedFiles } from '../../platform/pickFile';
import { removeCopiesExcept } from '../../platform/safetyCopies';
import { clearSharedFiles } from '../../platform/sharing';
import type { Context } from '../context';
import type { Job } from './export';
import { markOf } from './share';

/** Empties the books and removes every other copy on the device. The entitlement stays. */
export async function deleteAllData(context: Context, progress: Progress): Job {
  const alongside = [await markOf(context, context.now(), 0)];
  await replaceBook(context.db, emptyBook(), { alongside, onProgress: progress });
  await Promise.all([
    removeCopiesExcept([]),
    clearSharedFiles(),
    clearPickedFiles(),
    deleteDamagedBook(),
  ]);
  return accept(undefined);
}
