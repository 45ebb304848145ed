import type { Game } from '../records/game';
import { isPool } from '../records/rules';
import { dropsLeft } from './rules';

export interface Seat {
  playerId: string;
  /** `waiting` is a late joiner who has not arrived yet. */
  status: 'in' | 'out' | 'left' | 'waiting';
  total: number;
  reentries: number;
  /** How many rounds had been played when they went out, plus a half if they chose to leave. */
  exit: number | null;
}

/** A game at one moment. It is never stored: replay gives it. */
export interface Table {
  /** In the order of `game.playerIds`. */
  seats: readonly Seat[];
  roundsPlayed: number;
  lastDealerId: string | null;
  /** Fixed by the first to enter since the last round, so that all who follow get the same. */
  entryScore: number | null;
}

export const seatsIn = (table: Table): Seat[] => table.seats.filter((seat) => seat.status === 'in');

export const idsIn = (table: Table): string[] => seatsIn(table).map((seat) => seat.playerId);

export const seatOf = (table: Table, playerId: string): Seat | undefined =>
  table.seats.find((seat) => seat.playerId === playerId);

/** Those who hold a seat. A player who is out keeps theirs until they leave. */
export const seatsHeld = (table: Table): Seat[] =>
  table.seats.filter((seat) => seat.status === 'in' || seat.status === 'out');

/** The first of `candidates` round the table after the last dealer, or from the first dealer. */
export function nextDealerAmong(game: Game, table: Table, candidates: string[]): string | null {
  const { playerIds } = game;
  const from =
    table.lastDealerId === null
      ? playerIds.indexOf(game.firstDealerId)
      : playerIds.indexOf(table.lastDealerId) + 1;
  const inTurn = [...playerIds.slice(from), ...playerIds.slice(0, from)];
  return inTurn.find((playerId) => candidates.includes(playerId)) ?? null;
}

/** Who deals the coming round. */
export const dealerOf = (game: Game, table: Table): string | null =>
  nextDealerAmong(game, table, idsIn(table));

/** A player with no drop left must play. */
export const isAtRisk = (game: Game, seat: Seat): boolean =>
  isPool(game.type) && seat.status === 'in' && dropsLeft(game.rules, seat.total) === 0;

/** Whether the normal rule ends the game here. */
export function isOver(game: Game, table: Table): boolean {
  if (game.type === 'single') return table.roundsPlayed > 0;
  return isPool(game.type) && seatsIn(table).length < 2;
}
