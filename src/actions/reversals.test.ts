import { bookkeeper } from '../../test/bookkeeper';
import { readBook } from '../db/bulk';
import { editOpeningBalance, editWriteOff, writeOff } from './adjustments';
import { reseat, voidGame } from './correctGame';
import { deleteGame } from './deleteGame';
import { editExpense, recordExpense } from './expenses';
import { removeRecord } from './ledgerRecords';

let keeper;
beforeEach(async () => {
  keeper = await bookkeeper('ABCD');
  await keeper.deposit(100);
});

const standing = async () => [...(await keeper.balances()), await keeper.fund()];
const edited = async (id, fields) => ({ ...(await keeper.stored(id)), ...fields });

test('a write-off is at most the balance, is borne by the fund or a player, and can be removed', async () => {
  await keeper.game([[0, 20, 40]]);
  const ids = [await keeper.writeOff('B', 5), await keeper.writeOff('C', 40, 'A')];
  expect(await standing()).toEqual([-20, 15, 0, 0, 95]);
  const tooMuch = { id: 'form', playerId: 'B', bearerId: 'A', amount: 15_01, reason: 'Why' };
  expect(await keeper.refusal(writeOff, tooMuch)).toMatchObject({ code: 'writeOffTooLarge' });
  for (const id of ids) await keeper.run(removeRecord, { id });
  expect(await standing()).toEqual([-60, 20, 40, 0, 100]);
});

test('an opening balance written off and then removed leaves C square and the fund whole', async () => {
  const id = await keeper.open('C', 100);
  await keeper.writeOff('C', 100);
  keeper.at('2026-05-22T12:00');
  expect((await keeper.preview(removeRecord, { id })).reversals).toMatchObject([
    { playerId: 'C', amount: 100_00 },
  ]);
  await keeper.run(removeRecord, { id });
  expect(await standing()).toEqual([0, 0, 0, 0, 100]);
  expect((await keeper.statement('C')).at(-1)).toBe('05-22 reversal 100 = 0');
});

test('the newest write-off goes first, and none from before the debt or more than once', async () => {
  await keeper.open('C', 7);
  await keeper.writeOff('C', 7);
  const id = await keeper.open('C', 100);
  await keeper.writeOff('C', 50, 'A');
  await keeper.writeOff('C', 30, 'B');
  await keeper.run(editOpeningBalance, await edited(id, { amount: 60_00 }));
  expect(await standing()).toEqual([40, 0, 20, 0, 93]);
  await keeper.run(removeRecord, { id });
  expect(await standing()).toEqual([0, 0, 0, 0, 93]);
});

test.each([voidGame, deleteGame])(
  'a game takes back dues written off and winnings given up (%#)',
  async (action) => {
    const gameId = await keeper.game([[0, 20, 40]]);
    await keeper.writeOff('C', 40);
    await keeper.writeOff('A', 25, 'D');
    await keeper.run(action, { gameId });
    expect(await standing()).toEqual([0, 0, 0, 0, 100]);
  },
);

test('a smaller share of an expense takes back that much', async () => {
  const borne = { by: 'equal', playerIds: ['B', 'C'] };
  const id = await keeper.record(recordExpense, { payerId: 'A', amount: 100_00, borne });
  await keeper.writeOff('C', 50);
  await keeper.run(editExpense, await edited(id, { amount: 60_00, borne }));
  expect(await standing()).toEqual([-60, 30, 0, 0, 70]);
});

test('a win that turns out to be the debtor’s takes back their write-off too', async () => {
  await keeper.open('D', 90);
  const gameId = await keeper.game([[0, 20, 40]]);
  await keeper.writeOff('D', 90);
  await keeper.correct(gameId, [[reseat, { seat: 0, playerId: 'D' }]]);
  expect(await standing()).toEqual([0, 20, 40, 0, 70]);
});

test('a game that goes with the payment for it takes back nothing, and nor does a payment', async () => {
  const gameId = await keeper.game([[0, 20, 40]]);
  await keeper.pay('C', null, 40);
  await keeper.open('C', 30);
  const id = await keeper.pay(null, 'C', 5, { asAdvance: true });
  await keeper.writeOff('C', 30);
  await keeper.run(deleteGame, { gameId, withPayments: true });
  await keeper.run(removeRecord, { id });
  expect(await standing()).toEqual([0, 0, 0, 0, 70]);
});

describe('winnings of 60 that were paid, mended to 25, and the other 35 written off', () => {
  let gameId;
  beforeEach(async () => {
    gameId = await keeper.game([[0, 20, 40]], { paid: 'A' });
    await keeper.correct(gameId, [keeper.rescore(0, [0, 20, 5])]);
    await keeper.writeOff('A', 35);
  });

  test('leave A square when the game goes with its payment', async () => {
    await keeper.run(deleteGame, { gameId, withPayments: true });
    expect(await standing()).toEqual([0, 0, 0, 0, 100]);
  });

  test('leave A square when the seat and its payment were D’s', async () => {
    await keeper.correct(gameId, [[reseat, { seat: 0, playerId: 'D' }]]);
    expect(await standing()).toEqual([0, 20, 5, 35, 100]);
  });
});

test('a debt that was passed from player to player and then to the fund is taken back from all', async () => {
  const id = await keeper.open('C', 100);
  await keeper.writeOff('C', 100, 'B');
  await keeper.writeOff('B', 100, 'C');
  await keeper.writeOff('C', 100, 'A');
  await keeper.writeOff('A', 100);
  await keeper.run(editOpeningBalance, await edited(id, { amount: 60_00 }));
  expect(await standing()).toEqual([0, 0, 0, 0, 40]);
  await keeper.run(removeRecord, { id });
  expect(await standing()).toEqual([0, 0, 0, 0, 100]);
});

test('a bearer who owes no less for the change keeps their own write-off', async () => {
  const gameId = await keeper.game([[0, 40]], { seats: 'AC' });
  await keeper.writeOff('C', 40, 'A');
  await keeper.open('A', 30);
  await keeper.writeOff('A', 30);
  await keeper.run(voidGame, { gameId });
  expect(await standing()).toEqual([0, 0, 0, 0, 70]);
});

test.each([{ amount: 40_00 }, { amount: 10_00, playerId: 'B' }])(
  'a write-off edited to cover a later game goes back with it (%#)',
  async (fields) => {
    await keeper.open('C', 10);
    const id = await keeper.writeOff('C', 10);
    const gameId = await keeper.game([[0, 20, 40]]);
    await keeper.run(editWriteOff, await edited(id, fields));
    await keeper.run(voidGame, { gameId });
    expect(await standing()).toEqual([0, 0, 10, 0, 100]);
  },
);

describe('a write-off of 100 of which 40 was taken back', () => {
  let id;
  beforeEach(async () => {
    const opening = await keeper.open('C', 100);
    id = await keeper.writeOff('C', 100);
    await keeper.run(editOpeningBalance, await edited(opening, { amount: 60_00 }));
  });

  test('goes with its reversal, which cannot go alone', async () => {
    const reversal = (await readBook(keeper.db)).adjustments.at(-1);
    expect(await keeper.refusal(removeRecord, reversal)).toEqual({ code: 'entryNotManual' });
    await keeper.run(removeRecord, { id });
    expect(await standing()).toEqual([0, 0, 60, 0, 100]);
  });

  test('can be lowered as far as 40', async () => {
    const refusal = await keeper.refusal(editWriteOff, await edited(id, { amount: 39_99 }));
    expect(refusal).toEqual({ code: 'writeOffReversed', reversed: 40_00 });
    await keeper.run(editWriteOff, await edited(id, { amount: 90_00 }));
    expect(await standing()).toEqual([0, 0, 10, 0, 50]);
  });

  test('counts as typed anew when its bearer changes', async () => {
    const refusal = await keeper.refusal(
      editWriteOff,
      await edited(id, { bearerId: 'A', amount: 100_00 }),
    );
    expect(refusal).toMatchObject({ code: 'writeOffTooLarge', outstanding: 60_00 });
    await keeper.run(editWriteOff, await edited(id, { bearerId: 'A', amount: 60_00 }));
    expect(await standing()).toEqual([60, 0, 0, 0, 100]);
  });
});

test('a payment that follows its seat takes a write-off back, though no net changes', async () => {
  const gameId = await keeper.game([[0, 40, 40]], { paid: 'B' });
  await keeper.writeOff('C', 40);
  await keeper.correct(gameId, [[reseat, { seat: 1, playerId: 'C' }]]);
  expect(await standing()).toEqual([-80, 40, 0, 0, 100]);
});

test('an expense keeps its place while it is wholly the fund’s', async () => {
  const dinner = { payerId: null, amount: 30_00, reason: 'Dinner' };
  const borne = { by: 'equal', playerIds: ['B'] };
  const id = await keeper.record(recordExpense, { ...dinner, borne });
  await keeper.open('C', -30);
  await keeper.writeOff('C', 30);
  await keeper.run(editExpense, { ...dinner, id, borne: { by: 'fund' } });
  await keeper.run(editExpense, { ...dinner, id, borne: { ...borne, playerIds: ['C'] } });
  expect(await standing()).toEqual([0, 0, 0, 0, 100]);
});
