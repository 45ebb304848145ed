import { findRecord, selectNumber } from '../../db/read';
import { gamesToRemindOf } from '../../domain/backup/reminder';
import { now } from '../../platform/clock';
import { defineRead, useRead } from '../queries/useRead';

const standing = defineRead({
  followsClock: true,
  async run(db) {
    const [mark, settledGames, firstUse] = await Promise.all([
      findRecord(db, 'backupMarks', 'backup'),
      selectNumber(db, 'select count(*) from settlements'),
      selectNumber(db, 'select min(createdAt) from players'),
    ]);
    const last = mark ?? { at: firstUse, settledGames: 0 };
    return {
      // Deleting everything and restoring a safety copy leave a mark of no games.
      backedUpAt: last.settledGames > 0 ? last.at : null,
      unsavedGames: gamesToRemindOf(last, settledGames, now()),
    };
  },
});

/** `unsavedGames` is 0 until a reminder is due. */
export const useBackupStanding = () => useRead(standing);
