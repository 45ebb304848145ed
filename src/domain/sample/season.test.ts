import * as v from 'valibot';

import { audit } from '../audit/audit';
import { netByPlayer } from '../ledger/position';
import { BOOK_COLLECTIONS, SCHEMAS } from '../records/collections';
import { GAME_TYPES } from '../records/rules';
import { sampleBook } from './sampleBook';
import { generateSeason } from './season';

const season = { seed: 7, games: 203, players: 40, endsAt: Date.UTC(2026, 11, 31, 14) };

test('a season is valid, passes the audit and ends before the time asked', () => {
  const book = generateSeason(season);
  for (const collection of BOOK_COLLECTIONS) {
    expect(book[collection].filter((record) => !v.is(SCHEMAS[collection], record))).toEqual([]);
  }
  expect(audit(book)).toBeNull();
  expect(book.games).toHaveLength(203);
  expect(book.rounds.length / 203).toBeCloseTo(12, 0);
  expect(Math.max(...book.games.map((game) => game.endedAt))).toBeLessThan(season.endsAt);
});

test('the seed decides the season', () => {
  const small = { ...season, games: 8, players: 3 };
  expect(generateSeason(small)).toEqual(generateSeason(small));
  expect(generateSeason({ ...small, seed: 8 }).rounds).not.toEqual(generateSeason(small).rounds);
});

test('a mixed season has a player who never pays, and players who carry the change', () => {
  const book = generateSeason({ ...season, players: 6, habit: 'mixed' });
  const [never, wholeTens, exact] = book.players.map(({ id }) =>
    book.payments.filter(({ fromId }) => fromId === id).map(({ amount }) => amount % 10_00),
  );
  expect(audit(book)).toBeNull();
  expect(never).toEqual([]);
  expect(new Set(wholeTens)).toEqual(new Set([0]));
  expect(exact.some((change) => change > 0)).toBe(true);
});

test('the sample passes the audit, with one game in play', () => {
  const book = sampleBook(season.endsAt);
  expect(audit(book)).toBeNull();
  expect(book.games.filter(({ state }) => state === 'active')).toHaveLength(1);
});

test('the sample has every way to play', () => {
  const { games, settlements } = sampleBook(season.endsAt);
  expect(new Set(games.map(({ type }) => type))).toEqual(new Set(GAME_TYPES));
  expect(settlements.map(({ method }) => method)).toContain('pairwise');
  expect(settlements.some(({ lines }) => lines.some(({ rounding }) => rounding))).toBe(true);
});

test.each([0, 5, 12, 23])('at %i o’clock the sample shows the Ledger at work', (hour) => {
  const book = sampleBook(new Date(2027, 2, 1, hour, 30).getTime());
  const sides = netByPlayer(book.ledgerEntries).map(({ amount }) => Math.sign(amount));
  expect(audit(book)).toBeNull();
  expect(sides.filter((side) => side > 0).length).toBeGreaterThan(1);
  expect(sides.filter((side) => side < 0).length).toBeGreaterThan(1);
  expect(book.payments.filter(({ advance }) => advance > 0)).toHaveLength(1);
  expect(book.expenses).toHaveLength(1);
  expect(book.corrections).toMatchObject([{ alterations: [{ what: 'score' }] }]);
  expect(book.corrections[0].differences).toHaveLength(2);
});
