import type { Paise } from '../money/paise';

/** Where a player stands with the group. */
export interface Account {
  playerId: string;
  /** Positive means that the player owes. */
  balance: Paise;
  /** The date of the first entry recorded since the balance was last zero. Null at zero. */
  openSince: number | null;
  settledGames: number;
}
