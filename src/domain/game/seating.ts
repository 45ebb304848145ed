import type { Game, SeatEvent } from '../records/game';
import { accept, refuse, type Result } from '../result';
import type { SeatRefusal } from './refusal';
import { tableSize } from './rules';
import { seatOf, seatsHeld, seatsIn, type Seat, type Table } from './table';
import { allows, variantOf } from './variants';

export type SeatMove = Pick<SeatEvent, 'kind' | 'playerId'>;

/** The score on which anyone would enter now, or why the game is closed. */
export const entryScore = ({ type, rules }: Game, table: Table): Result<number, SeatRefusal> =>
  variantOf(type).entryScore(rules, table);

/** The score on which this player would re-enter, or the condition that fails. */
export function reentryScore(game: Game, table: Table, seat: Seat): Result<number, SeatRefusal> {
  const { rules } = game;
  const { playerId } = seat;
  if (!allows(game, 'reentry')) return refuse({ code: 'reentryOff' });
  if (seat.status === 'left') return refuse({ code: 'hasLeft', playerId });
  if (seat.status !== 'out') return refuse({ code: 'notEliminated', playerId });
  if (seat.reentries >= rules.maxReentries) {
    return refuse({ code: 'reentriesUsed', playerId, max: rules.maxReentries });
  }
  if (rules.reentryWindow === 'beforeNextRound' && seat.exit !== table.roundsPlayed) {
    return refuse({ code: 'reentryWindowClosed', playerId });
  }
  return entryScore(game, table);
}

export const atLargeTable = (game: Game): Game => ({
  ...game,
  rules: { ...game.rules, largeTable: true },
});

/** The total on which a newcomer would join now, or why nobody can. */
export function joinScore(game: Game, table: Table): Result<number, SeatRefusal> {
  if (!allows(game, 'join')) return refuse({ code: 'seatsFixed' });
  if (seatsHeld(table).length >= tableSize(game.rules)) return refuse({ code: 'tableFull' });
  return entryScore(game, table);
}

function reenter(game: Game, table: Table, seat: Seat): Result<Seat, SeatRefusal> {
  const score = reentryScore(game, table, seat);
  if (!score.ok) return score;
  const reentries = seat.reentries + 1;
  return accept({ ...seat, status: 'in', total: score.value, reentries, exit: null });
}

function join(game: Game, table: Table, seat: Seat): Result<Seat, SeatRefusal> {
  const { playerId, status } = seat;
  if (status === 'in' || status === 'out') return refuse({ code: 'alreadySeated', playerId });
  if (status === 'left' && !allows(game, 'return')) return refuse({ code: 'hasLeft', playerId });
  const score = joinScore(game, table);
  if (!score.ok) return score;
  // A player who comes back carries on from their own total.
  return accept({ ...seat, status: 'in', total: seat.total + score.value, exit: null });
}

function leave(game: Game, table: Table, seat: Seat): Result<Seat, SeatRefusal> {
  const { playerId, status } = seat;
  if (!allows(game, 'leave')) return refuse({ code: 'seatsFixed' });
  if (status === 'left' || status === 'waiting') return refuse({ code: 'notSeated', playerId });
  if (status === 'in' && seatsIn(table).length < 2) return refuse({ code: 'tooFewIn' });
  return accept({ ...seat, status: 'left', exit: seat.exit ?? table.roundsPlayed + 0.5 });
}

const MOVES = { reentry: reenter, join, leave };

export function moveSeat(game: Game, table: Table, move: SeatMove): Result<Table, SeatRefusal> {
  const seat = seatOf(table, move.playerId);
  if (!seat) return refuse({ code: 'notSeated', playerId: move.playerId });
  const moved = MOVES[move.kind](game, table, seat);
  if (!moved.ok) return moved;
  return accept({
    ...table,
    seats: table.seats.map((other) => (other === seat ? moved.value : other)),
    entryScore: move.kind === 'leave' ? table.entryScore : moved.value.total,
  });
}
