import { gamesCsv, playedGames, type OnProgress } from '../../actions/exportGames';
import {
  readHistory,
  readHistoryIds,
  readNight,
  type GameFilter,
  type HistoryEntry,
} from '../../db/queries/history';
import { readBlockers } from '../../db/queries/against';
import { readSummary } from '../../db/queries/stats';
import { findWhere } from '../../db/read';
import type { Voice } from '../../text/voice';
import { useActionContext } from '../session/book';
import { shareCsv } from '../shareCsv';
import { defineRead, usePages, useRead } from './useRead';

export type { GameFilter, HistoryEntry };

const history = defineRead({ run: readHistory, keepPrevious: true });
const night = defineRead({
  run: async (db, gameId: string) => readSummary(db, await readNight(db, gameId)),
});
const blockers = defineRead({ run: readBlockers });
const settlement = defineRead({
  run: async (db, gameId: string) => (await findWhere(db, 'settlements', { gameId }))[0],
});

/** The matching games, the latest first. The last filter's stay until a new one's arrive. */
export const useHistory = (filter: GameFilter) => usePages(history, filter);
export const useNight = (gameId: string) => useRead(night, gameId);
export const useBlockers = (gameId: string) => useRead(blockers, gameId);
export const useSettlement = (gameId: string) => useRead(settlement, gameId);

/** Reads that run only when something is shared. The games come in the order of play. */
export function useGamesExport() {
  const { db } = useActionContext();
  return {
    idsOf: (filter: GameFilter) => readHistoryIds(db, filter),
    summary: async (ids: string[], onProgress: OnProgress) =>
      readSummary(db, await playedGames(db, ids, onProgress)),
    async shareCsv(name: string, ids: string[], voice: Voice, onProgress?: OnProgress) {
      const data = await gamesCsv(db, ids, voice, onProgress);
      await shareCsv(name, data);
    },
  };
}
