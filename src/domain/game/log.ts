import type { AnyGame, Game, Round, SeatEvent } from '../records/game';

/** A game and all that happened in it, each list in the order of play. */
export interface GameLog {
  game: Game;
  rounds: readonly Round[];
  seatEvents: readonly SeatEvent[];
}

/** Tells a game that can be replayed from a result, which has no rounds or rules. */
export const isScored = <T extends { game: AnyGame }>(one: T): one is T & { game: Game } =>
  one.game.kind === 'scored';

export type GameEvent = { kind: 'round'; round: Round } | { kind: 'seat'; seatEvent: SeatEvent };

export const recordOf = (event: GameEvent) =>
  event.kind === 'round' ? event.round : event.seatEvent;

export const idOf = (event: GameEvent): string => recordOf(event).id;

/** Rounds and seat events as one list, in the order of play. */
export function eventsOf({ rounds, seatEvents }: GameLog): GameEvent[] {
  const position = (event: GameEvent) =>
    event.kind === 'round' ? event.round.index + 0.5 : event.seatEvent.roundIndex;

  const order = (event: GameEvent) => (event.kind === 'round' ? 0 : event.seatEvent.order);
  return [
    ...rounds.map((round): GameEvent => ({ kind: 'round', round })),
    ...seatEvents.map((seatEvent): GameEvent => ({ kind: 'seat', seatEvent })),
  ].sort((a, b) => position(a) - position(b) || order(a) - order(b));
}

/** Those whose first seat event is a join, and who so were not there for the first round. */
export const lateJoiners = ({ game, seatEvents }: GameLog): string[] =>
  game.playerIds.filter(
    (playerId) => seatEvents.find((event) => event.playerId === playerId)?.kind === 'join',
  );

/** The log with only these events. A late joiner whose join is gone loses their seat with it. */
export function withEvents(log: GameLog, events: readonly GameEvent[]): GameLog {
  const rounds = events.flatMap((event) => (event.kind === 'round' ? [event.round] : []));
  const seatEvents = events.flatMap((event) => (event.kind === 'seat' ? [event.seatEvent] : []));
  const gone = lateJoiners(log).filter(
    (playerId) => !seatEvents.some((event) => event.playerId === playerId),
  );
  const playerIds = log.game.playerIds.filter((playerId) => !gone.includes(playerId));
  return { game: { ...log.game, playerIds }, rounds, seatEvents };
}
