import * as v from 'valibot';

import { TextSchema, UpiIdSchema } from './fields';
import { GAME_TYPES, GameTypeSchema, PenaltiesSchema } from './rules';

export const CurrencySchema = v.pipe(TextSchema, v.regex(/^[^\s\d+\-−=@,]{1,4}$/u));

export const SettingsSchema = v.object({
  id: v.literal('settings'),
  theme: v.picklist(['system', 'light', 'dark']),
  currency: CurrencySchema,
  penalties: v.object(v.entriesFromList(GAME_TYPES, PenaltiesSchema)),
  /** Types whose penalties were changed after their last game began, and so override it. */
  changedPenalties: v.array(GameTypeSchema),
  cashBoxUpiId: v.nullable(UpiIdSchema),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  theme: 'system',
  currency: '₹',
  penalties: {
    pool101: { dropPenalty: 20, middleDropPenalty: 40, maxCount: 80 },
    pool201: { dropPenalty: 25, middleDropPenalty: 50, maxCount: 80 },
    pool51: { dropPenalty: 10, middleDropPenalty: 20, maxCount: 80 },
    points: { dropPenalty: 20, middleDropPenalty: 40, maxCount: 80 },
    deals: { dropPenalty: 20, middleDropPenalty: 40, maxCount: 80 },
    single: { dropPenalty: 20, middleDropPenalty: 40, maxCount: 80 },
  },
  changedPenalties: [],
  cashBoxUpiId: null,
};
