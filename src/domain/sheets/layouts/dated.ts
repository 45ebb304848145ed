import { daysOf } from '../calendar';
import type { Desk } from '../desk';
import { isBlank } from '../grid';
import { addTo, type Night, type Sums } from '../night';

const lineOf = ({ place }: Night) => place.row ?? place.column ?? 0;

const BROUGHT_FORWARD = /\b(opening|b\/f|brought forward)\b/i;

const newTally = () => ({ sums: new Map() as Sums, nights: 0 });

/** One night's figures may come again by chance, unless the line says that it brings them forward. */
function sumsUp({ date, remarks, nets }: Night, tally: ReturnType<typeof newTally>): boolean {
  const mayBeTotal = BROUGHT_FORWARD.test(remarks) || (isBlank(date) && tally.nights > 1);
  return mayBeTotal && nets.every(({ person, net }) => net === (tally.sums.get(person) ?? 0));
}

/** Takes out lines that are not called totals, but sum all before them, or all since the last such. */
function withoutBareTotals(desk: Desk, nights: Night[]): Night[] {
  const whole = newTally();
  let part = newTally();
  return nights.filter((night) => {
    if (night.nets.every(({ net }) => net === 0)) return true;
    if (sumsUp(night, whole) || sumsUp(night, part)) {
      desk.leaveOut('summary', night.place);
      if (isBlank(night.date)) for (const { person, net } of night.nets) desk.state(person, net);
      part = newTally();
      return false;
    }
    for (const tally of [whole, part]) {
      addTo(tally.sums, night);
      tally.nights += 1;
    }
    return true;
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
