import { rulesOf } from '../../../test/play';
import { heavyWelfare } from './heavyWelfare';

const fixed = (rupees) => ({ welfareMode: 'fixed', welfareValue: Math.round(rupees * 100) });

test.each([
  ['pool101', { buyIn: 10_00, ...fixed(30) }, 3, { takes: 'pot', pot: 30_00 }],
  ['deals', { buyIn: 10_00, ...fixed(20) }, 3, { takes: 'winnings', pot: 30_00 }],
  ['pool101', { buyIn: 10_00, ...fixed(19.99) }, 3, null],
  ['pool101', { buyIn: 10_00, ...fixed(30) }, 1, null],
  ['pool101', fixed(30), 3, null],
  ['pool101', { buyIn: 1_00, welfareMode: 'percent', welfareValue: 20_00 }, 3, null],
  ['single', { pointValue: 2500, ...fixed(40) }, 3, { takes: 'round', pot: 40_00 }],
  ['points', { pointValue: 2500, ...fixed(39) }, 3, null],
])('welfare in %s at %j for %i', (type, chosen, players, expected) => {
  expect(heavyWelfare({ type, rules: rulesOf(type, chosen) }, players)).toEqual(expected);
});
