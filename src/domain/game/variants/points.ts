import { accept } from '../../result';
import { payByPoints } from '../pay/byPoints';
import { lowestFirst, withTotal } from '../table';
import type { Variant } from './variant';

/** Every point has a price, and the game goes on until the table ends it. */
export const points: Variant = {
  stake: 'pointValue',
  houseRules: ['pointsMethod'],
  presets: {},
  checkRules: () => null,

  totalsAre: 'points',
  dealsToPlay: () => null,
  openingTotal: () => 0,
  afterRound(_rules, seat, scores) {
    const score = scores[seat.playerId];
    return score ? withTotal(seat, seat.total + score) : seat;
  },
  eliminates: false,
  byTotal: lowestFirst,
  // Totals can only be compared when everyone has played every round.
  liberties: (rules) =>
    rules.pointsMethod === 'lowestTotal' ? [] : ['join', 'leave', 'return', 'sitOut'],
  entryScore: () => accept(0),

  isOver: () => false,
  checkNextRound: () => null,

  prize: null,
  runningOutcome: payByPoints,
  settle: (play) => accept(payByPoints(play)),
  standing: ({ net, rounding }) => [net - rounding],
  isWin: (_line, rank) => rank === 1,
  totalsExplainRank: false,
};
