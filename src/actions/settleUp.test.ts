import { scorekeeper } from '../../test/scorekeeper';
import { readSettling } from '../db/queries/settling';
import { planFor, usualMethod } from '../domain/ledger/plan';
import { planTransfers } from '../domain/ledger/settleUp';
import { dice } from '../domain/sample/dice';
import { recordOpeningBalances } from './adjustments';
import { removeRecord } from './ledgerRecords';
import { recordPayment } from './payments';
import { keepPlan, payTransfer } from './settleUp';

async function owing(players, amounts) {
  const keeper = await scorekeeper(players);
  const { db, run, newId } = keeper;
  const everyone = [...players];
  const add = (balances) =>
    run(recordOpeningBalances, { id: newId(), balances, fund: 0, reason: 'Paper' });
  await add(amounts.map((amount, place) => ({ playerId: players[place], amount })));
  return {
    ...keeper,
    everyone,
    add,
    /** Shows the list, as the screen does, and gives what is left of each transfer. */
    async show(playerIds = everyone) {
      await run(keepPlan, { playerIds });
      const { transfers } = planFor(await readSettling(db), playerIds);
      return transfers.map(({ fromId, toId, left }) => ({ fromId, toId, amount: left }));
    },
    async pay(transfer) {
      const id = newId();
      await run(recordPayment, { id, method: 'cash', note: '', ...transfer });
      return id;
    },
  };
}

const inWords = (transfers) =>
  transfers.flatMap(({ fromId, toId, amount }) => (amount ? `${fromId}>${toId} ${amount}` : []));

test('among ten players, paying a transfer in any way leaves the others as they were', async () => {
  let wouldHaveMoved = 0;
  for (let seed = 1; seed <= 25; seed += 1) {
    const { between, chance, pick, some } = dice(seed);
    const amounts = Array.from({ length: 10 }, () => between(-20, 20) * 10_00);
    const { db, run, everyone, show, pay, add, balances } = await owing('ABCDEFGHIJ', amounts);
    const playerIds = chance(50) ? everyone : some(everyone, 7);
    const list = await show(playerIds);
    for (let step = 0; step < 6 && inWords(list).length > 0; step += 1) {
      const transfer = pick(list.filter(({ amount }) => amount > 0));
      const isMarked = chance(40);
      const amount = isMarked || chance(40) ? transfer.amount : between(1, transfer.amount);
      const id = isMarked
        ? await run(payTransfer, { playerIds, ...transfer, method: 'upi' })
        : await pay({ ...transfer, amount });
      await show(some(everyone, 4));
      if (chance(20)) await run(removeRecord, { id });
      else Object.assign(transfer, { amount: transfer.amount - amount });
      expect(await show(playerIds)).toEqual(list);

      const { accounts } = await readSettling(db);
      const anew = planTransfers(accounts.filter(({ playerId }) => playerIds.includes(playerId)));
      if (`${inWords(anew).sort()}` !== `${inWords(list).sort()}`) wouldHaveMoved += 1;
    }

    await add([{ playerId: pick(playerIds), amount: 7 }]);
    for (const transfer of await show()) await pay(transfer);
    expect(await balances()).toEqual(everyone.map(() => 0));
  }
  expect(wouldHaveMoved).toBeGreaterThan(20);
}, 60_000);

test('a game paid on the spot keeps the list, and one left unpaid makes a new one', async () => {
  const { show, pay, settled } = await owing('ABC', [-30_00, 20_00, 50_00]);
  expect(inWords(await show())).toEqual(['C>null 4000', 'B>A 2000', 'C>A 1000']);
  await pay({ fromId: 'C', toId: null, amount: 35_00 });
  await settled({ A: 0, B: 2, C: 3 }, {}, { A: 'cash', B: 'cash', C: 'cash' });
  expect(inWords(await show())).toEqual(['C>null 500', 'B>A 2000', 'C>A 1000']);
  await settled({ A: 30, B: 0, C: 5 });
  expect(inWords(await show())).toEqual(['C>B 1500', 'C>null 500']);
});

test('a list that is paid in full goes once something else is recorded', async () => {
  const { show, pay, add } = await owing('AB', [-10, 10]);
  await pay((await show())[0]);
  expect(await show()).toEqual([{ fromId: 'B', toId: 'A', amount: 0 }]);
  await add([{ playerId: 'A', amount: 5 }]);
  await pay({ fromId: 'A', toId: null, amount: 5 });
  expect(await show()).toEqual([]);
});

test('a transfer is paid once, and never from a list that has since changed', async () => {
  const { run, refusal, everyone, balances } = await owing('ABC', [-30_00, 20_00, 50_00]);
  const transfer = { playerIds: everyone, fromId: 'C', toId: 'A', amount: 10_00, method: 'cash' };
  expect(await refusal(payTransfer, { ...transfer, amount: 5_00 })).toEqual({ code: 'notFound' });
  expect(await run(payTransfer, transfer)).toBe(await run(payTransfer, transfer));
  expect(await balances()).toEqual([-20, 20, 40]);
});

test('the usual method is the payer’s last, or the payee’s where the cash box pays', async () => {
  const { db, pay } = await owing('ABC', [-90, 20, 30]);
  await pay({ fromId: 'B', toId: 'A', amount: 1, method: 'other' });
  await pay({ fromId: 'B', toId: null, amount: 1, method: 'upi' });
  const settling = await readSettling(db);
  const methods = planFor(settling, [...'ABC']).transfers.map((one) => usualMethod(settling, one));
  expect(methods).toEqual(['other', 'cash', 'upi']);
});

test('lists that no longer stand do not pile up, and one that stands outlives them', async () => {
  const { db, show, add } = await owing('ABC', [-10, 10]);
  await show(['A', 'B']);
  for (let night = 0; night < 20; night += 1) {
    await add([{ playerId: 'C', amount: 1 }]);
    await show();
  }
  const { plans } = await readSettling(db);
  expect(plans).toHaveLength(14);
  expect(plans.at(-1).playerIds).toEqual(['A', 'B']);
});
