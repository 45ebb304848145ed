import { replaceBook } from '../../db/bulk';
import { deleteDamagedBook } from '../../db/open';
import type { Progress } from '../../domain/backup/format';
import { markOfReplaced } from '../../domain/backup/reminder';
import { emptyBook } from '../../domain/records/collections';
import { accept } from '../../domain/result';
import { clearPickedFiles } from '../../platform/pickFile';
import { clearSharedFiles } from '../../platform/sharing';
import type { Context } from '../context';
import type { Job } from './export';
import { changeMark } from './mark';
import { removeAllCopies } from './safetyCopies';

/** Empties the book and removes every other copy on the device. The entitlement stays. */
export async function deleteAllData(context: Context, progress: Progress): Job {
  const alongside = [await changeMark(context.db, (mark) => markOfReplaced(mark, null))];
  await replaceBook(context.db, emptyBook(), { alongside, onProgress: progress });
  await Promise.all([
    removeAllCopies(),
    clearSharedFiles(),
    clearPickedFiles(),
    deleteDamagedBook(),
  ]);
  return accept(undefined);
}
