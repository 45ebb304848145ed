import * as v from 'valibot';

import { NEW_MARK } from '../backup/reminder';
import { PaiseSchema, ZERO } from '../money/paise';
import { BackupMarkSchema, CoverSchema, EntitlementSchema } from '../records/device';
import { IdSchema, LanguageSchema, NameSchema, TimeSchema, wholeNumber } from '../records/fields';
import { GameTypeSchema } from '../records/rules';
import { DEFAULT_SETTINGS } from '../records/settings';

const UnfinishedSchema = v.object({
  id: IdSchema,
  name: v.nullable(NameSchema),
  type: GameTypeSchema,
  correctsId: v.nullable(IdSchema),
  players: v.array(v.string()),
  updatedAt: TimeSchema,
});

/** What is known of a book without opening it. It is read again whenever the book is closed. */
const SummarySchema = v.object({
  currency: v.string(),
  players: wholeNumber(0),
  games: wholeNumber(0),
  toCollect: PaiseSchema,
  toPayOut: PaiseSchema,
  /** The latest few. */
  unfinished: v.array(UnfinishedSchema),
  unfinishedCount: wholeNumber(0),
  mark: BackupMarkSchema,
  firstUse: v.nullable(v.number()),
});
export type Summary = v.InferOutput<typeof SummarySchema>;

export const NO_SUMMARY: Summary = {
  currency: DEFAULT_SETTINGS.currency,
  players: 0,
  games: 0,
  toCollect: ZERO,
  toPayOut: ZERO,
  unfinished: [],
  unfinishedCount: 0,
  mark: NEW_MARK,
  firstUse: null,
};

const ListedBookSchema = v.object({
  ...v.pick(CoverSchema, ['name', 'isPutAway']).entries,
  id: IdSchema,
  file: v.string(),
  // A bad record in one book must not spoil the list.
  summary: v.fallback(SummarySchema, NO_SUMMARY),
});
export type ListedBook = v.InferOutput<typeof ListedBookSchema>;

/** What tells a book from the others, on any device. */
export type Cover = Pick<ListedBook, 'id' | 'name' | 'isPutAway'>;

const PlaceSchema = v.object({ bookId: IdSchema, gameId: IdSchema });

/** All that belongs to the device and to no book. A field that is added needs a default. */
export const DeviceSchema = v.object({
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** Null follows the device. */
  language: v.nullish(LanguageSchema, null),
  entitlement: v.nullish(EntitlementSchema, null),
  books: v.optional(v.array(ListedBookSchema), []),
  openId: v.nullish(IdSchema, null),
  /** Files that are being built or have lost their entry. No other file is ever deleted. */
  looseFiles: v.optional(v.array(v.string()), []),
  /** A game on its way between two books, which may both have it meanwhile. */
  move: v.nullish(v.object({ from: PlaceSchema, to: PlaceSchema, updatedAt: TimeSchema }), null),
});
export type Device = v.InferOutput<typeof DeviceSchema>;
export type Theme = Device['theme'];

export const NEW_DEVICE: Device = v.parse(DeviceSchema, {});
