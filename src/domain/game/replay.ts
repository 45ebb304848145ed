import type { Game } from '../records/game';
import type { IllegalMove } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { eventsOf, lateJoiners, type GameEvent, type GameLog } from './log';
import { playRound } from './round';
import { moveSeat } from './seating';
import type { Table } from './table';

export type Step = GameEvent & { before: Table; after: Table };

export interface Replay {
  steps: readonly Step[];
  table: Table;
}

export function openingTable(log: GameLog): Table {
  const late = lateJoiners(log);
  return {
    seats: log.game.playerIds.map((playerId) => ({
      playerId,
      status: late.includes(playerId) ? 'waiting' : 'in',
      total: 0,
      reentries: 0,
      exit: null,
    })),
    roundsPlayed: 0,
    lastDealerId: null,
    entryScore: null,
  };
}

export const playEvent = (game: Game, table: Table, event: GameEvent) =>
  event.kind === 'round'
    ? playRound(game, table, event.round)
    : moveSeat(game, table, event.seatEvent);

const replays = new WeakMap<GameLog, Replay>();

/** Plays the log from the start. Gives every step, or the first that could not have happened. */
export function tryReplay(log: GameLog): Result<Replay, IllegalMove> {
  const known = replays.get(log);
  if (known) return accept(known);

  const steps: Step[] = [];
  let table = openingTable(log);
  for (const event of eventsOf(log)) {
    const played = playEvent(log.game, table, event);
    if (!played.ok) {
      const seatEventId = event.kind === 'seat' ? event.seatEvent.id : null;
      return refuse({ roundIndex: table.roundsPlayed, seatEventId, cause: played.refusal });
    }
    steps.push({ ...event, before: table, after: played.value });
    table = played.value;
  }
  const replayed = { steps, table };
  replays.set(log, replayed);
  return accept(replayed);
}

/** Replays a log that is known to be legal, as every stored one is. */
export function replay(log: GameLog): Replay {
  const replayed = tryReplay(log);
  if (replayed.ok) return replayed.value;
  const { roundIndex, cause } = replayed.refusal;
  throw new Error(`Game ${log.game.id} breaks the rules at round ${roundIndex + 1}: ${cause.code}`);
}

export function roundStep(log: GameLog, roundIndex: number) {
  const step = replay(log).steps.find((s) => s.kind === 'round' && s.round.index === roundIndex);
  return step?.kind === 'round' ? step : undefined;
}
