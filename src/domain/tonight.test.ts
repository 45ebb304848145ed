import { settledTonight } from './tonight';

const HOUR = 3_600_000;
const game = (id, state, from, to) => ({ id, state, startedAt: from * HOUR, endedAt: to * HOUR });

test('a settled game counts until six hours after it ended', () => {
  const games = [game('a', 'settled', 0, 1), game('b', 'settled', 1, 2)];
  expect(settledTonight(games, 8 * HOUR - 1)?.id).toBe('b');
  expect(settledTonight(games, 8 * HOUR)).toBeUndefined();
});

test('a later game keeps the night going, unless it began a new one', () => {
  const settled = game('a', 'settled', 0, 1);
  expect(settledTonight([settled, game('b', 'active', 5, 8)], 9 * HOUR)?.id).toBe('a');
  expect(settledTonight([settled, game('b', 'active', 7, 8)], 9 * HOUR)).toBeUndefined();
});
