import * as v from 'valibot';

import { CurrencySchema } from '../records/settings';
import {
  matchesSearch,
  nameKey,
  parseCurrency,
  parseName,
  parseReason,
  parseUpiId,
  splitNames,
} from './text';

test.each([
  ['ravi ', 'Ravi'],
  ['Jose\u0301', 'JOSÉ'],
  ['Ravi\u00a0 Kumar', 'ravi kumar'],
  ['\u200eRavi\u200b', 'Ravi'],
  ['\u095bोया', '\u091c\u093cोया'],
])('%j and %j are the same name', (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test.each(['రమేష్', 'Rao, "Anna"', '=SUM(A1)', '<b>', '50%_(', 'శ్రీనివాస్\u200cరావు', '🃏'.repeat(30)])(
  'the name %j is kept as typed, and found',
  (name) => {
    expect(parseName(` ${name} `)).toEqual({ ok: true, value: name });
    expect(matchesSearch(name, [...name].slice(0, 3).join(''))).toBe(true);
    expect(matchesSearch('Asha', name)).toBe(false);
  },
);

test.each([
  [parseName, '  ', 'nameBlank'],
  [parseName, '\u200d', 'nameBlank'],
  [parseName, 'a'.repeat(31), 'nameTooLong'],
  [parseReason, ' ', 'reasonBlank'],
  [parseReason, 'a'.repeat(201), 'noteTooLong'],
  [parseUpiId, 'ravi@ok&am=1', 'upiIdUnreadable'],
  [parseCurrency, '', 'currencyUnreadable'],
  [parseCurrency, '1$', 'currencyUnreadable'],
])('bad text is refused with its cause (%#)', (parse, typed, code) => {
  expect(parse(typed)).toEqual({ ok: false, refusal: { code } });
});

test.each([
  ['jose', 'José', true],
  ['JOSÉ', 'Jose', true],
  ["d'souza", 'D’Souza', true],
  ['d’souza', "D'Souza", true],
  ['dsouza', 'D´Souza', true],
  ['soren', 'Søren', true],
  ['krsna', 'Kṛṣṇa', true],
  ['“anna”', 'Rao, "Anna"', true],
  ['రమే', 'రమేష్', true],
  ['రమష', 'రమేష్', false],
  ['राम', 'रमा', false],
  ['கெ', 'கொடி', false],
  ["'", 'Asha', false],
  ['%', 'Asha', false],
  ['_', 'Asha', false],
])('searching %j in %j is %s', (search, name, isFound) => {
  expect(matchesSearch(name, search)).toBe(isFound);
});

test.each([
  ['Asha, Ravi,meena', ['Asha', 'Ravi', 'meena']],
  ['1. Asha\r\n2) Ravi K\n\n• రమేష్\n', ['Asha', 'Ravi K', 'రమేష్']],
  ['Ravi, ravi ,', ['Ravi']],
  [' , ', []],
])('%j holds the names %j', (typed, names) => {
  expect(splitNames(typed)).toEqual(names);
});

test.each(['.', '..', '/', '–', '२', 'R२', "'", '%', '(', '٫'])(
  '%j cannot be typed as a currency, but a book that holds it opens',
  (symbol) => {
    expect(parseCurrency(symbol).refusal).toEqual({ code: 'currencyUnreadable' });
    expect(v.is(CurrencySchema, symbol)).toBe(true);
  },
);

test.each(['₹', 'R$', 'AED', 'Rs.', 'S/', 'రూ.', 'د.إ', '🪙'])('%j is a currency', (symbol) => {
  expect(parseCurrency(symbol).value).toBe(symbol);
});
