import * as v from 'valibot';

import { LanguageSchema, NoteSchema, TextSchema, UpiIdSchema } from './fields';
import { GameTypeSchema, RulesSchema, StakeSchema, type Rules } from './rules';

export const CurrencySchema = v.pipe(TextSchema, v.regex(/^[^\s\d+\-−=@,]{1,4}$/u));

/** Penalties and house rules. The stake is never a default: it follows the last game. */
const DefaultRulesSchema = v.omit(RulesSchema, v.keyof(StakeSchema).options);

export const withoutStake = ({ buyIn, pointValue, welfareMode, welfareValue, ...rules }: Rules) =>
  rules;

export const SettingsSchema = v.object({
  id: v.literal('settings'),
  currency: CurrencySchema,
  /** A type is missing until its defaults are set. */
  defaults: v.record(GameTypeSchema, DefaultRulesSchema),
  cashBoxUpiId: v.nullable(UpiIdSchema),
  cashBoxPayTo: v.nullable(NoteSchema),
  /** Of what is shared. Null is the app's. */
  language: v.nullable(LanguageSchema),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  currency: '₹',
  defaults: {},
  cashBoxUpiId: null,
  cashBoxPayTo: null,
  language: null,
};
