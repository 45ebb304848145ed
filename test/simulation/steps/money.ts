import { dayAt, mayBeTyped } from '../model/days';
import { owing, standing, total } from '../model/ledger';
import { borne, reversedOf } from '../model/past';
import { anyDay, anyDayOr } from './days';
import { anyPlayers } from './people';
import { A_CRORE } from './rules';

/** Often exactly the bound, or a paisa past it. */
const near = (roll, bound) => roll.pick([bound, bound + 1, roll.between(0, Math.max(1, bound))]);

/** Mostly a recent one, as a mistake would be. */
export const recent = (roll, items) => roll.pick(roll.chance(60) ? items.slice(-3) : items);

// Each form gives what is typed, whether that is allowed, and the fact that it makes. In an edit,
// `books` are as they would be without the `old` record, and `kept` is that record if its people stay.

function payment(world, books, old, kept) {
  const { roll } = world;
  const parties = roll.some([...anyPlayers(world, 2), null, null], 2);
  if (roll.chance(80)) parties.sort((a, b) => books.balance(b) - books.balance(a));
  const [fromId, toId] = kept ? [kept.fromId, kept.toId] : parties;
  const most = Math.min(fromId ? books.balance(fromId) : 1e15, toId ? -books.balance(toId) : 1e15);
  const amount = near(roll, kept && roll.chance(60) ? kept.amount : Math.abs(most));
  const asAdvance = roll.chance(25);

  const hasSameParties = old?.fromId === fromId && old.toId === toId;
  const isFree = hasSameParties && amount <= old.amount;
  const advance = Math.max(0, amount - (isFree ? old.amount - old.advance : Math.max(0, most)));
  const isBounded = isFree || advance === 0 || (asAdvance && advance <= A_CRORE);
  return {
    typed: { fromId, toId, amount, asAdvance, method: 'cash', note: "it's ?" },
    may: fromId !== toId && amount > 0 && isBounded,
    fact: {
      ...paid(fromId, toId, amount),
      advance,
      gameId: hasSameParties ? old.gameId : undefined,
    },
  };
}

export const paid = (fromId, toId, amount) => ({
  ...{ kind: 'payment', fromId, toId, amount, advance: 0 },
  owes: owing([
    [fromId, -amount],
    [toId, amount],
  ]),
  cash: (toId ? 0 : amount) - (fromId ? 0 : amount),
});

function movement({ roll }, { fund }, old, kept) {
  const way = kept?.way ?? roll.pick(['deposit', 'withdrawal']);
  const usual = way === 'deposit' ? roll.between(0, 5000) : Math.abs(fund);
  const amount = near(roll, kept && roll.chance(50) ? kept.amount : usual);
  const change = way === 'deposit' ? amount : -amount;
  const isCovered = change > 0 || amount <= fund || (old?.way === way && amount <= old.amount);
  return {
    typed: { kind: way, amount },
    may: amount > 0 && amount <= A_CRORE && isCovered,
    fact: { way, amount, fund: change, cash: change },
  };
}

function anyBearing(world, amount, payerId) {
  const { roll } = world;
  const playerIds = anyPlayers(world, roll.chance(3) ? 0 : roll.between(1, 7));
  if (roll.chance(60)) {
    const inTurn = playerIds.includes(payerId) ? [...new Set([payerId, ...playerIds])] : playerIds;
    const shares = inTurn.map((id, place) => [id, Math.ceil((amount - place) / inTurn.length)]);
    return { shares, typed: { by: 'equal', playerIds } };
  }
  const parts = playerIds.slice(1).map(() => roll.between(0, Math.ceil(amount / playerIds.length)));
  const rest = amount - total(parts) + roll.pick([0, 0, 0, 0, 1, -1]);
  const shares = playerIds.map((id, place) => [id, parts[place] ?? rest]);
  const typed = shares.map(([playerId, share]) => ({ playerId, amount: share }));
  return { shares, typed: { by: 'shares', shares: typed } };
}

function expense(world, { fund }, old, kept) {
  const { roll } = world;
  const payerId = kept ? kept.payerId : roll.pick([...anyPlayers(world, 2), null]);
  const isOfFund = roll.chance(kept?.fund ? 60 : 30);
  const usual = isOfFund ? Math.abs(fund) : roll.chance(4) ? A_CRORE : roll.between(1, 2000_00);
  const amount = near(roll, kept && roll.chance(50) ? kept.amount : usual);
  const { shares, typed } = isOfFund
    ? { shares: [], typed: { by: 'fund' } }
    : anyBearing(world, amount, payerId);
  const parts = shares.map(([, share]) => share);
  const isBorne = isOfFund
    ? amount <= fund || (old?.payerId === payerId && amount <= -old.fund)
    : total(parts) === amount && parts.every((share) => share >= 0);
  return {
    typed: { payerId, amount, borne: typed },
    may: amount > 0 && amount <= A_CRORE && isBorne,
    fact: {
      ...{ payerId, amount, owes: owing([[payerId, -amount], ...shares]) },
      ...{ fund: isOfFund ? -amount : 0, cash: payerId ? 0 : -amount },
    },
  };
}

function opening(world, _books, _old, kept) {
  const { roll } = world;
  const playerId = kept?.playerId ?? anyPlayers(world, 1)[0];
  const size = roll.chance(15) ? roll.pick([0, A_CRORE, A_CRORE + 1]) : roll.between(1, 9000);
  const amount = roll.chance(50) ? size : 0 - size;
  return {
    typed: { playerId, amount },
    may: size > 0 && size <= A_CRORE,
    fact: { playerId, owes: { [playerId]: amount }, cash: -amount },
  };
}

function writeOff(world, books, old, kept) {
  const { roll, model } = world;
  const [anyone, other] = anyPlayers(world, 2);
  const anyBearer = roll.chance(95) ? roll.pick([other, null]) : anyone;
  const { playerId, bearerId } = kept ?? { playerId: anyone, bearerId: anyBearer };
  const balance = books.balance(playerId);
  const [was, reversed] = old ? [Math.abs(old.change), reversedOf(model, old)] : [];
  const amount = near(roll, Math.abs(kept ? roll.pick([was, reversed - 1, balance]) : balance));

  const isFree = old?.playerId === playerId && old.bearerId === bearerId && amount <= was;
  const change = (isFree ? old.change < 0 : balance > 0) ? -amount : amount;
  const isBorne = bearerId ? bearerId !== playerId : change > 0 || amount <= books.fund;
  return {
    typed: { playerId, bearerId, amount },
    may: amount > 0 && (isFree ? amount >= reversed : amount <= Math.abs(balance) && isBorne),
    fact: borne({ playerId, bearerId }, change),
    isTypedAnew: !isFree,
  };
}

/** Each kind's form, and the actions that edit and record it. */
const KINDS = {
  payment: [payment, 'editPayment', 'recordPayment'],
  movement: [movement, 'editFundMovement', 'moveFund'],
  expense: [expense, 'editExpense', 'recordExpense'],
  writeOff: [writeOff, 'editWriteOff', 'writeOff'],
  opening: [opening, 'editOpeningBalance'],
};

async function submit(world, kind, old) {
  const { roll, act, model, time, changePast, note } = world;
  const [form, editing, recording] = KINDS[kind];
  const id = old?.id ?? roll.id();
  const books = standing(model.where((fact) => fact.id !== id && fact.reverses !== id));
  const filled = form(world, books, old, roll.chance(70) ? old : undefined);
  const { day, ...dated } = anyDayOr(world, old?.day ?? dayAt(time));
  const reason = kind === 'payment' || roll.chance(96) ? 'Tea' : ' ';
  const input = { ...filled.typed, id, reason, day: dated.typed };
  const may = filled.may && dated.may && reason === 'Tea';
  if (!(await act(old ? editing : recording, input, may))) return;

  const fact = { ...filled.fact, kind, day };
  if (fact.advance > 0) note('advance');
  if (!old) return model.add(id, fact);
  // Paid by another or on another day, it is an ordinary payment that is recorded now.
  if (day !== old.day) fact.gameId = undefined;
  await changePast([old], () => {
    if (filled.isTypedAnew || fact.gameId !== old.gameId) model.remove(id);
    model.add(id, fact);
  });
}

async function openBalances(world) {
  const { roll, act, model, time } = world;
  const [id, fund] = [roll.id(), roll.pick([0, roll.between(1, 9000)])];
  const rows = anyPlayers(world, roll.between(1, 3)).map((playerId) =>
    opening(world, undefined, undefined, { playerId }),
  );
  const filled = rows.filter(({ typed }) => typed.amount !== 0);
  if (filled.length === 0) return;
  const { day, ...dated } = anyDayOr(world, dayAt(time));
  const balances = rows.map(({ typed }) => typed);
  const input = { id, balances, fund, reason: 'Paper', day: dated.typed };
  const may = dated.may && filled.every((row) => row.may);
  if (!(await act('recordOpeningBalances', input, may))) return;
  filled.forEach(({ fact }, at) => model.add(`${id}.${at}`, { ...fact, kind: 'opening', day }));
  if (fund > 0)
    model.add(id, { kind: 'movement', way: 'deposit', amount: fund, fund, cash: fund, day });
}

const DERIVED = ['correction', 'reversal'];

const onRecord = (kinds, step) => (world) => {
  const facts = world.model.ofKind(world.roll.pick(kinds));
  return facts.length > 0 ? step(world, recent(world.roll, facts)) : undefined;
};

async function remove({ act, model, changePast }, fact) {
  if (await act('removeRecord', { id: fact.id }, !DERIVED.includes(fact.kind)))
    await changePast([fact], () => model.remove(fact.id));
}

async function redate(world, fact) {
  const day = anyDay(world);
  const may = DERIVED.includes(fact.kind) && mayBeTyped(day, world.time, fact.day);
  if (await world.act('redateRecord', { id: fact.id, day }, may)) fact.day = day;
}

const record = (kind) => (world) => submit(world, kind);

export const MONEY_STEPS = [
  [record('payment'), 12],
  [record('movement'), 3],
  [record('expense'), 4],
  [record('writeOff'), 6],
  [openBalances, 1],
  [onRecord(['payment', ...Object.keys(KINDS)], (world, old) => submit(world, old.kind, old)), 10],
  [onRecord([...Object.keys(KINDS), ...DERIVED], remove), 3],
  [onRecord([...DERIVED, 'payment'], redate), 1],
];
