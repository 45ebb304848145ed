import type { GameLog } from '../game/log';
import { replay } from '../game/replay';
import { dropsLeft } from '../game/rules';
import { seatsIn, type Seat } from '../game/table';
import { fractionOf, paise, sumPaise, ZERO, type Paise } from '../money/paise';
import type { Rules } from '../records/rules';
import { accept, refuse, type Result } from '../result';
import { afterWelfare, payOut, type Outcome } from './payout';

/** How a pool's prize is paid. A `winnerId` of null takes the one lowest total. */
export type Split =
  | { method: 'winner'; winnerId: string | null }
  | { method: 'equal' | 'drops' }
  | { method: 'manual'; amounts: Record<string, Paise> };

export const investedInPool = (rules: Rules, seat: Seat): Paise =>
  paise(rules.buyIn * (1 + seat.reentries));

export const poolPot = (log: GameLog): Paise =>
  sumPaise(replay(log).table.seats.map((seat) => investedInPool(log.game.rules, seat)));

/** The pot less welfare. */
export const poolPrize = (log: GameLog): Paise =>
  afterWelfare(log.game.rules, poolPot(log), poolPot(log));

const stillIn = (log: GameLog) => seatsIn(replay(log).table);

/** The player still in with the lowest total. Null on a tie, which must be chosen. */
export function poolLeader(log: GameLog): string | null {
  const lowest = Math.min(...stillIn(log).map((seat) => seat.total));
  const [leader, tied] = stillIn(log).filter((seat) => seat.total === lowest);
  return leader && !tied ? leader.playerId : null;
}

/** The working of a split by drops: a buy-in for each drop beyond the fewest, then the rest. */
export function dropsWorking(log: GameLog) {
  const { rules } = log.game;
  const fewest = Math.min(...stillIn(log).map((seat) => dropsLeft(rules, seat.total)));
  const players = stillIn(log).map(({ playerId, total }) => {
    const drops = dropsLeft(rules, total);
    const extraDrops = drops - fewest;
    return { playerId, drops, extraDrops, forDrops: paise(extraDrops * rules.buyIn) };
  });
  const rest = paise(poolPrize(log) - sumPaise(players.map((player) => player.forDrops)));
  return { players, rest, isOffered: rest >= rules.buyIn };
}

type Payouts = Map<string, Paise>;

function manualPayouts(log: GameLog, amounts: Record<string, Paise>): Result<Payouts> {
  const payouts = new Map(
    stillIn(log).map(({ playerId }) => [playerId, amounts[playerId] ?? ZERO]),
  );
  if ([...payouts.values()].some((amount) => amount < 0)) return refuse({ code: 'numberNegative' });
  // A backup can claim any amounts, so their sum may be more than money can hold.
  const shared = [...payouts.values()].reduce<number>((sum, amount) => sum + amount, 0);
  const left = paise(poolPrize(log) - Math.min(shared, Number.MAX_SAFE_INTEGER));
  return left === 0 ? accept(payouts) : refuse({ code: 'splitDoesNotAddUp', left });
}

function payoutsOf(log: GameLog, split: Split): Result<Payouts> {
  const playerIds = stillIn(log).map((seat) => seat.playerId);
  const equalShare = (amount: Paise) => fractionOf(amount, 1, playerIds.length);
  switch (split.method) {
    case 'winner': {
      const winnerId = split.winnerId ?? poolLeader(log);
      if (!winnerId || !playerIds.includes(winnerId)) return refuse({ code: 'winnerNotChosen' });
      return accept(new Map([[winnerId, poolPrize(log)]]));
    }
    case 'equal':
      return accept(new Map(playerIds.map((id) => [id, equalShare(poolPrize(log))])));
    case 'drops': {
      const { players, rest } = dropsWorking(log);
      const share = equalShare(rest);
      return accept(new Map(players.map((p) => [p.playerId, paise(p.forDrops + share)])));
    }
    case 'manual':
      return manualPayouts(log, split.amounts);
  }
}

export function settlePool(log: GameLog, split: Split): Result<Outcome> {
  const payouts = payoutsOf(log, split);
  if (!payouts.ok) return payouts;
  const { rules } = log.game;
  const shares = replay(log).table.seats.map((seat) => ({
    seat,
    invested: investedInPool(rules, seat),
    payout: payouts.value.get(seat.playerId) ?? null,
  }));
  return accept(payOut(rules, split.method, shares));
}
