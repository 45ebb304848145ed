import { readLastGame } from '../../db/queries/games';
import { GAME_TYPES } from '../../domain/records/rules';
import { defineRead, useRead } from './useRead';

const lastGames = defineRead({
  async run(db) {
    const games = await Promise.all(GAME_TYPES.map((type) => readLastGame(db, type)));
    return games
      .filter((game) => game !== undefined)
      .sort((a, b) => Number(a.backdated) - Number(b.backdated) || b.seq - a.seq);
  },
});

/** The last game of each type, the latest first. */
export const useLastGames = () => useRead(lastGames);
