import type { Game, Round } from '../records/game';
import type { Rules } from '../records/rules';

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

/** A game's rounds and the table that they led to: all that its money depends on. */
export interface Play {
  rules: Rules;
  rounds: readonly Round[];
  table: Table;
}

export function withTotal({ playerId, status, reentries, exit }: Seat, total: number): Seat {
  // An audit comes here for every score in the book, and a spread takes several times as long.
  return { playerId, status, total, reentries, exit };
}

export const lowestFirst = (a: Pick<Seat, 'total'>, b: Pick<Seat, 'total'>): number =>
  a.total - b.total;

export const stillInFirst = (a: Seat, b: Seat): number =>
  Number(a.status !== 'in') - Number(b.status !== 'in');

/** How often a player on this total can drop and stay under the limit. */
export const dropsLeft = (rules: Rules, total: number): number =>
  Math.max(0, Math.floor((rules.limit - 1 - total) / rules.dropPenalty));

export const seatsIn = (table: Table): Seat[] => table.seats.filter((seat) => seat.status === 'in');

export const idsIn = (table: Table): string[] => seatsIn(table).map((seat) => seat.playerId);

export const seatOf = (table: Table, playerId: string): Seat | undefined =>
  table.seats.find((seat) => seat.playerId === playerId);

/** Those who hold a seat. A player who is out keeps theirs until they leave. */
export const seatsHeld = (table: Table): Seat[] =>
  table.seats.filter((seat) => seat.status === 'in' || seat.status === 'out');

function seatDueToDeal({ playerIds, firstDealerId, chosenDealer }: Game, table: Table): number {
  // A late joiner who was chosen may since have been undone.
  if (
    chosenDealer?.roundIndex === table.roundsPlayed &&
    playerIds.includes(chosenDealer.playerId)
  ) {
    return playerIds.indexOf(chosenDealer.playerId);
  }
  return table.lastDealerId === null
    ? playerIds.indexOf(firstDealerId)
    : playerIds.indexOf(table.lastDealerId) + 1;
}

/** The first of `candidates` round the table, from the seat whose turn it is. */
export function nextDealerAmong(game: Game, table: Table, candidates: string[]): string | null {
  const { playerIds } = game;
  const from = seatDueToDeal(game, table);
  const inTurn = [...playerIds.slice(from), ...playerIds.slice(0, from)];
  return inTurn.find((playerId) => candidates.includes(playerId)) ?? null;
}

/** Who deals the coming round. */
export const dealerOf = (game: Game, table: Table): string | null =>
  nextDealerAmong(game, table, idsIn(table));
