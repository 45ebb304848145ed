import type * as v from 'valibot';

import { CorrectionSchema } from './correction';
import {
  AdjustmentSchema,
  ExpenseSchema,
  FundMovementSchema,
  LedgerEntrySchema,
  PaymentSchema,
  WelfareEntrySchema,
} from './ledger';
import { BackupMarkSchema, CoverSchema, SettleUpPlanSchema, SheetImportSchema } from './device';
import {
  AnyGameSchema,
  DraftSchema,
  GameResultSchema,
  RoundSchema,
  SeatEventSchema,
  SettlementSchema,
} from './game';
import { GroupSchema, PlayerSchema } from './people';
import { SettingsSchema } from './settings';

const BOOK_SCHEMAS = {
  settings: SettingsSchema,
  players: PlayerSchema,
  groups: GroupSchema,
  games: AnyGameSchema,
  rounds: RoundSchema,
  seatEvents: SeatEventSchema,
  drafts: DraftSchema,
  settlements: SettlementSchema,
  results: GameResultSchema,
  corrections: CorrectionSchema,
  ledgerEntries: LedgerEntrySchema,
  payments: PaymentSchema,
  adjustments: AdjustmentSchema,
  expenses: ExpenseSchema,
  fundMovements: FundMovementSchema,
  welfareEntries: WelfareEntrySchema,
};

/** The device's own collections stay out of backups. All but the plans outlive the book. */
export const SCHEMAS = {
  ...BOOK_SCHEMAS,
  covers: CoverSchema,
  backupMarks: BackupMarkSchema,
  settleUpPlans: SettleUpPlanSchema,
  sheetImports: SheetImportSchema,
};

export type Collection = keyof typeof SCHEMAS;
export type BookCollection = keyof typeof BOOK_SCHEMAS;
export type RecordOf<T extends Collection> = v.InferOutput<(typeof SCHEMAS)[T]>;

export const BOOK_COLLECTIONS = Object.keys(BOOK_SCHEMAS) as BookCollection[];

/** A whole data set: what a backup holds and what `audit` checks. */
export type Book = { [T in BookCollection]: RecordOf<T>[] };

export const emptyBook = (): Book =>
  Object.fromEntries(BOOK_COLLECTIONS.map((collection) => [collection, []])) as unknown as Book;

export type Counts = Record<BookCollection, number>;

export const countsOf = (book: Book) =>
  Object.fromEntries(BOOK_COLLECTIONS.map((name) => [name, book[name].length])) as Counts;
