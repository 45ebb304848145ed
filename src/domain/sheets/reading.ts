// What comes of reading a sheet, whatever its layout.
import type { Day } from '../days';
import type { Paise } from '../money/paise';
import type { GameType } from '../records/rules';
import type { DecimalMark } from './amounts';
import type { DateOrder } from './dates';
import type { Cell } from './grid';
import type { Played } from './played';

/** A row, a column or a cell, counted from 0. */
export interface Place {
  row?: number;
  column?: number;
}

export type Layout = 'nightRows' | 'playerRows' | 'playerAndNight' | 'splitwise' | 'games';

export type Role =
  | ('date' | 'name' | 'game' | 'title' | 'net' | 'buyIn' | 'cashOut' | 'total' | 'ignore')
  | ('category' | 'cost' | 'currency');

export interface Column {
  at: number;
  /** Names it in `Choices`, since a sheet may head one column anew further down. */
  key: string;
  /** Over figures, this is the player or the date. */
  heading: Cell;
  role: Role;
}

export type ItemKind = 'result' | 'payment' | 'expense';
export type CategoryUse = ItemKind | 'ignore';

/** All that is guessed with one answer for the whole sheet. */
export interface Answers {
  currency: string;
  mark: DecimalMark;
  order: DateOrder;
  /** The spreadsheet took typed days for months wherever it could. */
  swapped: boolean;
  /** That of the earliest date. */
  year: number;
  running: boolean;
  plusIsLoss: boolean;
  keepRepeats: boolean;
}

/** What the scorekeeper has said, in place of a guess. */
export interface Choices extends Partial<Answers> {
  roles?: Record<string, Role>;
  uses?: Record<string, CategoryUse>;
}

export interface Guess<Name extends keyof Answers = keyof Answers> {
  name: Name;
  value: Answers[Name];
  options: readonly Answers[Name][];
  /** The sheet does not settle it, so it is asked. */
  inDoubt: boolean;
  /** A cell that shows the doubt. */
  example?: string;
}

export interface Net {
  /** A place among the reading's `people`. */
  person: number;
  /** Plus is won, or gets. */
  net: Paise;
}

/** One game, payment or expense. */
export interface Item {
  /** The same whenever this is read again, and so the id of its record. */
  id: string;
  kind: ItemKind;
  place: Place;
  day: Day;
  title: string;
  nets: Net[];
  /** The sheet itself gives to a fund what was lost and not won. */
  hasWelfare?: boolean;
  /** An expense's whole cost, with the payer's own share. */
  cost?: Paise;
  type?: GameType;
  alreadyPaid?: boolean;
  played?: Played;
}

type LeftOutCause =
  | ('dateMissing' | 'dateUnreadable' | 'dateInFuture' | 'amountUnreadable' | 'nameMissing')
  | ('tooFewPlayers' | 'tooManyPlayers' | 'tooLarge' | 'otherCurrency' | 'notSettled')
  | ('summary' | 'aboveHeadings' | 'columnUnnamed' | 'columnTwice' | 'columnNoPlayer');
type OtherCause =
  | ('doesNotAddUp' | 'repeat' | 'nameTwice' | 'dateAssumed' | 'netDiffers')
  | ('roundsUnusable' | 'dayHasGames' | 'headingsChange');

/** Something to point out, at its place. */
export interface Note {
  cause: LeftOutCause | OtherCause;
  place: Place;
  isLeftOut: boolean;
  /** The cell, as written. */
  text?: string;
  /** By how much the figures miss. */
  amount?: Paise;
  /** What a repeat repeats. */
  first?: Place;
}

export interface Person {
  name: string;
  /** The sum of all that was read. */
  net: Paise;
  /** The sheet's own total, where that says something else. */
  stated?: Paise;
}

export interface Category {
  key: string;
  name: string;
  rows: number;
  use: CategoryUse;
}

export interface Reading {
  /** Null once the roles that were chosen make none. */
  layout: Layout | null;
  columns: Column[];
  categories: Category[];
  guesses: Guess[];
  people: Person[];
  /** The sheet has totals of its own to check against. */
  hasTotals: boolean;
  /** By day. */
  items: Item[];
  notes: Note[];
}

export const sumOf = (nets: readonly { net: number }[]): number =>
  nets.reduce((sum, { net }) => sum + net, 0);
