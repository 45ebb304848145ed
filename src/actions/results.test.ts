import { parse } from 'papaparse';

import { backupOf, readBackup } from '../../test/backups';
import { bookkeeper } from '../../test/bookkeeper';
import { valueOf } from '../../test/play';
import { readBook } from '../db/bulk';
import { readLastGame } from '../db/queries/games';
import { readNight } from '../db/queries/history';
import { readSummary, readWinnings } from '../db/queries/stats';
import { beginCorrection, voidGame } from './correctGame';
import { deleteGame } from './deleteGame';
import { gamesCsv } from './exportGames';
import { correctResult, recordResult } from './results';
import { startRematch } from './startGame';

let keeper;
beforeEach(async () => void (keeper = await bookkeeper('ABCD')));

const result = (nets, fields = {}) => ({
  ...{
    id: 'paper',
    day: '2026-05-03',
    name: '',
    type: null,
    alreadyPaid: false,
    restToWelfare: false,
  },
  nets: Object.entries(nets).map(([playerId, rupees]) => ({ playerId, net: rupees * 100 })),
  ...fields,
});

test.each([
  [result({ A: 90, B: -100 }), { code: 'resultDoesNotAddUp', left: 10_00 }],
  [
    result({ A: 110, B: -100 }, { restToWelfare: true }),
    { code: 'resultDoesNotAddUp', left: -10_00 },
  ],
  [result({ A: 0 }), { code: 'playerCount', max: 40 }],
  [result({ A: 1, Z: -1 }), { code: 'notFound' }],
  [result({ A: 1, B: -1 }, { day: '2026-05-21' }), { code: 'dateInFuture' }],
  [result({ A: 2e7, B: -2e7 }), { code: 'numberTooLarge' }],
])('a result that cannot be right is refused (%#)', async (input, refusal) => {
  expect(await keeper.refusal(recordResult, input)).toMatchObject(refusal);
});

test('one still to be paid posts once, as a settlement does, with the rest for welfare', async () => {
  const input = result({ A: 90, B: -100, C: 0 }, { restToWelfare: true });
  await keeper.run(recordResult, input);
  await keeper.run(recordResult, input);
  expect([await keeper.balances(), await keeper.fund()]).toEqual([[-90, 100, 0, 0], 10]);
  expect([await keeper.openSince('B'), await keeper.statement('C')]).toEqual(['2026-05-03', []]);
  expect(await keeper.against(await keeper.pay('B', null, 5))).toEqual(['paper']);
  await keeper.run(deleteGame, { gameId: 'paper', withPayments: true });
  expect([await keeper.balances(), await keeper.fund()]).toEqual([[0, 0, 0, 0], 0]);
});

test('one already paid counts in its night, the CSV and a backup, and posts nothing', async () => {
  await keeper.run(
    recordResult,
    result({ A: 45, B: -100, C: 45 }, { alreadyPaid: true, name: '=Goa' }),
  );
  const book = await readBook(keeper.db);
  expect([book.ledgerEntries, book.games[0].winnerIds]).toEqual([[], ['A', 'C']]);
  const { tallies } = await readSummary(keeper.db, await readNight(keeper.db, 'paper'));
  expect(tallies.map(({ net }) => net)).toEqual([45_00, 45_00, -100_00]);

  const csv = await gamesCsv(keeper.db, ['paper'], { nameOf: String });
  const rows = parse(Buffer.from(csv).toString().trim(), { header: true }).data;
  expect(rows.map(({ Row, Net }) => `${Row} ${Net}`)).toEqual([
    'Settlement 45',
    'Settlement -100',
    'Settlement 45',
    'Difference 10',
  ]);
  expect(rows[0]).toMatchObject({
    Date: '2026-05-03',
    Time: '',
    Type: '',
    State: 'Already paid',
    Name: "'=Goa",
  });

  const { data } = await backupOf(keeper.db);
  expect(valueOf(await readBackup(data)).book).toEqual(book);
});

test('its players, nets and payment can be corrected, and it can be voided and brought back', async () => {
  await keeper.run(recordResult, result({ A: 50, B: -50 }, { alreadyPaid: true }));
  await keeper.run(correctResult, result({ A: 60, D: -60 }));
  expect(await keeper.balances()).toEqual([-60, 0, 0, 60]);
  await keeper.run(voidGame, { gameId: 'paper' });
  expect(await readWinnings(keeper.db, 'A')).toMatchObject({ wins: 0 });
  await keeper.run(correctResult, result({ A: 60, D: -60 }, { day: '2026-05-01' }));
  expect([await keeper.balances(), await keeper.openSince('D')]).toEqual([
    [-60, 0, 0, 60],
    '2026-05-01',
  ]);
  await keeper.run(
    correctResult,
    result({ A: 60, D: -60 }, { day: '2026-05-01', alreadyPaid: true }),
  );
  expect(await keeper.balances()).toEqual([0, 0, 0, 0]);

  const { corrections } = await readBook(keeper.db);
  expect(corrections.map(({ alterations }) => alterations.map(({ what }) => what).join())).toEqual([
    'unpaid,players,nets',
    'voided',
    'restored,day',
    'paid',
  ]);
});

test('nothing takes a result for a game with rounds, or the other way round', async () => {
  const id = await keeper.game([[0, 20, 40]]);
  await keeper.run(recordResult, result({ A: 1, B: -1 }, { type: 'points' }));
  expect((await readLastGame(keeper.db, 'points')).id).toBe(id);
  for (const [action, input] of [
    [beginCorrection, { gameId: 'paper' }],
    [startRematch, { gameId: 'paper', rematchId: 'again' }],
    [correctResult, result({ A: 1, B: -1 }, { id })],
  ]) {
    expect(await keeper.refusal(action, input)).toEqual({ code: 'notFound' });
  }
});
