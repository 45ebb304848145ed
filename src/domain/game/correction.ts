import type { Entries, Round } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { eventsOf, idOf, withEvents, type GameEvent, type GameLog } from './log';
import { openingTable, playEvent, roundStep, tryReplay } from './replay';
import { afterPlay, wrongState } from './revise';
import { checkRoundCanStart, entriesOf, readEntries, type Scores } from './round';

/** What to do about later play that a correction makes impossible. */
export type Resolution =
  | { mode: 'rollBack' }
  /** `answers` holds, by round index, the rounds that had to be filled in again. */
  | { mode: 'keepLater'; answers: Record<number, Entries> };

export interface Correction {
  roundIndex: number;
  entries: Entries;
  resolution?: Resolution;
}

/** The round with these scores, marked as edited if they are not the ones that it had. */
function rescored(round: Round, { scores, kinds }: Scores): Round {
  const same = Object.keys({ ...round.scores, ...scores }).every(
    (id) => round.scores[id] === scores[id] && round.kinds[id] === kinds[id],
  );
  return same ? round : { ...round, scores, kinds, edited: true };
}

/** Replays the log, dropping what no longer stands and asking for what is now missing. */
function keepLater(log: GameLog, answers: Record<number, Entries>): Result<GameLog> {
  const { game } = log;
  const kept: GameEvent[] = [];
  let table = openingTable(log);
  for (let event of eventsOf(log)) {
    if (event.kind === 'round') {
      if (checkRoundCanStart(game, table)) break;
      const roundIndex = event.round.index;
      const entries = answers[roundIndex] ?? entriesOf(game, table, event.round);
      const scores = readEntries(game, table, entries);
      if (!scores.ok) {
        const cause = scores.refusal;
        return refuse({ code: 'roundNeedsScores', roundIndex, table, entries, cause });
      }
      event = { kind: 'round', round: rescored(event.round, scores.value) };
    }
    const played = playEvent(game, table, event);
    if (!played.ok) continue;
    table = played.value;
    kept.push(event);
  }
  return accept(withEvents(log, kept));
}

function rollBack(log: GameLog, roundId: string): GameLog {
  const events = eventsOf(log);
  return withEvents(log, events.slice(0, events.findIndex((e) => idOf(e) === roundId) + 1));
}

/** Gives the game as it would be after the correction, so it serves the preview and the save. */
export function correctRound(log: GameLog, correction: Correction, now: number): Result<GameLog> {
  const { game, rounds } = log;
  const { roundIndex, entries, resolution } = correction;
  const step = roundStep(log, roundIndex);
  if (!step) return refuse({ code: 'notFound' });
  const scores = readEntries(game, step.before, entries);
  if (!scores.ok) return scores;
  const round = rescored(step.round, scores.value);
  if (round === step.round) return accept(log);
  if (game.state !== 'active') return wrongState(game);
  if (roundIndex < rounds.length - 1 && !game.reopened) return refuse({ code: 'notReopened' });

  const edited = { ...log, rounds: rounds.map((other) => (other === step.round ? round : other)) };
  const replayed = tryReplay(edited);
  if (replayed.ok) return accept(afterPlay(edited, now));
  if (!resolution) return refuse({ code: 'correctionConflict', conflict: replayed.refusal });

  const resolved =
    resolution.mode === 'rollBack'
      ? accept(rollBack(edited, round.id))
      : keepLater(edited, resolution.answers);
  return resolved.ok ? accept(afterPlay(resolved.value, now)) : resolved;
}
