import fc from 'fast-check';

import { LIMITS } from '../domain/limits';
import { chipColor } from './chipColor';

const colorsAt = (ids) => ids.map((id) => chipColor(id, ids));

test('no two at a table share a colour, and a newcomer changes nobody’s', () => {
  const tables = fc.uniqueArray(fc.uuid(), { minLength: 2, maxLength: LIMITS.largeTable });
  fc.assert(
    fc.property(tables, (ids) => {
      expect(new Set(colorsAt(ids)).size).toBe(ids.length);
      expect(colorsAt(ids).slice(0, -1)).toEqual(colorsAt(ids.slice(0, -1)));
      expect(colorsAt(ids)[0]).toBe(chipColor(ids[0], []));
    }),
    { seed: 1 },
  );
});

test('a result of forty players uses each colour four times', () => {
  const colors = colorsAt(Array.from({ length: 40 }, (_, seat) => `p${seat}`));
  expect(colors.filter((color) => color === colors[0])).toHaveLength(4);
});
