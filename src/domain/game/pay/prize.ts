import { fractionOf, paise, sumPaise, ZERO, type Paise } from '../../money/paise';
import type { Rules } from '../../records/rules';
import { accept, refuse, type Result } from '../../result';
import { dropsLeft, type Play, type Seat } from '../table';
import { payOut, shareOfPrize, type Outcome } from './payout';

/** How a prize is paid. A `winnerId` of null takes the leader. */
export type Split =
  | { method: 'winner'; winnerId: string | null }
  | { method: 'equal' | 'drops' }
  | { method: 'manual'; amounts: Record<string, Paise> };

/** The buy-ins of a table, and those who have a claim on them. */
interface Purse {
  rules: Rules;
  seats: readonly Seat[];
  contenders: readonly Seat[];
  pot: Paise;
  /** The pot less welfare. */
  amount: Paise;
}

export interface Prize extends Purse {
  /** The ways in which it can be paid. */
  splits: Split['method'][];
  /** Set where the game has a split by drops, but it would leave less than a buy-in to share. */
  isTooSmallForDrops?: boolean;
}

export const investedBy = (rules: Rules, seat: Seat): Paise =>
  paise(rules.buyIn * (1 + seat.reentries));

export function purseOf({ rules, table: { seats } }: Play, contenders: readonly Seat[]): Purse {
  const pot = sumPaise(seats.map((seat) => investedBy(rules, seat)));
  return { rules, seats, contenders, pot, amount: shareOfPrize(rules, pot) };
}

/** The contender with the lowest total. Null on a tie, which must be chosen. */
export function leaderOf({ contenders }: Purse): string | null {
  const lowest = Math.min(...contenders.map((seat) => seat.total));
  const [leader, tied] = contenders.filter((seat) => seat.total === lowest);
  return leader && !tied ? leader.playerId : null;
}

/** The working of a split by drops: a buy-in for each drop beyond the fewest, then the rest. */
export function dropsWorking({ rules, contenders, amount }: Purse) {
  const fewest = Math.min(...contenders.map((seat) => dropsLeft(rules, seat.total)));
  const players = contenders.map(({ playerId, total }) => {
    const drops = dropsLeft(rules, total);
    const extraDrops = drops - fewest;
    return { playerId, drops, extraDrops, forDrops: paise(extraDrops * rules.buyIn) };
  });
  return { players, rest: paise(amount - sumPaise(players.map((player) => player.forDrops))) };
}

type Payouts = Map<string, Paise>;

function manualPayouts(prize: Prize, amounts: Record<string, Paise>): Result<Payouts> {
  const payouts = new Map(
    prize.contenders.map(({ playerId }) => [playerId, amounts[playerId] ?? ZERO]),
  );
  if ([...payouts.values()].some((amount) => amount < 0)) return refuse({ code: 'numberNegative' });
  // A backup can claim any amounts, so their sum may be more than money can hold.
  const shared = [...payouts.values()].reduce<number>((sum, amount) => sum + amount, 0);
  const left = paise(prize.amount - Math.min(shared, Number.MAX_SAFE_INTEGER));
  return left === 0 ? accept(payouts) : refuse({ code: 'splitDoesNotAddUp', left });
}

function payoutsOf(prize: Prize, split: Split): Result<Payouts> {
  const playerIds = prize.contenders.map((seat) => seat.playerId);
  const equalShare = (amount: Paise) => fractionOf(amount, 1, playerIds.length);
  switch (split.method) {
    case 'winner': {
      const winnerId = split.winnerId ?? leaderOf(prize);
      if (!winnerId || !playerIds.includes(winnerId)) return refuse({ code: 'winnerNotChosen' });
      return accept(new Map([[winnerId, prize.amount]]));
    }
    case 'equal':
      return accept(new Map(playerIds.map((id) => [id, equalShare(prize.amount)])));
    case 'drops': {
      const { players, rest } = dropsWorking(prize);
      const share = equalShare(rest);
      return accept(new Map(players.map((p) => [p.playerId, paise(p.forDrops + share)])));
    }
    case 'manual':
      return manualPayouts(prize, split.amounts);
  }
}

export function payPrize(prize: Prize, split: Split): Result<Outcome> {
  if (!prize.splits.includes(split.method)) return refuse({ code: 'splitNotOffered' });
  const payouts = payoutsOf(prize, split);
  if (!payouts.ok) return payouts;
  const shares = prize.seats.map((seat) => ({
    seat,
    invested: investedBy(prize.rules, seat),
    payout: payouts.value.get(seat.playerId) ?? null,
  }));
  return accept(payOut(prize.rules, split.method, shares));
}
