import {
  readLeaderboard,
  readPlayerGames,
  readRivals,
  readWinnings,
  type StatsFilter,
} from '../../db/queries/stats';
import { defineRead, useRead } from './useRead';

export type { StatsFilter };

const leaderboard = defineRead({
  run: readLeaderboard,
  keepPrevious: true,
});
const playerGames = defineRead({
  run: async (db, filter: StatsFilter, playerId: string | null) =>
    playerId === null ? undefined : readPlayerGames(db, filter, playerId),
});
const rivals = defineRead({ run: readRivals });
const winnings = defineRead({ run: readWinnings });

export const useLeaderboard = (filter: StatsFilter) => useRead(leaderboard, filter);
/** With no player, nothing is read. */
export const usePlayerGames = (filter: StatsFilter, playerId: string | null) =>
  useRead(playerGames, filter, playerId);
export const useRivals = (filter: StatsFilter, playerId: string) =>
  useRead(rivals, filter, playerId);
export const useWinnings = (playerId: string) => useRead(winnings, playerId);
