import { isDeepStrictEqual } from 'node:util';

import {
  areSoundRules,
  areSoundStarters,
  keepLater,
  mostSeats,
  roundsOf,
  setMoves,
  tableOf,
} from '../model/game';
import { anyPlayers } from './people';
import { anyMarks, anyRules, anyStake, entriesOf, soundMarks, TYPES } from './rules';

/** One more than the app keeps in memory. */
const MOST_UNFINISHED = 5;

const isUnfinished = ({ state }) => state === 'active' || state === 'ended';

/** A step on one game: mostly one in these states, and now and then any, to be refused. */
export const onGame = (states, step) => (world) => {
  const { roll, model } = world;
  const games = roll.chance(96) ? model.gamesIn(...states) : [...model.games.values()];
  if (games.length === 0) return undefined;
  // Mostly the oldest, so that games get finished.
  const game = roll.chance(60) ? games[0] : roll.pick(games);
  const act = (action, input, may) => world.act(action, { gameId: game.id, ...input }, may);
  return step({ ...world, act }, game);
};

const maySitDown = (model, { rules, starters, firstDealer }) =>
  areSoundStarters(rules, starters, firstDealer) && starters.every(model.canPlay);

function seatGame({ model, time }, setup) {
  const game = { ...setup, order: setup.starters, moves: [], state: 'active', reopened: false };
  model.games.set(setup.id, { ...game, startedAt: time, draft: undefined });
}

async function start(world) {
  const { roll, act, model } = world;
  if (model.gamesIn('active', 'ended').length >= roll.between(1, MOST_UNFINISHED)) return;
  const [id, type] = [roll.id(), roll.pick(TYPES)];
  const rules = anyRules(roll, type);
  const starters = anyPlayers(world, roll.between(1, mostSeats(rules) + 1));
  const group = model.groups.get('friday');
  const groupId = group && roll.chance(50) ? group.id : null;
  const setup = { id, type, rules, groupId, starters, firstDealer: roll.pick(starters) };
  const input = { id, type, rules, groupId, playerIds: starters, firstDealerId: setup.firstDealer };
  if (!(await act('startGame', input, areSoundRules(setup) && maySitDown(model, setup)))) return;
  seatGame(world, setup);
  if (groupId) group.rules[type] = rules;
}

async function rematch(world, game) {
  const { roll, act, model } = world;
  if (model.gamesIn('active', 'ended').length >= MOST_UNFINISHED) return;
  const table = tableOf(game);
  const starters = table.withStatus('in', 'out');
  const setup = { ...game, id: roll.id(), starters, firstDealer: table.nextDealer(starters) };
  if (await act('startRematch', { rematchId: setup.id }, maySitDown(model, setup)))
    seatGame(world, setup);
}

async function addRound({ roll, act }, game) {
  const table = tableOf(game);
  const round = { id: game.draft?.roundId ?? roll.id(), marks: anyMarks(roll, table) };
  const input = { roundId: round.id, entries: entriesOf(roll, table, round.marks) };
  if (!(await act('addRound', input, game.state === 'active' && table.play(round)))) return;
  setMoves(game, [...game.moves, round]);
}

async function saveDraft({ roll, act }, game) {
  const table = tableOf(game);
  // A draft can arrive after its round was saved.
  const saved = roll.chance(20) ? roundsOf(game).at(-1) : undefined;
  const entries = roll.chance(20) ? {} : entriesOf(roll, table, soundMarks(roll, table));
  const draft = { roundId: saved?.id ?? roll.id(), entries };
  if ((await act('saveDraft', draft, true)) && game.state === 'active' && !saved)
    game.draft = Object.keys(entries).length > 0 ? draft : undefined;
}

/** Before the first round, players come and go at no cost. */
async function reseat({ act, model }, game, { id, kind, playerId }) {
  const { order, firstDealer } = game;
  const starters = order.filter((other) => other !== playerId);
  if (kind === 'join')
    starters.splice(order.includes(playerId) ? order.indexOf(playerId) : 99, 0, playerId);
  const next = [...order, ...order][order.indexOf(firstDealer) + 1];
  const dealer = starters.includes(firstDealer) ? firstDealer : next;
  const may =
    game.state === 'active' &&
    kind !== 'reentry' &&
    areSoundStarters(game.rules, starters, dealer) &&
    (kind === 'leave' || order.includes(playerId) || model.canPlay(playerId));
  if (await act('addSeatEvent', { eventId: id, kind, playerId }, may))
    Object.assign(game, { starters, order: starters, firstDealer: dealer });
}

const moveSeat = (kind) => async (world, game) => {
  const { roll, act, model } = world;
  const table = tableOf(game);
  const likely = { reentry: table.withStatus('out'), join: [], leave: game.order }[kind];
  if (kind === 'reentry' && likely.length === 0 && roll.chance(90)) return undefined;
  const playerId =
    likely.length > 0 && roll.chance(90) ? roll.pick(likely) : anyPlayers(world, 1)[0];
  const move = { id: roll.id(), kind, playerId };
  if (game.moves.length === 0) return reseat(world, game, move);

  const isWelcome = game.order.includes(playerId) || model.canPlay(playerId);
  const may = game.state === 'active' && isWelcome && table.play(move);
  if (!(await act('addSeatEvent', { eventId: move.id, kind, playerId }, may))) return undefined;
  world.note(kind);
  return setMoves(game, [...game.moves, move]);
};

async function undo({ roll, act }, game) {
  const latest = game.moves.at(-1);
  if (!latest) return;
  const move = roll.chance(90) ? latest : roll.pick(game.moves);
  if (await act('undo', { eventId: move.id }, isUnfinished(game) && move === latest))
    setMoves(game, game.moves.slice(0, -1));
}

/** One of the scorekeeper's answers to a conflict, and the moves that it leaves. */
function resolve({ roll }, game, moves, place) {
  const mode = roll.pick(['rollBack', 'keepLater', 'keepLater', 'keepLater', undefined]);
  if (mode !== 'keepLater')
    return mode && { resolution: { mode }, moves: moves.slice(0, place + 1) };
  const answers = {};
  const kept = keepLater(game, moves, (table) => {
    const marks = soundMarks(roll, table);
    answers[table.rounds] = entriesOf(roll, table, marks);
    return marks;
  });
  const unanswered = Object.keys(answers).length > 0 && roll.chance(15);
  if (unanswered) return { resolution: { mode, answers: {} } };
  return { resolution: { mode, answers }, moves: kept };
}

async function correctRound(world, game) {
  const { roll, act } = world;
  const rounds = roundsOf(game);
  if (rounds.length === 0) return;
  const round = game.reopened || roll.chance(20) ? roll.pick(rounds) : rounds.at(-1);
  const place = game.moves.indexOf(round);
  const table = tableOf(game, game.moves.slice(0, place));
  const marks = roll.chance(5) ? round.marks : anyMarks(roll, table);
  const input = { roundIndex: table.rounds, entries: entriesOf(roll, table, marks) };
  if (isDeepStrictEqual(marks, round.marks)) return void (await act('correctRound', input, true));

  const isOpen = game.state === 'active' && (game.reopened || round === rounds.at(-1));
  if (!isOpen || !table.round(marks)) return void (await act('correctRound', input, false));
  const edited = game.moves.with(place, { ...round, marks });
  const { resolution, moves } =
    (tableOf(game, edited) ? { moves: edited } : resolve(world, game, edited, place)) ?? {};
  if (!(await act('correctRound', { ...input, resolution }, moves !== undefined))) return;
  if (resolution) world.note(resolution.mode);
  setMoves(game, moves);
}

async function arrangeTable(world, game) {
  const { roll, act, model } = world;
  const isNewTable = roll.chance(15);
  const order = isNewTable ? anyPlayers(world, 3) : roll.some(game.order, game.order.length);
  const newcomers = order.filter((id) => !game.order.includes(id));
  const hasBegun = game.moves.length > 0;
  const [starters, firstDealer] = [hasBegun ? game.starters : order, roll.pick(order)];
  const may =
    game.state === 'active' &&
    areSoundStarters(game.rules, starters, firstDealer) &&
    newcomers.every(model.canPlay) &&
    (!hasBegun || (newcomers.length === 0 && order.length === game.order.length));
  if (await act('arrangeTable', { playerIds: order, firstDealerId: firstDealer }, may))
    Object.assign(game, { order, starters, firstDealer });
}

async function correctStake({ roll, act, model }, game) {
  const rules = { ...game.rules, ...anyStake(roll) };
  if (
    !(await act(
      'changeRules',
      { type: game.type, rules },
      isUnfinished(game) && areSoundRules({ ...game, rules }),
    ))
  )
    return;
  const remembered = model.groups.get(game.groupId)?.rules;
  if (isDeepStrictEqual(remembered?.[game.type], game.rules)) remembered[game.type] = rules;
  game.rules = rules;
}

const discarding =
  (action) =>
  async ({ act }, game) => {
    if (await act(action, {}, game.state !== 'settled'))
      Object.assign(game, { state: 'abandoned', draft: undefined });
  };

async function endGame(world, game) {
  if (game.moves.length === 0) {
    if (world.roll.chance(30)) await discarding('endGame')(world, game);
  } else if (await world.act('endGame', {}, isUnfinished(game))) game.state = 'ended';
}

async function reopenGame({ act }, game) {
  if (await act('reopenGame', {}, isUnfinished(game)))
    Object.assign(game, { state: 'active', reopened: true });
}

const [ACTIVE, UNFINISHED] = [['active'], ['active', 'ended']];

export const PLAY_STEPS = [
  [start, 14],
  [onGame(['settled'], rematch), 1],
  [onGame(ACTIVE, addRound), 48],
  [onGame(ACTIVE, saveDraft), 3],
  [onGame(ACTIVE, moveSeat('reentry')), 24],
  [onGame(ACTIVE, moveSeat('join')), 5],
  [onGame(ACTIVE, moveSeat('leave')), 4],
  [onGame(UNFINISHED, undo), 5],
  [onGame(ACTIVE, correctRound), 11],
  [onGame(ACTIVE, arrangeTable), 2],
  [onGame(UNFINISHED, correctStake), 2],
  [onGame(ACTIVE, endGame), 5],
  [onGame(UNFINISHED, reopenGame), 5],
  [onGame(UNFINISHED, discarding('discardGame')), 1],
];
