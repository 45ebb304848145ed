import { costOfPoints, paise, sumPaise, ZERO, type Paise } from '../../money/paise';
import type { Play } from '../table';
import { payOut, shareOfPrize, type Outcome } from './payout';

/** Each round's losers pay that round's winner. */
function payPerRound({ rules, rounds, table }: Play): Outcome {
  const paid = new Map<string, Paise>();
  const won = new Map<string, Paise>();
  const add = (totals: Map<string, Paise>, playerId: string, amount: Paise) =>
    totals.set(playerId, paise((totals.get(playerId) ?? 0) + amount));

  for (const round of rounds) {
    const scores = Object.entries(round.scores);
    const takings = sumPaise(scores.map(([, score]) => costOfPoints(score, rules.pointValue)));
    for (const [playerId, score] of scores) {
      if (score === 0) add(won, playerId, takings);
      else add(paid, playerId, costOfPoints(score, rules.pointValue));
    }
  }
  const pot = sumPaise([...paid.values()]);
  const shares = table.seats.map((seat) => {
    const winnings = won.get(seat.playerId);
    return {
      seat,
      invested: paid.get(seat.playerId) ?? ZERO,
      payout: winnings === undefined ? null : shareOfPrize(rules, pot, winnings, pot),
    };
  });
  return payOut(rules, 'perRound', shares);
}

/** The others each pay their total, and those tied on the lowest share it. */
function payLowestTotal({ rules, table: { seats } }: Play): Outcome {
  const lowest = Math.min(...seats.map((seat) => seat.total));
  const losers = seats.filter((seat) => seat.total > lowest);
  const pot = sumPaise(losers.map((seat) => costOfPoints(seat.total, rules.pointValue)));
  const share = shareOfPrize(rules, pot, 1, seats.length - losers.length);
  const shares = seats.map((seat) =>
    seat.total > lowest
      ? { seat, invested: costOfPoints(seat.total, rules.pointValue), payout: null }
      : { seat, invested: ZERO, payout: share },
  );
  return payOut(rules, 'lowestTotal', shares);
}

/** In each round, every two players settle the difference between their scores. */
function payPairwise({ rules, rounds, table }: Play): Outcome {
  const gains = new Map<string, number>();
  for (const round of rounds) {
    const scores = Object.entries(round.scores);
    const sum = scores.reduce((total, [, score]) => total + score, 0);
    for (const [playerId, score] of scores) {
      gains.set(playerId, (gains.get(playerId) ?? 0) + sum - scores.length * score);
    }
  }
  const costOf = (gain: number) => costOfPoints(Math.max(0, -gain), rules.pointValue);
  const pot = sumPaise([...gains.values()].map(costOf));
  const gained = [...gains.values()].reduce((total, gain) => total + Math.max(0, gain), 0);
  const shares = table.seats.map((seat) => {
    const gain = gains.get(seat.playerId) ?? 0;
    const payout = gain > 0 ? shareOfPrize(rules, pot, gain, gained) : null;
    return { seat, invested: costOf(gain), payout };
  });
  return payOut(rules, 'pairwise', shares);
}

const METHODS = { perRound: payPerRound, lowestTotal: payLowestTotal, pairwise: payPairwise };

export const payByPoints = (play: Play): Outcome => METHODS[play.rules.pointsMethod](play);
