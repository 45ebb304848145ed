import { rulesOf } from '../../../test/play';
import { DEFAULT_SETTINGS } from '../records/settings';
import { areDefaults, prefillRules, withDefaults } from './prefill';

const pool = (rules) => rulesOf('pool101', rules);
const lastStake = { buyIn: 50_00, welfareMode: 'fixed', welfareValue: 10_00 };
const lastGame = { rules: pool({ ...lastStake, dropPenalty: 15, reentryAllowed: false }) };
const own = { buyIn: 200_00, dropPenalty: 10 };
const group = { rules: { pool101: pool(own) } };
const chosen = { dropPenalty: 25, roundTo: 5_00 };
const settings = withDefaults(DEFAULT_SETTINGS, 'pool101', pool({ ...chosen, buyIn: 999_00 }));

test.each([
  ['the standard rules in a new book', { settings: DEFAULT_SETTINGS }, {}],
  ['Settings, which keeps no stake', { settings }, chosen],
  ['the last game’s stake, never its rules', { settings: DEFAULT_SETTINGS, lastGame }, lastStake],
  [
    'both, for a group that is new to the type',
    { settings, lastGame, group: { rules: {} } },
    { ...chosen, ...lastStake },
  ],
  ['the group alone', { settings, lastGame, group }, own],
])('New Game is prefilled from %s', (_, sources, expected) => {
  expect(prefillRules('pool101', sources)).toEqual(pool(expected));
});

test('rules differ from the defaults by a penalty or a house rule, and never by the stake', () => {
  const same = (rules) => areDefaults('pool101', pool({ ...chosen, ...rules }), settings);
  expect([lastStake, { maxCount: 90 }, { roundTo: 0 }].map(same)).toEqual([true, false, false]);
  expect(areDefaults('pool201', rulesOf('pool201'), settings)).toBe(true);
});
