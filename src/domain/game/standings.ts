import type { Paise } from '../money/paise';
import { runningOutcomeOf } from '../settlement/outcome';
import { friendlyMargins } from '../settlement/ranking';
import type { GameLog } from './log';
import { replay } from './replay';
import { isFriendly } from './rules';
import { stillInFirst, type Seat } from './table';
import { variantOf } from './variants';

export interface Standing extends Seat {
  /** Their place at the table, from 0. */
  seat: number;
  /** From 1. Tied players share a rank. */
  rank: number;
  /** What they have won so far, where each round moves money. */
  net?: Paise;
  /** The same in points, in a friendly. */
  margin?: number;
}

const byLatestExit = (a: Seat, b: Seat) => stillInFirst(a, b) || (b.exit ?? 0) - (a.exit ?? 0);

/** Everyone as they would finish if the game ended now, the best first. */
export function standingsOf(log: GameLog): Standing[] {
  const { byTotal, totalsExplainRank } = variantOf(log.game.type);
  const lines = isFriendly(log.game) ? undefined : runningOutcomeOf(log)?.lines;
  const margins = friendlyMargins(log);
  const gains = lines?.map(({ net, rounding }) => net - rounding) ?? margins;
  const players = replay(log).table.seats.map((player, seat) => ({
    ...player,
    seat,
    net: lines?.[seat]?.net,
    margin: margins[seat],
  }));
  const byRank = (a: (typeof players)[number], b: typeof a) =>
    totalsExplainRank ? byLatestExit(a, b) || byTotal(a, b) : gains[b.seat]! - gains[a.seat]!;
  return players
    .sort((a, b) => byRank(a, b) || byTotal(a, b))
    .map((player) => ({
      ...player,
      rank: 1 + players.findIndex((other) => byRank(other, player) === 0),
    }));
}
