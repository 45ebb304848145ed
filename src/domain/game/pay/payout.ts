import { paise, RUPEE_A_POINT, sumPaise, WHOLE_PERCENT, ZERO, type Paise } from '../../money/paise';
import type { Settlement } from '../../records/game';
import type { Rules, Stake } from '../../records/rules';
import type { Play, Seat } from '../table';
import { roundingsOf } from './rounding';

/** A settlement's figures, before or after it is confirmed. */
export type Outcome = Omit<Settlement, 'id' | 'gameId' | 'settledAt'>;

export interface Share {
  seat: Seat;
  invested: Paise;
  /** Rounded down. Null for a player with no claim on the pot. */
  payout: Paise | null;
}

/** The same play for ₹1 and no welfare, which is how a game with nothing to win is ranked. */
export const forOneRupee = (play: Play): Play => ({
  ...play,
  rules: {
    ...play.rules,
    buyIn: paise(100),
    pointValue: RUPEE_A_POINT,
    welfareMode: 'none',
    roundTo: 0,
  },
});

const takesWelfare = (stake: Stake) => stake.welfareMode !== 'none' && stake.welfareValue > 0;

/** The share of the pot less welfare that is due to `part` of `whole`, rounded down once. */
export function shareOfPrize(stake: Stake, pot: Paise, part = 1, whole = 1): Paise {
  if (pot === 0) return ZERO;
  const { welfareMode, welfareValue } = stake;
  const afterFixed = welfareMode === 'fixed' ? Math.max(0, pot - welfareValue) : pot;
  const percentKept = WHOLE_PERCENT - (welfareMode === 'percent' ? welfareValue : 0);
  const scaled = BigInt(afterFixed) * BigInt(percentKept) * BigInt(part);
  return paise(Number(scaled / (BigInt(WHOLE_PERCENT) * BigInt(whole))));
}

/** On a tie, a unit goes to welfare, then to the lowest total, then to the first seat. */
function roundOff(outcome: Outcome, unit: number, shares: Share[]): Outcome {
  const inTurn = shares
    .map(({ seat }, place) => ({ total: seat.total, place }))
    .sort((a, b) => a.total - b.total || a.place - b.place)
    .map(({ place }) => outcome.lines[place]!);
  const [welfareRounding = ZERO, ...roundings] = roundingsOf(
    [outcome.welfareAmount, ...inTurn.map(({ net }) => net)],
    unit,
  );
  const lines = outcome.lines.map((line) => {
    const rounding = roundings[inTurn.indexOf(line)]!;
    return { ...line, rounding, net: paise(line.net + rounding) };
  });
  const welfareAmount = paise(outcome.welfareAmount + welfareRounding);
  return { ...outcome, welfareAmount, welfareRounding, lines };
}

/**
 * The one place that owns remainders. What the payouts leave of the pot is welfare or, in a game
 * without any, goes to the paid player with the lowest total, the first seat on a tie.
 */
export function payOut(rules: Rules, method: Outcome['method'], shares: Share[]): Outcome {
  const pot = sumPaise(shares.map((share) => share.invested));
  const left = paise(pot - sumPaise(shares.map((share) => share.payout ?? ZERO)));
  const paid = shares.filter((share) => share.payout !== null);
  const lowest = Math.min(...paid.map((share) => share.seat.total));
  const receiver = takesWelfare(rules) ? undefined : paid.find((s) => s.seat.total === lowest);

  const lines = shares.map((share) => {
    const { seat, invested } = share;
    const payout = paise((share.payout ?? 0) + (share === receiver ? left : 0));
    return {
      playerId: seat.playerId,
      invested,
      payout,
      rounding: ZERO,
      net: paise(payout - invested),
    };
  });
  const welfareAmount = receiver ? ZERO : left;
  const exact = { method, pot, welfareAmount, welfareRounding: ZERO, lines };
  return rules.roundTo === 0 ? exact : roundOff(exact, rules.roundTo, shares);
}
