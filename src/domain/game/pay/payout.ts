import {
  fractionOf,
  paise,
  RUPEE_A_POINT,
  sumPaise,
  WHOLE_PERCENT,
  ZERO,
  type Paise,
} from '../../money/paise';
import type { Settlement } from '../../records/game';
import type { Stake } from '../../records/rules';
import type { Play, Seat } from '../table';

/** A settlement's figures, before or after it is confirmed. */
export type Outcome = Pick<Settlement, 'method' | 'pot' | 'welfareAmount' | 'lines'>;

export interface Share {
  seat: Seat;
  invested: Paise;
  /** Rounded down. Null for a player with no claim on the pot. */
  payout: Paise | null;
}

/** The same play for ₹1 and no welfare, which is how a game with nothing to win is ranked. */
export const forOneRupee = (play: Play): Play => ({
  ...play,
  rules: { ...play.rules, buyIn: paise(100), pointValue: RUPEE_A_POINT, welfareMode: 'none' },
});

const takesWelfare = (stake: Stake) => stake.welfareMode !== 'none' && stake.welfareValue > 0;

/** What is left of `winnings` once it has borne its part of the pot's welfare, rounded down. */
export function afterWelfare(stake: Stake, pot: Paise, winnings: Paise): Paise {
  if (!takesWelfare(stake) || pot === 0) return winnings;
  return stake.welfareMode === 'percent'
    ? fractionOf(winnings, WHOLE_PERCENT - stake.welfareValue, WHOLE_PERCENT)
    : fractionOf(winnings, Math.max(0, pot - stake.welfareValue), pot);
}

/**
 * The one place that owns remainders. What the payouts leave of the pot is welfare or, in a game
 * without any, goes to the paid player with the lowest total, the first seat on a tie.
 */
export function payOut(stake: Stake, method: Outcome['method'], shares: Share[]): Outcome {
  const pot = sumPaise(shares.map((share) => share.invested));
  const left = paise(pot - sumPaise(shares.map((share) => share.payout ?? ZERO)));
  const paid = shares.filter((share) => share.payout !== null);
  const lowest = Math.min(...paid.map((share) => share.seat.total));
  const receiver = takesWelfare(stake) ? undefined : paid.find((s) => s.seat.total === lowest);

  const lines = shares.map((share) => {
    const { seat, invested } = share;
    const payout = paise((share.payout ?? 0) + (share === receiver ? left : 0));
    return { playerId: seat.playerId, invested, payout, net: paise(payout - invested) };
  });
  return { method, pot, welfareAmount: receiver ? ZERO : left, lines };
}
