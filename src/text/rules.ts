import { isPool, type GameType, type Rules } from '../domain/records/rules';
import { plural } from '../domain/words';

export const POINTS_METHODS = {
  perRound: {
    name: 'Each round’s winner collects',
    how: 'Every round, the losers pay its winner their score.',
  },
  lowestTotal: {
    name: 'Lowest total takes all',
    how: 'At the end, the others each pay their total.',
  },
} as const;

function reentryText(rules: Rules): string {
  if (!rules.reentryAllowed) return 'no re-entry';
  const at = rules.reentryScore === 'highestPlusOne' ? ' at highest + 1' : '';
  const when = rules.reentryWindow === 'beforeNextRound' ? ', before the next round' : '';
  return `${plural(rules.maxReentries, 're-entry', 're-entries')}${at}${when}`;
}

/** The house rules in one line. */
export const describeRules = (type: GameType, rules: Rules): string =>
  [
    isPool(type) && `Out at ${rules.limit}`,
    `Drop ${rules.dropPenalty}, middle ${rules.middleDropPenalty}, full ${rules.maxCount}`,
    isPool(type) && reentryText(rules),
    rules.largeTable && 'large table',
  ]
    .filter(Boolean)
    .join(' · ');
