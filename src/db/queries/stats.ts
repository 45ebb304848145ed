import { sumPaise, ZERO, type Paise } from '../../domain/money/paise';
import type { DayRange } from '../../domain/periods';
import type { GameType } from '../../domain/records/rules';
import type { Played, Rivalry, Standing } from '../../domain/stats/playerStats';
import { byNet, type PlayedGame, type Summary } from '../../domain/stats/totals';
import type { SqlValue } from '../connection';
import type { Db } from '../database';
import { selectRows } from '../read';

export interface StatsFilter extends DayRange {
  type: GameType | null;
  groupId: string | null;
}

const MEMBERS = '(select value from json_each((select playerIds from "groups" where id = ?)))';

/** A group has its members' results in the games started from it, and in those where only they sat. */
const MATCHES = `r.day between ? and ? and (? is null or r.type = ?)
  and (? is null or r.playerId in ${MEMBERS} and r.gameId in (select id from games where groupId = ?
    or not exists (select 1 from json_each(games.playerIds) where value not in ${MEMBERS})))`;

const paramsOf = ({ from, to, type, groupId }: StatsFilter) => [
  ...[from, to, type, type],
  ...[groupId, groupId, groupId, groupId],
];

/** Adds up each player's results among those that meet a condition. */
const readStandings = (db: Db, condition: string, params: readonly SqlValue[]) =>
  selectRows<Standing>(
    db,
    `select playerId, count(*) as games, sum(won) as wins, sum(net) as net,
       sum(roundsPlayed) as rounds, sum(pointsScored) as points, sum(drops) as drops
     from results r where ${condition} group by playerId`,
    params,
  );

export const readLeaderboard = (db: Db, filter: StatsFilter) =>
  readStandings(db, MATCHES, paramsOf(filter));

/** A player's figures over every settled game. */
export async function readWinnings(db: Db, playerId: string): Promise<Standing> {
  const [standing] = await readStandings(db, 'playerId = ?', [playerId]);
  return standing ?? { playerId, games: 0, wins: 0, net: ZERO, rounds: 0, points: 0, drops: 0 };
}

/** Players who are level stay in the order in which they first sat down. */
export async function readSummary(db: Db, games: PlayedGame[]): Promise<Summary> {
  const settlements = games.flatMap(({ settlement }) => settlement ?? []);
  const gameIds = JSON.stringify(settlements.map(({ gameId }) => gameId));
  const tallies = await readStandings(db, 'gameId in (select value from json_each(?))', [gameIds]);
  const seated = settlements.flatMap(({ lines }) => lines.map(({ playerId }) => playerId));
  tallies.sort((a, b) => byNet(a, b) || seated.indexOf(a.playerId) - seated.indexOf(b.playerId));
  return { games, tallies, welfare: sumPaise(settlements.map((one) => one.welfareAmount)) };
}

type PlayedRow = [Played['day'], 0 | 1, Paise, number, Paise, Paise];

/** In the order of play. They come as one value, which crosses from SQLite's thread far sooner than rows. */
export async function readPlayerGames(
  db: Db,
  filter: StatsFilter,
  playerId: string,
): Promise<Played[]> {
  const [row] = await selectRows<{ games: string }>(
    db,
    `select json_group_array(json_array(day, won, net, reentries, reentryCost, payout)) as games
     from (select * from results r where playerId = ? and ${MATCHES} order by day, gameSeq)`,
    [playerId, ...paramsOf(filter)],
  );
  return (JSON.parse(row?.games ?? '[]') as PlayedRow[]).map(
    ([day, won, net, reentries, reentryCost, payout]) => ({
      day,
      won: won === 1,
      net,
      reentries,
      reentryCost,
      payout,
    }),
  );
}

export const readRivals = (db: Db, filter: StatsFilter, playerId: string) =>
  selectRows<Rivalry>(
    db,
    `select other.playerId, count(*) as games, sum(r.rank < other.rank) as ahead, sum(r.rank > other.rank) as behind
     from results r cross join results other on other.gameId = r.gameId and other.playerId != r.playerId
     where r.playerId = ? and ${MATCHES} and (? is null or other.playerId in ${MEMBERS})
     group by other.playerId order by games desc`,
    [playerId, ...paramsOf(filter), filter.groupId, filter.groupId],
  );
