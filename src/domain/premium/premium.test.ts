import { standingAt } from './grace';
import { savingPercent } from './saving';

const expiresAt = Date.parse('2027-03-10T12:00:00Z');
const graceEnd = Date.parse('2027-03-13T12:00:00Z');

it.each([
  [expiresAt, { kind: 'active', until: expiresAt }],
  [expiresAt + 1, { kind: 'grace', until: graceEnd }],
  [graceEnd, { kind: 'grace', until: graceEnd }],
  [graceEnd + 1, { kind: 'free' }],
])('honours premium for three days past its end (case %#)', (now, standing) => {
  expect(standingAt({ isPremium: true, expiresAt }, now)).toEqual(standing);
});

it('gives no grace once the store has said no', () => {
  expect(standingAt({ isPremium: false, expiresAt }, expiresAt - 1)).toEqual({ kind: 'free' });
});

it.each([
  [399, 49, 32],
  [600, 100, 50],
  [1300, 100, 0],
  [399, NaN, 0],
])('a year at %d against %d a month saves %d percent', (year, month, percent) => {
  const plans = [
    { period: 'year', amount: year },
    { period: 'month', amount: month },
  ];
  expect(plans.map((plan) => savingPercent(plan, plans))).toEqual([percent, 0]);
});
