import { readLeaderboard, readPlayerStats, type StatsFilter } from '../db/queries/stats';
import { defineRead, useRead } from './useRead';

export type { StatsFilter };

export const EVERY_GAME: StatsFilter = {
  type: null,
  groupId: null,
  from: 0,
  to: Number.MAX_SAFE_INTEGER,
};

const leaderboard = defineRead({ tables: ['results'], run: readLeaderboard, keepPrevious: true });
const playerStats = defineRead({ tables: ['results'], run: readPlayerStats });

export const useLeaderboard = (filter: StatsFilter) => useRead(leaderboard, filter);
export const usePlayerStats = (filter: StatsFilter, playerId: string) =>
  useRead(playerStats, filter, playerId);
