import { readGameRecords } from '../../db/queries/gameRecords';
import { isUntouchedCopy, readCopyOf } from '../../db/queries/games';
import { defineRead, useRead } from './useRead';

const gameRecords = defineRead({
  async run(db, gameId: string) {
    const [gameRecords, begun] = await Promise.all([
      readGameRecords(db, gameId),
      readCopyOf(db, gameId),
    ]);
    const copy = begun && !(await isUntouchedCopy(db, begun.id)) ? begun : undefined;
    return gameRecords ? { ...gameRecords, copy } : null;
  },
});

/** A settled game of either kind, and the copy on which it is being corrected. Null for any other. */
export const useGameRecords = (gameId: string) => useRead(gameRecords, gameId);
