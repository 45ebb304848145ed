import * as v from 'valibot';

import { LIMITS } from '../limits';
import { failsWith } from './fieldFault';
import { UnsignedPaiseSchema, wholeNumber } from './fields';

export const GAME_TYPES = ['pool101', 'pool201', 'pool51', 'points', 'deals', 'single'] as const;
export const GameTypeSchema = v.picklist(GAME_TYPES);
export type GameType = v.InferOutput<typeof GameTypeSchema>;

export const PENALTIES = ['dropPenalty', 'middleDropPenalty', 'maxCount'] as const;
export const PenaltiesSchema = v.object(v.entriesFromList(PENALTIES, wholeNumber(1, LIMITS.score)));
export type Penalties = v.InferOutput<typeof PenaltiesSchema>;

/** The part of the rules that moves money and no score. */
export const StakeSchema = v.object({
  buyIn: v.pipe(
    UnsignedPaiseSchema,
    v.check((amount) => amount <= LIMITS.amount, failsWith({ code: 'buyInTooLarge' })),
  ),
  /** Ten-thousandths of a rupee. */
  pointValue: wholeNumber(0, LIMITS.pointValue),
  welfareMode: v.picklist(['none', 'percent', 'fixed']),
  /** Hundredths of a percent, or paise when the mode is fixed. */
  welfareValue: wholeNumber(0, LIMITS.amount),
});
export type Stake = v.InferOutput<typeof StakeSchema>;

export const POINTS_METHODS = ['perRound', 'lowestTotal', 'pairwise'] as const;

/** In paise. At 0, nets are left as they come. */
export const ROUNDING_UNITS = [0, 1_00, 5_00, 10_00] as const;

/** Everything chosen when a game starts. Fields that a game's type has no use for are ignored. */
export const RulesSchema = v.object({
  ...PenaltiesSchema.entries,
  ...StakeSchema.entries,
  limit: wholeNumber(0, LIMITS.poolLimit),
  reentryAllowed: v.boolean(),
  maxReentries: wholeNumber(0, LIMITS.reentries),
  reentryScore: v.picklist(['highest', 'highestPlusOne']),
  reentryWindow: v.picklist(['anyTime', 'beforeNextRound']),
  pointsMethod: v.picklist(POINTS_METHODS),
  deals: wholeNumber(0, LIMITS.deals),
  roundTo: v.picklist(ROUNDING_UNITS),
  largeTable: v.boolean(),
});
export type Rules = v.InferOutput<typeof RulesSchema>;
