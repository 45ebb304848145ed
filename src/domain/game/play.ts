import { LIMITS } from '../limits';
import { ZERO } from '../money/paise';
import type { Entries, Round, SeatEvent } from '../records/game';
import type { Refusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { arrangeTable } from './lifecycle';
import { eventsOf, idOf, withEvents, type GameLog } from './log';
import { replay, tryReplay } from './replay';
import { afterPlay, isUnfinished, wrongState } from './revise';
import { checkRoundCanStart, readEntries } from './round';
import type { SeatMove } from './seating';

export interface NewRound {
  roundId: string;
  entries: Entries;
}

/** Why this game can have no further round, whatever its scores. */
export function checkNextRound(log: GameLog): Refusal | null {
  const { game, rounds } = log;
  if (game.state !== 'active') return { code: 'wrongState', state: game.state };
  if (rounds.length >= LIMITS.roundsInGame) return { code: 'gameTooLong' };
  return checkRoundCanStart(game, replay(log).table);
}

export function addRound(log: GameLog, input: NewRound, now: number): Result<GameLog> {
  const { game, rounds } = log;
  if (rounds.some((round) => round.id === input.roundId)) return accept(log);
  const refusal = checkNextRound(log);
  if (refusal) return refuse(refusal);

  const scores = readEntries(game, replay(log).table, input.entries);
  if (!scores.ok) return scores;
  const round: Round = {
    id: input.roundId,
    gameId: game.id,
    index: rounds.length,
    ...scores.value,
    edited: false,
    createdAt: now,
  };
  return accept(afterPlay({ ...log, rounds: [...rounds, round] }, now));
}

/** Before the first round, players come and go at no cost and leave no trace. */
function reseatBeforePlay(log: GameLog, { kind, playerId }: SeatMove, now: number) {
  if (kind === 'reentry') return refuse({ code: 'notEliminated', playerId });
  const { playerIds: seated, firstDealerId } = log.game;
  if (seated.includes(playerId) === (kind === 'join')) return accept(log);
  const playerIds =
    kind === 'join' ? [...seated, playerId] : seated.filter((id) => id !== playerId);
  const nextSeat = seated[(seated.indexOf(playerId) + 1) % seated.length] ?? firstDealerId;
  const dealerId = firstDealerId === playerId ? nextSeat : firstDealerId;
  return arrangeTable(log, { playerIds, firstDealerId: dealerId }, now);
}

export type NewSeatEvent = SeatMove & { eventId: string };

export function addSeatEvent(log: GameLog, input: NewSeatEvent, now: number): Result<GameLog> {
  const { game, rounds, seatEvents } = log;
  const { eventId, kind, playerId } = input;
  if (seatEvents.some((event) => event.id === eventId)) return accept(log);
  if (game.state !== 'active') return wrongState(game);
  if (rounds.length === 0) return reseatBeforePlay(log, input, now);

  const isNewcomer = !game.playerIds.includes(playerId);
  if (isNewcomer && kind !== 'join') return refuse({ code: 'notSeated', playerId });
  // Replay would take a starter's join for a late arrival, so that is refused here.
  if (!isNewcomer && kind === 'join' && !seatEvents.some((event) => event.playerId === playerId)) {
    return refuse({ code: 'alreadySeated', playerId });
  }
  const playerIds = isNewcomer ? [...game.playerIds, playerId] : game.playerIds;
  if (playerIds.length > LIMITS.seatsInGame) return refuse({ code: 'tableFull' });
  const order = (seatEvents.at(-1)?.order ?? -1) + 1;
  if (order >= LIMITS.seatEventsInGame) return refuse({ code: 'gameTooLong' });

  const event: SeatEvent = {
    id: eventId,
    gameId: game.id,
    playerId,
    kind,
    roundIndex: rounds.length,
    order,
    newScore: 0,
    amount: ZERO,
    createdAt: now,
  };
  const next = { game: { ...game, playerIds }, rounds, seatEvents: [...seatEvents, event] };
  const replayed = tryReplay(next);
  return replayed.ok ? accept(afterPlay(next, now)) : refuse(replayed.refusal.cause);
}

/** Takes back the latest event. It is named, so that a repeated request takes back no more. */
export function undo(log: GameLog, input: { eventId: string }, now: number): Result<GameLog> {
  if (!isUnfinished(log.game)) return wrongState(log.game);
  const events = eventsOf(log);
  const position = events.findIndex((event) => idOf(event) === input.eventId);
  if (position === -1) return accept(log);
  if (position < events.length - 1) return refuse({ code: 'gameChanged' });
  return accept(afterPlay(withEvents(log, events.slice(0, -1)), now));
}
