import { LIMITS } from '../limits';
import { ZERO, type Paise } from '../money/paise';
import type { Game } from '../records/game';
import type { GameType, Rules } from '../records/rules';
import type { RulesRefusal } from './refusal';
import { dropsLeft, type Seat } from './table';
import { variantOf } from './variants';

export const standardRules = (type: GameType): Rules => ({
  dropPenalty: 20,
  middleDropPenalty: 40,
  maxCount: 80,
  buyIn: ZERO,
  pointValue: 0,
  welfareMode: 'none',
  welfareValue: 0,
  limit: 0,
  reentryAllowed: false,
  maxReentries: 1,
  reentryScore: 'highest',
  reentryWindow: 'anyTime',
  pointsMethod: 'perRound',
  deals: 0,
  roundTo: 0,
  largeTable: false,
  ...variantOf(type).presets,
});

export function checkRules(type: GameType, rules: Rules): RulesRefusal | null {
  if (rules.dropPenalty <= 0) return { code: 'dropNotPositive' };
  if (rules.middleDropPenalty < rules.dropPenalty) return { code: 'middleBelowDrop' };
  if (rules.maxCount < rules.middleDropPenalty) return { code: 'maxCountBelowMiddle' };
  if (rules.welfareMode === 'percent' && rules.welfareValue > LIMITS.welfarePercent) {
    return { code: 'welfarePercentTooHigh' };
  }
  return variantOf(type).checkRules(rules);
}

export const sameRules = (rules: Rules, other: Rules | undefined): boolean =>
  Object.entries(rules).every(([rule, value]) => other?.[rule as keyof Rules] === value);

export const tableSize = (rules: Pick<Rules, 'largeTable'>): number =>
  rules.largeTable ? LIMITS.largeTable : LIMITS.table;

export const isFriendly = ({ type, rules }: Pick<Game, 'type' | 'rules'>): boolean =>
  rules[variantOf(type).stake] === 0;

/** What it costs to take a seat. Null where the stake is not a buy-in. */
export const buyInOf = ({ type, rules }: Game): Paise | null =>
  variantOf(type).stake === 'buyIn' ? rules.buyIn : null;

/** A player with no drop left must play. */
export const isAtRisk = ({ type, rules }: Game, seat: Seat): boolean =>
  variantOf(type).eliminates && seat.status === 'in' && dropsLeft(rules, seat.total) === 0;
