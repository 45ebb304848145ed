import type { Game } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { eventsOf, lateJoiners, recordOf, type GameEvent, type GameLog } from './log';
import type { IllegalMove } from './refusal';
import { playRound } from './round';
import { moveSeat } from './seating';
import type { Play, Table } from './table';
import { variantOf } from './variants';

export type Step = GameEvent & { before: Table; after: Table };

export interface Replay {
  steps: readonly Step[];
  table: Table;
}

export function openingTable(log: GameLog): Table {
  const late = lateJoiners(log);
  const total = variantOf(log.game.type).openingTotal(log.game.rules);
  return {
    seats: log.game.playerIds.map((playerId) => ({
      playerId,
      status: late.includes(playerId) ? 'waiting' : 'in',
      total,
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
let latest: { start: string; steps: readonly Step[] } | undefined;

/** All that a replay depends on besides its events. */
function startOf(log: GameLog): string {
  const { type, rules, playerIds, firstDealerId, chosenDealer } = log.game;
  return JSON.stringify([type, rules, playerIds, firstDealerId, chosenDealer, lateJoiners(log)]);
}

/**
 * The opening steps that the latest replay has already worked out. Reusing them makes a new round
 * cost one step however long the game, and keeps the identity that the grid's rows memoise on.
 */
function knownSteps(start: string, events: readonly GameEvent[]): Step[] {
  if (latest?.start !== start) return [];
  const { steps } = latest;
  const differs = steps.findIndex((step, place) => {
    const event = events[place];
    return !event || recordOf(step) !== recordOf(event);
  });
  return steps.slice(0, differs === -1 ? undefined : differs);
}

/** Plays the log from the start. Gives every step, or the first that could not have happened. */
export function tryReplay(log: GameLog): Result<Replay, IllegalMove> {
  const known = replays.get(log);
  if (known) return accept(known);

  const events = eventsOf(log);
  const start = startOf(log);
  const steps = knownSteps(start, events);
  let table = steps.at(-1)?.after ?? openingTable(log);
  for (const event of events.slice(steps.length)) {
    const played = playEvent(log.game, table, event);
    if (!played.ok) {
      const seatEventId = event.kind === 'seat' ? event.seatEvent.id : null;
      return refuse({ roundIndex: table.roundsPlayed, seatEventId, cause: played.refusal });
    }
    steps.push({ before: table, after: played.value, ...event });
    table = played.value;
  }
  const replayed = { steps, table };
  replays.set(log, replayed);
  latest = { start, steps };
  return accept(replayed);
}

/** Only a full collection empties a WeakMap, so a pass over every game would swell the heap. */
export const forgetReplay = (log: GameLog): void => void replays.delete(log);

/** Replays a log that is known to be legal, as every stored one is. */
export function replay(log: GameLog): Replay {
  const replayed = tryReplay(log);
  if (replayed.ok) return replayed.value;
  const { roundIndex, cause } = replayed.refusal;
  throw new Error(`Game ${log.game.id} breaks the rules at round ${roundIndex + 1}: ${cause.code}`);
}

export const playOf = (log: GameLog): Play => ({
  rules: log.game.rules,
  rounds: log.rounds,
  table: replay(log).table,
});

export function roundStep(log: GameLog, roundIndex: number) {
  const step = replay(log).steps.find((s) => s.kind === 'round' && s.round.index === roundIndex);
  return step?.kind === 'round' ? step : undefined;
}
