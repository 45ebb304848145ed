import { LIMITS } from '../limits';
import { ZERO } from '../money/paise';
import type { Game } from '../records/game';
import { isPool, type GameType, type Penalties, type Rules } from '../records/rules';
import type { RulesRefusal } from '../refusal';

const PRESET_LIMITS: Record<GameType, number> = {
  pool101: 101,
  pool201: 201,
  pool51: 51,
  points: 0,
  single: 0,
};

export const standardRules = (type: GameType, penalties: Penalties): Rules => ({
  ...penalties,
  buyIn: ZERO,
  pointValue: 0,
  welfareMode: 'none',
  welfareValue: 0,
  limit: PRESET_LIMITS[type],
  reentryAllowed: isPool(type),
  maxReentries: 1,
  reentryScore: 'highest',
  reentryWindow: 'anyTime',
  pointsMethod: 'perRound',
  largeTable: false,
});

export function checkRules(type: GameType, rules: Rules): RulesRefusal | null {
  if (rules.dropPenalty <= 0) return { code: 'dropNotPositive' };
  if (rules.middleDropPenalty < rules.dropPenalty) return { code: 'middleBelowDrop' };
  if (rules.maxCount < rules.middleDropPenalty) return { code: 'maxCountBelowMiddle' };
  if (rules.welfareMode === 'percent' && rules.welfareValue > LIMITS.welfarePercent) {
    return { code: 'welfarePercentTooHigh' };
  }
  if (!isPool(type)) return null;
  if (rules.limit <= rules.dropPenalty) return { code: 'limitNotAboveDrop' };
  if (rules.reentryAllowed && rules.maxReentries < 1) return { code: 'maxReentriesNotPositive' };
  return null;
}

export const tableSize = (rules: Pick<Rules, 'largeTable'>): number =>
  rules.largeTable ? LIMITS.largeTable : LIMITS.table;

export const isFriendly = ({ type, rules }: Pick<Game, 'type' | 'rules'>): boolean =>
  (isPool(type) ? rules.buyIn : rules.pointValue) === 0;

/** Totals can only be compared when everyone has played every round. */
export const allowsSittingOut = ({ type, rules }: Pick<Game, 'type' | 'rules'>): boolean =>
  type === 'points' && rules.pointsMethod === 'perRound';

export const dropsLeft = (rules: Rules, total: number): number =>
  Math.max(0, Math.floor((rules.limit - 1 - total) / rules.dropPenalty));
