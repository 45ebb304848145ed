import { readBackupMark, readFirstUse } from '../../db/queries/backupMark';
import { changesToRemindOf, lastBackupOfAll } from '../../domain/backup/reminder';
import { now } from '../../platform/clock';
import { defineRead, useRead } from '../queries/useRead';
import { useBooks, useOpenBookId } from '../session/device';
import { useIsSample } from '../session/sample';

const standing = defineRead({
  followsClock: true,
  async run(db) {
    const [mark, firstUse] = await Promise.all([readBackupMark(db), readFirstUse(db)]);
    return { mark, firstUse, readAt: now() };
  },
});

/** Of all the device's books. `unsavedChanges` is 0 until a reminder is due. */
export function useBackupStanding() {
  const open = useRead(standing);
  const openId = useOpenBookId();
  const isSample = useIsSample();
  const others = useBooks().filter(({ id }) => id !== openId && !isSample);
  if (!open) return undefined;
  const books = [open, ...others.map(({ summary }) => summary)];
  return {
    backedUpAt: lastBackupOfAll(books),
    unsavedChanges: changesToRemindOf(books, open.readAt),
  };
}
