import type { GameLog } from '../../domain/game/log';
import type { Paise } from '../../domain/money/paise';
import type { DayRange } from '../../domain/periods';
import type { AnyGame } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { PlayedGame } from '../../domain/stats/totals';
import type { Db } from '../database';
import { findByIds, selectRecords, selectRows } from '../read';
import { readPots } from './games';

export interface GameFilter extends DayRange {
  /** Games with any of these players. Null is everyone. */
  playerIds: string[] | null;
  type: GameType | null;
}

/** The games that History shows. A condition is written only when it is set, so that its index serves. */
function matching({ playerIds, type, from, to }: GameFilter) {
  const ofType = type ? 'and type = ?' : '';
  const ofPlayers = playerIds
    ? 'and exists (select 1 from json_each(games.playerIds) where value in (select value from json_each(?)))'
    : '';
  return {
    sql: `from games where state in ('settled', 'abandoned') and day between ? and ? ${ofType} ${ofPlayers}`,
    params: [from, to, ...(type ? [type] : []), ...(playerIds ? [JSON.stringify(playerIds)] : [])],
  };
}

export interface HistoryEntry {
  game: AnyGame;
  pot?: Paise;
}

/** The next `count` settled and discarded games after those already `shown`, the latest first. */
export async function readHistory(
  db: Db,
  filter: GameFilter,
  count: number,
  shown: readonly HistoryEntry[] = [],
): Promise<HistoryEntry[]> {
  if (filter.playerIds?.length === 0) return [];
  const to = shown.at(-1)?.game.day ?? filter.to;
  const tied = shown.filter(({ game }) => game.day === to).length;
  const { sql, params } = matching({ ...filter, to });
  const games = await selectRecords(
    db,
    'games',
    `select * ${sql} order by day desc, seq desc, rowid desc limit ? offset ?`,
    [...params, count, tied],
  );
  const ids = games.map(({ id }) => id);
  const pots = await readPots(db, ids);
  return games.map((game) => ({ game, pot: pots.get(game.id) }));
}

/** Every matching game, the earliest first. */
export async function readHistoryIds(db: Db, filter: GameFilter): Promise<string[]> {
  const { sql, params } = matching(filter);
  const [row] = await selectRows<{ ids: string }>(
    db,
    `select json_group_array(id) as ids from (select id ${sql} order by day, seq, rowid)`,
    params,
  );
  return JSON.parse(row?.ids ?? '[]') as string[];
}

async function ofGames<T extends 'settlements' | 'rounds' | 'seatEvents'>(
  db: Db,
  collection: T,
  gameIds: readonly string[],
  order = 'rowid',
) {
  const sql = `select * from "${collection}" where gameId in (select value from json_each(?)) order by gameId, "${order}"`;
  const records = await selectRecords(db, collection, sql, [JSON.stringify(gameIds)]);
  const byGame = new Map(gameIds.map((id) => [id, [] as typeof records]));
  for (const record of records) byGame.get(record.gameId)?.push(record);
  return (game: AnyGame) => byGame.get(game.id) ?? [];
}

/** Those of these games that still exist, in the order given. */
export async function readPlayed(db: Db, gameIds: readonly string[]): Promise<PlayedGame[]> {
  const [games, settlementsOf] = await Promise.all([
    findByIds(db, 'games', gameIds),
    ofGames(db, 'settlements', gameIds),
  ]);
  return games
    .sort((a, b) => gameIds.indexOf(a.id) - gameIds.indexOf(b.id))
    .map((game) => ({ game, settlement: game.voided ? undefined : settlementsOf(game)[0] }));
}

export async function readPlayedLogs(
  db: Db,
  gameIds: readonly string[],
): Promise<(PlayedGame & Omit<GameLog, 'game'>)[]> {
  const [played, roundsOf, seatEventsOf] = await db.snapshot(() =>
    Promise.all([
      readPlayed(db, gameIds),
      ofGames(db, 'rounds', gameIds, 'index'),
      ofGames(db, 'seatEvents', gameIds, 'order'),
    ]),
  );
  return played.map((one) => ({
    ...one,
    rounds: roundsOf(one.game),
    seatEvents: seatEventsOf(one.game),
  }));
}

/** The games of this game's night, in the order of play. */
export async function readNight(db: Db, gameId: string): Promise<PlayedGame[]> {
  const night = await selectRows<{ id: string }>(
    db,
    `select id from games where day = (select day from games where id = ?) and correctsId is null
     order by seq, rowid`,
    [gameId],
  );
  return readPlayed(
    db,
    night.map(({ id }) => id),
  );
}
