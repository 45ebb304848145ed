import { LIMITS } from '../limits';
import { ZERO } from '../money/paise';
import type { Entries, Round, SeatEvent } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { eventsOf, withEvents, type GameEvent, type GameLog } from './log';
import type { IllegalMove, ReentryOffer } from './refusal';
import { openingTable, playEvent, tryReplay } from './replay';
import { checkRoundCanStart, entriesOf, readEntries, type Scores } from './round';
import { reentryScore } from './seating';

type Resolution =
  | { mode: 'rollBack' }
  /** `answers` holds, by round index, the rounds that had to be filled in again. */
  | { mode: 'keepLater'; answers: Record<number, Entries> };

/** What to do about later play that an edit makes impossible. */
export interface Remedy {
  /** The offers that were taken up. */
  reentries?: (Pick<ReentryOffer, 'playerId' | 'roundIndex'> & { eventId: string })[];
  /** For whatever those leave impossible. */
  resolution?: Resolution;
}

/** The round with these scores, marked as edited if they are not the ones that it had. */
export function rescored(round: Round, { scores, kinds }: Scores): Round {
  const same = Object.keys({ ...round.scores, ...scores }).every(
    (id) => round.scores[id] === scores[id] && round.kinds[id] === kinds[id],
  );
  return same ? round : { ...round, scores, kinds, edited: true };
}

/**
 * Replays the log, dropping what no longer stands and asking for what is now missing. It also
 * notes each player who could re-enter, and so keep the scores that they are about to lose.
 */
function keepLater(log: GameLog, answers: Record<number, Entries>) {
  const { game } = log;
  const kept: GameEvent[] = [];
  const offers: ReentryOffer[] = [];
  let table = openingTable(log);
  for (let event of eventsOf(log)) {
    if (event.kind === 'round') {
      if (checkRoundCanStart(game, table)) break;
      const { round } = event;
      const roundIndex = round.index;
      for (const seat of table.seats) {
        if (seat.exit !== roundIndex || !(seat.playerId in round.scores)) continue;
        const score = reentryScore(game, table, seat);
        if (score.ok) offers.push({ playerId: seat.playerId, roundIndex, score: score.value });
      }
      const entries = answers[roundIndex] ?? entriesOf(game, table, round);
      const scores = readEntries(game, table, entries);
      if (!scores.ok) {
        const needed = { game, roundIndex, table, entries, cause: scores.refusal };
        return { offers, result: refuse({ code: 'roundNeedsScores', ...needed }) };
      }
      event = { kind: 'round', round: rescored(round, scores.value) };
    }
    const played = playEvent(game, table, event);
    if (!played.ok) continue;
    table = played.value;
    kept.push(event);
  }
  return { offers, result: accept(withEvents(log, kept)) };
}

function rollBack(log: GameLog, rounds: number): GameLog {
  const kept = eventsOf(log).filter(
    (event) => (event.kind === 'round' ? event.round.index : event.seatEvent.roundIndex) < rounds,
  );
  return withEvents(log, kept);
}

function withReentries(log: GameLog, { reentries = [] }: Remedy, now: number): Result<GameLog> {
  if (reentries.length === 0) return accept(log);
  if (reentries.some(({ roundIndex }) => !log.rounds[roundIndex])) {
    return refuse({ code: 'gameChanged' });
  }
  const added = reentries.map(({ eventId, playerId, roundIndex }): SeatEvent => ({
    id: eventId,
    gameId: log.game.id,
    playerId,
    kind: 'reentry',
    roundIndex,
    order: 0,
    newScore: 0,
    amount: ZERO,
    createdAt: now,
  }));
  const seatEvents = [...log.seatEvents, ...added]
    .map((event, place) => ({ event, place }))
    .sort((a, b) => a.event.roundIndex - b.event.roundIndex || a.place - b.place)
    .map(({ event }, order) => (event.order === order ? event : { ...event, order }));
  if (seatEvents.length > LIMITS.seatEventsInGame) return refuse({ code: 'gameTooLong' });
  return accept({ ...log, seatEvents });
}

/**
 * Makes an edited log legal by the chosen remedy, or names the conflict and what can be done.
 * `roundsToKeep` says how far rolling back goes.
 */
export function mendLaterPlay(
  edited: GameLog,
  remedy: Remedy,
  now: number,
  roundsToKeep: (conflict: IllegalMove) => number,
): Result<GameLog> {
  const reentered = withReentries(edited, remedy, now);
  if (!reentered.ok) return reentered;
  const log = reentered.value;
  const replayed = tryReplay(log);
  if (replayed.ok) return reentered;

  const conflict = replayed.refusal;
  const rollBackTo = roundsToKeep(conflict);
  if (remedy.resolution?.mode === 'rollBack') return accept(rollBack(log, rollBackTo));
  const { offers, result } = keepLater(log, remedy.resolution?.answers ?? {});
  return remedy.resolution
    ? result
    : refuse({ code: 'correctionConflict', game: log.game, conflict, offers, rollBackTo });
}
