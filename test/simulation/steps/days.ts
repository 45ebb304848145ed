import { dayAt, mayBeTyped, NO_SUCH_DAY } from '../model/days';

/** A typed day, which has nothing to do with the order of recording. */
export function anyDay({ roll, time }) {
  if (roll.chance(6)) return roll.pick([dayAt(time, 1), NO_SUCH_DAY]);
  return dayAt(time, -roll.between(0, roll.pick([1, 5, 400])));
}

/** What is typed for a day that may be left out, the day that results, and whether it is allowed. */
export function anyDayOr(world, usual) {
  const typed = world.roll.chance(35) ? anyDay(world) : undefined;
  const day = typed ?? usual;
  return { typed, day, may: mayBeTyped(day, world.time, usual) };
}

/** The same for a game's name and day. */
export function anyLabel(world, usual) {
  const { roll } = world;
  const { typed, day, may } = anyDayOr(world, usual.day);
  const isTooLong = roll.chance(2);
  const name = isTooLong
    ? 'z'.repeat(300)
    : roll.pick([undefined, undefined, ' ', ' Diwali ', '<b>']);
  return {
    typed: { name, day: typed },
    label: { name: name === undefined ? usual.name : name.trim() || null, day },
    may: may && !isTooLong,
  };
}
