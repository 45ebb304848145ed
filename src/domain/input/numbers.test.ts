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

test('a point value has four decimals, so a comma before three digits is unclear', () => {
  expect(parsePointValue('0.0625')).toEqual({ ok: true, value: 625 });
  expect(parsePointValue('0,125')).toEqual({ ok: true, value: 1250 });
  expect(parsePointValue('1,250').refusal.code).toBe('numberCommaUnclear');
  expect(parsePointValue('0.00001').refusal).toEqual({ code: 'numberTooPrecise', decimals: 4 });
});

test('welfare is 0 to 20 percent, and a count is whole', () => {
  expect(parseWelfarePercent('2.75 %')).toEqual({ ok: true, value: 275 });
  expect(parseWelfarePercent('20.01').refusal).toEqual({ code: 'numberTooLarge', max: 20 });
  expect(parseWholeNumber('८०', 999)).toEqual({ ok: true, value: 80 });
  expect(parseWholeNumber('2.5', 999).refusal.code).toBe('numberTooPrecise');
});

test('whatever the app shows or prefills reads back as the same amount', () => {
  const symbols = fc.constantFrom('₹', '$', 'AED', 'Rs.', 'kr');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_00_00_000_00 }), symbols, (value, symbol) => {
      expect(parseAmount(formatMoney(value, symbol), symbol)).toEqual({ ok: true, value });
      expect(parseAmount(toDecimalText(value, 2), symbol)).toEqual({ ok: true, value });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text gives a bounded whole amount or a refusal', () => {
  const pieces = fc.constantFrom(...'0019,,.. -e₹/२', 'Rs', '/-', '\u200b', '\ud83d');
  const text = fc.oneof(fc.string({ unit: pieces, maxLength: 14 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, (typed) => {
      const { ok, value, refusal } = parseAmount(typed);
      return ok
        ? Number.isInteger(value) && value >= 0 && value <= 1_00_00_000_00
        : refusal.code.startsWith('number');
    }),
    { seed: 2, numRuns: 20_000, examples: [['1,'.repeat(500_000)]] },
  );
});
