import { strikeOut, unpost, type Booked, type Posted } from '../ledger/enter';
import { remove, type Change } from '../records/changes';
import type { AnyGame, GameResult, Settlement } from '../records/game';

/** A settled game, with all that it has written apart from its play. */
export interface GameRecords {
  game: AnyGame;
  settlement: Settlement;
  results: GameResult[];
  /** As it was first settled. */
  posted: Posted;
  corrections: Booked<'correction'>[];
  /** Those that were paid now. */
  payments: Booked<'payment'>[];
}

/** The ledger entries of its settlement and its corrections. */
export const entriesOfGame = ({ posted, corrections }: GameRecords) =>
  [posted, ...corrections].flatMap(({ ledger }) => ledger);

/** Takes a game's money and statistics out of the book. Its payments are left to the caller. */
export const unsettle = ({ settlement, results, posted, corrections }: GameRecords): Change[] => [
  remove('settlements', settlement.id),
  ...results.map(({ id }) => remove('results', id)),
  ...unpost(posted),
  ...corrections.flatMap(strikeOut),
];
