// Settling a game, and all that can be done to it afterwards.

import { compareBlockers } from '../compare';
import { dayAt } from '../model/days';
import { hasPrize, isDeals, tableOf } from '../model/game';
import { owing, total } from '../model/ledger';
import { claimantsOf, LEADER_WINS, leaderOf, nets, prizeOf } from '../model/nets';
import { paymentsAgainst } from '../model/open';
import { correctionTo, isUntouchedCopy } from '../model/past';
import { handOverFact, handOverSeats, splitFor } from '../model/people';
import { anyLabel } from './days';
import { paid, recent } from './money';
import { anyPlayers } from './people';
import { EDITS, MOST_UNFINISHED, onGame, stepOn } from './play';
import { A_CRORE, TYPES } from './rules';

function anySplit(roll, game) {
  const stillIn = tableOf(game).stillIn();
  const method = roll.pick(['winner', 'equal', 'drops', 'drops', 'manual']);
  if (method === 'winner' || (claimantsOf(game).length < 2 && roll.chance(90))) {
    return { method: 'winner', winnerId: roll.pick([null, roll.pick(stillIn), game.order[0]]) };
  }
  if (method !== 'manual') return { method };
  const prize = hasPrize(game) ? prizeOf(game) : 0;
  const shares = stillIn
    .slice(1)
    .map(() => roll.between(0, Math.ceil(prize / (stillIn.length - 1))));
  const rest = prize - total(shares) + roll.pick([0, 0, 0, 0, 1, -1]);
  return { method, amounts: Object.fromEntries(stillIn.map((id, at) => [id, shares[at] ?? rest])) };
}

/** A winner who was simply the leader gives way to whoever leads after a correction. */
const asChosen = (game, split) => (split.winnerId === leaderOf(game) ? LEADER_WINS : split);

const owedFor = (net) => owing(Object.entries(net).map(([id, amount]) => [id, -amount]));

function post(model, { id, day }, owes) {
  model.add(id, { kind: 'game', gameId: id, owes, fund: total(Object.values(owes)), day });
}

async function settle({ roll, act, model, note, paymentOf }, game) {
  const split = anySplit(roll, game);
  const net = game.state === 'ended' && !game.corrects ? nets(game, split) : undefined;
  const payers = game.order.filter(() => roll.chance(20));
  const paidNow = Object.fromEntries(payers.map((id) => [id, roll.pick(['cash', 'upi'])]));
  if (!(await act('settleGame', { settlementId: roll.id(), split, paidNow }, net !== undefined)))
    return;
  note(hasPrize(game) ? split.method : game.rules.pointsMethod);
  if (isDeals(game)) note(claimantsOf(game).length > 1 ? 'dealsTied' : 'deals');
  if (game.rules.roundTo) note('rounded');
  Object.assign(game, { state: 'settled', draft: undefined, split: asChosen(game, split) });
  post(model, game, owedFor(net));
  for (const id of payers.filter((payer) => net[payer] !== 0)) {
    const payment = net[id] < 0 ? paid(id, null, -net[id]) : paid(null, id, net[id]);
    model.add(await paymentOf(game.id, id), { ...payment, gameId: game.id, day: game.day });
  }
}

/** Brings the books in line with a game that has changed. `payer` says whose each payment becomes. */
async function repost(world, game, owes, payer = (id) => id) {
  const { model, time, changePast, latestCorrectionOf } = world;
  const correction = correctionTo(model, game.id, owes);
  const id = correction && (await latestCorrectionOf(game.id));
  await changePast(model.postedFor(game.id), () => {
    for (const fact of model.where(({ gameId }) => gameId === game.id)) {
      if (fact.kind !== 'correction') fact.day = game.day;
      if (fact.kind === 'payment') handOverFact(fact, payer);
    }
    if (correction) model.add(id, { ...correction, day: dayAt(time) });
  });
}

async function beginCorrection({ act, model, withStoredIds }, game) {
  const begun = await act('beginCorrection', { gameId: game.id }, game.state === 'settled');
  if (!begun || model.copyOf(game.id)) return;
  const id = begun.value;
  model.games.set(id, {
    ...{ ...game, id, corrects: game.id, state: 'active', reopened: true },
    ...{ voided: false, groupId: null, handovers: [], moves: await withStoredIds(id, game.moves) },
  });
}

async function reseat(world, copy) {
  const { roll, act, model } = world;
  const seat = roll.between(0, copy.order.length - 1);
  const [playerId, formerId] = [anyPlayers(world, 1)[0], copy.order[seat]];
  const may = copy.order.includes(playerId) || model.canPlay(playerId);
  if (!(await act('reseat', { seat, playerId }, may))) return;
  const to = (id) => ({ [formerId]: playerId, [playerId]: formerId })[id] ?? id;
  const firstHolder = (id) => copy.handovers.find(([, holder]) => holder === id)?.[0] ?? id;
  copy.handovers = copy.order.map((id) => [firstHolder(id), to(id)]);
  handOverSeats(copy, to);
}

async function saveCorrection(world, copy) {
  const { roll, act, model, note, withStoredIds } = world;
  const game = model.games.get(copy.corrects);
  const handovers = copy.handovers.filter(
    ([from, to]) => from !== to && game.order.includes(from) && copy.order.includes(to),
  );
  const successor = (id) => handovers.find(([from]) => from === id)?.[1] ?? id;
  const paymentsStayWith = game.order.filter(() => roll.chance(25));
  const typed = roll.chance(35) ? anySplit(roll, copy) : undefined;
  const isContested = claimantsOf(copy).length > 1;
  const split = typed ?? (isContested ? splitFor(game.split, successor) : LEADER_WINS);
  const net = copy.moves.length > 0 ? nets(copy, split) : undefined;
  const input = { gameId: game.id, copyId: copy.id, split: typed, paymentsStayWith };
  if (!(await act('saveCorrection', input, net !== undefined))) return;

  if (game.voided) note('broughtBack');
  if (handovers.length > 0) note('seatCorrected');
  if (copy.day !== game.day) note('dayCorrected');
  const { type, rules, name, day, order, starters, firstDealer } = copy;
  Object.assign(game, { type, rules, name, day, order, starters, firstDealer, voided: false });
  game.chosenDealer = copy.chosenDealer;
  game.isPast = copy.isPast;
  game.moves = await withStoredIds(game.id, copy.moves);
  game.split = asChosen(game, split);
  model.games.delete(copy.id);
  const payer = (id) => (paymentsStayWith.includes(id) ? id : successor(id));
  await repost(world, game, owedFor(net), payer);
}

async function dropIfUntouched({ act, model }, copy) {
  if (!(await act('dropUntouchedCopy', { copyId: copy.id }, true))) return;
  if (isUntouchedCopy(model, copy)) model.games.delete(copy.id);
}

/** One step of a correction. The steps of play also fall on its copy. */
function correct(world) {
  const { roll, model } = world;
  const unfinished = model.gamesIn('active', 'ended');
  const copies = unfinished.filter(({ corrects }) => corrects);
  if (copies.length > 0 && roll.chance(92)) {
    const step = roll.chance(35)
      ? saveCorrection
      : roll.pick([...EDITS, ...EDITS, reseat, reseat, reseat, dropIfUntouched]);
    return stepOn(world, roll.pick(copies), step);
  }
  const games = roll.chance(95) ? model.gamesIn('settled') : [...model.games.values()];
  if (games.length === 0 || unfinished.length > MOST_UNFINISHED) return undefined;
  return beginCorrection(world, recent(roll, games));
}

async function typeResult(world, old) {
  const { roll, act, model, time } = world;
  const order = old && roll.chance(60) ? old.order : anyPlayers(world, roll.between(1, 7));
  const most = roll.chance(4) ? A_CRORE : roll.pick([0, 500_00, 500_00, 500_00]);
  const amounts = order.slice(1).map(() => roll.between(-most, most));
  const left = roll.pick([0, 0, 0, 1, -1, roll.between(1, 50_00)]);
  amounts.push(0 - total(amounts) - left);
  const [alreadyPaid, restToWelfare] = [roll.chance(30), roll.chance(60)];
  const { typed, label, may } = anyLabel(world, old ?? { name: null, day: dayAt(time) });

  const [id, type] = [old?.id ?? roll.id(), roll.pick([null, ...TYPES])];
  const input = {
    ...{ id, type, alreadyPaid, restToWelfare, day: label.day },
    name: typed.name ?? label.name ?? '',
    nets: order.map((playerId, seat) => ({ playerId, net: amounts[seat] })),
  };
  const addsUp = alreadyPaid || left === 0 || (left > 0 && restToWelfare);
  const isSound = order.length > 1 && amounts.every((amount) => Math.abs(amount) <= A_CRORE);
  if (!(await act(old ? 'correctResult' : 'recordResult', input, may && addsUp && isSound))) return;

  const result = { id, type, order, ...label, state: 'settled', voided: false };
  const owes = alreadyPaid ? {} : owing(order.map((playerId, seat) => [playerId, -amounts[seat]]));
  model.results.set(id, result);
  if (old) await repost(world, result, owes);
  else post(model, result, owes);
}

function correctResult(world) {
  const results = [...world.model.results.values()];
  return results.length > 0 ? typeResult(world, recent(world.roll, results)) : undefined;
}

const onPastGame = (step) => (world) => {
  const { roll, model } = world;
  const scored = roll.chance(80) ? model.gamesIn('settled') : [...model.games.values()];
  const games = roll.chance(25) ? [...model.results.values()] : scored;
  return games.length > 0 ? step(world, recent(roll, games)) : undefined;
};

async function voidGame(world, game) {
  if (!(await world.act('voidGame', { gameId: game.id }, game.state === 'settled'))) return;
  game.voided = true;
  await repost(world, game, {});
}

async function deleteGame({ roll, act, model, context, note, changePast }, { id, state }) {
  const payments = paymentsAgainst(model, id);
  await compareBlockers(context.db, id, payments);
  const withPayments = roll.chance(35);
  const may = ['settled', 'abandoned'].includes(state) && (withPayments || payments.length === 0);
  if (!(await act('deleteGame', { gameId: id, withPayments }, may))) return;
  if (payments.length > 0) note('deletedWithPayments');
  const posted = model.postedFor(id);
  await changePast(posted, () => [...posted, ...payments].forEach((fact) => model.remove(fact.id)));
  model.games.delete(model.copyOf(id)?.id);
  model.games.delete(id);
  model.results.delete(id);
}

export const SETTLED_STEPS = [
  [onGame(['ended'], settle), 22],
  [correct, 22],
  [(world) => typeResult(world), 2],
  [correctResult, 2],
  [onPastGame(voidGame), 2],
  [onPastGame(deleteGame), 3],
];
