import { daysOf } from '../calendar';
import type { Desk } from '../desk';
import { isBlank } from '../grid';
import type { Night } from '../night';

const lineOf = ({ place }: Night) => place.row ?? place.column ?? 0;

/** Takes out the lines that have no label, but hold the sums of all before them. */
function withoutBareTotals(desk: Desk, nights: Night[]): Night[] {
  const sums = new Map<number, number>();
  let summed = 0;
  return nights.filter(({ date, nets, place }) => {
    if (nets.every(({ net }) => net === 0)) return true;
    const isTotal =
      isBlank(date) &&
      summed > 1 &&
      nets.every(({ person, net }) => net === (sums.get(person) ?? 0));
    if (isTotal) desk.leaveOut('summary', place);
    else summed += 1;
    for (const { person, net } of nets) {
      if (isTotal) desk.state(person, net);
      else sums.set(person, (sums.get(person) ?? 0) + net);
    }
    return !isTotal;
  });
}

/**
 * Gives each night its day. A date merged over several games stands only in the first. A last line
 * without one may be a stale total, so it gets none unless the sheet has that habit.
 */
export function dated(desk: Desk, all: Night[]): Night[] {
  const nights = withoutBareTotals(desk, all);
  const last = nights.filter(({ nets }) => nets.length > 0).at(-1);
  let hasHabit = false;
  for (const [at, night] of nights.entries()) {
    const before = nights[at - 1];
    const follows = before && !isBlank(before.date) && lineOf(night) === lineOf(before) + 1;
    if (!follows || !isBlank(night.date) || night.nets.every(({ net }) => net === 0)) continue;
    if (night === last && !hasHabit && night.label === '') continue;
    night.date = before.date;
    hasHabit = true;
    if (night.label === '') desk.pointOut('dateAssumed', night.place, night.date);
  }
  const played = nights.filter(({ nets, date }) =>
    nets.some(({ net }) => net !== 0 || !isBlank(date)),
  );
  const days = daysOf(
    desk,
    played.map(({ date }) => date),
  );
  return played.map((night, at) => ({ ...night, day: days[at]! }));
}
