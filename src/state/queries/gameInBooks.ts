import { readGameInBooks } from '../../db/queries/gameInBooks';
import { readCopyOf } from '../../db/queries/games';
import { defineRead, useRead } from './useRead';

const gameInBooks = defineRead({
  async run(db, gameId: string) {
    const [inBooks, copy] = await Promise.all([
      readGameInBooks(db, gameId),
      readCopyOf(db, gameId),
    ]);
    return inBooks ? { ...inBooks, copy } : null;
  },
});

/** A settled game of either kind, and the copy on which it is being corrected. Null for any other. */
export const useGameInBooks = (gameId: string) => useRead(gameInBooks, gameId);
