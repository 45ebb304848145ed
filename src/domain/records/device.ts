import * as v from 'valibot';

import { IdSchema, TimeSchema, wholeNumber } from './fields';

/** The cached premium status of this install. */
export const EntitlementSchema = v.object({
  id: v.literal('entitlement'),
  installId: IdSchema,
  isPremium: v.boolean(),
  expiresAt: v.nullable(TimeSchema),
  checkedAt: TimeSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

/** When the books were last backed up, and how many settled games they held then. */
export const BackupMarkSchema = v.object({
  id: v.literal('backup'),
  at: TimeSchema,
  settledGames: wholeNumber(0),
});
export type BackupMark = v.InferOutput<typeof BackupMarkSchema>;
