import { paise, type Paise } from '../money/paise';
import type { SeatEvent } from '../records/game';
import type { GameLog } from './log';
import { investedBy } from './pay/prize';
import { playOf, replay } from './replay';
import { seatOf, type Seat } from './table';
import { variantOf } from './variants';

interface ScoreChange {
  roundIndex: number;
  playerId: string;
  /** Null where the player has no score in the round. */
  from: number | null;
  to: number | null;
}

/** The money of a game that is not settled yet. */
interface Stakes {
  pot: Paise;
  welfare: Paise;
  /** Each player's net so far or, where a prize is still to be won, what they have put in. */
  ofPlayers: Map<string, Paise>;
}

function stakesOf(log: GameLog): Stakes {
  const { prize, runningOutcome } = variantOf(log.game.type);
  const play = playOf(log);
  if (runningOutcome) {
    const { pot, welfareAmount: welfare, lines } = runningOutcome(play);
    return { pot, welfare, ofPlayers: new Map(lines.map((line) => [line.playerId, line.net])) };
  }
  const { pot, amount, seats, rules } = prize!(play);
  const ofPlayers = new Map(seats.map((seat) => [seat.playerId, investedBy(rules, seat)]));
  return { pot, welfare: paise(pot - amount), ofPlayers };
}

export interface Consequences {
  scores: ScoreChange[];
  /** `to` is null for a late joiner whose join no longer stands. */
  seats: { from: Seat; to: Seat | null }[];
  /** Re-entries and joins that now start on another score. */
  entries: { from: SeatEvent; to: SeatEvent }[];
  stakes: { from: Stakes; to: Stakes };
  addedSeatEvents: SeatEvent[];
  droppedSeatEvents: SeatEvent[];
  droppedRounds: number;
  endsGame: boolean;
  resumesGame: boolean;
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
  const known = new Set(before.seatEvents.map((event) => event.id));
  return {
    scores,
    seats,
    entries,
    stakes: { from: stakesOf(before), to: stakesOf(after) },
    addedSeatEvents: after.seatEvents.filter((event) => !known.has(event.id)),
    droppedSeatEvents: before.seatEvents.filter((event) => !kept.has(event.id)),
    droppedRounds: before.rounds.length - after.rounds.length,
    endsGame: before.game.state === 'active' && after.game.state === 'ended',
    resumesGame: before.game.state === 'ended' && after.game.state === 'active',
  };
}
