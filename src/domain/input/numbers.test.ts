import fc from 'fast-check';

import { formatMoney, toDecimalText } from '../money/format';
import { parseAmount, parsePointValue, parseWelfarePercent, parseWholeNumber } from './numbers';

test.each([
  ['1,000', 1000_00],
  ['1,00,000', 100000_00],
  ['100,000.5', 100000_50],
  ['1 000', 1000_00],
  ['₹ 250', 250_00],
  ['Rs. 250', 250_00],
  ['rs.50', 50_00],
  ['Rs. .5', 50],
  ['INR 1,250.75', 1250_75],
  ['250/-', 250_00],
  ['₹250/-', 250_00],
  ['250 rupees', 250_00],
  ['250.', 250_00],
  ['.5', 50],
  ['0,50', 50],
  ['12,5', 12_50],
  ['२५०', 250_00],
  ['౨౫౦.౫', 250_50],
  ['２５０', 250_00],
  ['\u200e 007\u00a0', 7_00],
  ['0.70', 70],
  ['120+80', 200_00],
  ['₹1,000 + Rs. 250/- + .5', 1250_50],
  ['0.70+0.10', 80],
  ['1,00,00,000', 1_00_00_000_00],
])('the amount %j is %i paise', (typed, value) => {
  expect(parseAmount(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'numberBlank'],
  ['1e3', 'numberUnreadable'],
  ['0x10', 'numberUnreadable'],
  ['1.2.3', 'numberUnreadable'],
  ['1,0,0', 'numberUnreadable'],
  ['1.000,50', 'numberUnreadable'],
  ['12 50', 'numberUnreadable'],
  ['2²', 'numberUnreadable'],
  ['₹', 'numberUnreadable'],
  ['.', 'numberUnreadable'],
  ['-5', 'numberNegative'],
  ['₹ −5', 'numberNegative'],
  ['-₹5', 'numberNegative'],
  ['120+', 'numberUnreadable'],
  ['120++80', 'numberUnreadable'],
  ['120-80', 'numberUnreadable'],
  ['1e+3', 'numberUnreadable'],
  ['120+-80', 'numberNegative'],
  ['5+12,00', 'numberCommaUnclear'],
  ['1,00,00,000+1', 'numberTooLarge'],
  ['12.345', 'numberTooPrecise'],
  ['1,0000', 'numberTooPrecise'],
  ['1,00,00,000.01', 'numberTooLarge'],
  ['9'.repeat(40), 'numberTooLarge'],
])('the amount %j is refused as %s', (typed, code) => {
  expect(parseAmount(typed)).toMatchObject({ ok: false, refusal: { code } });
});

test('the chosen currency symbol is read too', () => {
  expect(parseAmount('AED 1,250', 'AED')).toEqual({ ok: true, value: 1250_00 });
  expect(parseAmount('Rs. 50', 'Rs')).toEqual({ ok: true, value: 50_00 });
});

test.each([
  ['12,00', 12_00, '12', 1200],
  ['12,50', 12_50, '12.50', 1250],
  ['1,05', 1_05, '1.05', 105],
  ['₹ १००,००', 100_00, '100', 10000],
])('%j is %i paise with decimal commas, and elsewhere asks', (typed, value, ...readings) => {
  const [asDecimals, asThousands] = readings;
  expect(parseAmount(typed, '₹', ',')).toEqual({ ok: true, value });
  expect(parseAmount(typed, '₹', '.').refusal).toEqual({
    code: 'numberCommaUnclear',
    asDecimals,
    asThousands,
  });
});

test('a stored symbol that looks like part of a number changes no amount', () => {
  expect(parseAmount('.5', '.').value).toBe(50);
  expect(parsePointValue('.25', '.').value).toBe(2500);
  expect(parseAmount('२५०', '२').value).toBe(250_00);
  expect(parseAmount('–5', '–').refusal.code).toBe('numberNegative');
});

test('a sum is its parts added, to the paisa', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9999_99), { minLength: 1, maxLength: 6 }), (parts) => {
      const typed = parts.map((part) => toDecimalText(part, 2)).join('+');
      expect(parseAmount(typed).value).toBe(parts.reduce((sum, part) => sum + part));
    }),
    { seed: 4 },
  );
});

test('a point value has four decimals, so a comma before three digits is unclear', () => {
  expect(parsePointValue('0.0625')).toEqual({ ok: true, value: 625 });
  expect(parsePointValue('0,125')).toEqual({ ok: true, value: 1250 });
  expect(parsePointValue('1,250').refusal.code).toBe('numberCommaUnclear');
  expect(parsePointValue('1,250', '€', ',').value).toBe(12500);
  expect(parsePointValue('0.00001').refusal).toEqual({ code: 'numberTooPrecise', decimals: 4 });
});

test('welfare is 0 to 20 percent, and a count is whole', () => {
  expect(parseWelfarePercent('2.75 %')).toEqual({ ok: true, value: 275 });
  expect(parseWelfarePercent('20.01').refusal).toEqual({ code: 'numberTooLarge', max: 20 });
  expect(parseWholeNumber('८०', 999)).toEqual({ ok: true, value: 80 });
  expect(parseWholeNumber('2.5', 999).refusal.code).toBe('numberTooPrecise');
});

test('whatever the app shows or prefills reads back as the same amount', () => {
  const symbols = fc.constantFrom('₹', '$', 'AED', 'Rs.', 'kr', '.', '/');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_00_00_000_00 }), symbols, (value, symbol) => {
      for (const mark of ['.', ',']) {
        expect(parseAmount(formatMoney(value, symbol), symbol, mark).value).toBe(value);
        expect(parseAmount(toDecimalText(value, 2), symbol, mark).value).toBe(value);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

const DIGITS = [
  '0123456789',
  '०१२३४५६७८९',
  '౦౧౨౩౪౫౬౭౮౯',
  '௦௧௨௩௪௫௬௭௮௯',
  '٠١٢٣٤٥٦٧٨٩',
  '０１２３４５６７８９',
];

test('an amount reads exactly in any script, grouping and way of writing rupees', () => {
  const writing = fc.record({
    value: fc.oneof(fc.nat(1_00_00_000_00), fc.nat(2000_00)),
    locale: fc.constantFrom('en-IN', 'en-US'),
    separator: fc.constantFrom(',', ' ', '\u00a0', ''),
    minimumFractionDigits: fc.constantFrom(0, 2),
    digits: fc.constantFrom(...DIGITS),
    before: fc.constantFrom('', ' ', '₹', '₹ ', 'Rs', 'Rs.', 'rs. ', 'INR ', 'రూ.', '\u200e'),
    after: fc.constantFrom('', ' ', '/-', ' /=', ' rupees', 'rs', '₹', '\n'),
  });
  fc.assert(
    fc.property(writing, ({ value, locale, separator, digits, before, after, ...precision }) => {
      const number = (value / 100)
        .toLocaleString(locale, precision)
        .replaceAll(',', separator)
        .replace(/\d/g, (digit) => digits[digit]);
      expect(parseAmount(before + number + after)).toEqual({ ok: true, value });
    }),
    { seed: 3, numRuns: 3000 },
  );
});

const PIECES = [
  ...'000119,,.. -−+e%₹$/२౫²',
  'Rs',
  'rs.',
  '/-',
  '000',
  '\u200b',
  '\ud83d',
  '\0',
  '\n',
];
const anyText = fc.oneof(
  { weight: 5, arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 9 }) },
  fc.string({ unit: 'binary' }),
);
const HUGE = ['1,', ' ', '9', 'Rs.', '0 '].map((piece) => [`${piece.repeat(500_000)}x`]);

const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

test.each([
  ['an amount', parseAmount, 1_00_00_000_00],
  ['an amount in another currency', (typed) => parseAmount(typed, '$('), 1_00_00_000_00],
  ['a point value', parsePointValue, 10_000_0000],
  ['a percent', parseWelfarePercent, 20_00],
  ['a score', (typed) => parseWholeNumber(typed, 999), 999],
])('any text as %s gives a refusal, or a bounded number with the digits typed', (_, parse, max) => {
  fc.assert(
    fc.property(anyText, (typed) => {
      const { ok, value, refusal } = parse(typed);
      if (!ok) return refusal.code.startsWith('number');
      const inAscii = typed.replaceAll('२', '2').replaceAll('౫', '5');
      const isSigned = /[-−]/.test(typed.replace(/\/\u200b*-/g, ''));
      const isBounded = Number.isInteger(value) && value >= 0 && value <= max;
      const hasDigits = typed.includes('+') || significant(String(value)) === significant(inAscii);
      return isBounded && !isSigned && hasDigits;
    }),
    { seed: 2, numRuns: 20_000, examples: HUGE },
  );
});
