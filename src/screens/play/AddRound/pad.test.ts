import { openPad, press } from './pad';

const blank = openPad([...'ABC'], 80, {});
const keyed = (keys, pad = blank) =>
  [...keys].reduce(
    (now, key) => press(now, key === '<' ? { type: 'erase' } : { type: 'digit', digit: key }),
    pad,
  );
const shown = ({ entries, cursor }) =>
  `${[...'ABC'].map((id) => entries[id]?.score ?? entries[id]?.kind ?? '_').join(' ')} at ${cursor}`;

test.each([
  ['249', '24 9 _ at C'],
  ['8', '8 _ _ at A'],
  ['85', '85 _ _ at A'],
  ['8558', '58 _ _ at B'],
  ['2<', '_ _ _ at A'],
  ['24<', '_ _ _ at A'],
  ['00', '_ win _ at C'],
  ['99907', '9 9 9 at null'],
])('the keys %s leave %s', (keys, expected) => {
  expect(shown(keyed(keys))).toBe(expected);
});

test('typing replaces a saved score', () => {
  expect(shown(keyed('42', openPad([...'ABC'], 80, keyed('24099').entries, 'A')))).toBe(
    '42 win 9 at null',
  );
});
