import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { nightAt } from '../model/days';
import {
  areSoundRules,
  areSoundStarters,
  conflictIn,
  endsItself,
  isPool,
  keepLater,
  maySitOut,
  mostSeats,
  roundsOf,
  setMoves,
  tableOf,
} from '../model/game';
import { anyLabel } from './days';
import { anyPlayers, makeDefault } from './people';
import { anyMarks, anyPenalties, anyRules, anyStake, entriesOf, soundMarks, TYPES } from './rules';

/** One more than the app keeps in memory. */
export const MOST_UNFINISHED = 5;

const isUnfinished = ({ state }) => state === 'active' || state === 'ended';

export function stepOn(world, game, step) {
  const act = (action, input, ...rest) => world.act(action, { gameId: game.id, ...input }, ...rest);
  return step({ ...world, act }, game);
}

/** A step on one game: mostly one in these states, and now and then any, to be refused. */
export const onGame = (states, step) => (world) => {
  const { roll, model } = world;
  const games = roll.chance(96) ? model.gamesIn(...states) : [...model.games.values()];
  if (games.length === 0) return undefined;
  // Mostly the oldest, so that games get finished.
  return stepOn(world, roll.chance(60) ? games[0] : roll.pick(games), step);
};

const maySitDown = (model, { rules, starters, firstDealer }) =>
  areSoundStarters(rules, starters, firstDealer) && starters.every(model.canPlay);

function seatGame({ model, time }, setup) {
  const game = { ...setup, order: setup.starters, moves: [], state: 'active', reopened: false };
  model.games.set(setup.id, { ...game, startedAt: time, draft: undefined, voided: false });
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
  const tonight = nightAt(world.time);
  const { typed, label, may } = anyLabel(world, { name: null, day: tonight });
  const isSound = areSoundRules(setup) && maySitDown(model, setup);
  const makesDefault = roll.chance(20);
  if (!(await act('startGame', { ...input, ...typed, makesDefault }, may && isSound))) return;
  const isPast = label.day < tonight;
  seatGame(world, { ...setup, ...label, isPast });
  if (makesDefault) makeDefault(model, type, rules);
  // A game that is entered afterwards is not the group's last.
  if (groupId && !isPast) group.rules[type] = rules;
}

async function rematch(world, game) {
  const { roll, act, model } = world;
  if (model.gamesIn('active', 'ended').length >= MOST_UNFINISHED) return;
  const table = tableOf(game);
  const starters = table.withStatus('in', 'out');
  const { type, rules, groupId } = game;
  const setup = {
    ...{ id: roll.id(), type, rules, groupId, name: null, day: nightAt(world.time) },
    ...{ starters, firstDealer: table.nextDealer(starters) },
  };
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
function resolve({ roll }, game, moves, editedPlace) {
  if (tableOf(game, moves)) return { moves };
  const mode = roll.pick(['rollBack', 'keepLater', 'keepLater', 'keepLater', undefined]);
  if (!mode) return {};
  if (mode === 'rollBack') {
    const sound = moves.slice(0, conflictIn(game, moves).place);
    const last = editedPlace ?? sound.findLastIndex(({ marks }) => marks);
    return { resolution: { mode }, moves: moves.slice(0, last + 1) };
  }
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

/** Re-entries for those whom an edit puts out just before a round in which they have scores. */
function offersIn(game, moves) {
  const { place, table } = conflictIn(game, moves);
  const offers = Object.keys(moves[place]?.marks ?? {})
    .filter((id) => table.seats.get(id)?.outAfter === table.rounds && table.reentry(id))
    .map((playerId) => ({ playerId, roundIndex: table.rounds, score: table.totalOf(playerId) }));
  return { place, offers };
}

/** Sends an edit with a remedy for later play. Gives the moves that it leaves, if it is done. */
async function editPlay(world, [action, input], game, edited, editedPlace) {
  const { roll, act, note } = world;
  const { place, offers } = offersIn(game, edited);
  if (offers.length > 0) {
    await act(action, input, false, (refusal) => {
      const isMade = (offer) => refusal.offers.some((made) => isDeepStrictEqual(made, offer));
      assert(offers.every(isMade), `it does not offer ${JSON.stringify(offers)}`);
    });
  }
  const reentries = offers
    .filter(() => roll.chance(80))
    .map(({ playerId, roundIndex }) => ({ eventId: roll.id(), playerId, roundIndex }));
  const added = reentries.map(({ eventId: id, playerId }) => ({ id, kind: 'reentry', playerId }));
  const { resolution, moves } = resolve(
    world,
    game,
    edited.toSpliced(place, 0, ...added),
    editedPlace,
  );
  if (!(await act(action, { ...input, reentries, resolution }, moves !== undefined)))
    return undefined;
  if (resolution) note(resolution.mode);
  if (added.some((move) => moves.includes(move))) note('offerTaken');
  return moves;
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
  const moves = await editPlay(world, ['correctRound', input], game, edited, place);
  if (moves) setMoves(game, moves);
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
  const dealer = tableOf(game).nextDealer();
  if (!(await act('arrangeTable', { playerIds: order, firstDealerId: firstDealer }, may))) return;
  Object.assign(game, { order, starters, firstDealer });
  if (hasBegun) giveDeal(game, dealer);
}

function giveDeal(game, id) {
  const table = tableOf(game);
  if (id === table.nextDealer()) return;
  if (table.rounds === 0) Object.assign(game, { firstDealer: id, chosenDealer: undefined });
  else game.chosenDealer = { id, after: table.rounds };
}

async function chooseDealer({ roll, act }, game) {
  const playerId = roll.pick(game.order);
  const may = game.state === 'active' && tableOf(game).stillIn().includes(playerId);
  if (await act('chooseDealer', { playerId }, may)) giveDeal(game, playerId);
}

function anyNewRules(roll, { type, rules }) {
  if (roll.chance(60))
    return { type, rules: { ...rules, ...roll.pick([anyStake, anyPenalties])(roll) } };
  const alike = isPool({ type }) ? ['pool51', 'pool101', 'pool201'] : [type];
  const next = roll.pick(roll.chance(90) ? alike : TYPES);
  return { type: next, rules: anyRules(roll, next) };
}

function capped(move, { maxCount }) {
  if (!move.marks) return move;
  const cap = ([id, mark]) => [id, mark > maxCount ? maxCount : mark];
  return { ...move, marks: Object.fromEntries(Object.entries(move.marks).map(cap)) };
}

/** A group that has this game's rules goes back to its game before, and takes those of `next`. */
function replaceInGroup(model, { id, type, rules, groupId }, next) {
  const remembered = model.groups.get(groupId)?.rules;
  if (!isDeepStrictEqual(remembered?.[type], rules)) return;
  const former = [...model.games.values()]
    .filter((other) => other.id !== id && other.groupId === groupId && other.type === type)
    .findLast(({ isPast }) => !isPast);
  if (former) remembered[type] = former.rules;
  else delete remembered[type];
  if (next) remembered[next.type] = next.rules;
}

async function changeRules(world, game) {
  const { roll, act, model } = world;
  const input = anyNewRules(roll, game);
  const next = { ...game, ...input };
  const isAnyMissed = roundsOf(game).some(({ marks }) => game.order.some((id) => !(id in marks)));
  const may =
    isUnfinished(game) &&
    (next.type === game.type || (isPool(next) && isPool(game))) &&
    areSoundRules(next) &&
    areSoundStarters(next.rules, game.starters, game.firstDealer) &&
    !(maySitOut(game) && !maySitOut(next) && isAnyMissed);
  if (!may) return void (await act('changeRules', input, false));
  const edited = game.moves.map((move) => capped(move, next.rules));
  const moves = await editPlay(world, ['changeRules', input], next, edited);
  if (!moves) return;

  replaceInGroup(model, game, next);
  const endOf = () => [endsItself(game), roundsOf(game).length].join();
  const [end, { state }] = [endOf(), game];
  setMoves(Object.assign(game, input), moves);
  // A game that was ended or reopened by choice stays so, unless its end has moved.
  if (endOf() === end) game.state = state;
}

async function relabel(world, game) {
  const { typed, label, may } = anyLabel(world, game);
  if (!(await world.act('relabelGame', typed, may && isUnfinished(game)))) return;
  if (label.day !== game.day) game.isPast = label.day < nightAt(game.startedAt);
  Object.assign(game, label);
}

const discarding =
  (action) =>
  async ({ act, model }, game) => {
    if (!(await act(action, {}, game.state !== 'settled'))) return;
    if (game.moves.length === 0) replaceInGroup(model, game, null);
    if (game.moves.length === 0 || game.corrects) model.games.delete(game.id);
    else Object.assign(game, { state: 'abandoned', draft: undefined });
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

export const EDITS = [correctRound, correctRound, changeRules, relabel];

const [ACTIVE, UNFINISHED] = [['active'], ['active', 'ended']];

export const PLAY_STEPS = [
  [start, 18],
  [onGame(['settled'], rematch), 1],
  [onGame(ACTIVE, addRound), 48],
  [onGame(ACTIVE, saveDraft), 3],
  [onGame(ACTIVE, moveSeat('reentry')), 24],
  [onGame(ACTIVE, moveSeat('join')), 5],
  [onGame(ACTIVE, moveSeat('leave')), 4],
  [onGame(UNFINISHED, undo), 5],
  [onGame(ACTIVE, correctRound), 11],
  [onGame(ACTIVE, arrangeTable), 2],
  [onGame(ACTIVE, chooseDealer), 2],
  [onGame(UNFINISHED, changeRules), 5],
  [onGame(UNFINISHED, relabel), 1],
  [onGame(ACTIVE, endGame), 5],
  [onGame(UNFINISHED, reopenGame), 5],
  [onGame(UNFINISHED, discarding('discardGame')), 1],
];
