import { dice } from '../sample/dice';
import { idsSeen } from './seen';

test.each([
  ['random', dice(1).id],
  ['numbered', (place) => `round-${place}`],
])('among many %s ids, every repeat is noticed and nothing else', (_, idAt) => {
  const ids = Array.from({ length: 100_000 }, (_, place) => idAt(place));
  const isRepeat = idsSeen();
  expect(ids.filter(isRepeat)).toEqual([]);
  expect(ids.every(isRepeat)).toBe(true);
});
