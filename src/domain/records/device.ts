import * as v from 'valibot';

import { TimeSchema, wholeNumber } from './fields';

/** The cached premium status of this install. */
export const EntitlementSchema = v.object({
  id: v.literal('entitlement'),
  installId: v.pipe(v.string(), v.uuid()),
  /** Who granted it. A build honours only its own kind. */
  source: v.picklist(['store', 'local']),
  isPremium: v.boolean(),
  expiresAt: v.nullable(TimeSchema),
  /** The store's token, sent again to learn of a renewal or a refund. */
  receipt: v.nullable(v.string()),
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
