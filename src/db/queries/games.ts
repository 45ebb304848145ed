import { alterationsOfGame, alterationsOfPlay } from '../../domain/correction/alterations';
import type { Day } from '../../domain/days';
import type { GameLog } from '../../domain/game/log';
import type { Paise } from '../../domain/money/paise';
import type { AnyGame, Game } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';
import type { SqlValue } from '../connection';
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
  if (game?.kind !== 'scored') return undefined;
  const log = { game, rounds, seatEvents };
  db.games.add({ log, draft });
  return log;
}

/** A result has none. Callers share the log that it returns, so they must not change it. */
export async function readGameLog(db: Db, gameId: string): Promise<GameLog | undefined> {
  db.onRead?.(LOG_COLLECTIONS);
  const cached = () => db.games.get(gameId)?.log;
  return cached() ?? db.snapshot(async () => cached() ?? loadGameLog(db, gameId));
}

/** For SQL that can find no result. */
const selectScored = (db: Db, sql: string, params: SqlValue[]) =>
  selectRecords(db, 'games', sql, params) as Promise<Game[]>;

/** Whether this is a correction's copy that differs in nothing from its game, and has no draft. */
export async function isUntouchedCopy(db: Db, copyId: string): Promise<boolean> {
  const copy = await readGameLog(db, copyId);
  const settled = copy?.game.correctsId && (await readGameLog(db, copy.game.correctsId));
  if (!settled || (await findRecord(db, 'drafts', copyId))) return false;
  const alterations = [
    ...alterationsOfGame({ ...settled.game, voided: false }, copy.game),
    ...alterationsOfPlay(settled, copy),
  ];
  return alterations.length === 0;
}

async function readUntouchedCopyIds(db: Db): Promise<string[]> {
  const sql = 'select id from games where correctsId is not null';
  const ids = (await selectRows<{ id: string }>(db, sql)).map(({ id }) => id);
  const areUntouched = await Promise.all(ids.map((id) => isUntouchedCopy(db, id)));
  return ids.filter((_, place) => areUntouched[place]);
}

const UNFINISHED = `games where state in ('active', 'ended')
  and id not in (select value from json_each(?))`;

/** There is seldom an untouched copy, so the read does not wait to hear of one. */
async function lessUntouchedCopies<T>(db: Db, read: (idsJson: string) => Promise<T>): Promise<T> {
  const [ofAll, ids] = await Promise.all([read('[]'), readUntouchedCopyIds(db)]);
  return ids.length === 0 ? ofAll : read(JSON.stringify(ids));
}

/** Corrections too, once they change anything. The one played last comes first. */
export function readUnfinishedGames(db: Db, limit = -1, offset = 0): Promise<Game[]> {
  const sql = `select * from ${UNFINISHED} order by updatedAt desc limit ? offset ?`;
  return lessUntouchedCopies(db, (ids) => selectScored(db, sql, [ids, limit, offset]));
}

export const countUnfinishedGames = (db: Db): Promise<number> =>
  lessUntouchedCopies(db, (ids) => selectNumber(db, `select count(*) from ${UNFINISHED}`, [ids]));

export const readRecentGames = (db: Db, limit: number): Promise<AnyGame[]> =>
  selectRecords(
    db,
    'games',
    `select * from games where state in ('settled', 'abandoned') order by day desc, seq desc limit ?`,
    [limit],
  );

/** The last one started. A game entered after its day is offered only where there is no other. */
export async function readLastGame(db: Db, type: GameType): Promise<Game | undefined> {
  const sql = `select * from games where type = ? and kind = 'scored' and correctsId is null
    order by backdated, seq desc limit 1`;
  return (await selectScored(db, sql, [type]))[0];
}

export async function readLastSettledOn(db: Db, day: Day): Promise<AnyGame | undefined> {
  const sql = `select * from games where day = ? and state = 'settled' order by seq desc limit 1`;
  return (await selectRecords(db, 'games', sql, [day]))[0];
}

/** The copy on which this settled game is being corrected. */
export const readCopyOf = async (db: Db, gameId: string): Promise<Game | undefined> =>
  (await selectScored(db, 'select * from games where correctsId = ?', [gameId]))[0];

export const nextGameSeq = async (db: Db): Promise<number> =>
  1 + (await selectNumber(db, 'select max(seq) from games'));

/** The pot of each of these games that is settled and not void. */
export async function readPots(db: Db, gameIds: readonly string[]): Promise<Map<string, Paise>> {
  const rows = await selectRows<{ gameId: string; pot: Paise }>(
    db,
    `select gameId, pot from settlements cross join games on games.id = gameId
     where gameId in (select value from json_each(?)) and not voided`,
    [JSON.stringify(gameIds)],
  );
  return new Map(rows.map(({ gameId, pot }) => [gameId, pot]));
}
