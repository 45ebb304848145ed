import * as v from 'valibot';

import { PaiseSchema } from '../money/paise';
import { IdSchema, NoteSchema, PositivePaiseSchema, TimeSchema, wholeNumber } from './fields';

/** The order of recording, which no typed date or change of clock can disturb. */
const SequenceSchema = wholeNumber(1);

export const LedgerEntrySchema = v.object({
  id: IdSchema,
  seq: SequenceSchema,
  playerId: IdSchema,
  kind: v.picklist(['settlement', 'payment', 'adjustment']),
  /** The settlement, payment or adjustment that posted it. */
  sourceId: IdSchema,
  /** Set on a game's entry and on its paid-now payment. */
  gameId: v.nullable(IdSchema),
  /** Positive means that the player owes the group. */
  amount: PaiseSchema,
  date: TimeSchema,
  note: NoteSchema,
});
export type LedgerEntry = v.InferOutput<typeof LedgerEntrySchema>;

export const PAYMENT_METHODS = ['cash', 'upi', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Money handed from one party to another. A null party is the cash box. */
export const PaymentSchema = v.object({
  id: IdSchema,
  fromId: v.nullable(IdSchema),
  toId: v.nullable(IdSchema),
  amount: PositivePaiseSchema,
  method: v.picklist(PAYMENT_METHODS),
  /** The game on whose Settlement it was marked as paid now. */
  gameId: v.nullable(IdSchema),
  date: TimeSchema,
  note: NoteSchema,
});
export type Payment = v.InferOutput<typeof PaymentSchema>;

export const AdjustmentSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['opening', 'writeOff']),
  playerId: IdSchema,
  /** What it adds to the player's balance. */
  amount: PaiseSchema,
  /** The player who bears a write-off. Null is the fund, and is what an opening balance has. */
  bearerId: v.nullable(IdSchema),
  reason: NoteSchema,
  date: TimeSchema,
});
export type Adjustment = v.InferOutput<typeof AdjustmentSchema>;

export const WelfareEntrySchema = v.object({
  id: IdSchema,
  seq: SequenceSchema,
  kind: v.picklist(['collection', 'deposit', 'withdrawal', 'writeOff']),
  gameId: v.nullable(IdSchema),
  adjustmentId: v.nullable(IdSchema),
  /** What it adds to the fund. */
  amount: PaiseSchema,
  reason: NoteSchema,
  date: TimeSchema,
});
export type WelfareEntry = v.InferOutput<typeof WelfareEntrySchema>;
