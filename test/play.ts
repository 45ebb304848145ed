import { newGame } from '../src/domain/game/lifecycle';
import { addRound, addSeatEvent } from '../src/domain/game/play';
import { replay } from '../src/domain/game/replay';
import { standardRules } from '../src/domain/game/rules';

export function valueOf(result) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return result.value;
}

export const rulesOf = (type, rules = {}) => ({
  ...standardRules(type),
  ...rules,
});

/** Players are single letters: `sitDown('pool101', 'ABC')`. */
export function sitDown(type, players, rules = {}) {
  const playerIds = [...players];
  const setup = { id: 'game', type, playerIds, firstDealerId: playerIds[0], groupId: null };
  const game = valueOf(newGame({ ...setup, rules: rulesOf(type, rules) }, 0, 1));
  return { game, rounds: [], seatEvents: [] };
}

/** `{ A: 0, B: 24, C: 'drop' }` as a form holds it. */
export const entries = (scores) =>
  Object.fromEntries(
    Object.entries(scores).map(([playerId, score]) => [
      playerId,
      typeof score === 'number' ? { kind: 'count', score } : { kind: score },
    ]),
  );

let made = 0;

/** A move is a round's scores, or words such as 'reentry A', 'join D' or 'leave B'. */
export function tryMove(log, move) {
  const id = `event${(made += 1)}`;
  if (typeof move !== 'string') return addRound(log, { roundId: id, entries: entries(move) }, 1);
  const [kind, playerId] = move.split(' ');
  return addSeatEvent(log, { eventId: id, kind, playerId }, 1);
}

export const play = (log, ...moves) =>
  moves.reduce((current, move) => valueOf(tryMove(current, move)), log);

/** Reaches these totals, each 2 or more, in two rounds that the two lowest players win. */
export function withTotals(type, totals, rules = {}) {
  const players = Object.keys(totals);
  const [first, second] = [...players].sort((a, b) => totals[a] - totals[b]);
  const opening = Object.fromEntries(players.map((id) => [id, 1]));
  const closing = Object.fromEntries(players.map((id) => [id, totals[id] - 1]));
  return play(
    sitDown(type, players, { maxCount: 999, ...rules }),
    { ...opening, [first]: 0, [second]: totals[second] },
    { ...closing, [first]: totals[first], [second]: 0 },
  );
}

export const seatsOf = (log) =>
  replay(log)
    .table.seats.map(({ playerId, total, status }) => `${playerId} ${total} ${status}`)
    .join(', ');
