import { recordOpeningBalances, removeAdjustment, writeOff } from '../../src/actions/adjustments';
import { deleteGame } from '../../src/actions/deleteGame';
import { recordPayment, removePayment } from '../../src/actions/payments';
import { addRound, addSeatEvent, discardGame, endGame, undo } from '../../src/actions/play';
import { settleGame } from '../../src/actions/settleGame';
import { startGame } from '../../src/actions/startGame';
import { moveFund, removeWelfareEntry } from '../../src/actions/welfare';
import { entries, rulesOf } from '../play';
import { nets, standings } from './model';

export const PLAYERS = [...'ABCDEFG'];

// Each step is given `act(action, input, isAllowed)`, which checks the app's answer and returns it.

async function start(world) {
  const { roll, act } = world;
  const type = roll.pick(['pool51', 'pool101', 'points']);
  const welfareValue = roll.pick([0, 500, 1234]);
  const rules = rulesOf(type, {
    buyIn: roll.between(0, 10_001),
    pointValue: roll.between(0, 12_345),
    welfareMode: 'percent',
    welfareValue,
  });
  const [id, players] = [roll.id(), roll.some(PLAYERS, roll.between(2, 6))];
  await act(
    startGame,
    { id, type, rules, playerIds: players, firstDealerId: players[0], groupId: null },
    true,
  );
  world.game = { id, players, rules, isPool: type !== 'points', moves: [] };
}

async function settle(world) {
  const { roll, act, model, game } = world;
  const { id: gameId, players } = game;
  world.game = null;
  if (game.moves.length === 0 || roll.chance(5)) return act(discardGame, { gameId }, true);

  await act(endGame, { gameId }, true);
  const net = nets(game);
  const payers = players.filter((id) => net[id] !== 0 && roll.chance(20));
  const split =
    standings(game).stillIn.length > 1 ? { method: 'equal' } : { method: 'winner', winnerId: null };
  const paidNow = Object.fromEntries(payers.map((id) => [id, 'cash']));
  await act(settleGame, { gameId, settlementId: roll.id(), split, paidNow }, true);
  const owes = Object.fromEntries(players.map((id) => [id, -net[id]]));
  model.add(gameId, { kind: 'game', owes, fund: Object.values(owes).reduce((a, b) => a + b) });
  for (const id of payers) {
    model.add(roll.id(), {
      kind: 'paidNow',
      owes: { [id]: net[id] },
      cash: -net[id],
      against: [gameId],
    });
  }
}

async function play(world) {
  const { roll, act, game } = world;
  if (!game) return start(world);
  const { id: gameId, moves, rules } = game;
  const { stillIn, highest } = standings(game);
  const id = roll.id();
  if (stillIn.length < 2 || roll.chance(15)) return settle(world);
  if (moves.length > 0 && roll.chance(10))
    return act(undo, { gameId, eventId: moves.pop().id }, true);
  if (roll.chance(25)) {
    const playerId = roll.pick(game.players);
    const may =
      !stillIn.includes(playerId) &&
      highest + rules.dropPenalty < rules.limit &&
      !moves.some((move) => move.reenters === playerId);
    if (await act(addSeatEvent, { gameId, eventId: id, kind: 'reentry', playerId }, may))
      moves.push({ id, reenters: playerId });
    return;
  }
  const winner = roll.pick(stillIn);
  const scores = Object.fromEntries(
    stillIn.map((p) => [p, p === winner ? 0 : roll.between(1, 82)]),
  );
  const isLegal = Object.values(scores).every((score) => score <= 80);
  if (await act(addRound, { gameId, roundId: id, entries: entries(scores) }, isLegal))
    moves.push({ id, scores });
}

/** Often exactly the bound, or a paisa past it. */
const near = (roll, bound) => roll.pick([bound, bound + 1, roll.between(0, Math.max(1, bound))]);

async function pay({ roll, act, model }) {
  const [fromId, toId] = roll.some([...PLAYERS, null, null], 2);
  const most = Math.min(fromId ? model.balance(fromId) : 1e9, toId ? -model.balance(toId) : 1e9);
  const [id, amount] = [roll.id(), near(roll, Math.abs(most))];
  const against = [fromId, toId].flatMap((side) => model.openGames(side));
  const may = fromId !== toId && amount > 0 && amount <= most;
  if (
    !(await act(
      recordPayment,
      { id, fromId, toId, amount, method: 'cash', date: 1, note: '' },
      may,
    ))
  )
    return;
  const owes = { ...(fromId && { [fromId]: -amount }), ...(toId && { [toId]: amount }) };
  model.add(id, {
    kind: 'payment',
    owes,
    against,
    cash: (toId ? 0 : amount) - (fromId ? 0 : amount),
  });
}

async function useFund({ roll, act, model }) {
  const [id, kind] = [roll.id(), roll.pick(['deposit', 'withdrawal'])];
  const amount = kind === 'deposit' ? roll.between(0, 5000) : near(roll, model.fund());
  const change = kind === 'deposit' ? amount : -amount;
  const may = amount > 0 && model.fund() + change >= 0;
  if (await act(moveFund, { id, kind, amount, reason: 'Tea', date: 1 }, may))
    model.add(id, { kind: 'movement', fund: change, cash: change });
}

async function adjust({ roll, act, model }) {
  const [playerId, other] = roll.some(PLAYERS, 2);
  const id = roll.id();
  if (roll.chance(30)) {
    const amount = roll.pick([1, -1]) * roll.between(1, 9000);
    await act(
      recordOpeningBalances,
      { id, balances: [{ playerId, amount }], fund: 0, reason: 'Paper', date: 1 },
      true,
    );
    return model.add(`${id}.0`, {
      kind: 'adjustment',
      owes: { [playerId]: amount },
      cash: -amount,
    });
  }
  const [balance, bearerId] = [model.balance(playerId), roll.pick([other, null])];
  const amount = near(roll, Math.abs(balance));
  const change = balance > 0 ? -amount : amount;
  const may =
    amount > 0 && amount <= Math.abs(balance) && (bearerId !== null || model.fund() + change >= 0);
  const against = model.openGames(playerId);
  if (!(await act(writeOff, { id, playerId, bearerId, amount, reason: 'Gone', date: 1 }, may)))
    return;
  const owes = { [playerId]: change, ...(bearerId && { [bearerId]: -change }) };
  model.add(id, { kind: 'adjustment', owes, against, fund: bearerId ? 0 : change });
}

const REMOVALS = [
  ['game', deleteGame, 'gameId'],
  ['payment', removePayment, 'paymentId'],
  ['adjustment', removeAdjustment, 'adjustmentId'],
  ['movement', removeWelfareEntry, 'entryId'],
];

async function takeBack({ roll, act, model }) {
  const [kind, action, field] = roll.pick(REMOVALS);
  const recent = model.idsOf(kind).slice(-3);
  if (recent.length === 0) return;
  const id = roll.pick(recent);
  if (await act(action, { [field]: id }, model.canRemove(id))) model.facts.delete(id);
}

export const STEPS = [...Array(8).fill(play), pay, pay, pay, useFund, adjust, takeBack, takeBack];
