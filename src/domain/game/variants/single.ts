import { points } from './points';
import type { Variant } from './variant';

/** One round of Points. */
export const single: Variant = {
  ...points,
  houseRules: [],
  liberties: () => [],
  isOver: (_rules, table) => table.roundsPlayed > 0,
  checkNextRound: (_rules, table) => (table.roundsPlayed > 0 ? { code: 'singleHasRound' } : null),
  totalsExplainRank: true,
};
