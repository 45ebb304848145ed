import type { Db } from '../db/database';
import { readPlayed, readPlayedLogs } from '../db/queries/history';
import { concat } from '../domain/bytes';
import { GAMES_HEADER, gameRows } from '../text/reports/gamesCsv';
import type { Voice } from '../text/voice';
import type { PlayedGame } from '../domain/stats/totals';

/** Told how far a job has come, from 0 to 1. It stops the job by throwing. */
export type OnProgress = (fraction: number) => void;

/** The screen has its turn while SQLite reads, so each slice must be a few frames' work at most. */
const LOGS_A_SLICE = 10;
const GAMES_A_SLICE = 200;

async function inSlices<T>(
  ids: readonly string[],
  size: number,
  read: (ids: string[]) => Promise<T>,
  onProgress?: OnProgress,
): Promise<T[]> {
  const slices: T[] = [];
  for (let from = 0; from < ids.length; from += size) {
    slices.push(await read(ids.slice(from, from + size)));
    onProgress?.(Math.min(1, (from + size) / ids.length));
  }
  return slices;
}

export const playedGames = async (
  db: Db,
  gameIds: readonly string[],
  onProgress?: OnProgress,
): Promise<PlayedGame[]> =>
  (await inSlices(gameIds, GAMES_A_SLICE, (ids) => readPlayed(db, ids), onProgress)).flat();

/** Only the file's bytes are kept as it goes, never the rounds. */
export async function gamesCsv(
  db: Db,
  gameIds: readonly string[],
  voice: Voice,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const { csvLines, toCsv } = await import('../text/reports/csv');
  const encoder = new TextEncoder();
  async function linesOf(ids: string[]) {
    const rows = (await readPlayedLogs(db, ids)).flatMap((played) => gameRows(played, voice));
    return encoder.encode(rows.length > 0 ? csvLines(rows) : '');
  }
  const body = await inSlices(gameIds, LOGS_A_SLICE, linesOf, onProgress);
  return concat([encoder.encode(toCsv([GAMES_HEADER])), ...body]);
}
