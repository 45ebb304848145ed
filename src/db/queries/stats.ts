import type { GameType } from '../../domain/records/rules';
import type { Played, Rivalry, Standing } from '../../domain/stats/playerStats';
import type { Db } from '../database';
import { selectRows } from '../read';

export interface StatsFilter {
  type: GameType | null;
  groupId: string | null;
  from: number;
  to: number;
}

const MATCHES = `r.playedAt between ? and ? and (? is null or r.type = ?)
  and (? is null or r.gameId in (select id from games where groupId = ?))`;

const paramsOf = ({ from, to, type, groupId }: StatsFilter) => [
  from,
  to,
  type,
  type,
  groupId,
  groupId,
];

export const readLeaderboard = (db: Db, filter: StatsFilter) =>
  selectRows<Standing>(
    db,
    `select playerId, count(*) as games, sum(won) as wins, sum(net) as net,
       sum(roundsPlayed) as rounds, sum(pointsScored) as points, sum(drops) as drops
     from results r where ${MATCHES} group by playerId`,
    paramsOf(filter),
  );

export async function readPlayerStats(db: Db, filter: StatsFilter, playerId: string) {
  const params = [playerId, ...paramsOf(filter)];
  const [games, rivals] = await Promise.all([
    selectRows<Played>(
      db,
      `select playedAt, won, net, reentries, reentryCost, payout from results r
       where playerId = ? and ${MATCHES} order by playedAt`,
      params,
    ),
    selectRows<Rivalry>(
      db,
      `select other.playerId, count(*) as games, sum(r.rank < other.rank) as ahead, sum(r.rank > other.rank) as behind
       from results r cross join results other on other.gameId = r.gameId and other.playerId != r.playerId
       where r.playerId = ? and ${MATCHES} group by other.playerId order by games desc`,
      params,
    ),
  ]);
  return { playerId, games: games.map((game) => ({ ...game, won: Boolean(game.won) })), rivals };
}
