import * as Q from '@nozbe/watermelondb/QueryDescription';

import type { GameLog } from '../../domain/game/log';
import type { Paise } from '../../domain/money/paise';
import type { Game } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { Db } from '../database';
import { findRecord, queryRecords, selectRows } from '../read';

async function loadGameLog(db: Db, gameId: string): Promise<GameLog | undefined> {
  const ofGame = Q.where('gameId', gameId);
  const [game, draft, rounds, seatEvents] = await Promise.all([
    findRecord(db, 'games', gameId),
    findRecord(db, 'drafts', gameId),
    queryRecords(db, 'rounds', ofGame, Q.sortBy('index')),
    queryRecords(db, 'seatEvents', ofGame, Q.sortBy('order')),
  ]);
  if (!game) return undefined;
  const log = { game, rounds, seatEvents };
  db.games.add({ log, draft });
  return log;
}

/** Callers share the log that it returns, so they must not change it. */
export async function readGameLog(db: Db, gameId: string): Promise<GameLog | undefined> {
  const cached = () => db.games.get(gameId)?.log;
  return cached() ?? db.snapshot(async () => cached() ?? loadGameLog(db, gameId));
}

export const readUnfinishedGames = (db: Db): Promise<Game[]> =>
  queryRecords(
    db,
    'games',
    Q.where('state', Q.oneOf(['active', 'ended'])),
    Q.sortBy('updatedAt', Q.desc),
  );

export const readRecentGames = (db: Db, limit: number): Promise<Game[]> =>
  queryRecords(
    db,
    'games',
    Q.where('state', Q.oneOf(['settled', 'abandoned'])),
    Q.sortBy('startedAt', Q.desc),
    Q.take(limit),
  );

export async function readLastGame(db: Db, type: GameType): Promise<Game | undefined> {
  const [game] = await queryRecords(
    db,
    'games',
    Q.where('type', type),
    Q.sortBy('startedAt', Q.desc),
    Q.take(1),
  );
  return game;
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
