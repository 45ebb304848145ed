import type { GameLog } from '../../domain/game/log';
import type { Paise } from '../../domain/money/paise';
import type { Game } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { Db } from '../database';
import { LOG_COLLECTIONS } from '../gameCache';
import { findRecord, selectNumber, selectRecords, selectRows } from '../read';

async function loadGameLog(db: Db, gameId: string): Promise<GameLog | undefined> {
  const [game, draft, rounds, seatEvents] = await Promise.all([
    findRecord(db, 'games', gameId),
    findRecord(db, 'drafts', gameId),
    selectRecords(db, 'rounds', 'select * from rounds where gameId = ? order by "index"', [gameId]),
    selectRecords(db, 'seatEvents', 'select * from seatEvents where gameId = ? order by "order"', [
      gameId,
    ]),
  ]);
  if (!game) return undefined;
  const log = { game, rounds, seatEvents };
  db.games.add({ log, draft });
  return log;
}

/** Callers share the log that it returns, so they must not change it. */
export async function readGameLog(db: Db, gameId: string): Promise<GameLog | undefined> {
  db.onRead?.(LOG_COLLECTIONS);
  const cached = () => db.games.get(gameId)?.log;
  return cached() ?? db.snapshot(async () => cached() ?? loadGameLog(db, gameId));
}

const UNFINISHED = `games where state in ('active', 'ended')`;

/** The one played last comes first. With no `limit`, all of them. */
export const readUnfinishedGames = (db: Db, limit = -1, offset = 0): Promise<Game[]> =>
  selectRecords(
    db,
    'games',
    `select * from ${UNFINISHED} order by updatedAt desc limit ? offset ?`,
    [limit, offset],
  );

export const countUnfinishedGames = (db: Db): Promise<number> =>
  selectNumber(db, `select count(*) from ${UNFINISHED}`);

export const readRecentGames = (db: Db, limit: number): Promise<Game[]> =>
  selectRecords(
    db,
    'games',
    `select * from games where state in ('settled', 'abandoned') order by startedAt desc limit ?`,
    [limit],
  );

export async function readLastGame(db: Db, type: GameType): Promise<Game | undefined> {
  const sql = 'select * from games where type = ? order by startedAt desc limit 1';
  return (await selectRecords(db, 'games', sql, [type]))[0];
}

/** The pot of each of these games that has been settled. */
export async function readPots(db: Db, gameIds: readonly string[]): Promise<Map<string, Paise>> {
  const rows = await selectRows<{ gameId: string; pot: Paise }>(
    db,
    'select gameId, pot from settlements where gameId in (select value from json_each(?))',
    [JSON.stringify(gameIds)],
  );
  return new Map(rows.map(({ gameId, pot }) => [gameId, pot]));
}
