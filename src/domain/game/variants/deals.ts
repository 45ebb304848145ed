import { refuse } from '../../result';
import { payPrize, purseOf, type Prize } from '../pay/prize';
import { seatsIn, withTotal, type Play } from '../table';
import type { Variant } from './variant';

function prize(play: Play): Prize {
  const stayed = seatsIn(play.table);
  const most = Math.max(...stayed.map((seat) => seat.total));
  const leaders = stayed.filter((seat) => seat.total === most);
  return {
    ...purseOf(play, leaders),
    splits: leaders.length > 1 ? ['equal', 'winner'] : ['winner'],
  };
}

/** Each pays a buy-in for a fixed number of deals, played for chips. Most chips takes the prize. */
export const deals: Variant = {
  stake: 'buyIn',
  houseRules: ['deals'],
  presets: { deals: 2 },
  checkRules: (rules) => (rules.deals < 1 ? { code: 'dealsNotPositive' } : null),

  totalsAre: 'chips',
  dealsToPlay: (rules) => rules.deals,
  openingTotal: (rules) => rules.maxCount * rules.deals,
  afterRound(_rules, seat, scores) {
    const score = scores[seat.playerId];
    if (score === undefined) return seat;
    const gain = score === 0 ? Object.values(scores).reduce((sum, lost) => sum + lost) : -score;
    return withTotal(seat, seat.total + gain);
  },
  eliminates: false,
  byTotal: (a, b) => b.total - a.total,
  liberties: () => ['leave'],
  entryScore: () => refuse({ code: 'seatsFixed' }),

  isOver: (rules, table) => table.roundsPlayed >= rules.deals || seatsIn(table).length < 2,
  checkNextRound: (rules, table) =>
    table.roundsPlayed < rules.deals ? null : { code: 'allDealsPlayed', deals: rules.deals },

  prize,
  runningOutcome: null,
  settle: (play, split) => payPrize(prize(play), split),
  standing: ({ payout }, { total }) => [payout, total],
  isWin: ({ payout }) => payout > 0,
  totalsExplainRank: true,
};
