import type { Rules } from '../../records/rules';
import { accept, refuse } from '../../result';
import { forOneRupee } from '../pay/payout';
import { dropsWorking, payPrize, purseOf, type Prize } from '../pay/prize';
import { lowestFirst, seatsIn, withTotal, type Play } from '../table';
import type { Variant } from './variant';

function prize(play: Play): Prize {
  const contenders = seatsIn(play.table);
  const purse = purseOf(play, contenders);
  if (contenders.length < 2) return { ...purse, splits: ['winner'] };

  const staked = play.rules.buyIn === 0 ? purseOf(forOneRupee(play), contenders) : purse;
  const isTooSmallForDrops = dropsWorking(staked).rest < staked.rules.buyIn;
  const splits: Prize['splits'] = ['winner', 'equal'];
  if (!isTooSmallForDrops) splits.push('drops');
  if (purse.amount > 0) splits.push('manual');
  return { ...purse, splits, isTooSmallForDrops };
}

/** Each pays a buy-in, and goes out on reaching the limit. Whoever is left takes the prize. */
export const pool = (presets: Partial<Rules>): Variant => ({
  stake: 'buyIn',
  houseRules: ['limit', 'reentryAllowed', 'reentryScore'],
  presets: { ...presets, reentryAllowed: true },
  checkRules(rules) {
    if (rules.limit <= rules.dropPenalty) return { code: 'limitNotAboveDrop' };
    if (rules.reentryAllowed && rules.maxReentries < 1) return { code: 'maxReentriesNotPositive' };
    return null;
  },

  totalsAre: 'points',
  dealsToPlay: () => null,
  openingTotal: () => 0,
  afterRound(rules, seat, scores, round) {
    const score = scores[seat.playerId];
    if (!score) return seat;
    const total = seat.total + score;
    return total < rules.limit
      ? withTotal(seat, total)
      : { ...seat, total, status: 'out', exit: round };
  },
  eliminates: true,
  byTotal: lowestFirst,
  liberties: (rules) => (rules.reentryAllowed ? ['join', 'leave', 'reentry'] : ['join', 'leave']),
  entryScore(rules, table) {
    const totals = seatsIn(table).map((seat) => seat.total);
    if (totals.length < 2) return refuse({ code: 'tooFewIn' });
    const score =
      table.entryScore ?? Math.max(...totals) + (rules.reentryScore === 'highestPlusOne' ? 1 : 0);
    const highestAllowed = rules.limit - rules.dropPenalty - 1;
    return score > highestAllowed
      ? refuse({ code: 'entryScoreTooHigh', score, highestAllowed })
      : accept(score);
  },

  isOver: (_rules, table) => seatsIn(table).length < 2,
  checkNextRound: () => null,

  prize,
  runningOutcome: null,
  settle: (play, split) => payPrize(prize(play), split),
  standing: ({ payout }, { exit, total }) => [payout, exit ?? Infinity, -total],
  isWin: ({ payout }) => payout > 0,
  totalsExplainRank: true,
});
