import { formatBalance } from '../../text/money';
import { formatMoney, formatNet, formatPercent, formatPointValue } from './format';

test.each([
  [1_00_000_00, '₹', '₹1,00,000'],
  [12_34_56_789_05, '₹', '₹12,34,56,789.05'],
  [1_00_000_00, '$', '$100,000'],
  [280_00, '₹', '₹280'],
  [12_50, '₹', '₹12.50'],
  [0, '₹', '₹0'],
  [0, 'AED', 'AED 0'],
  [-1_00_000_00, 'AED', '−AED 100,000'],
  [1_00_000_00, 'Rs', 'Rs 1,00,000'],
  [1_00_000_00, 'rs.', 'rs. 1,00,000'],
  [1_00_000_00, 'రూ', 'రూ 1,00,000'],
  [40_00, 'R$', 'R$40'],
  [40_00, '.', '. 40'],
  [-5, '₹', '−₹0.05'],
])('%i paise in %s is %s', (amount, symbol, text) => {
  expect(formatMoney(amount, symbol)).toBe(text);
});

test('a net is signed and a balance is in words', () => {
  const amounts = [280_00, -100_00, 0];
  expect(amounts.map((net) => formatNet(net, '₹'))).toEqual(['+₹280', '−₹100', '₹0']);
  expect(amounts.map((net) => formatBalance(net, '₹'))).toEqual([
    'owes ₹280',
    'gets ₹100',
    'settled',
  ]);
});

test('rates keep the decimals that they have', () => {
  expect([5000, 625, 100000].map((rate) => formatPointValue(rate, '₹'))).toEqual([
    '₹0.50',
    '₹0.0625',
    '₹10',
  ]);
  expect([0, 250, 1000].map(formatPercent)).toEqual(['0%', '2.5%', '10%']);
});
