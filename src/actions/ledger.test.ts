import { scorekeeper } from '../../test/scorekeeper';
import { readBook } from '../db/bulk';
import { readGameLog } from '../db/queries/games';
import { readFund } from '../db/queries/welfare';
import { findRecord, findWhere } from '../db/read';
import { audit } from '../domain/audit/audit';
import { recordOpeningBalances, removeAdjustment, writeOff } from './adjustments';
import { deleteGame } from './deleteGame';
import { recordPayment, removePayment } from './payments';
import { moveFund, removeWelfareEntry } from './welfare';

const ROUND = { A: 0, B: 20, C: 40 };
const TEN_PERCENT = { welfareMode: 'percent', welfareValue: 10_00 };

let keeper;
beforeEach(async () => {
  keeper = await scorekeeper();
});
afterEach(async () => expect(audit(await readBook(keeper.db))).toBeNull());

const payment = (fromId, toId, amount) => ({
  id: keeper.newId(),
  fromId,
  toId,
  amount,
  method: 'cash',
  date: 5,
  note: '',
});
const movement = (kind, amount, reason = 'Tea') => ({
  id: keeper.newId(),
  kind,
  amount,
  reason,
  date: 5,
});
const letOff = (playerId, amount, bearerId) => ({
  id: keeper.newId(),
  playerId,
  amount,
  bearerId,
  reason: 'Moved away',
  date: 5,
});

async function pay(fromId, toId, amount) {
  const input = payment(fromId, toId, amount);
  await keeper.run(recordPayment, input);
  return findRecord(keeper.db, 'payments', input.id);
}

test('settling posts each net and the welfare, and paid now clears that game alone', async () => {
  await keeper.settled(ROUND, TEN_PERCENT);
  expect([await keeper.balances(), await readFund(keeper.db)]).toEqual([[-54, 20, 40], 6_00]);
  await keeper.settled({ A: 30, B: 0, C: 5 }, {}, { A: 'cash', B: 'upi' });
  expect(await keeper.balances()).toEqual([-54, 20, 45]);
});

test('owing 0.70 and 0.10 and paying 0.80 leaves nothing', async () => {
  await keeper.settled({ A: 0, B: 70, C: 2 }, { pointValue: 100 });
  await keeper.settled({ A: 0, B: 10, C: 2 }, { pointValue: 100 });
  await pay('B', null, 80);
  expect((await keeper.balances())[1]).toBe(0);
});

test.each([
  ['C', null, 40_01, { code: 'overpayment', playerId: 'C', side: 'owes', outstanding: 40_00 }],
  [null, 'A', 60_01, { code: 'overpayment', playerId: 'A', side: 'gets', outstanding: 60_00 }],
  ['A', null, 1, { code: 'overpayment', playerId: 'A', side: 'owes', outstanding: 0 }],
  ['C', 'B', 1, { code: 'overpayment', playerId: 'B', side: 'gets', outstanding: 0 }],
  ['C', null, 0, { code: 'amountNotPositive' }],
  ['C', 'C', 1, { code: 'samePartyTwice' }],
])('a payment from %s to %s of %i paise is refused', async (from, to, amount, refusal) => {
  await keeper.settled(ROUND);
  expect(await keeper.refusal(recordPayment, payment(from, to, amount))).toEqual(refusal);
});

test('both sides of a direct payment come and go together', async () => {
  await keeper.settled(ROUND);
  const { id } = await pay('C', 'A', 25_00);
  expect(await keeper.balances()).toEqual([-35, 20, 15]);
  await keeper.run(removePayment, { paymentId: id });
  expect(await keeper.balances()).toEqual([-60, 20, 40]);
});

test('a payment blocks only the oldest games that it pays for', async () => {
  const games = [
    await keeper.settled(ROUND),
    await keeper.settled(ROUND),
    await keeper.settled(ROUND),
  ];
  const { id } = await pay('C', null, 40_01);
  for (const gameId of games.slice(0, 2)) {
    expect((await keeper.refusal(deleteGame, { gameId })).paymentIds).toEqual([id]);
  }
  await keeper.run(deleteGame, { gameId: games[2] });
  expect(await keeper.balances()).toEqual([-120, 40, 39.99]);
});

test('a game is deleted once the payments against it are removed', async () => {
  const gameId = await keeper.settled(ROUND, TEN_PERCENT);
  const { id } = await pay('B', null, 5_00);
  expect(await keeper.refusal(deleteGame, { gameId })).toEqual({
    code: 'gameHasPayments',
    paymentIds: [id],
    adjustmentIds: [],
  });
  await keeper.run(removePayment, { paymentId: id });
  await keeper.run(deleteGame, { gameId, keepAsId: 'kept' });
  expect([await keeper.balances(), await readFund(keeper.db)]).toEqual([[0, 0, 0], 0]);
  expect(await readGameLog(keeper.db, 'kept')).toMatchObject({
    game: { state: 'ended' },
    rounds: [{ scores: ROUND }],
  });
});

test('nothing takes the fund below zero', async () => {
  const gameId = await keeper.settled(ROUND, TEN_PERCENT);
  const deposit = movement('deposit', 10_00);
  await keeper.run(moveFund, deposit);
  await keeper.run(moveFund, movement('withdrawal', 15_00));
  const shortfalls = [
    await keeper.refusal(moveFund, movement('withdrawal', 1_01)),
    await keeper.refusal(writeOff, letOff('B', 20_00, null)),
    await keeper.refusal(deleteGame, { gameId }),
    await keeper.refusal(removeWelfareEntry, { entryId: deposit.id }),
  ];
  expect(shortfalls).toEqual(
    [1, 19_00, 5_00, 9_00].map((shortfall) => ({ code: 'fundShort', shortfall })),
  );
});

test('a movement needs a reason, and a collection goes only with its game', async () => {
  const gameId = await keeper.settled(ROUND, TEN_PERCENT);
  const [collection] = await findWhere(keeper.db, 'welfareEntries', { gameId });
  expect(await keeper.refusal(moveFund, movement('deposit', 1, ' '))).toEqual({
    code: 'reasonBlank',
  });
  expect(await keeper.refusal(removeWelfareEntry, { entryId: collection.id })).toEqual({
    code: 'entryNotManual',
  });
});

test('a write-off is borne by the fund or a player, blocks its game and can be removed', async () => {
  const gameId = await keeper.settled(ROUND, TEN_PERCENT);
  const [byFund, byWinner] = [letOff('B', 5_00, null), letOff('C', 40_00, 'A')];
  await keeper.run(writeOff, byFund);
  await keeper.run(writeOff, byWinner);
  expect([await keeper.balances(), await readFund(keeper.db)]).toEqual([[-14, 15, 0], 1_00]);
  expect((await keeper.refusal(writeOff, letOff('B', 15_01, 'A'))).code).toBe('writeOffTooLarge');
  expect((await keeper.refusal(deleteGame, { gameId })).adjustmentIds).toHaveLength(2);

  await keeper.run(removeAdjustment, { adjustmentId: byFund.id });
  await keeper.run(removeAdjustment, { adjustmentId: byWinner.id });
  expect([await keeper.balances(), await readFund(keeper.db)]).toEqual([[-54, 20, 40], 6_00]);
});

test('opening balances and the paper fund are booked together, once', async () => {
  const balances = [
    { playerId: 'A', amount: 0 },
    { playerId: 'B', amount: 30_00 },
    { playerId: 'C', amount: -12_50 },
  ];
  const paper = { id: 'form', balances, fund: 100_00, reason: 'From the notebook', date: 5 };
  await Promise.all([1, 2].map(() => keeper.run(recordOpeningBalances, paper)));
  expect([await keeper.balances(), await readFund(keeper.db)]).toEqual([[0, 30, -12.5], 100_00]);
});
