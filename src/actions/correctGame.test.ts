import { bookkeeper } from '../../test/bookkeeper';
import { failNextCommit } from '../../test/database';
import { readBook } from '../db/bulk';
import { readBlockers } from '../db/queries/against';
import { readGameInBooks } from '../db/queries/gameInBooks';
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

let books;
beforeEach(async () => void (books = await bookkeeper('ABCD')));

const alterationsOf = async (gameId) =>
  (await readGameInBooks(books.db, gameId)).corrections.map(({ record }) => record.alterations);

describe('correcting', () => {
  test('a score of 70 mended to 20 leaves A owing 50, B owing 10 and C getting 50', async () => {
    const gameId = await books.game([
      [0, 40, 70],
      [10, 0, 20],
    ]);
    await books.pay('C', null, 90);
    await books.pay(null, 'A', 100);
    books.at('2026-05-22T12:00');
    await books.correct(gameId, [books.rescore(0, [0, 40, 20])]);

    expect(await books.balances()).toEqual([50, 10, -50, 0]);
    expect(await books.statement('C')).toEqual([
      '05-20 game 90 = 90',
      '05-20 payment -90 = 0',
      '05-22 correction -50 = -50',
    ]);
    expect(await alterationsOf(gameId)).toEqual([
      [{ what: 'score', roundIndex: 0, playerId: 'C', from: 70, to: 20 }],
    ]);
    expect(await readWinnings(books.db, 'C')).toMatchObject({ games: 1, net: -40_00, points: 40 });
    expect((await readGameLog(books.db, gameId)).rounds[0].scores.C).toBe(20);
  });

  test('a pool paid to A and mended so that B won leaves A owing 285, and 15 in hand', async () => {
    const gameId = await books.game([[0, 101, 101]], { ...POOL, ...FIVE_PERCENT, paid: 'ABC' });
    await books.correct(gameId, [books.rescore(0, [101, 0, 101])]);
    expect([await books.balances(), await books.fund()]).toEqual([[285, -285, 0, 0], 15]);
    expect(cashInHand(15_00, await readAccounts(books.db))).toBe(15_00);
    expect(await readWinnings(books.db, 'B')).toMatchObject({ wins: 1 });
  });

  test('a copy moves no money, counts nowhere, cannot be settled, and leaves no trace', async () => {
    const gameId = await books.game([[0, 40, 70]]);
    const before = await readBook(books.db);
    const copyId = await books.run(beginCorrection, { gameId });
    expect(await books.run(beginCorrection, { gameId })).toBe(copyId);
    await books.run(saveDraft, {
      gameId: copyId,
      roundId: 'next',
      entries: { A: { kind: 'win' } },
    });
    await books.run(reseat, { gameId: copyId, seat: 0, playerId: 'D' });
    expect((await readBook(books.db)).drafts[0].entries).toEqual({ D: { kind: 'win' } });
    await books.run(endGame, { gameId: copyId });

    expect(await books.balances()).toEqual([-110, 40, 70, 0]);
    expect(await readNight(books.db, gameId)).toHaveLength(1);
    expect((await readLastGame(books.db, 'points')).id).toBe(gameId);
    expect(await books.refusal(settleGame, { gameId: copyId })).toEqual({ code: 'isCorrection' });
    await books.run(discardGame, { gameId: copyId });
    expect(await readBook(books.db)).toEqual(before);

    await books.correct(gameId, []);
    expect(await readBook(books.db)).toEqual(before);
  });

  test('a failed save keeps the copy, and a repeated one posts once', async () => {
    const gameId = await books.game([[0, 40, 70]]);
    const copyId = await books.run(beginCorrection, { gameId });
    await books.run(reseat, { gameId: copyId, seat: 2, playerId: 'D' });
    failNextCommit(books.db);
    await expect(books.run(saveCorrection, { copyId })).rejects.toThrow('full');
    expect(await books.balances()).toEqual([-110, 40, 70, 0]);
    await Promise.all([1, 2].map(() => saveCorrection(books.context, { copyId })));
    expect(await books.balances()).toEqual([-110, 40, 0, 70]);
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'seat', fromId: 'C', toId: 'D' }]]);
  });

  test('a copy with no rounds left cannot be saved', async () => {
    const copyId = await books.run(beginCorrection, { gameId: await books.game([[0, 40, 70]]) });
    const [round] = (await readGameLog(books.db, copyId)).rounds;
    await books.run(undo, { gameId: copyId, eventId: round.id });
    expect(await books.refusal(saveCorrection, { copyId })).toEqual({ code: 'correctionEmpty' });
  });

  test.each([
    ['follows its seat', 'D', [], [-110, 40, 0, 0]],
    ['stays when unticked', 'D', ['C'], [-110, 40, -70, 70]],
    ['follows a swap of seats', 'B', [], [-110, 0, 40, 0]],
    ['follows a seat through two changes', 'DB', [], [-110, 0, 0, 40]],
    ['stays put when the seat is given back', 'DC', [], [-110, 40, 0, 0]],
  ])('a paid-now payment %s', async (_, takers, paymentsStayWith, balances) => {
    const gameId = await books.game([[0, 40, 70]], { paid: 'C' });
    const moves = [...takers].map((playerId) => [reseat, { seat: 2, playerId }]);
    await books.correct(gameId, moves, { paymentsStayWith });
    expect(await books.balances()).toEqual(balances);
  });

  test('a new day moves the settlement, welfare and paid-now payments, but no correction', async () => {
    const gameId = await books.game([[0, 40, 60]], { ...FIVE_PERCENT, paid: 'C' });
    await books.correct(gameId, [books.rescore(0, [0, 40, 80])]);
    await books.correct(gameId, [[relabelGame, { day: '2026-05-03', name: ' Diwali ' }]]);
    expect(await books.statement('C')).toEqual([
      '05-03 game 60 = 60',
      '05-03 payment -60 = 0',
      '05-20 correction 20 = 20',
    ]);
    expect(await readWelfareLines(books.db)).toMatchObject([
      { kind: 'correction', day: '2026-05-20', amount: 1_00 },
      { kind: 'collection', day: '2026-05-03', amount: 5_00 },
    ]);
    expect(await books.openSince('C')).toBe('2026-05-03');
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
    const gameId = await books.game([[0, 10, 20]], { ...POOL, split });
    await books.correct(gameId, [
      books.rescore(0, [10, 0, 20]),
      [reseat, { seat: 2, playerId: 'D' }],
    ]);
    expect(await books.balances()).toEqual(balances);
  });

  test('a new split alone is a correction, in a friendly too', async () => {
    const gameId = await books.game([[0, 10, 20]], { type: 'pool101' });
    await books.correct(gameId, [], { split: { method: 'winner', winnerId: 'B' } });
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'split' }]]);
    expect(await readWinnings(books.db, 'B')).toMatchObject({ wins: 1 });
    expect(await books.statement(null)).toEqual([]);
  });

  test('a correction can be dated anew, but not removed', async () => {
    const gameId = await books.game([[0, 40, 70]]);
    books.at('2099-01-01T12:00');
    await books.run(voidGame, { gameId });
    books.at('2026-05-22T12:00');
    const [{ id }] = (await readBook(books.db)).corrections;
    await books.run(redateRecord, { id, day: '2026-05-21' });
    expect((await books.statement('C'))[1]).toBe('05-21 correction -70 = 0');
    expect(await books.refusal(removeRecord, { id })).toEqual({ code: 'entryNotManual' });
  });
});

describe('voiding', () => {
  test('a game entered twice and all paid leaves A owing 120, B getting 40 and C 80', async () => {
    const enter = () => books.game([[0, 40, 80]], { type: 'single', paid: 'ABC' });
    const [, gameId] = [await enter(), await enter()];
    await books.run(voidGame, { gameId });
    await books.run(voidGame, { gameId });
    expect(await books.balances()).toEqual([120, -40, -80, 0]);
    expect(await readWinnings(books.db, 'A')).toMatchObject({ games: 1, net: 120_00 });

    await books.correct(gameId, []);
    expect(await books.balances()).toEqual([0, 0, 0, 0]);
    expect(await readWinnings(books.db, 'A')).toMatchObject({ games: 2 });
    expect(await alterationsOf(gameId)).toEqual([[{ what: 'voided' }], [{ what: 'restored' }]]);
  });

  test.each([voidGame, deleteGame])(
    'a preview names the archived and an overspent fund (%#)',
    async (action) => {
      const gameId = await books.game([[0, 40, 60]], FIVE_PERCENT);
      await books.game([[40, 0]], { seats: 'DB' });
      await books.run(archivePlayer, { playerId: 'B' });
      await books.record(moveFund, { kind: 'withdrawal', amount: 3_00 });
      expect(await books.preview(action, { gameId })).toMatchObject({
        archivedIds: ['B'],
        fund: { before: 2_00, after: -3_00 },
        overspent: 3_00,
      });
      await books.run(action, { gameId });
      expect((await readSummary(books.db, await readNight(books.db, gameId))).welfare).toBe(0);
      await books.deposit(1);
      expect(await books.fund()).toBe(-2);
    },
  );
});

describe('deleting', () => {
  test('payments against the game block it, or go with it, and no others do', async () => {
    await books.game([[0, 10, 10]]);
    const earlier = await books.pay('C', null, 10);
    const before = await readBook(books.db);
    const gameId = await books.game([[0, 40, 70]], { ...FIVE_PERCENT, paid: 'B' });
    const later = await books.pay('C', null, 70);
    await books.correct(gameId, [books.rescore(0, [0, 40, 75])]);
    const forCorrection = await books.pay('C', null, 5);
    await books.run(beginCorrection, { gameId });

    const { paymentIds } = await books.refusal(deleteGame, { gameId });
    expect(paymentIds).toEqual([expect.not.stringMatching(earlier), later, forCorrection]);
    await books.run(deleteGame, { gameId, withPayments: true });
    expect(await readBook(books.db)).toEqual(before);
  });

  test('money paid ahead does not block a game that came after it', async () => {
    await books.pay('C', null, 100, { asAdvance: true });
    const gameId = await books.game([[0, 40, 70]]);
    expect(await readBlockers(books.db, gameId)).toEqual([]);
    await books.run(deleteGame, { gameId });
    expect(await books.balances()).toEqual([0, 0, -100, 0]);
  });
});
