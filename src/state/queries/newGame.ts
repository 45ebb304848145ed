import { readGameLog, readLastGame, readRecentGames } from '../../db/queries/games';
import { replay } from '../../domain/game/replay';
import { seatsHeld } from '../../domain/game/table';
import { GAME_TYPES } from '../../domain/records/rules';
import { defineRead, useRead } from './useRead';

/** Enough to tell the regulars from everyone who ever came. */
const RECENT_GAMES = 10;

const lastPlay = defineRead({
  async run(db) {
    const [recent, ofEachType] = await Promise.all([
      readRecentGames(db, RECENT_GAMES),
      Promise.all(GAME_TYPES.map((type) => readLastGame(db, type))),
    ]);
    const games = ofEachType
      .filter((game) => game !== undefined)
      .sort((a, b) => Number(a.backdated) - Number(b.backdated) || b.seq - a.seq);
    const log = games[0] && (await readGameLog(db, games[0].id));
    const tableIds = log ? seatsHeld(replay(log).table).map((seat) => seat.playerId) : [];
    return {
      /** The last game of each type, the latest first. */
      games,
      /** The last game's players, less anyone who left it. */
      tableIds,
      /** Those who played lately, the latest first. */
      regularIds: [...new Set([...tableIds, ...recent.flatMap((game) => game.playerIds)])],
    };
  },
});

export const useLastPlay = () => useRead(lastPlay);

export type LastPlay = NonNullable<ReturnType<typeof useLastPlay>>;
