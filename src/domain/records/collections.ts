import type * as v from 'valibot';

import { AdjustmentSchema, LedgerEntrySchema, PaymentSchema, WelfareEntrySchema } from './ledger';
import { BackupMarkSchema, EntitlementSchema } from './device';
import {
  DraftSchema,
  GameResultSchema,
  GameSchema,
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
  games: GameSchema,
  rounds: RoundSchema,
  seatEvents: SeatEventSchema,
  drafts: DraftSchema,
  settlements: SettlementSchema,
  results: GameResultSchema,
  ledgerEntries: LedgerEntrySchema,
  payments: PaymentSchema,
  adjustments: AdjustmentSchema,
  welfareEntries: WelfareEntrySchema,
};

/** The device's own tables stay out of backups, and outlive an import or "Delete all data". */
export const SCHEMAS = {
  ...BOOK_SCHEMAS,
  entitlements: EntitlementSchema,
  backupMarks: BackupMarkSchema,
};

export type Table = keyof typeof SCHEMAS;
export type BookTable = keyof typeof BOOK_SCHEMAS;
export type RecordOf<T extends Table> = v.InferOutput<(typeof SCHEMAS)[T]>;

export const BOOK_TABLES = Object.keys(BOOK_SCHEMAS) as BookTable[];

/** A whole data set: what a backup holds and what `audit` checks. */
export type Books = { [T in BookTable]: RecordOf<T>[] };

export const emptyBooks = (): Books =>
  Object.fromEntries(BOOK_TABLES.map((table) => [table, []])) as unknown as Books;

export const countRecords = (books: Books): number =>
  BOOK_TABLES.reduce((sum, table) => sum + books[table].length, 0);
