import { readHistory, readNight, withPlay, type GameFilter } from '../db/queries/history';
import { readBlockers } from '../db/queries/ledger';
import { findWhere } from '../db/read';
import { useActionContext } from './books';
import { defineRead, useRead } from './useRead';

const history = defineRead({ tables: ['games'], run: readHistory, keepPrevious: true });
const night = defineRead({ tables: ['games'], run: readNight });
const blockers = defineRead({ tables: ['payments', 'adjustments'], run: readBlockers });
const settlement = defineRead({
  tables: ['settlements'],
  run: async (db, gameId: string) => (await findWhere(db, 'settlements', { gameId }))[0],
});

export const useHistory = (filter: GameFilter, limit: number) => useRead(history, filter, limit);
export const useNight = (gameId: string) => useRead(night, gameId);
export const useBlockers = (gameId: string) => useRead(blockers, gameId);
export const useSettlement = (gameId: string) => useRead(settlement, gameId);

/** Reads that run only when something is shared: every matching game, the earliest first. */
export function useHistoryExport(filter: GameFilter) {
  const { db } = useActionContext();
  const games = async () => (await readHistory(db, filter)).reverse();
  return { games, gamesWithPlay: async () => withPlay(db, await games()) };
}
