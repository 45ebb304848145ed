import { amountIn, guessMark } from './amounts';
import { dateOrSerialIn, dayFrom } from './dates';

test.each([
  [-100, ['(100)', '100-', '−100', '– 100', '-₹100', '₹-100', '(Rs. 100.00)', "'-100", '-1E+2']],
  [100_000, ['1,00,000', '100,000.00', '₹ 1,00,000/-', "100'000", '100 000', '+100000 INR']],
  [7.9, ['7.899999999', 7.9000000001, '="7.9"', 'AED 7.90']],
  [1.01, [1.005, '1.005']],
  [250, ['२५०']],
  [0, ['-0', '1.1368683772E-13', -1e-13]],
])('%d is read in each of its spellings', (rupees, cells) => {
  expect(cells.map((cell) => amountIn(cell, '.'))).toEqual(
    cells.map(() => Math.round(rupees * 100)),
  );
});

test.each([
  '12,00',
  '1.2.3',
  '1.5k',
  '5%',
  '100 crore',
  '-120+80',
  '--5',
  '-5-',
  '1,0,0',
  '2e9',
  1e8,
  '3/10',
])('%p is no amount', (cell) => expect(amountIn(cell, '.')).toBeNull());

test.each([
  [['1,250', '300'], '.', false],
  [['1.250', '-100,5'], ',', false],
  [['1.250', '100.5'], '.', false],
  [['1.250', '300'], ',', true],
  [['1,250', '100,5'], ',', true],
  [['1,250', '100,5', '2.5', '3.5'], '.', true],
])('among %p the mark is %p, and in doubt: %p', (cells, value, inDoubt) => {
  expect(guessMark(cells)).toMatchObject({ value, inDoubt });
});

test.each([
  ...['2026-10-03', '2026/10/3', '2026-10-03T21:00:00+05:30', '20261003', 46_298, '46298.875'],
  ...['3/10/2026', '03.10.26', '3-10-2026 9:30 pm', '3rd of October, 2026', 'Sat, 3 Oct 2026'],
  ...['Oct. 3, 2026', '03-OCT-26', "3 Oct '26", '3Oct2026', '3 अक्टूबर 2026', '3/10/2026 (Sat)'],
])('%p is 3 October', (cell) => expect(dayFrom(dateOrSerialIn(cell).dayFirst)).toBe('2026-10-03'));

test.each(['31/31/2026', '30 Feb 2026', 'Oct 2026', 'Game 3', '3.10', '2026', 300, 'May'])(
  '%p is no date',
  (cell) => expect(dateOrSerialIn(cell)).toBeNull(),
);
