import { bookkeeper } from '../../test/bookkeeper';
import { readBook } from '../db/bulk';
import { editOpeningBalance, recordOpeningBalances, writeOff } from './adjustments';
import { deleteGame } from './deleteGame';
import { editExpense, recordExpense } from './expenses';
import { removeRecord } from './ledgerRecords';
import { editPayment, recordPayment } from './payments';
import { editFundMovement, moveFund } from './welfare';

const ROUND = [0, 20, 40];
const TEN_PERCENT = { welfareMode: 'percent', welfareValue: 10_00 };

let keeper;
beforeEach(async () => void (keeper = await bookkeeper()));

const typed = (fields) => ({ id: 'form', method: 'cash', note: '', reason: 'Why', ...fields });
const edited = async (id, fields) => ({ ...(await keeper.stored(id)), ...fields });
const edit = async (action, id, fields) => keeper.run(action, await edited(id, fields));

test('settling posts each net and the welfare, and paid now clears that game alone', async () => {
  await keeper.game([ROUND], TEN_PERCENT);
  expect([await keeper.balances(), await keeper.fund()]).toEqual([[-54, 20, 40], 6]);
  await keeper.game([[30, 0, 5]], { paid: 'AB' });
  expect(await keeper.balances()).toEqual([-54, 20, 45]);
});

test.each([
  [recordPayment, { fromId: 'A', toId: null, amount: 5, asAdvance: true }],
  [recordExpense, { payerId: 'A', amount: 5, borne: { by: 'equal', playerIds: ['B'] } }],
  [moveFund, { kind: 'deposit', amount: 5 }],
  [writeOff, { playerId: 'C', bearerId: 'A', amount: 5 }],
  [recordOpeningBalances, { balances: [{ playerId: 'A', amount: 5 }], fund: 0 }],
  [recordOpeningBalances, { balances: [], fund: 5 }],
])(
  'a record is written once, on a real day that is not in the future (%#)',
  async (action, fields) => {
    await keeper.game([ROUND]);
    const refusalOn = async (day) => (await keeper.refusal(action, typed({ ...fields, day }))).code;
    expect(await refusalOn('2026-05-21')).toBe('dateInFuture');
    for (const day of ['0026-05-01', '2026-02-30', ''])
      expect(await refusalOn(day)).toBe('dateUnreadable');

    await keeper.run(action, typed({ ...fields, day: '2026-05-01' }));
    const once = await readBook(keeper.db);
    await keeper.run(action, typed(fields));
    expect(await readBook(keeper.db)).toEqual(once);
    expect([...once.ledgerEntries, ...once.welfareEntries].at(-1).day).toBe('2026-05-01');
  },
);

describe('payments', () => {
  test('owing 0.70 and 0.10 and paying 0.80 leaves nothing', async () => {
    await keeper.game([[0, 70, 2]], { pointValue: 100 });
    await keeper.game([[0, 10, 2]], { pointValue: 100 });
    await keeper.pay('B', null, 0.8);
    expect((await keeper.balances())[1]).toBe(0);
  });

  test.each([
    ['C', null, 40_01, { playerId: 'C', side: 'owes', outstanding: 40_00, advance: 1 }],
    [null, 'A', 60_01, { playerId: 'A', side: 'gets', outstanding: 60_00, advance: 1 }],
    ['A', null, 1, { code: 'overpayment', playerId: 'A', side: 'owes', outstanding: 0 }],
    ['C', 'B', 50_00, { playerId: 'B', side: 'gets', outstanding: 0, advance: 50_00 }],
    ['C', null, 0, { code: 'amountNotPositive' }],
    ['C', 'C', 1, { code: 'samePartyTwice' }],
  ])('one from %s to %s of %i paise is refused', async (fromId, toId, amount, refusal) => {
    await keeper.game([ROUND]);
    expect(await keeper.refusal(recordPayment, typed({ fromId, toId, amount }))).toMatchObject(
      refusal,
    );
  });

  test('500 for 460 is refused; as an advance C gets 40, and after losing 100 owes 60', async () => {
    await keeper.open('C', 460);
    const input = typed({ fromId: 'C', toId: null, amount: 500_00 });
    expect(await keeper.refusal(recordPayment, input)).toMatchObject({
      code: 'overpayment',
      advance: 40_00,
    });
    await keeper.run(recordPayment, { ...input, asAdvance: true });
    expect(await keeper.stored('form')).toMatchObject({ amount: 500_00, advance: 40_00 });
    expect((await keeper.balances())[2]).toBe(-40);
    await keeper.game([
      [0, 2, 80],
      [0, 2, 20],
    ]);
    expect((await keeper.balances())[2]).toBe(60);

    await edit(editPayment, 'form', { amount: 470_00 });
    expect(await keeper.stored('form')).toMatchObject({ advance: 10_00 });
  });

  test.each([
    ['nobody', 1, 'notFound'],
    ['C', 1_00_00_000_01, 'numberTooLarge'],
  ])('an advance from %s of %i paise is refused', async (fromId, amount, code) => {
    const input = typed({ fromId, toId: null, amount, asAdvance: true });
    expect(await keeper.refusal(recordPayment, input)).toMatchObject({ code });
  });

  test.each([
    [120, 30, 2],
    [100, 50, 1],
  ])(
    'paying %i of 100 and 50 leaves %i open since the second game',
    async (paid, open, against) => {
      const lose = (score, day) => keeper.game([[0, 2, score]], { pointValue: 20_000, day });
      const games = [await lose(50, '2026-05-03'), await lose(25, '2026-05-10')];
      const id = await keeper.pay('C', null, paid);
      expect([(await keeper.balances())[2], await keeper.openSince('C')]).toEqual([
        open,
        '2026-05-10',
      ]);
      expect(await keeper.against(id)).toEqual(games.slice(0, against));
    },
  );

  test('an edit moves all sides, and meets the bound only if it asks for more', async () => {
    await keeper.game([ROUND]);
    const id = await keeper.pay('C', null, 25);
    await edit(editPayment, id, { toId: 'A', amount: 40_00 });
    expect(await keeper.balances()).toEqual([-20, 20, 0]);
    for (const [fields, outstanding] of [
      [{ amount: 40_01 }, 40_00],
      [{ fromId: 'B' }, 20_00],
    ]) {
      expect(await keeper.refusal(editPayment, await edited(id, fields))).toMatchObject({
        outstanding,
      });
    }

    await keeper.game([[30, 30, 0]]);
    await edit(editPayment, id, { amount: 39_00, method: 'upi', day: '2026-05-01' });
    expect((await keeper.statement('A'))[0]).toBe('05-01 payment 39 = 39');
    await keeper.run(removeRecord, { id });
    expect(await keeper.balances()).toEqual([-30, 50, -20]);
    expect(await keeper.refusal(editPayment, typed({ id }))).toEqual({ code: 'notFound' });
  });

  test('an edit keeps its place in the order of recording', async () => {
    const id = await keeper.pay('C', null, 40, { asAdvance: true });
    const gameId = await keeper.game([ROUND]);
    await edit(editPayment, id, { note: 'For next time' });
    expect(await keeper.against(id)).toEqual([]);
    await keeper.run(deleteGame, { gameId });
  });

  test('a paid-now payment stays with its game until its day or its people change', async () => {
    const gameId = await keeper.game([ROUND], { paid: 'C', day: '2026-05-03' });
    const [{ id }] = (await readBook(keeper.db)).payments;
    await edit(editPayment, id, { amount: 30_00, method: 'upi' });
    expect(await keeper.stored(id)).toMatchObject({ gameId });
    await edit(editPayment, id, { day: '2026-05-04' });
    expect(await keeper.stored(id)).toMatchObject({ gameId: null });
    expect(await keeper.against(id)).toEqual([gameId]);
    expect((await keeper.refusal(deleteGame, { gameId })).paymentIds).toEqual([id]);
  });
});

describe('expenses', () => {
  const equal = (players) => ({ by: 'equal', playerIds: [...players] });
  const shares = (amounts) => ({
    by: 'shares',
    shares: Object.entries(amounts).map(([playerId, amount]) => ({ playerId, amount })),
  });

  test.each([
    ['A', 1000_00, equal('ABC'), [-666.66, 333.33, 333.33], 50],
    ['C', 1000_01, equal('BAC'), [333.33, 333.34, -666.67], 50],
    ['A', 3, equal('CB'), [-0.03, 0.01, 0.02], 50],
    [null, 1, equal('ABC'), [0.01, 0, 0], 50],
    ['A', 30_00, shares({ A: 10_00, C: 20_00 }), [-20, 0, 20], 50],
    ['A', 30_00, { by: 'fund' }, [-30, 0, 0], 20],
    [null, 50_00, { by: 'fund' }, [0, 0, 0], 0],
  ])('%s pays %i paise, borne as %j', async (payerId, amount, borne, balances, fund) => {
    await keeper.deposit(50);
    const id = await keeper.record(recordExpense, { payerId, amount, borne });
    expect([await keeper.balances(), await keeper.fund()]).toEqual([balances, fund]);
    await edit(editExpense, id, { payerId: 'B', amount: 50_00, borne: { by: 'fund' } });
    expect([await keeper.balances(), await keeper.fund()]).toEqual([[0, -50, 0], 0]);
    await keeper.run(removeRecord, { id });
    expect([await keeper.balances(), await keeper.fund()]).toEqual([[0, 0, 0], 50]);
  });

  test.each([
    [{ borne: { by: 'fund' } }, { code: 'fundShort', shortfall: 30 }],
    [{ borne: equal('') }, { code: 'sharerCount' }],
    [{ borne: equal('AA') }, { code: 'samePartyTwice' }],
    [{ borne: shares({ A: 30, Z: 0 }) }, { code: 'notFound' }],
    [{ borne: shares({ A: 10, B: 19 }) }, { code: 'sharesDoNotAddUp', left: 1 }],
    [{ borne: shares({ A: 31, B: -1 }) }, { code: 'numberNegative' }],
    [{ reason: ' ' }, { code: 'reasonBlank' }],
  ])('%j is refused', async (fields, refusal) => {
    const input = typed({ payerId: 'A', amount: 30, borne: equal('AB'), ...fields });
    expect(await keeper.refusal(recordExpense, input)).toEqual(refusal);
  });
});

test('nothing new may exceed the fund, but a change to the past may overspend it', async () => {
  await keeper.game([ROUND], TEN_PERCENT);
  const deposit = await keeper.deposit(10);
  const withdrawal = await keeper.record(moveFund, { kind: 'withdrawal', amount: 15_00 });
  const refusals = [
    await keeper.refusal(moveFund, typed({ kind: 'withdrawal', amount: 1_01 })),
    await keeper.refusal(writeOff, typed({ playerId: 'B', bearerId: null, amount: 20_00 })),
    await keeper.refusal(editFundMovement, await edited(withdrawal, { amount: 16_02 })),
    await keeper.refusal(editFundMovement, await edited(deposit, { kind: 'withdrawal' })),
  ];
  expect(refusals).toEqual(
    [1, 19_00, 2, 19_00].map((shortfall) => ({ code: 'fundShort', shortfall })),
  );

  expect(await keeper.preview(removeRecord, { id: deposit })).toMatchObject({ overspent: 9_00 });
  await keeper.run(removeRecord, { id: deposit });
  await edit(editFundMovement, withdrawal, { amount: 14_00 });
  expect(await keeper.fund()).toBe(-8);
});

test('opening balances and the paper fund are booked together, and come first in their day', async () => {
  await keeper.game([ROUND]);
  const balances = Object.entries({ A: 0, B: 30_00, C: -12_50 }).map(([playerId, amount]) => ({
    playerId,
    amount,
  }));
  await keeper.run(recordOpeningBalances, typed({ balances, fund: 100_00 }));
  expect([await keeper.balances(), await keeper.fund()]).toEqual([[-60, 50, 27.5], 100]);
  await edit(editOpeningBalance, 'form.0', { amount: -5_00 });
  expect(await keeper.statement('B')).toEqual(['05-20 opening -5 = -5', '05-20 game 20 = 15']);
});
