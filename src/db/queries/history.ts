import type { GameLog } from '../../domain/game/log';
import type { Paise } from '../../domain/money/paise';
import { NIGHT_GAP_MS, nightsOf } from '../../domain/night';
import type { Game } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { PlayedGame } from '../../domain/stats/totals';
import type { Db } from '../database';
import { findByIds, findRecord, selectRecords, selectRows } from '../read';
import { readPots } from './games';

export interface GameFilter {
  /** Games with any of these players. Null is everyone. */
  playerIds: string[] | null;
  type: GameType | null;
  /** Both ends are included. */
  from: number;
  to: number;
}

/** The games that History shows. A condition is written only when it is set, so that its index serves. */
function matching({ playerIds, type, from, to }: GameFilter) {
  const ofType = type ? 'and type = ?' : '';
  const ofPlayers = playerIds
    ? 'and exists (select 1 from json_each(games.playerIds) where value in (select value from json_each(?)))'
    : '';
  return {
    sql: `from games where state in ('settled', 'abandoned') and startedAt between ? and ? ${ofType} ${ofPlayers}`,
    params: [from, to, ...(type ? [type] : []), ...(playerIds ? [JSON.stringify(playerIds)] : [])],
  };
}

type Timing = Pick<Game, 'id' | 'startedAt' | 'endedAt' | 'updatedAt'>;

/** No game of a night starts this long after the one before it. */
const LONGEST_STEP_MS = 2 * NIGHT_GAP_MS;

/** The whole nights of these games, with every game in them, whether a filter shows it or not. */
async function readNightsOf(db: Db, games: readonly Game[]): Promise<Timing[][]> {
  const ids = new Set(games.map(({ id }) => id));
  const starts = JSON.stringify(games.map(({ startedAt }) => startedAt));
  for (let reach = 2 * LONGEST_STEP_MS; ; reach *= 4) {
    const near = await selectRows<Timing>(
      db,
      `select distinct games.id, startedAt, endedAt, updatedAt
       from json_each(?) cross join games on startedAt between value - ? and value + ?`,
      [starts, reach, reach],
    );
    const nights = nightsOf(near).filter((night) => night.some(({ id }) => ids.has(id)));
    const lengthOf = (night: Timing[]) =>
      (night.at(-1)?.startedAt ?? 0) - (night[0]?.startedAt ?? 0);
    if (nights.every((night) => lengthOf(night) + LONGEST_STEP_MS < reach)) return nights;
  }
}

export interface HistoryEntry {
  game: Game;
  pot?: Paise;
  nightBegan: number;
}

/** The next `count` settled and discarded games after those already `shown`, the latest first. */
export async function readHistory(
  db: Db,
  filter: GameFilter,
  count: number,
  shown: readonly HistoryEntry[] = [],
): Promise<HistoryEntry[]> {
  if (filter.playerIds?.length === 0) return [];
  const to = shown.at(-1)?.game.startedAt ?? filter.to;
  const tied = shown.filter(({ game }) => game.startedAt === to).length;
  const { sql, params } = matching({ ...filter, to });
  const games = await selectRecords(
    db,
    'games',
    `select * ${sql} order by startedAt desc, rowid desc limit ? offset ?`,
    [...params, count, tied],
  );
  const ids = games.map(({ id }) => id);
  const [pots, nights] = await Promise.all([readPots(db, ids), readNightsOf(db, games)]);
  const began = new Map(
    nights.flatMap((night) => night.map(({ id }) => [id, night[0]?.startedAt])),
  );
  return games.map((game) => ({
    game,
    pot: pots.get(game.id),
    nightBegan: began.get(game.id) ?? game.startedAt,
  }));
}

/** Every matching game, the earliest first. */
export async function readHistoryIds(db: Db, filter: GameFilter): Promise<string[]> {
  const { sql, params } = matching(filter);
  const [row] = await selectRows<{ ids: string }>(
    db,
    `select json_group_array(id) as ids from (select id ${sql} order by startedAt, rowid)`,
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
  return (game: Game) => byGame.get(game.id) ?? [];
}

/** Those of these games that still exist, in the order given. */
export async function readPlayed(db: Db, gameIds: readonly string[]): Promise<PlayedGame[]> {
  const [games, settlementsOf] = await Promise.all([
    findByIds(db, 'games', gameIds),
    ofGames(db, 'settlements', gameIds),
  ]);
  return games
    .sort((a, b) => gameIds.indexOf(a.id) - gameIds.indexOf(b.id))
    .map((game) => ({ game, settlement: settlementsOf(game)[0] }));
}

export async function readPlayedLogs(
  db: Db,
  gameIds: readonly string[],
): Promise<(PlayedGame & GameLog)[]> {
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
  const game = await findRecord(db, 'games', gameId);
  const [night = []] = game ? await readNightsOf(db, [game]) : [];
  return readPlayed(
    db,
    night.map(({ id }) => id),
  );
}
