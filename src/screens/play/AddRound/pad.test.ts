import fc from 'fast-check';

import { openPad, press, slipIn, withLastWinner } from './pad';

const blank = openPad([...'ABC'], 80, {});
const keyed = (keys, pad = blank) =>
  [...keys].reduce(
    (now, key) => press(now, key === '<' ? { type: 'erase' } : { type: 'digit', digit: key }),
    pad,
  );
const shown = ({ entries, cursor }) =>
  `${[...'ABC'].map((id) => entries[id]?.score ?? entries[id]?.kind ?? '_').join(' ')} at ${cursor}`;

test.each([
  ['249', '24 9 _ at B'],
  ['8', '8 _ _ at A'],
  ['13', '13 _ _ at A'],
  ['14', '14 _ _ at B'],
  ['95', '95 _ _ at A'],
  ['90', '90 _ _ at A'],
  ['120', '120 _ _ at A'],
  ['95<', '9 _ _ at A'],
  ['8558', '58 _ _ at B'],
  ['2<', '_ _ _ at A'],
  ['24<', '_ _ _ at A'],
  ['00', 'win win _ at B'],
  ['005', 'win 5 _ at B'],
  ['243507', '24 35 win at null'],
])('the keys %s leave %s', (keys, expected) => {
  expect(shown(keyed(keys))).toBe(expected);
});

test('typing replaces a saved score', () => {
  expect(shown(keyed('42', openPad([...'ABC'], 80, keyed('2409').entries, 'A')))).toBe(
    '42 win 9 at null',
  );
});

test('any count that a hand can have lands whole in its own row, under any maximum', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), (maxCount) => {
      for (let score = 1; score <= Math.max(130, maxCount); score += 1) {
        const pad = keyed(String(score), openPad([...'ABC'], maxCount, {}));
        expect(pad.entries).toEqual({ A: { kind: 'count', score } });
        if (score > maxCount) expect([pad.cursor, slipIn(pad).code]).toEqual(['A', 'scoreTooHigh']);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a count that is capped stays a count, and the cursor moves on', () => {
  expect(shown(press(keyed('95'), { type: 'cap', playerId: 'A' }))).toBe('80 _ _ at B');
});

test.each([
  ['drop middle _', 'drop middle win'],
  ['_ sitOut drop', 'win sitOut drop'],
  ['drop full _', 'drop full _'],
  ['drop _ _', 'drop _ _'],
  ['drop drop drop', 'drop drop drop'],
  ['drop win _', 'drop win _'],
  ['sitOut sitOut _', 'sitOut sitOut _'],
])('the rows %s are saved as %s', (kinds, expected) => {
  const pad = kinds
    .split(' ')
    .map((kind, seat) => ({ type: 'quick', playerId: 'ABC'[seat], kind }))
    .filter(({ kind }) => kind !== '_')
    .reduce(press, blank);
  expect(shown({ entries: withLastWinner(pad), cursor: null })).toBe(`${expected} at null`);
});
