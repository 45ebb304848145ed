import * as v from 'valibot';

import { DaySchema, IdSchema, NameSchema, TextSchema, TimeSchema, wholeNumber } from './fields';
import { PaymentSchema } from './ledger';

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

/** Which book a file holds. The device's list has the same, and can be rebuilt from this. */
export const CoverSchema = v.object({
  id: v.literal('cover'),
  bookId: IdSchema,
  /** A device's first book has none until it is given one. */
  name: v.nullable(NameSchema),
  isPutAway: v.boolean(),
});

/** How far the book has moved on since its last backup. */
export const BackupMarkSchema = v.object({
  id: v.literal('backup'),
  /** When that backup was made, if there is one. */
  at: v.nullable(TimeSchema),
  /** Every change ever made on this device. It never goes down, so a deletion hides nothing. */
  changes: wholeNumber(0),
  /** How many of them need no backup any more. */
  savedChanges: wholeNumber(0),
  /** Whether the book has been changed here since it was last imported or restored. */
  hasOwnWork: v.boolean(),
});
export type BackupMark = v.InferOutput<typeof BackupMarkSchema>;

/** Settle up's list, kept so that paying one transfer leaves the others as they were. */
export const SettleUpPlanSchema = v.object({
  id: IdSchema,
  /** Those whom it was made for. */
  playerIds: v.array(IdSchema),
  /** Only payments recorded after this place count toward it. */
  afterSeq: wholeNumber(0),
  transfers: v.array(v.pick(PaymentSchema, ['fromId', 'toId', 'amount'])),
});
export type SettleUpPlan = v.InferOutput<typeof SettleUpPlanSchema>;

/** One import of results, kept so that it can be undone and its names are known again. */
export const SheetImportSchema = v.object({
  id: IdSchema,
  at: TimeSchema,
  firstDay: DaySchema,
  lastDay: DaySchema,
  counts: v.object({ result: wholeNumber(0), payment: wholeNumber(0), expense: wholeNumber(0) }),
  /** Each name's key, and whom it meant. */
  people: v.array(v.object({ key: TextSchema, playerId: IdSchema, isNew: v.boolean() })),
  /** The games, payments and expenses that it added. */
  recordIds: v.array(IdSchema),
});
export type SheetImport = v.InferOutput<typeof SheetImportSchema>;
