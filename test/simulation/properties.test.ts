import { voidGame } from '../../src/actions/correctGame';
import { changeRules } from '../../src/actions/play';
import { replaceBook } from '../../src/db/bulk';
import { readDatedAccounts } from '../../src/db/queries/ledger';
import { readStatement } from '../../src/db/queries/statement';
import { dice } from '../../src/domain/sample/dice';
import { bookkeeper } from '../bookkeeper';
import { openTestDatabase } from '../database';
import { rulesOf } from '../play';
import { total } from './model/ledger';
import { simulate } from './simulate';
import { Tally } from './tally';

const SEEDS = Array.from({ length: 12 }, (_, at) => at + 1);

function anyGame(roll) {
  const round = () => roll.some([0, roll.between(2, 80), roll.between(2, 80)], 3);
  const stake = {
    pointValue: roll.between(1, 5_0000),
    buyIn: roll.between(1, 500_00),
    welfareMode: roll.pick(['none', 'percent', 'fixed']),
    welfareValue: roll.between(0, 20_00),
    pointsMethod: roll.pick(['perRound', 'pairwise']),
    roundTo: roll.pick([0, 5_00]),
  };
  return { rounds: [round(), round()], stake };
}

/** Books in which a game was entered wrongly and partly paid, with the way to put it right. */
async function withMistake(seed) {
  const roll = dice(seed);
  const [wrong, right] = [anyGame(roll), anyGame(roll)];
  const kind = { type: roll.pick(['points', 'pool201']), split: { method: 'equal' } };
  const payments = [0, 1, 2].map(() => [...roll.some([...'ABC', null], 2), roll.between(1, 200)]);
  async function entered({ rounds, stake }) {
    const books = await bookkeeper();
    const gameId = await books.game(rounds, { ...kind, ...stake });
    for (const payment of payments) await books.pay(...payment, { asAdvance: true });
    return { books, gameId };
  }
  const { books, gameId } = await entered(wrong);
  const correct = () =>
    books.correct(gameId, [
      ...right.rounds.map((scores, index) => books.rescore(index, scores)),
      [changeRules, { type: kind.type, rules: rulesOf(kind.type, right.stake) }],
    ]);
  return { books, gameId, correct, enteredRightly: () => entered(right) };
}

const figuresOf = async (books) => [await books.fund(), ...(await books.balances())];

async function cashIn(books) {
  const [fund, ...balances] = (await figuresOf(books)).map((rupees) => Math.round(rupees * 100));
  return fund - total(balances);
}

test.each(SEEDS)(
  'a corrected game leaves what entering it rightly would (seed %i)',
  async (seed) => {
    const { books, correct, enteredRightly } = await withMistake(seed);
    const right = await figuresOf((await enteredRightly()).books);
    expect(await figuresOf(books)).not.toEqual(right);
    await correct();
    expect(await figuresOf(books)).toEqual(right);
  },
);

test.each(SEEDS)('neither correcting nor voiding changes cash in hand (seed %i)', async (seed) => {
  const { books, gameId, correct } = await withMistake(seed);
  const cash = await cashIn(books);
  for (const change of [correct, () => books.run(voidGame, { gameId }), correct]) {
    await change();
    expect(await cashIn(books)).toBe(cash);
  }
});

test.each([11, 12])('open entries sum to the balance (seed %i)', async (seed) => {
  const { book } = await simulate(seed, 600, new Tally());
  const db = await openTestDatabase();
  await replaceBook(db, book);
  const accounts = (await readDatedAccounts(db, null)).filter(({ balance }) => balance !== 0);
  expect(accounts.length).toBeGreaterThan(3);

  for (const { playerId, balance, openSince } of accounts) {
    const entries = {};
    for (const { gameId, sourceId, day, amount } of await readStatement(db, playerId, 10_000)) {
      const game = book.games.find(({ id }) => id === gameId);
      const entry = (entries[gameId ?? sourceId] ??= { day: game?.day ?? day, open: 0 });
      entry.open += amount * Math.sign(balance);
    }
    const openOn = (isCounted) =>
      total(Object.values(entries).map(({ day, open }) => (open > 0 && isCounted(day) ? open : 0)));
    // The oldest is open in part.
    expect(openOn((day) => day > openSince)).toBeLessThan(Math.abs(balance));
    expect(openOn((day) => day >= openSince)).toBeGreaterThanOrEqual(Math.abs(balance));
  }
});
