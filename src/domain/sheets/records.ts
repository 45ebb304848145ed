// What each thing that was read puts in the book.
import { renameEach, renameInLog } from '../correction/rename';
import { cutTo } from '../input/text';
import { enter, type Stamp } from '../ledger/enter';
import { totalOf, type PlayerAmount } from '../ledger/position';
import { LIMITS } from '../limits';
import { paise, ZERO } from '../money/paise';
import { create, type Change } from '../records/changes';
import { resultFrom } from '../settlement/resultGame';
import { enterSettlement } from '../settlement/settle';
import { givesWelfare, isPaid, netsOf, type Terms } from './plan';
import type { Played } from './played';
import type { Item } from './reading';

export interface Entering extends Terms, Stamp {
  nextGameSeq: () => number;
}

function enterResult(item: Item, entering: Entering): Change[] {
  const { now, newId, nextGameSeq } = entering;
  const typed = {
    id: item.id,
    day: item.day,
    name: cutTo(item.title, LIMITS.nameLength),
    type: item.type ?? null,
    nets: netsOf(item, entering).map(({ playerId, amount }) => ({ playerId, net: amount })),
    alreadyPaid: isPaid(item, entering),
    restToWelfare: givesWelfare(item, entering),
  };
  const result = resultFrom(typed, { seq: nextGameSeq(), startedAt: now, day: item.day }, now);
  if (!result.ok) throw new Error(`A planned result was refused: ${result.refusal.code}`);
  const { game } = result.value;
  const confirmation = { settlementId: newId(), paidNow: {} };
  return [create('games', game), ...enterSettlement(game, result.value, confirmation, entering)];
}

function enterPlayed({ log, outcome, results }: Played, entering: Entering): Change[] {
  const { playerIds, alreadyPaid, newId, nextGameSeq } = entering;
  const idOf = (person: string) => playerIds[Number(person)]!;
  const { rounds, seatEvents, ...renamed } = renameInLog(log, idOf);
  const game = { ...renamed.game, seq: nextGameSeq(), updatedAt: entering.now };
  const figures = {
    outcome: { ...outcome, lines: renameEach(outcome.lines, idOf) },
    results: renameEach(results, idOf).map((result) => ({ ...result, gameSeq: game.seq })),
  };
  const paidNow = Object.fromEntries(
    alreadyPaid ? game.playerIds.map((id) => [id, 'other' as const]) : [],
  );
  return [
    create('games', game),
    ...rounds.map((round) => create('rounds', { ...round, id: newId() })),
    ...seatEvents.map((event) => create('seatEvents', { ...event, id: newId() })),
    ...enterSettlement(game, figures, { settlementId: newId(), paidNow }, entering),
  ];
}

/** Shares out what the others owe among those who paid. Nearly always that is one person. */
function byPayer(item: Item, terms: Terms) {
  const nets = netsOf(item, terms);
  const owing = nets.filter(({ amount }) => amount < 0);
  return nets
    .filter(({ amount }) => amount > 0)
    .map(({ playerId: payerId, amount: lent }, place) => {
      const shares: PlayerAmount[] = [];
      let left: number = lent;
      for (const debtor of owing) {
        const amount = paise(Math.min(left, -debtor.amount));
        if (amount > 0) shares.push({ playerId: debtor.playerId, amount });
        debtor.amount = paise(debtor.amount + amount);
        left -= amount;
      }
      return { id: place === 0 ? item.id : `${item.id}-${place}`, payerId, shares };
    });
}

function enterExpense(item: Item, entering: Entering): Change[] {
  const payers = byPayer(item, entering);
  const reason = cutTo(item.title, LIMITS.noteLength) || '–';
  return payers.flatMap(({ id, payerId, shares: others }) => {
    // With several payers, the file does not say what each bore.
    const own = paise(payers.length === 1 ? (item.cost ?? 0) - totalOf(others) : 0);
    const shares = own > 0 ? [{ playerId: payerId, amount: own }, ...others] : others;
    const record = { id, payerId, amount: totalOf(shares), shares, reason, day: item.day };
    return enter({ kind: 'expense', record }, entering);
  });
}

/** These are free of the usual bound: what they paid may be older than the file. */
function enterPayment(item: Item, entering: Entering): Change[] {
  const note = cutTo(item.title, LIMITS.noteLength);
  const same = { advance: ZERO, method: 'other', gameId: null, day: item.day, note } as const;
  return byPayer(item, entering).flatMap(({ id, payerId: fromId, shares }) =>
    shares.flatMap(({ playerId: toId, amount }, place) => {
      const record = { id: place === 0 ? id : `${id}.${place}`, fromId, toId, amount, ...same };
      return enter({ kind: 'payment', record }, entering);
    }),
  );
}

const ENTER = { result: enterResult, expense: enterExpense, payment: enterPayment };

/** Takes an item that `planImport` has passed. */
export const enterItem = (item: Item, entering: Entering): Change[] =>
  item.played ? enterPlayed(item.played, entering) : ENTER[item.kind](item, entering);
