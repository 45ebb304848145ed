import * as Q from '@nozbe/watermelondb/QueryDescription';

import type { GameLog } from '../../domain/game/log';
import { NIGHT_GAP_MS, nightsOf } from '../../domain/night';
import type { Game } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { PlayedGame } from '../../domain/reports/games';
import type { Db } from '../database';
import { findRecord, queryRecords, selectRecords } from '../read';

export interface GameFilter {
  /** Games with any of these players. Null is everyone. */
  playerIds: string[] | null;
  type: GameType | null;
  /** Both ends are included. */
  from: number;
  to: number;
}

async function ofGames<T extends 'settlements' | 'rounds' | 'seatEvents'>(
  db: Db,
  table: T,
  games: readonly Game[],
  order = 'rowid',
) {
  const sql = `select * from "${table}" where gameId in (select value from json_each(?)) order by gameId, "${order}"`;
  const records = await selectRecords(db, table, sql, [JSON.stringify(games.map(({ id }) => id))]);
  const byGame = new Map(games.map(({ id }) => [id, [] as typeof records]));
  for (const record of records) byGame.get(record.gameId)?.push(record);
  return (game: Game) => byGame.get(game.id) ?? [];
}

async function withSettlements(db: Db, games: Game[]): Promise<PlayedGame[]> {
  const settlementsOf = await ofGames(db, 'settlements', games);
  return games.map((game) => ({ game, settlement: settlementsOf(game)[0] }));
}

/** Settled and discarded games, the latest first. A limit of -1 is all of them. */
export async function readHistory(db: Db, filter: GameFilter, limit = -1): Promise<PlayedGame[]> {
  const { playerIds, type, from, to } = filter;
  const players = playerIds && JSON.stringify(playerIds);
  const games = await selectRecords(
    db,
    'games',
    `select * from games where state in ('settled', 'abandoned') and startedAt between ? and ?
       and (? is null or type = ?)
       and (? is null or exists (select 1 from json_each(games.playerIds) where value in (select value from json_each(?))))
     order by startedAt desc limit ?`,
    [from, to, type, type, players, players, limit],
  );
  return withSettlements(db, games);
}

export async function withPlay(db: Db, played: PlayedGame[]): Promise<(PlayedGame & GameLog)[]> {
  const games = played.map(({ game }) => game);
  const [roundsOf, seatEventsOf] = await Promise.all([
    ofGames(db, 'rounds', games, 'index'),
    ofGames(db, 'seatEvents', games, 'order'),
  ]);
  return played.map((one) => ({
    ...one,
    rounds: roundsOf(one.game),
    seatEvents: seatEventsOf(one.game),
  }));
}

/** The games of this game's night, in the order of play. */
export async function readNight(db: Db, gameId: string): Promise<PlayedGame[]> {
  const game = await findRecord(db, 'games', gameId);
  if (!game) return [];
  // No two games of a night start further apart than this, so the night is whole once it fits.
  const margin = 2 * NIGHT_GAP_MS;
  for (let reach = 4 * margin; ; reach *= 4) {
    const [from, to] = [game.startedAt - reach, game.startedAt + reach];
    const near = await queryRecords(db, 'games', Q.where('startedAt', Q.between(from, to)));
    const night = nightsOf(near).find((games) => games.some(({ id }) => id === gameId)) ?? [];
    if (night.every(({ startedAt }) => startedAt > from + margin && startedAt < to - margin)) {
      return withSettlements(db, night);
    }
  }
}
