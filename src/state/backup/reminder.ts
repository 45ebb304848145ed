import { readBackupMark, readFirstUse } from '../../db/queries/backupMark';
import { changesToRemindOf } from '../../domain/backup/reminder';
import { now } from '../../platform/clock';
import { defineRead, useRead } from '../queries/useRead';

const standing = defineRead({
  followsClock: true,
  async run(db) {
    const [mark, firstUse] = await Promise.all([readBackupMark(db), readFirstUse(db)]);
    return { backedUpAt: mark.at, unsavedChanges: changesToRemindOf(mark, firstUse, now()) };
  },
});

/** `unsavedChanges` is 0 until a reminder is due. */
export const useBackupStanding = () => useRead(standing);
