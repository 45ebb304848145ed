import type { Game, Round, SeatEvent } from '../records/game';

/** A game and all that happened in it, each list in the order of play. */
export interface GameLog {
  game: Game;
  rounds: readonly Round[];
  seatEvents: readonly SeatEvent[];
}
