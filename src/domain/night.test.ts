import { nightsOf } from './night';

const HOUR = 3_600_000;
const game = (start, end) => ({ startedAt: start * HOUR, endedAt: end * HOUR, updatedAt: 0 });
const starts = (games) => nightsOf(games).map((night) => night.map((g) => g.startedAt / HOUR));

test('under six hours between games is one night, and six is two', () => {
  expect(starts([game(14, 15), game(0, 1), game(6.5, 8)])).toEqual([[0, 6.5], [14]]);
});

test('a game that was ended days later does not join those days', () => {
  expect(starts([game(0, 72), game(24, 25), game(48, 49)])).toEqual([[0], [24], [48]]);
});
