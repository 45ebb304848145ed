import { bookkeeper } from '../../../test/bookkeeper';
import { driverOf, openTestDatabase } from '../../../test/database';
import { recordExpense } from '../../actions/expenses';
import { savePlayer } from '../../actions/players';
import { recordResult } from '../../actions/results';
import { FIRST_DAY, LAST_DAY } from '../../domain/days';
import { generateSeason } from '../../domain/sample/season';
import { replaceBook } from '../bulk';
import { readEntries } from './entries';

const ALL = { from: FIRST_DAY, to: LAST_DAY, kind: null, search: '' };

test('a search finds names, notes and reasons as they were typed, whatever the accents', async () => {
  const { db, run, record, open, pay } = await bookkeeper();
  await run(savePlayer, { id: 'A', name: 'José D’Souza' });
  await open('C', 100, '2026-04-30');
  await pay('C', null, 10, { note: '50%_(', day: '2026-05-01' });
  await pay('C', null, 20, { note: '50 of it' });
  const borne = { by: 'equal', playerIds: ['A', 'B'] };
  await record(recordExpense, { payerId: null, amount: 8_00, reason: 'Café', borne });
  const nets = [
    { playerId: 'B', net: 7_00 },
    { playerId: 'C', net: -7_00 },
  ];
  const result = { day: '2026-05-02', name: 'దీపావళి', type: null, alreadyPaid: false };
  await record(recordResult, { ...result, nets, restToWelfare: false });

  const found = async (filter) =>
    (await readEntries(db, { ...ALL, ...filter }, 30)).map((e) => e.playerId + e.amount / 100);
  expect(await found({ search: 'jose' })).toEqual(['A4']);
  expect(await found({ search: "d'souza" })).toEqual(['A4']);
  expect(await found({ search: 'CAFE' })).toEqual(['B4', 'A4']);
  expect(await found({ search: '0%_' })).toEqual(['C-10']);
  expect(await found({ search: 'దీపా' })).toEqual(['C7', 'B-7']);
  expect(await found({ search: 'దిప' })).toEqual([]);
  expect(await found({ search: 'c', kind: 'payment' })).toEqual(['C-20', 'C-10']);
  expect(await found({ from: '2026-04-30', to: '2026-05-01' })).toEqual(['C-10', 'C100']);
});

test('pages of many matches and of few join up, and neither kind scans the ledger', async () => {
  const db = await openTestDatabase();
  const book = generateSeason({ seed: 1, games: 260, players: 8, endsAt: 1e12 });
  await replaceBook(db, book);
  const whole = await readEntries(db, ALL, -1);
  expect(whole.filter(({ kind }) => kind === 'settlement').length).toBeGreaterThan(1000);
  const [{ id, name }] = book.players;
  const all = jest.spyOn(driverOf(db), 'all');
  for (const { filter, keeps } of [
    { filter: { kind: 'settlement' as const }, keeps: (line) => line.kind === 'settlement' },
    { filter: { search: name }, keeps: (line) => line.playerId === id },
  ]) {
    const [wanted, shown] = [whole.filter(keeps), []];
    for (let asked = 0; asked <= wanted.length; asked += 97)
      shown.push(...(await readEntries(db, { ...ALL, ...filter }, 97, shown)));
    expect(shown).toEqual(wanted);
  }
  const steps = all.mock.calls.flatMap(([sql, params]) =>
    driverOf(db).sqlite.prepare(`explain query plan ${sql}`).all(params),
  );
  expect(steps.filter(({ detail }) => /^SCAN e\b/.test(detail))).toEqual([]);
}, 30_000);
