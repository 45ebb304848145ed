import type { Db } from '../../db/database';
import { findRecord } from '../../db/read';
import { NEW_MARK } from '../../domain/backup/reminder';
import { put, type Change } from '../../domain/records/changes';
import type { BackupMark } from '../../domain/records/device';

export async function changeMark(db: Db, next: (mark: BackupMark) => BackupMark): Promise<Change> {
  const stored = await findRecord(db, 'backupMarks', 'backup');
  return put('backupMarks', next(stored ?? NEW_MARK), stored);
}
