import { compareBlockers } from '../compare';
import { total } from '../model/ledger';
import { isPool, tableOf } from '../model/game';
import { nets, prizeOf } from '../model/nets';
import { anyPlayers } from './people';
import { onGame } from './play';
import { A_CRORE } from './rules';

function anySplit(roll, game) {
  const stillIn = tableOf(game).stillIn();
  const method = roll.pick(['winner', 'equal', 'drops', 'drops', 'manual']);
  if (method === 'winner' || (stillIn.length < 2 && roll.chance(90))) {
    return { method: 'winner', winnerId: roll.pick([null, roll.pick(stillIn), game.order[0]]) };
  }
  if (method !== 'manual') return { method };
  const prize = isPool(game) ? prizeOf(game) : 0;
  const shares = stillIn
    .slice(1)
    .map(() => roll.between(0, Math.ceil(prize / (stillIn.length - 1))));
  const rest = prize - total(shares) + roll.pick([0, 0, 0, 0, 1, -1]);
  return { method, amounts: Object.fromEntries(stillIn.map((id, at) => [id, shares[at] ?? rest])) };
}

async function settle({ roll, act, model, note, paymentOf, time }, game) {
  const split = anySplit(roll, game);
  const net = game.state === 'ended' ? nets(game, split) : undefined;
  const payers = game.order.filter(() => roll.chance(12));
  const paidNow = Object.fromEntries(payers.map((id) => [id, roll.pick(['cash', 'upi'])]));
  if (!(await act('settleGame', { settlementId: roll.id(), split, paidNow }, net !== undefined)))
    return;
  note(isPool(game) ? split.method : game.rules.pointsMethod);
  Object.assign(game, { state: 'settled', draft: undefined });
  const owes = Object.fromEntries(game.order.map((id) => [id, -net[id]]));
  model.add(game.id, { kind: 'game', owes, fund: total(Object.values(owes)), date: time });
  for (const id of payers.filter((payer) => net[payer] !== 0)) {
    const paid = { owes: { [id]: net[id] }, cash: -net[id], paidNowFor: game.id };
    model.add(await paymentOf(game.id, id), { kind: 'payment', ...paid });
  }
}

/** Often exactly the bound, or a paisa past it. */
const near = (roll, bound) => roll.pick([bound, bound + 1, roll.between(0, Math.max(1, bound))]);

/** A typed date, which has nothing to do with the order of recording. */
const anyDate = (roll) => roll.between(0, 2e12);

async function pay(world) {
  const { roll, act, model } = world;
  const [id, parties] = [roll.id(), roll.some([...anyPlayers(world, 2), null, null], 2)];
  const owed = (playerId) => (playerId ? model.balance(playerId) : 0);
  const [fromId, toId] = roll.chance(80) ? parties.sort((a, b) => owed(b) - owed(a)) : parties;
  const most = Math.min(fromId ? owed(fromId) : 1e15, toId ? -owed(toId) : 1e15);
  const amount = near(roll, Math.abs(most));
  const input = { id, fromId, toId, amount, method: 'cash', date: anyDate(roll), note: "it's ?" };
  const isPast = input.date < new Date(world.time).setHours(24, 0, 0, 0);
  const may = fromId !== toId && amount > 0 && amount <= most && isPast;
  if (!(await act('recordPayment', input, may))) return;
  const owes = { ...(fromId && { [fromId]: -amount }), ...(toId && { [toId]: amount }) };
  const cash = (toId ? 0 : amount) - (fromId ? 0 : amount);
  model.add(id, { kind: 'payment', owes, cash, date: input.date });
}

async function moveFund({ roll, act, model }) {
  const [id, kind] = [roll.id(), roll.pick(['deposit', 'withdrawal'])];
  const amount = kind === 'deposit' ? roll.between(0, 5000) : near(roll, model.fund());
  const change = kind === 'deposit' ? amount : -amount;
  const reason = roll.chance(95) ? 'Tea' : ' ';
  const may = amount > 0 && amount <= A_CRORE && model.fund() + change >= 0 && reason === 'Tea';
  if (await act('moveFund', { id, kind, amount, reason, date: anyDate(roll) }, may))
    model.add(id, { kind: 'movement', fund: change, cash: change });
}

async function openBalances(world) {
  const { roll, act, model } = world;
  const [id, fund] = [roll.id(), roll.pick([0, roll.between(1, 9000)])];
  const balances = anyPlayers(world, roll.between(1, 3)).map((playerId) => {
    const size = roll.chance(15) ? roll.pick([0, A_CRORE, A_CRORE + 1]) : roll.between(1, 9000);
    return { playerId, amount: roll.chance(50) ? size : 0 - size };
  });
  const may = balances.every(({ amount }) => Math.abs(amount) <= A_CRORE);
  const input = { id, balances, fund, reason: 'Paper', date: anyDate(roll) };
  if (!(await act('recordOpeningBalances', input, may))) return;
  balances
    .filter(({ amount }) => amount !== 0)
    .forEach(({ playerId, amount }, place) =>
      model.add(`${id}.${place}`, {
        kind: 'adjustment',
        owes: { [playerId]: amount },
        cash: -amount,
        isOpening: true,
        date: input.date,
      }),
    );
  if (fund > 0) model.add(id, { kind: 'movement', fund, cash: fund });
}

async function writeOff(world) {
  const { roll, act, model } = world;
  const [playerId, other] = anyPlayers(world, 2);
  const [id, balance] = [roll.id(), model.balance(playerId)];
  const bearerId = roll.chance(95) ? roll.pick([other, null]) : playerId;
  const amount = near(roll, Math.abs(balance));
  const change = balance > 0 ? -amount : amount;
  const isBorne = bearerId ? bearerId !== playerId : model.fund() + change >= 0;
  const input = { id, playerId, bearerId, amount, reason: 'Gone', date: anyDate(roll) };
  if (!(await act('writeOff', input, amount > 0 && amount <= Math.abs(balance) && isBorne))) return;
  const owes = { [playerId]: change, ...(bearerId && { [bearerId]: -change }) };
  model.add(id, { kind: 'adjustment', owes, fund: bearerId ? 0 : change, date: input.date });
}

const REMOVALS = {
  payment: ['removePayment', 'paymentId'],
  adjustment: ['removeAdjustment', 'adjustmentId'],
  movement: ['removeWelfareEntry', 'entryId'],
};

async function remove({ act, model }, id) {
  const [action, field] = REMOVALS[model.facts.get(id).kind];
  if (await act(action, { [field]: id }, model.canRemove(id))) model.facts.delete(id);
}

/** Mostly a recent one, as a mistake would be. */
const recent = (roll, items) => roll.pick(roll.chance(70) ? items.slice(-3) : items);

async function takeBack(world) {
  const ids = world.model.idsOf(world.roll.pick(Object.keys(REMOVALS)));
  if (ids.length > 0) await remove(world, recent(world.roll, ids));
}

async function deleteGame(world) {
  const { roll, act, model, note } = world;
  if (model.games.size === 0) return;
  const game = recent(roll, [...model.games.values()]);
  await compareBlockers(world.context.db, model, game.id);
  if (roll.chance(40)) for (const id of model.blockersOf(game.id)) await remove(world, id);

  const keepAsId = roll.chance(40) ? roll.id() : undefined;
  const may = game.state === 'settled' ? model.canRemove(game.id) : game.state === 'abandoned';
  if (!(await act('deleteGame', { gameId: game.id, keepAsId }, may))) return;
  model.facts.delete(game.id);
  model.games.delete(game.id);
  if (!keepAsId || game.moves.length === 0) return;
  note('keptAsEnded');
  const moves = await world.withStoredIds(keepAsId, game.moves);
  model.games.set(keepAsId, { ...game, id: keepAsId, state: 'ended', moves });
}

export const MONEY_STEPS = [
  [onGame(['ended'], settle), 22],
  [pay, 12],
  [moveFund, 3],
  [openBalances, 1],
  [writeOff, 3],
  [takeBack, 4],
  [deleteGame, 4],
];
