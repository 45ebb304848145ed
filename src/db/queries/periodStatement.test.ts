import { addDays } from 'date-fns/addDays';

import { bookkeeper } from '../../../test/bookkeeper';
import { openTestDatabase } from '../../../test/database';
import { total } from '../../../test/simulation/model/ledger';
import { simulate } from '../../../test/simulation/simulate';
import { Tally } from '../../../test/simulation/tally';
import { dateOf, dayOf } from '../../domain/days';
import { dice } from '../../domain/sample/dice';
import { FUND_FIGURES, PLAYER_FIGURES } from '../../domain/statement/figures';
import { neighbour, termAround, TERMS } from '../../domain/statement/period';
import { replaceBook } from '../bulk';
import { readAccounts } from './ledger';
import { linesOf, readFigures, readItemised, readRecentDays } from './periodStatement';
import { readStatement } from './statement';
import { readFund } from './welfare';

/** Ways to cut the book's days into periods that follow one another up to today. */
function* chainsOf(days, today, roll) {
  for (const term of TERMS) {
    const chain = [];
    for (let next = termAround(term, days[0]); next; next = neighbour(next, 1, today))
      chain.push(next);
    yield chain;
  }
  for (const percent of [15, 50]) {
    const ends = [...days.filter((day) => day < today && roll.chance(percent)), today];
    yield ends.map((to, at) => ({
      from: at ? dayOf(addDays(dateOf(ends[at - 1]), 1)) : days[0],
      to,
    }));
  }
}

const byAccount = ({ players, fund }, figure) =>
  Object.fromEntries(
    [...players, { ...fund, playerId: 'fund' }]
      .map((row) => [row.playerId, row[figure]])
      .filter(([, sum]) => sum),
  );

const sumOf = (entries) => total(entries.map(({ amount }) => amount));

/** Holds each figure against the book's own entries of those days. */
function expectFiguresOf(book, { from, to }, today, { players, fund }) {
  const isWithin = ({ day }) => day >= from && (day <= to || to >= today);
  for (const player of players) {
    const own = book.ledgerEntries.filter((e) => e.playerId === player.playerId && isWithin(e));
    const inFavour = (kind, sign) =>
      0 - sumOf(own.filter((e) => e.kind === kind && (!sign || Math.sign(e.amount) === sign)));
    expect(player).toMatchObject({
      games: inFavour('settlement'),
      corrections: inFavour('correction'),
      expenses: inFavour('expense'),
      paid: inFavour('payment', -1),
      received: inFavour('payment', 1),
      adjustments: inFavour('adjustment'),
      closing: total(PLAYER_FIGURES.slice(0, -1).map((figure) => player[figure])),
    });
  }
  const added = (...kinds) =>
    sumOf(book.welfareEntries.filter((e) => kinds.includes(e.kind) && isWithin(e)));
  expect(fund).toMatchObject({
    collected: added('collection', 'correction'),
    deposited: added('deposit'),
    spent: added('withdrawal', 'expense'),
    writtenOff: added('writeOff', 'reversal'),
    closing: total(FUND_FIGURES.slice(0, -1).map((figure) => fund[figure])),
    cash: fund.closing + total(players.map(({ closing }) => closing)),
  });
}

async function expectLinesOf(db, request, { lines, fundLines, fund, players }, roll) {
  expect(fundLines.at(-1)?.balance ?? fund.opening).toBe(fund.closing);
  for (const player of roll.some(players, Math.min(2, players.length))) {
    const { playerId } = player;
    const own = { ...request, subject: { of: 'player', playerId } };
    const theirs = lines.filter((line) => line.playerId === playerId);
    expect(await readItemised(db, own)).toMatchObject({ players: [player], lines: theirs });
    expect((await readStatement(db, playerId, 10_000, [], linesOf(own))).reverse()).toEqual(theirs);
    expect(0 - (theirs.at(-1)?.balance ?? -player.opening)).toBe(player.closing);
  }
}

test('in random books each row adds up, each closing is the next opening, and the last is the Ledger', async () => {
  const kindsMet = new Set();
  for (const seed of [21, 22, 23]) {
    const roll = dice(seed);
    const { book } = await simulate(seed, 900, new Tally());
    const db = await openTestDatabase();
    await replaceBook(db, book);
    const entries = [...book.ledgerEntries, ...book.welfareEntries].filter(({ amount }) => amount);
    for (const { kind } of entries) kindsMet.add(kind);
    if (book.games.some(({ voided }) => voided)) kindsMet.add('void');
    const days = [...new Set(entries.map(({ day }) => day))].sort();
    // The latest entries then lie ahead, as after a wrong clock.
    const today = days.at(-roll.between(2, 3));
    const ledger = {
      players: (await readAccounts(db)).map(({ playerId, balance }) => ({
        playerId,
        closing: -balance,
      })),
      fund: { closing: await readFund(db) },
    };

    for (const chain of chainsOf(days, today, roll)) {
      let carried = {};
      for (const period of chain) {
        const request = { subject: { of: 'book' }, days: period, today };
        const statement = await readItemised(db, request, { listsEveryone: true });
        expect({ seed, period, ...byAccount(statement, 'opening') }).toEqual({
          seed,
          period,
          ...carried,
        });
        expectFiguresOf(book, period, today, statement);
        await expectLinesOf(db, request, statement, roll);
        carried = byAccount(statement, 'closing');
      }
      expect(carried).toEqual(byAccount(ledger, 'closing'));
    }
  }
  expect([...kindsMet]).toEqual(
    expect.arrayContaining([
      'settlement',
      'correction',
      'void',
      'payment',
      'expense',
      'adjustment',
      'writeOff',
    ]),
  );
});

test('a player with nothing to show is left out of the book’s statement, and has one of zeros', async () => {
  const { db, game } = await bookkeeper('ABCD');
  await game([[0, 20, 40]]);
  const read = (subject) =>
    readFigures(db, { subject, days: termAround('year', '2026-05-20'), today: '2026-05-20' });
  expect((await read({ of: 'book' })).players.map(({ playerId }) => playerId)).toEqual([...'ABC']);
  expect((await read({ of: 'player', playerId: 'D' })).players).toMatchObject([
    { opening: 0, closing: 0 },
  ]);
});

test('one tap shares a player’s latest 15 entries and all that is open, or the fund’s six months', async () => {
  const { db, at, game, pay, deposit } = await bookkeeper();
  for (let month = 1; month <= 9; month += 1) {
    at(`2026-0${month}-10T12:00`);
    await game([[0, 20, 40]]);
    await pay('B', null, 20);
    await pay('C', null, 1);
    await deposit(5);
  }
  const from = async (subject) => (await readRecentDays(db, subject, '2026-12-01')).from;
  expect(await from({ of: 'player', playerId: 'B' })).toBe('2026-02-10');
  expect(await from({ of: 'player', playerId: 'C' })).toBe('2026-01-10');
  expect(await from({ of: 'fund' })).toBe('2026-04-01');
});
