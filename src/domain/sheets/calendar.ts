import { FIRST_TYPED_DAY, type Day } from '../days';
import {
  DATE_ORDERS,
  dateOrSerialIn,
  dayFrom,
  type DateOrder,
  type DateParts,
  type WrittenDate,
} from './dates';
import { quoted, type Desk } from './desk';
import { isBlank, type Cell } from './grid';
import type { Place } from './reading';
import { withYears } from './years';

/** Roughly how many days it takes to go through the dates as they are listed. */
function distanceThrough(dates: readonly WrittenDate[], order: DateOrder): number {
  const days = dates.flatMap(({ [order]: parts }) =>
    parts ? (parts.year ?? 0) * 372 + parts.month * 31 + parts.day : [],
  );
  return days.reduce((sum, day, at) => sum + Math.abs(day - (days[at - 1] ?? day)), 0);
}

const isSame = (one: DateParts | null, other: DateParts | null) =>
  (one && dayFrom(one)) === (other && dayFrom(other));

/** One 17/10 settles the order of all. Without one, or with a 10/17 too, it is asked. */
function decideOrder(desk: Desk, written: ReadonlyMap<Cell, WrittenDate | null>) {
  const dates = [...written].flatMap(([cell, date]) =>
    date && new Set(Object.values(date)).size > 1 ? { cell, ...date } : [],
  );
  if (dates.length === 0) return null;
  const misses = (order: DateOrder) => dates.filter((date) => !date[order]).length;
  const usual: DateOrder = misses('monthFirst') < misses('dayFirst') ? 'monthFirst' : 'dayFirst';
  const other: DateOrder = usual === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  const mayLeadWithYear =
    misses('yearFirst') === 0 &&
    distanceThrough(dates, 'yearFirst') < distanceThrough(dates, usual);
  const twoWays = dates.find(
    (date) => date[usual] && date[other] && !isSame(date[usual], date[other]),
  );
  const isProven = misses(usual) === 0 && misses(other) > 0;
  return desk.decide('order', {
    value: mayLeadWithYear ? 'yearFirst' : usual,
    options: DATE_ORDERS.filter((order) => order !== 'yearFirst' || mayLeadWithYear),
    inDoubt: mayLeadWithYear || (!!twoWays && !isProven),
    example: quoted((twoWays ?? dates[0])!.cell),
  });
}

/**
 * Where a spreadsheet expects the other order, it makes 10 March of a typed 3/10 and leaves 17/10
 * as text. So real dates that could all be turned round are suspect beside text that could not.
 */
function decideSwapped(desk: Desk, written: ReadonlyMap<Cell, WrittenDate | null>): boolean {
  const real = [...written.keys()].filter((cell) => typeof cell === 'object');
  const example = real.find((date) => date.getUTCDate() !== date.getUTCMonth() + 1);
  const hasText = [...written.values()].some((date) => date && !date.dayFirst !== !date.monthFirst);
  if (!example || real.some((date) => date.getUTCDate() > 12)) return false;
  const guess = { value: hasText, options: [false, true], inDoubt: hasText };
  return desk.decide('swapped', { ...guess, example: quoted(example) });
}

/** The days of a sheet's dates, which are given in the sheet's order. */
export function daysOf(desk: Desk, cells: readonly Cell[]): (Day | null)[] {
  const written = new Map([...new Set(cells)].map((cell) => [cell, dateOrSerialIn(cell)]));
  const order = decideOrder(desk, written) ?? 'dayFirst';
  const isSwapped = decideSwapped(desk, written);
  const dates = cells.map((cell) => {
    const parts = written.get(cell)?.[order] ?? null;
    const turns = parts && isSwapped && typeof cell === 'object';
    return turns ? { ...parts, month: parts.day, day: parts.month } : parts;
  });
  return withYears(desk, dates, cells).map((parts) => parts && dayFrom(parts));
}

/** Whether a row can have this day. If not, it is left out with the cause. */
export function isUsableDay(desk: Desk, day: Day | null, cell: Cell, place: Place): day is Day {
  if (day && day > desk.today) desk.leaveOut('dateInFuture', place, cell);
  else if (day && day >= FIRST_TYPED_DAY) return true;
  else desk.leaveOut(isBlank(cell) ? 'dateMissing' : 'dateUnreadable', place, cell);
  return false;
}
