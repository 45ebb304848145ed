import type { SeatEvent } from '../records/game';
import type { GameLog } from './log';
import { replay } from './replay';
import { seatOf, type Seat } from './table';

interface ScoreChange {
  roundIndex: number;
  playerId: string;
  /** Null where the player has no score in the round. */
  from: number | null;
  to: number | null;
}

export interface Consequences {
  scores: ScoreChange[];
  /** `to` is null for a late joiner whose join no longer stands. */
  seats: { from: Seat; to: Seat | null }[];
  /** Re-entries and joins that now start on another score. */
  entries: { from: SeatEvent; to: SeatEvent }[];
  droppedSeatEvents: SeatEvent[];
  droppedRounds: number;
  endsGame: boolean;
}

/** Everything that differs after a correction, for the scorekeeper to check before confirming. */
export function consequencesOf(before: GameLog, after: GameLog): Consequences {
  const scores = after.rounds.flatMap((round) =>
    before.game.playerIds.flatMap((playerId) => {
      const from = before.rounds[round.index]?.scores[playerId] ?? null;
      const to = round.scores[playerId] ?? null;
      return from === to ? [] : [{ roundIndex: round.index, playerId, from, to }];
    }),
  );
  const seats = replay(before).table.seats.flatMap((from) => {
    const to = seatOf(replay(after).table, from.playerId) ?? null;
    return from.total === to?.total && from.status === to.status ? [] : [{ from, to }];
  });
  const kept = new Map(after.seatEvents.map((event) => [event.id, event]));
  const entries = before.seatEvents.flatMap((from) => {
    const to = kept.get(from.id);
    return to && to.kind !== 'leave' && to.newScore !== from.newScore ? [{ from, to }] : [];
  });
  return {
    scores,
    seats,
    entries,
    droppedSeatEvents: before.seatEvents.filter((event) => !kept.has(event.id)),
    droppedRounds: before.rounds.length - after.rounds.length,
    endsGame: before.game.state === 'active' && after.game.state === 'ended',
  };
}
