import { bookkeeper } from '../../test/bookkeeper';
import { failNextCommit } from '../../test/database';
import { readBook } from '../db/bulk';
import { readBlockers } from '../db/queries/against';
import { readGameRecords } from '../db/queries/gameRecords';
import { readGameLog, readLastGame } from '../db/queries/games';
import { readNight } from '../db/queries/history';
import { readAccounts } from '../db/queries/ledger';
import { readWelfareLines } from '../db/queries/statement';
import { readSummary, readWinnings } from '../db/queries/stats';
import { cashInHand } from '../domain/ledger/account';
import { beginCorrection, reseat, saveCorrection, voidGame } from './correctGame';
import { deleteGame } from './deleteGame';
import { redateRecord, removeRecord } from './ledgerRecords';
import { discardGame, endGame, relabelGame, saveDraft, undo } from './play';
import { archivePlayer } from './players';
import { settleGame } from './settleGame';
import { moveFund } from './welfare';

const POOL = { type: 'pool101', buyIn: 100_00, maxCount: 120 };
const FIVE_PERCENT = { welfareMode: 'percent', welfareValue: 5_00 };

let keeper;
beforeEach(async () => void (keeper = await bookkeeper('ABCD')));

const alterationsOf = async (gameId) =>
  (await readGameRecords(keeper.db, gameId)).corrections.map(({ record }) => record.alterations);

describe('correcting', () => {
  test('a score of 70 mended to 20 leaves A owing 50, B owing 10 and C getting 50', async () => {
    const gameId = await keeper.game([
      [0, 40, 70],
      [10, 0, 20],
    ]);
    await keeper.pay('C', null, 90);
    await keeper.pay(null, 'A', 100);
    keeper.at('2026-05-22T12:00');
    await keeper.correct(gameId, [keeper.rescore(0, [0, 40, 20])]);

    expect(await keeper.balances()).toEqual([50, 10, -50, 0]);
    expect(await keeper.statement('C')).toEqual([
      '05-20 game 90 = 90',
      '05-20 payment -90 = 0',
      '05-22 correction -50 = -50',
    ]);
    expect(await alterationsOf(gameId)).toEqual([
      [{ what: 'score', roundIndex: 0, playerId: 'C', from: 70, to: 20 }],
    ]);
    expect(await readWinnings(keeper.db, 'C')).toMatchObject({ games: 1, net: -40_00, points: 40 });
    expect((await readGameLog(keeper.db, gameId)).rounds[0].scores.C).toBe(20);
  });

  test('a pool paid to A and mended so that B won leaves A owing 285, and 15 in hand', async () => {
    const gameId = await keeper.game([[0, 101, 101]], { ...POOL, ...FIVE_PERCENT, paid: 'ABC' });
    await keeper.correct(gameId, [keeper.rescore(0, [101, 0, 101])]);
    expect([await keeper.balances(), await keeper.fund()]).toEqual([[285, -285, 0, 0], 15]);
    expect(cashInHand(15_00, await readAccounts(keeper.db))).toBe(15_00);
    expect(await readWinnings(keeper.db, 'B')).toMatchObject({ wins: 1 });
  });

  test('a copy moves no money, counts nowhere, cannot be settled, and leaves no trace', async () => {
    const gameId = await keeper.game([[0, 40, 70]]);
    const before = await readBook(keeper.db);
    const copyId = await keeper.run(beginCorrection, { gameId });
    expect(await keeper.run(beginCorrection, { gameId })).toBe(copyId);
    await keeper.run(saveDraft, {
      gameId: copyId,
      roundId: 'next',
      entries: { A: { kind: 'win' } },
    });
    await keeper.run(reseat, { gameId: copyId, seat: 0, playerId: 'D' });
    expect((await readBook(keeper.db)).drafts[0].entries).toEqual({ D: { kind: 'win' } });
    await keeper.run(endGame, { gameId: copyId });

    expect(await keeper.balances()).toEqual([-110, 40, 70, 0]);
    expect(await readNight(keeper.db, gameId)).toHaveLength(1);
    expect((await readLastGame(keeper.db, 'points')).id).toBe(gameId);
    expect(await keeper.refusal(settleGame, { gameId: copyId })).toEqual({ code: 'isCorrection' });
    await keeper.run(discardGame, { gameId: copyId });
    expect(await readBook(keeper.db)).toEqual(before);

    await keeper.correct(gameId, []);
    expect(await readBook(keeper.db)).toEqual(before);
  });

  test('a failed save keeps the copy, and a repeated one posts once', async () => {
    const gameId = await keeper.game([[0, 40, 70]]);
    const copyId = await keeper.run(beginCorrection, { gameId });
    await keeper.run(reseat, { gameId: copyId, seat: 2, playerId: 'D' });
    failNextCommit(keeper.db);
    await expect(keeper.run(saveCorrection, { copyId })).rejects.toThrow('full');
    expect(await keeper.balances()).toEqual([-110, 40, 70, 0]);
    await Promise.all([1, 2].map(() => saveCorrection(keeper.context, { copyId })));
    expect(await keeper.balances()).toEqual([-110, 40, 0, 70]);
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'seat', fromId: 'C', toId: 'D' }]]);
  });

  test('a copy with no rounds left cannot be saved', async () => {
    const copyId = await keeper.run(beginCorrection, { gameId: await keeper.game([[0, 40, 70]]) });
    const [round] = (await readGameLog(keeper.db, copyId)).rounds;
    await keeper.run(undo, { gameId: copyId, eventId: round.id });
    expect(await keeper.refusal(saveCorrection, { copyId })).toEqual({ code: 'correctionEmpty' });
  });

  test.each([
    ['follows its seat', 'D', [], [-110, 40, 0, 0]],
    ['stays when unticked', 'D', ['C'], [-110, 40, -70, 70]],
    ['follows a swap of seats', 'B', [], [-110, 0, 40, 0]],
    ['follows a seat through two changes', 'DB', [], [-110, 0, 0, 40]],
    ['stays put when the seat is given back', 'DC', [], [-110, 40, 0, 0]],
  ])('a paid-now payment %s', async (_, takers, paymentsStayWith, balances) => {
    const gameId = await keeper.game([[0, 40, 70]], { paid: 'C' });
    const moves = [...takers].map((playerId) => [reseat, { seat: 2, playerId }]);
    await keeper.correct(gameId, moves, { paymentsStayWith });
    expect(await keeper.balances()).toEqual(balances);
  });

  test('a new day moves the settlement, welfare and paid-now payments, but no correction', async () => {
    const gameId = await keeper.game([[0, 40, 60]], { ...FIVE_PERCENT, paid: 'C' });
    await keeper.correct(gameId, [keeper.rescore(0, [0, 40, 80])]);
    await keeper.correct(gameId, [[relabelGame, { day: '2026-05-03', name: ' Diwali ' }]]);
    expect(await keeper.statement('C')).toEqual([
      '05-03 game 60 = 60',
      '05-03 payment -60 = 0',
      '05-20 correction 20 = 20',
    ]);
    expect(await readWelfareLines(keeper.db)).toMatchObject([
      { kind: 'correction', day: '2026-05-20', amount: 1_00 },
      { kind: 'collection', day: '2026-05-03', amount: 5_00 },
    ]);
    expect(await keeper.openSince('C')).toBe('2026-05-03');
    expect((await alterationsOf(gameId))[1]).toEqual([
      { what: 'name', from: null, to: 'Diwali' },
      { what: 'day', from: '2026-05-20', to: '2026-05-03' },
    ]);
  });

  test.each([
    [{ method: 'winner', winnerId: 'C' }, [100, 100, 0, -200]],
    [{ method: 'winner', winnerId: null }, [100, -200, 0, 100]],
    [{ method: 'equal' }, [0, 0, 0, 0]],
    [{ method: 'manual', amounts: { A: 50_00, C: 250_00 } }, [50, 100, 0, -150]],
  ])('the split %j is kept as it was meant', async (split, balances) => {
    const gameId = await keeper.game([[0, 10, 20]], { ...POOL, split });
    await keeper.correct(gameId, [
      keeper.rescore(0, [10, 0, 20]),
      [reseat, { seat: 2, playerId: 'D' }],
    ]);
    expect(await keeper.balances()).toEqual(balances);
  });

  test('a new split alone is a correction, in a friendly too', async () => {
    const gameId = await keeper.game([[0, 10, 20]], { type: 'pool101' });
    await keeper.correct(gameId, [], { split: { method: 'winner', winnerId: 'B' } });
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'split' }]]);
    expect(await readWinnings(keeper.db, 'B')).toMatchObject({ wins: 1 });
    expect(await keeper.statement(null)).toEqual([]);
  });

  test('a correction can be dated anew, but not removed', async () => {
    const gameId = await keeper.game([[0, 40, 70]]);
    keeper.at('2099-01-01T12:00');
    await keeper.run(voidGame, { gameId });
    keeper.at('2026-05-22T12:00');
    const [{ id }] = (await readBook(keeper.db)).corrections;
    await keeper.run(redateRecord, { id, day: '2026-05-21' });
    expect((await keeper.statement('C'))[1]).toBe('05-21 correction -70 = 0');
    expect(await keeper.refusal(removeRecord, { id })).toEqual({ code: 'entryNotManual' });
  });
});

describe('voiding', () => {
  test('a game entered twice and all paid leaves A owing 120, B getting 40 and C 80', async () => {
    const enter = () => keeper.game([[0, 40, 80]], { type: 'single', paid: 'ABC' });
    const [, gameId] = [await enter(), await enter()];
    await keeper.run(voidGame, { gameId });
    await keeper.run(voidGame, { gameId });
    expect(await keeper.balances()).toEqual([120, -40, -80, 0]);
    expect(await readWinnings(keeper.db, 'A')).toMatchObject({ games: 1, net: 120_00 });

    await keeper.correct(gameId, []);
    expect(await keeper.balances()).toEqual([0, 0, 0, 0]);
    expect(await readWinnings(keeper.db, 'A')).toMatchObject({ games: 2 });
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'voided' }], [{ what: 'restored' }]]);
  });

  test.each([voidGame, deleteGame])(
    'a preview names the archived and an overspent fund (%#)',
    async (action) => {
      const gameId = await keeper.game([[0, 40, 60]], FIVE_PERCENT);
      await keeper.game([[40, 0]], { seats: 'DB' });
      await keeper.run(archivePlayer, { playerId: 'B' });
      await keeper.record(moveFund, { kind: 'withdrawal', amount: 3_00 });
      expect(await keeper.preview(action, { gameId })).toMatchObject({
        archivedIds: ['B'],
        fund: { before: 2_00, after: -3_00 },
        overspent: 3_00,
      });
      await keeper.run(action, { gameId });
      expect((await readSummary(keeper.db, await readNight(keeper.db, gameId))).welfare).toBe(0);
      await keeper.deposit(1);
      expect(await keeper.fund()).toBe(-2);
    },
  );
});

describe('deleting', () => {
  test('payments against the game block it, or go with it, and no others do', async () => {
    await keeper.game([[0, 10, 10]]);
    const earlier = await keeper.pay('C', null, 10);
    const before = await readBook(keeper.db);
    const gameId = await keeper.game([[0, 40, 70]], { ...FIVE_PERCENT, paid: 'B' });
    const later = await keeper.pay('C', null, 70);
    await keeper.correct(gameId, [keeper.rescore(0, [0, 40, 75])]);
    const forCorrection = await keeper.pay('C', null, 5);
    await keeper.run(beginCorrection, { gameId });

    const { paymentIds } = await keeper.refusal(deleteGame, { gameId });
    expect(paymentIds).toEqual([expect.not.stringMatching(earlier), later, forCorrection]);
    await keeper.run(deleteGame, { gameId, withPayments: true });
    expect(await readBook(keeper.db)).toEqual(before);
  });

  test('money paid ahead does not block a game that came after it', async () => {
    await keeper.pay('C', null, 100, { asAdvance: true });
    const gameId = await keeper.game([[0, 40, 70]]);
    expect(await readBlockers(keeper.db, gameId)).toEqual([]);
    await keeper.run(deleteGame, { gameId });
    expect(await keeper.balances()).toEqual([0, 0, -100, 0]);
  });
});
