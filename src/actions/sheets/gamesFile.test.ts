import { scorekeeper } from '../../../test/scorekeeper';
import { bookOfEveryKind } from '../../../test/everyKind';
import { importReading, read, sheetFile, TODAY } from '../../../test/sheets/reading';
import { readBook, replaceBook } from '../../db/bulk';
import { readBalances } from '../../db/queries/booked';
import { audit } from '../../domain/audit/audit';
import { generateSeason } from '../../domain/sample/season';
import { parse, toCsv } from '../../text/reports/csv';
import { gamesCsv } from '../exportGames';

async function exported(db) {
  const { games, players } = await readBook(db);
  const nameOf = (id) => players.find((player) => player.id === id).name;
  return gamesCsv(
    db,
    games.map(({ id }) => id),
    { nameOf },
  );
}

const rowsOf = (file) => parse(Buffer.from(file).toString().trim()).data;
const withoutTimes = (file) => rowsOf(file).map((row) => row.with(1, ''));

async function intoNewBook(file, terms?) {
  const { db, context } = await scorekeeper('');
  const reading = await read(file);
  await importReading(context, reading, terms);
  const book = await readBook(db);
  expect(audit(book)).toBeNull();
  return { db, book, notes: reading.notes.map(({ cause }) => cause) };
}

test('games of every type join another book with their rounds, and their own book not again', async () => {
  const { db, context } = await scorekeeper('');
  const season = generateSeason({ seed: 5, games: 120, players: 8, endsAt: Date.parse(TODAY) });
  for (const [at, name] of ['=SUM(A1)', 'Rao, "Anna"', 'Total', '7'].entries())
    season.players[at].name = name;
  await replaceBook(db, season);
  const file = await exported(db);

  const other = await intoNewBook(file);
  expect(other.notes).toEqual([]);
  expect(withoutTimes(await exported(other.db))).toEqual(withoutTimes(file));
  expect(other.book.games.map(({ rules }) => rules)).toEqual(
    season.games.map(({ rules }) => rules),
  );

  const before = await readBook(db);
  await importReading(context, await read(file));
  expect(await readBook(db)).toEqual(before);
});

test('a settlement’s row shows its rounding, and the chips of Deals', async () => {
  const { db } = await intoNewBook(sheetFile('games.csv'));
  const { data } = parse(
    Buffer.from(await exported(db))
      .toString()
      .trim(),
    { header: true },
  );
  const settled = data.filter(({ Net }) => Net !== '');
  for (const { Invested, Payout, Rounding, Net } of settled)
    expect(Payout - Invested + Number(Rounding)).toBeCloseTo(Number(Net));
  expect(settled.some(({ Rounding }) => Rounding !== '0')).toBe(true);
  expect([...new Set(settled.filter(({ Chips }) => Chips).map(({ Type }) => Type))]).toEqual([
    'Deals',
  ]);
});

test('a corrected game and a result come in as they stand, and void or unfinished games do not', async () => {
  const { book, notes } = await intoNewBook(await exported((await bookOfEveryKind()).db));
  expect(book.games.map(({ kind }) => kind)).toEqual(['result', 'scored']);
  expect(Object.values(book.rounds[0].scores).sort()).toEqual([0, 20, 60]);
  expect(notes).toEqual(['notSettled', 'notSettled']);
});

test('already paid, they keep their rounds and leave everyone square', async () => {
  const { db, book } = await intoNewBook(sheetFile('games.csv'), { alreadyPaid: true });
  expect(book.rounds).not.toEqual([]);
  expect(new Set((await readBalances(db)).balances.values())).toEqual(new Set([0]));
});

describe('games become results with the same money', () => {
  const moneyIn = ({ settlements }) =>
    settlements.map(({ lines, welfareAmount }) => [lines.map(({ net }) => net), welfareAmount]);

  test.each([
    ['from release 1’s thirteen columns', (row) => row.slice(0, 13), []],
    [
      'when their scores were changed',
      (row) => (row[4] === 'Round' ? row.with(7, '1') : row),
      ['roundsUnusable'],
    ],
  ])('%s', async (_, change, causes) => {
    const rows = rowsOf(sheetFile('games.csv')).map(change);
    const { book, notes } = await intoNewBook(toCsv(rows).slice(1));
    expect([book.rounds, [...new Set(notes)]]).toEqual([[], causes]);
    const whole = (await intoNewBook(sheetFile('games.csv'))).book;
    expect(moneyIn(book)).toEqual(moneyIn(whole));
    expect(book.games.map(({ id, type }) => [id, type])).toEqual(
      whole.games.map(({ id, type }) => [id, type]),
    );
  });
});
