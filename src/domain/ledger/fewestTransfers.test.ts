import fc from 'fast-check';

import { fewestTransfers } from './fewestTransfers';
import { planTransfers, upiPayload } from './settleUp';

/** Tries every way of passing the first open balance to someone on the other side. */
function bruteForce(balances) {
  const [first, ...rest] = balances.filter(Boolean);
  if (first === undefined) return 0;
  const tries = rest.map((other, place) =>
    other * first < 0
      ? 1 + bruteForce(rest.map((b, i) => (i === place ? b + first : b)))
      : Infinity,
  );
  return Math.min(...tries);
}

const zeroSum = (max, minLength, maxLength) =>
  fc
    .array(fc.integer({ min: -max, max }), { minLength, maxLength, size: 'max' })
    .map((balances) => [...balances, 0 - balances.reduce((a, b) => a + b, 0)]);

function expectClears(balances, transfers) {
  const left = [...balances];
  for (const { from, to, amount } of transfers) {
    expect(amount > 0 && amount <= left[from] && amount <= -left[to]).toBe(true);
    left[from] -= amount;
    left[to] += amount;
  }
  expect(left.filter(Boolean)).toEqual([]);
}

test('+30, −30, +10 and −10 take two transfers', () => {
  expect(fewestTransfers([30, -30, 10, -10])).toEqual([
    { from: 0, to: 1, amount: 30 },
    { from: 2, to: 3, amount: 10 },
  ]);
});

test('it clears every balance in as few transfers as brute force finds', () => {
  fc.assert(
    fc.property(zeroSum(12, 0, 8), (balances) => {
      const transfers = fewestTransfers(balances);
      expectClears(balances, transfers);
      expect(transfers).toHaveLength(bruteForce(balances));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('sixteen parties left after pairs are still searched exactly', () => {
  const groups = [
    [7, 8, -15],
    [20, 21, -41],
    [50, -22, -28],
    [33, -14, -19],
    [60, 5, -34, -31],
  ];
  expect(fewestTransfers([...groups.flat(), 99, -99])).toHaveLength(12);
});

test('a large club is cleared in fewer transfers than it has members', () => {
  fc.assert(
    fc.property(zeroSum(1e6, 17, 80), (balances) => {
      const transfers = fewestTransfers(balances);
      expectClears(balances, transfers);
      expect(transfers.length).toBeLessThan(balances.length);
    }),
    { seed: 4, numRuns: 20 },
  );
});

test('balances that cannot be cleared are refused', () => {
  expect(() => fewestTransfers([5, -4])).toThrow('sum to zero');
});

test('the cash box takes what the players leave over', () => {
  const accounts = [
    { playerId: 'A', balance: 100 },
    { playerId: 'B', balance: -80 },
  ];
  expect(planTransfers(accounts)).toEqual([
    { fromId: 'A', toId: 'B', amount: 80 },
    { fromId: 'A', toId: null, amount: 20 },
  ]);
});

test('a name stays text in a UPI code', () => {
  expect(upiPayload('a@bank', 'A &am=1', 5)).toBe(
    'upi://pay?pa=a@bank&pn=A%20%26am%3D1&am=0.05&cu=INR',
  );
});
