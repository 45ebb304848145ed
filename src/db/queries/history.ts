import type { GameLog } from '../../domain/game/log';
import { matchesSearch } from '../../domain/input/text';
import type { Paise } from '../../domain/money/paise';
import type { DayRange } from '../../domain/periods';
import type { AnyGame } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { PlayedGame } from '../../domain/stats/totals';
import type { Db } from '../database';
import { ANY_OF, findByIds, selectRecords, selectRows } from '../read';
import { readPots } from './games';
import { readPlayers } from './people';

export interface GameFilter extends DayRange {
  type: GameType | null;
  /** One who sat in each game. */
  playerId?: string;
  /** Part of a game's name, or of the name of anyone who sat in it. */
  search?: string;
}

const SEATS_ANY_OF = `exists (select 1 from json_each(games.playerIds) where value ${ANY_OF})`;

/** The players and the games' names that a search finds. SQLite knows no accents, so it cannot. */
async function readFound(db: Db, search: string): Promise<string[]> {
  const [players, games] = await Promise.all([
    readPlayers(db),
    selectRows<{ name: string }>(db, 'select distinct name from games where name is not null', []),
  ]);
  const isFound = ({ name }: { name: string }) => matchesSearch(name, search);
  return [
    JSON.stringify(players.filter(isFound).map(({ id }) => id)),
    JSON.stringify(games.filter(isFound).map(({ name }) => name)),
  ];
}

/** The games that History shows. A condition is written only when it is set, so that its index serves. */
async function matching(db: Db, { type, playerId, search, from, to }: GameFilter) {
  const conditions: [sql: string, ...params: string[]][] = [['day between ? and ?', from, to]];
  if (type) conditions.push(['type = ?', type]);
  if (playerId) conditions.push([SEATS_ANY_OF, JSON.stringify([playerId])]);
  if (search)
    conditions.push([`(${SEATS_ANY_OF} or name ${ANY_OF})`, ...(await readFound(db, search))]);
  return {
    sql: `from games where state in ('settled', 'abandoned') and ${conditions.map(([sql]) => sql).join(' and ')}`,
    params: conditions.flatMap(([, ...params]) => params),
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
  const to = shown.at(-1)?.game.day ?? filter.to;
  const tied = shown.filter(({ game }) => game.day === to).length;
  const { sql, params } = await matching(db, { ...filter, to });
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
  const { sql, params } = await matching(db, filter);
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
