import { play, rulesOf, seatsOf, sitDown, tryMove, withTotals } from '../../../test/play';
import { replay } from './replay';
import { checkRules, isAtRisk } from './rules';
import { dealerOf, dropsLeft } from './table';

const pool = sitDown('pool101', 'ABC');
const dealer = (log) => dealerOf(log.game, replay(log).table);

test('in Pool 101 a total of 100 is in and 101 is out', () => {
  const log = withTotals('pool101', { A: 100, B: 101, C: 5, D: 6 });
  expect(seatsOf(log)).toBe('A 100 in, B 101 out, C 5 in, D 6 in');
});

test('totals of 60, 80 and 81 leave 2, 1 and 0 drops, and only 81 is at risk', () => {
  const log = withTotals('pool101', { A: 60, B: 80, C: 81 });
  const { seats } = replay(log).table;
  expect(seats.map((seat) => dropsLeft(log.game.rules, seat.total))).toEqual([2, 1, 0]);
  expect(seats.map((seat) => isAtRisk(log.game, seat))).toEqual([false, false, true]);
});

test.each([
  ['pool101', 20, 40],
  ['pool201', 25, 50],
  ['pool51', 10, 20],
  ['points', 20, 40],
  ['single', 20, 40],
])('%s scores a drop %i, a middle drop %i and a full count 80', (type, drop, middle) => {
  const { rounds } = play(sitDown(type, 'ABCD'), { A: 'win', B: 'drop', C: 'middle', D: 'full' });
  expect(rounds[0].scores).toEqual({ A: 0, B: drop, C: middle, D: 80 });
});

test('a counted 20 is not a drop, and a typed 0 is the winner', () => {
  const { rounds } = play(pool, { A: 0, B: 20, C: 'drop' });
  expect(rounds[0].kinds).toEqual({ A: 'win', B: 'count', C: 'drop' });
});

test.each([
  [{}, { code: 'noWinner' }],
  [{ A: 5, B: 6 }, { code: 'noWinner' }],
  [
    { A: 0, B: 6 },
    { code: 'scoresMissing', playerIds: ['C'] },
  ],
  [
    { A: 0, B: 'win', C: 4 },
    { code: 'severalWinners', playerIds: ['A', 'B'] },
  ],
  [
    { A: 0, B: 81, C: 4 },
    { code: 'scoreTooHigh', playerId: 'B', max: 80 },
  ],
  [{ A: 0, B: 'sitOut', C: 4 }, { code: 'sitOutNotAllowed' }],
])('the round %j is refused', (scores, refusal) => {
  expect(tryMove(pool, scores)).toEqual({ ok: false, refusal });
});

test('in Points a blank is refused, and sitting out is not a zero', () => {
  const points = sitDown('points', 'ABC');
  expect(tryMove(points, { A: 0, B: 5 }).refusal.code).toBe('scoresMissing');
  expect(play(points, { A: 0, B: 5, C: 'sitOut' }).rounds[0].scores).toEqual({ A: 0, B: 5 });
  expect(tryMove(points, { A: 0, B: 'sitOut', C: 'sitOut' }).refusal.code).toBe('tooFewIn');
});

test('a pool ends when one player remains, and a Single Game with its round', () => {
  expect(play(sitDown('pool51', 'ABC'), { A: 0, B: 51, C: 50 }).game.state).toBe('active');
  expect(play(sitDown('pool51', 'ABC'), { A: 0, B: 51, C: 80 }).game.state).toBe('ended');
  expect(play(sitDown('single', 'AB'), { A: 0, B: 2 }).game.state).toBe('ended');
});

test('any limit can be played', () => {
  const log = withTotals('pool201', { A: 250, B: 251, C: 5, D: 6 }, { limit: 251 });
  expect(seatsOf(log)).toBe('A 250 in, B 251 out, C 5 in, D 6 in');
});

test('the deal moves one seat a round and skips those who are out', () => {
  const first = play(sitDown('pool51', 'ABCD'), { A: 0, B: 2, C: 60, D: 2 });
  const second = play(first, { A: 0, B: 2, D: 2 });
  const third = play(second, { A: 0, B: 2, D: 2 });
  expect([pool, first, second, third].map(dealer)).toEqual(['A', 'B', 'D', 'A']);
});

test.each([
  [{ dropPenalty: 0 }, 'dropNotPositive'],
  [{ dropPenalty: 41 }, 'middleBelowDrop'],
  [{ maxCount: 39 }, 'maxCountBelowMiddle'],
  [{ limit: 20 }, 'limitNotAboveDrop'],
  [{ welfareMode: 'percent', welfareValue: 20_01 }, 'welfarePercentTooHigh'],
  [{ maxReentries: 0 }, 'maxReentriesNotPositive'],
])('the rules %j are refused', (rules, code) => {
  expect(checkRules('pool101', rulesOf('pool101', rules))).toEqual({ code });
});

test('a table takes 2 to 6, and a large table 10', () => {
  expect(() => sitDown('points', 'A')).toThrow('playerCount');
  expect(() => sitDown('points', 'ABCDEFG')).toThrow('playerCount');
  expect(sitDown('points', 'ABCDEFGHIJ', { largeTable: true }).game.playerIds).toHaveLength(10);
  expect(() => sitDown('points', 'ABCDEFGHIJK', { largeTable: true })).toThrow('playerCount');
});
