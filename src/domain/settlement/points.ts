import type { GameLog } from '../game/log';
import { replay } from '../game/replay';
import { costOfPoints, fractionOf, paise, sumPaise, ZERO, type Paise } from '../money/paise';
import { afterWelfare, payOut, type Outcome } from './payout';

/** Each round's losers pay that round's winner. */
function settlePerRound(log: GameLog): Outcome {
  const { rules } = log.game;
  const paid = new Map<string, Paise>();
  const won = new Map<string, Paise>();
  const add = (totals: Map<string, Paise>, playerId: string, amount: Paise) =>
    totals.set(playerId, paise((totals.get(playerId) ?? 0) + amount));

  for (const round of log.rounds) {
    const scores = Object.entries(round.scores);
    const takings = sumPaise(scores.map(([, score]) => costOfPoints(score, rules.pointValue)));
    for (const [playerId, score] of scores) {
      if (score === 0) add(won, playerId, takings);
      else add(paid, playerId, costOfPoints(score, rules.pointValue));
    }
  }
  const pot = sumPaise([...paid.values()]);
  const shares = replay(log).table.seats.map((seat) => {
    const winnings = won.get(seat.playerId);
    return {
      seat,
      invested: paid.get(seat.playerId) ?? ZERO,
      payout: winnings === undefined ? null : afterWelfare(rules, pot, winnings),
    };
  });
  return payOut(rules, 'perRound', shares);
}

/** The others each pay their total, and those tied on the lowest share it. */
function settleLowestTotal(log: GameLog): Outcome {
  const { rules } = log.game;
  const { seats } = replay(log).table;
  const lowest = Math.min(...seats.map((seat) => seat.total));
  const losers = seats.filter((seat) => seat.total > lowest);
  const pot = sumPaise(losers.map((seat) => costOfPoints(seat.total, rules.pointValue)));
  const share = fractionOf(afterWelfare(rules, pot, pot), 1, seats.length - losers.length);
  const shares = seats.map((seat) =>
    seat.total > lowest
      ? { seat, invested: costOfPoints(seat.total, rules.pointValue), payout: null }
      : { seat, invested: ZERO, payout: share },
  );
  return payOut(rules, 'lowestTotal', shares);
}

/** What a Points or Single game would pay if it ended now. */
export const settlePoints = (log: GameLog): Outcome =>
  log.game.rules.pointsMethod === 'perRound' ? settlePerRound(log) : settleLowestTotal(log);
