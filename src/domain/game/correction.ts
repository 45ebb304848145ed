import type { Entries, Game, Round } from '../records/game';
import type { Rules } from '../records/rules';
import type { Refusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { mendLaterPlay, rescored, type Remedy } from './laterPlay';
import { checkStarters, startersOf } from './lifecycle';
import type { GameLog } from './log';
import { roundStep } from './replay';
import { afterPlay, isOver, isUnfinished, stampedSeatEvents, withGame, wrongState } from './revise';
import { readEntries, scoreOf } from './round';
import { checkRules, sameRules } from './rules';
import { allows, typesLike } from './variants';

interface RoundEdit extends Remedy {
  roundIndex: number;
  entries: Entries;
}

/** Gives the game as it would be after the correction, so it serves the preview and the save. */
export function correctRound(log: GameLog, edit: RoundEdit, now: number): Result<GameLog> {
  const { game, rounds } = log;
  const { roundIndex, entries } = edit;
  const step = roundStep(log, roundIndex);
  if (!step) return refuse({ code: 'notFound' });
  const scores = readEntries(game, step.before, entries);
  if (!scores.ok) return scores;
  const round = rescored(step.round, scores.value);
  if (round === step.round) return accept(log);
  if (game.state !== 'active') return wrongState(game);
  if (roundIndex < rounds.length - 1 && !game.reopened) return refuse({ code: 'notReopened' });

  const edited = { ...log, rounds: rounds.map((other) => (other === step.round ? round : other)) };
  const mended = mendLaterPlay(edited, edit, now, () => roundIndex + 1);
  return mended.ok ? accept(afterPlay(mended.value, now)) : mended;
}

type RulesEdit = Remedy & Pick<Game, 'type' | 'rules'>;

/** Penalties take their new values, and a count is capped at the new maximum. */
function underRules(round: Round, rules: Rules): Round {
  const scores = Object.entries(round.kinds).map(([playerId, kind]) => {
    const score = Math.min(round.scores[playerId] ?? 0, rules.maxCount);
    return [playerId, scoreOf(rules, { kind, score }) ?? score] as const;
  });
  return rescored(round, { kinds: round.kinds, scores: Object.fromEntries(scores) });
}

function checkRulesEdit(log: GameLog, edit: RulesEdit): Refusal | null {
  const { game, rounds } = log;
  if (!typesLike(game.type).includes(edit.type)) return { code: 'typeFixed' };
  if (allows(game, 'sitOut') && !allows(edit, 'sitOut')) {
    const playerIds = game.playerIds.filter((id) => rounds.some(({ scores }) => !(id in scores)));
    if (playerIds.length > 0) return { code: 'roundsMissed', playerIds };
  }
  return (
    checkRules(edit.type, edit.rules) ??
    checkStarters(edit.rules, { ...game, playerIds: startersOf(log) })
  );
}

/** The game as if it had been played by these rules from the start. */
export function changeRules(log: GameLog, edit: RulesEdit, now: number): Result<GameLog> {
  const { game } = log;
  const { type, rules } = edit;
  if (!isUnfinished(game)) return wrongState(game);
  if (type === game.type && sameRules(rules, game.rules)) return accept(log);
  const refusal = checkRulesEdit(log, edit);
  if (refusal) return refuse(refusal);

  const rounds = log.rounds.map((round) => underRules(round, rules));
  const edited = withGame({ ...log, rounds }, { type, rules }, now);
  const mended = mendLaterPlay(edited, edit, now, (conflict) => conflict.roundIndex);
  if (!mended.ok) return mended;
  const next = mended.value;
  // A game that was ended or reopened by choice stays so, unless the change moves its end.
  const endsAsBefore = isOver(next) === isOver(log) && next.rounds.length === rounds.length;
  return accept(
    endsAsBefore ? { ...next, seatEvents: stampedSeatEvents(next) } : afterPlay(next, now),
  );
}
