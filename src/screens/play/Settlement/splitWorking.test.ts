import { valueOf, withTotals } from '../../../../test/play';
import { formatMoney } from '../../../domain/money/format';
import { outcomeOf, prizeOf } from '../../../domain/settlement/outcome';
import { splitWorking } from './splitWorking';

function working(method, totals, rules) {
  const log = withTotals('pool101', totals, rules);
  const money = { format: (amount) => formatMoney(amount, '₹') };
  const outcome = valueOf(outcomeOf(log, { method }));
  return splitWorking(prizeOf(log), outcome, money, String).split('\n');
}

const TOTALS = { A: 70, B: 30, C: 90, D: 110, E: 110, F: 110 };

test('a split by drops names who takes the odd paise', () => {
  expect(working('drops', TOTALS, { buyIn: 25_00 })).toEqual([
    'A has 1 drop left: 1 extra × ₹25 = ₹25.',
    'B has 3 drops left: 3 extra × ₹25 = ₹75.',
    'C has 0 drops left.',
    'The rest is ₹50 ÷ 3 = ₹16.66 each.',
    'The odd ₹0.02 goes to B, who has the lowest total.',
  ]);
});

test('the odd paise go to welfare only where the game takes some', () => {
  const rules = { buyIn: 25_00, welfareMode: 'fixed', welfareValue: 50_00 };
  expect(working('equal', TOTALS, rules)[1]).toBe('The odd ₹0.01 goes to welfare.');
});

test('a friendly game shares the win, with no sums of nothing', () => {
  expect(working('equal', TOTALS, {})).toEqual(['A, B and C share the win.']);
});
