import { matchesSearch, nameKey, parseCurrency, parseName, parseReason, parseUpiId } from './text';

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
