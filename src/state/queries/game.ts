import { readGameLog } from '../../db/queries/games';
import { findRecord } from '../../db/read';
import { defineRead, useRead } from './useRead';

const log = defineRead({
  run: async (db, gameId: string) => (await readGameLog(db, gameId)) ?? null,
});
const draft = defineRead({
  run: async (db, gameId: string) => (await findRecord(db, 'drafts', gameId)) ?? null,
});

/** Each is undefined while it loads, and null if there is none. */
export const useGameLog = (gameId: string) => useRead(log, gameId);
export const useDraft = (gameId: string) => useRead(draft, gameId);
