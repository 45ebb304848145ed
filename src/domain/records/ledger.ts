import * as v from 'valibot';

import { LIMITS } from '../limits';
import { PaiseSchema } from '../money/paise';
import {
  DaySchema,
  IdSchema,
  NoteSchema,
  PositivePaiseSchema,
  UnsignedPaiseSchema,
  wholeNumber,
} from './fields';

/**
 * The order of recording, which no typed date, change of clock or edit can disturb. A record's
 * entries share one, and so do a settlement's and those of its paid-now payments.
 */
const SequenceSchema = wholeNumber(1);

export const LedgerEntrySchema = v.object({
  id: IdSchema,
  seq: SequenceSchema,
  playerId: IdSchema,
  kind: v.picklist(['settlement', 'correction', 'payment', 'expense', 'adjustment']),
  /** The record of that kind that posted it. */
  sourceId: IdSchema,
  /** Set on a game's entry, its corrections and its paid-now payment. */
  gameId: v.nullable(IdSchema),
  /** Positive means that the player owes the group. Only a settlement posts zero, which is unseen. */
  amount: PaiseSchema,
  day: DaySchema,
  /** Set on a correction, which is open from its game's day and not from its own. */
  gameDay: v.nullable(DaySchema),
  /** An opening balance, which comes first in its day. */
  isOpening: v.boolean(),
  note: NoteSchema,
});
export type LedgerEntry = v.InferOutput<typeof LedgerEntrySchema>;

export const WelfareEntrySchema = v.object({
  id: IdSchema,
  seq: SequenceSchema,
  kind: v.picklist([
    'collection',
    'correction',
    'deposit',
    'withdrawal',
    'expense',
    'writeOff',
    'reversal',
  ]),
  sourceId: IdSchema,
  gameId: v.nullable(IdSchema),
  /** What it adds to the fund. */
  amount: PaiseSchema,
  reason: NoteSchema,
  day: DaySchema,
});
export type WelfareEntry = v.InferOutput<typeof WelfareEntrySchema>;

export const PAYMENT_METHODS = ['cash', 'upi', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Money handed from one party to another. A null party is the cash box. */
export const PaymentSchema = v.object({
  id: IdSchema,
  fromId: v.nullable(IdSchema),
  toId: v.nullable(IdSchema),
  amount: PositivePaiseSchema,
  /** The part of it that was not due when it was recorded. */
  advance: UnsignedPaiseSchema,
  method: v.picklist(PAYMENT_METHODS),
  /** The game on whose Settlement it was marked as paid now. */
  gameId: v.nullable(IdSchema),
  day: DaySchema,
  note: NoteSchema,
});
export type Payment = v.InferOutput<typeof PaymentSchema>;

export const AdjustmentSchema = v.object({
  id: IdSchema,
  /** A reversal takes back some or all of a write-off whose debt has since shrunk. */
  kind: v.picklist(['opening', 'writeOff', 'reversal']),
  playerId: IdSchema,
  /** What it adds to the player's balance. */
  amount: PaiseSchema,
  /** The player who bears a write-off. Null is the fund, and is what an opening balance has. */
  bearerId: v.nullable(IdSchema),
  reversesId: v.nullable(IdSchema),
  reason: NoteSchema,
  day: DaySchema,
});
export type Adjustment = v.InferOutput<typeof AdjustmentSchema>;

export const ExpenseSchema = v.object({
  id: IdSchema,
  /** Null is the cash box. */
  payerId: v.nullable(IdSchema),
  amount: PositivePaiseSchema,
  /** They add up to the amount. With none, the fund bears it. */
  shares: v.pipe(
    v.array(v.object({ playerId: IdSchema, amount: UnsignedPaiseSchema })),
    v.maxLength(LIMITS.sharesInExpense),
  ),
  reason: NoteSchema,
  day: DaySchema,
});
export type Expense = v.InferOutput<typeof ExpenseSchema>;

export const FundMovementSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['deposit', 'withdrawal']),
  amount: PositivePaiseSchema,
  reason: NoteSchema,
  day: DaySchema,
});
export type FundMovement = v.InferOutput<typeof FundMovementSchema>;
