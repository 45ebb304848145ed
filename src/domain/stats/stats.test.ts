import fc from 'fast-check';

import { ranked, trendOf } from './playerStats';
import { ticksFor } from './ticks';

test('an axis has a few whole-rupee ticks that span the amounts and include zero', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e11, max: 1e11 })), (amounts) => {
      const ticks = ticksFor(amounts);
      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks).toContain(0);
      expect(ticks.filter((tick) => tick % 100 !== 0)).toEqual([]);
      expect(amounts.filter((amount) => amount < ticks[0] || amount > ticks.at(-1))).toEqual([]);
    }),
  );
});

test('a trend of thousands of games is thinned, and keeps its ends and its extremes', () => {
  const games = Array.from({ length: 5001 }, (_, place) => ({ net: place < 1000 ? -1 : 1 }));
  const { points, lowest, highest } = trendOf(games);
  expect(points.length).toBeLessThanOrEqual(61);
  expect([points[0], points.at(-1), lowest, highest]).toEqual([0, 3001, -1000, 3001]);
});

test('the lowest average leads, net settles a tie, and no rounds is no average', () => {
  const standing = (playerId, points, rounds, net) => ({ playerId, points, rounds, net, wins: 0 });
  const all = [standing('A', 0, 0, 9), standing('B', 40, 2, 0), standing('C', 20, 1, 5)];
  const order = ranked([...all, standing('D', 5, 1, -9)], 'average');
  expect(order.map(({ playerId }) => playerId).join('')).toBe('DCBA');
});
