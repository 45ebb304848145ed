import { neighbour, periodFrom, termAround, termOf } from './period';

const TODAY = '2028-03-09';
const days = (text) => text && { from: text.split(' ')[0], to: text.split(' ')[1] };

test.each([
  ['month', '2028-02-29', '2028-02-01 2028-02-29'],
  ['year', '2027-12-31', '2027-01-01 2027-12-31'],
  ['financialYear', '2027-03-31', '2026-04-01 2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01 2028-03-31'],
])('the %s around %s is %s', (term, day, period) => {
  expect(termAround(term, day)).toEqual(days(period));
  expect(termOf(days(period))).toBe(term);
});

test.each([
  ['2028-01-01 2028-01-31', '2027-12-01 2027-12-31', '2028-02-01 2028-02-29'],
  ['2028-03-01 2028-03-31', '2028-02-01 2028-02-29', null],
  ['2026-04-01 2027-03-31', '2025-04-01 2026-03-31', '2027-04-01 2028-03-31'],
  ['2027-04-01 2027-06-30', '2027-01-01 2027-03-31', '2027-07-01 2027-09-30'],
  ['2028-03-02 2028-03-08', '2028-02-24 2028-03-01', '2028-03-09 2028-03-15'],
  ['1970-01-01 1970-01-01', null, '1970-01-02 1970-01-02'],
  ['1970-01-01 9999-12-31', null, null],
])('%s lies between %s and %s', (period, before, after) => {
  expect([-1, 1].map((by) => neighbour(days(period), by, TODAY))).toEqual(
    [before, after].map(days),
  );
});

test.each([
  'x y',
  '2027-02-30 2027-03-01',
  '2027-05-02 2027-05-01',
  '2028-03-10 2028-03-31',
  '2027-01-01',
])('an address that asks for %s gets this month', (asked) =>
  expect(periodFrom(days(asked), TODAY)).toEqual(days('2028-03-01 2028-03-31')),
);
