import { bookkeeper } from '../../test/bookkeeper';
import { readBook } from '../db/bulk';
import { readLastGame, readLastSettledOn } from '../db/queries/games';
import { readHistoryIds, readNight } from '../db/queries/history';
import { readWelfareMonths } from '../db/queries/statement';
import { readLeaderboard } from '../db/queries/stats';
import { gameDayOf } from '../domain/days';
import { allTime, rangeOf } from '../domain/periods';
import { gamesCsv } from './exportGames';
import { ledgerCsv } from './exportLedger';
import { editPayment } from './payments';
import { discardGame, endGame } from './play';
import { startRematch } from './startGame';

const ROUND = [0, 20, 40];

let keeper;
beforeEach(async () => void (keeper = await bookkeeper()));

function within(preset) {
  const now = keeper.context.now();
  return {
    ...rangeOf({ ...allTime(now), preset }, now),
    type: null,
    groupId: null,
  };
}

test.each([
  ['2027-03-01T05:59', '2027-02-28'],
  ['2027-03-01T06:00', '2027-03-01'],
  ['2027-01-01T00:00', '2026-12-31'],
])('a game that starts at %s is of %s', (time, day) => {
  expect(gameDayOf(new Date(time).getTime())).toBe(day);
});

test.each([
  ['week', '2028-03-25', '9999-12-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 31 March 2028, %s runs from %s to %s', (preset, from, to) => {
  keeper.at('2028-03-31T00:30');
  expect(within(preset)).toMatchObject({ from, to });
});

test('at 00:30 on 1 March a game is of 28 February and a payment of 1 March, everywhere', async () => {
  const { db } = keeper;
  keeper.at('2027-03-01T00:30');
  const gameId = await keeper.game([ROUND], {
    paid: 'B',
    welfareMode: 'fixed',
    welfareValue: 1_00,
  });
  await keeper.pay('C', null, 10);

  expect(await keeper.statement('B')).toEqual(['02-28 game 20 = 20', '02-28 payment -20 = 0']);
  expect(await keeper.openSince('C')).toBe('2027-02-28');
  expect(await readWelfareMonths(db)).toEqual([{ day: '2027-02-28', added: 1_00, taken: 0 }]);
  expect(await readHistoryIds(db, within('lastMonth'))).toEqual([gameId]);
  expect(await readLeaderboard(db, within('lastMonth'))).toHaveLength(3);
  expect([
    await readHistoryIds(db, within('month')),
    await readLeaderboard(db, within('month')),
  ]).toEqual([[], []]);
  expect(
    await ledgerCsv(
      db,
      {
        subject: { of: 'player', playerId: 'C' },
        days: { from: '2027-02-01', to: '2027-03-31' },
        today: '2027-03-01',
      },
      String,
      () => {},
    ),
  ).toMatch(/\n2027-02-28,C,Game,.+\r\n2027-03-01,C,Payment,/);
  expect(Buffer.from(await gamesCsv(db, [gameId], { nameOf: String })).toString()).toContain(
    '\r\n2027-02-28,00:30,',
  );
});

test('a payment dated last week is in its place, with true running balances', async () => {
  await keeper.game([ROUND], { day: '2026-05-10' });
  await keeper.game([ROUND]);
  await keeper.pay('C', null, 50, { day: '2026-05-13' });
  expect(await keeper.statement('C')).toEqual([
    '05-10 game 40 = 40',
    '05-13 payment -50 = -10',
    '05-20 game 40 = 30',
  ]);
  expect(await keeper.openSince('C')).toBe('2026-05-20');
});

test('neither a wrong clock nor a game entered afterwards takes over tonight or the last game', async () => {
  const { db } = keeper;
  keeper.at('2099-01-01T12:00');
  const future = await keeper.game([ROUND]);
  const payment = await keeper.pay('C', null, 10);
  keeper.at('2026-05-20T20:00');
  const tonight = await keeper.game([ROUND]);
  await keeper.game([ROUND], { day: '2026-04-01' });

  expect((await readLastGame(db, 'points')).id).toBe(tonight);
  expect((await readLastSettledOn(db, '2026-05-20')).id).toBe(tonight);
  expect(await readHistoryIds(db, within('month'))).toEqual([tonight, future]);
  await keeper.run(editPayment, { ...(await keeper.stored(payment)), note: 'Its day may stay' });
});

test.each([discardGame, endGame])(
  'a rematch given up with no rounds is nowhere (%#)',
  async (action) => {
    const gameId = await keeper.game([ROUND]);
    await keeper.run(startRematch, { gameId, rematchId: 'again' });
    expect(await readNight(keeper.db, gameId)).toHaveLength(2);
    await keeper.run(action, { gameId: 'again' });
    expect((await readBook(keeper.db)).games).toMatchObject([{ id: gameId }]);
  },
);
