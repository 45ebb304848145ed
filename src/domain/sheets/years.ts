import { dayFrom, type DateParts } from './dates';
import type { Desk } from './desk';
import type { Cell } from './grid';
import { isName } from './words';

const YEARS_OFFERED = 25;
const TITLE_ROWS = 5;
/** A row entered late may step back so many months without a year having passed. */
const MONTHS_ASTRAY = 2;

/** How many New Years lie between the earliest date and each, in a list that may run either way. */
function yearsPassed(dates: readonly DateParts[]): number[] {
  const inYear = dates.map(({ month, day }) => month * 31 + day);
  if (inYear.every((day, at) => day >= (inYear[at - 1] ?? 0))) return dates.map(() => 0);

  const walk = (direction: number) => {
    let [months, length] = [dates[0]!.month - 1, 0];
    const years = dates.map(({ month }, at) => {
      const change = (month - (dates[at - 1]?.month ?? month)) * direction;
      const step = ((change + 12 + MONTHS_ASTRAY) % 12) - MONTHS_ASTRAY;
      length += Math.abs(step);
      return Math.floor((months += step * direction) / 12);
    });
    return { years, length };
  };
  const [forward, backward] = [walk(1), walk(-1)];
  const { years } = backward.length < forward.length ? backward : forward;
  const earliest = years.reduce((least, year) => Math.min(least, year));
  return years.map((year) => year - earliest);
}

/** "Rummy 2024" and "2024-25" name one. "Exported on 9/1/2027" does not. */
const yearIn = (title: Cell): number[] =>
  /^\D*(20\d\d)(?:[-–/]\d{2,4})?\D*$/.exec(String(title))?.slice(1).map(Number) ?? [];

function yearsNamed({ name, rows }: Desk): number[] {
  const titles = rows.slice(0, TITLE_ROWS).flatMap((row) => row.filter(isName));
  return [...new Set([name, ...titles].flatMap(yearIn))];
}

function decideYear(desk: Desk, dates: DateParts[], passed: number[]): number {
  const thisYear = Number(desk.today.slice(0, 4));
  const latest = dates.reduce((year, date, at) => {
    const isYetToCome = dayFrom(date)!.slice(4) > desk.today.slice(4);
    return Math.min(year, thisYear - passed[at]! - Number(isYetToCome));
  }, thisYear);
  const named = yearsNamed(desk).filter((year) => year <= thisYear);
  const fitting = named.find((year) => year <= latest);
  // A title's year may be that of the club's founding.
  const isBorneOut = fitting === latest || (!!fitting && fitting === yearIn(desk.name)[0]);
  const earliest = dayFrom(dates[passed.indexOf(0)]!)!;
  const offered = Array.from({ length: YEARS_OFFERED }, (_, back) => latest + 1 - back);
  return desk.decide('year', {
    value: fitting ?? latest,
    options: [...new Set([...offered, ...named])].filter(
      (year) => year + earliest.slice(4) <= desk.today,
    ),
    inDoubt: !isBorneOut || named.length > 1 || passed.some(Boolean),
    example: earliest,
  });
}

/** Gives a year to dates that lack one: from those that have one, else from a title, else by asking. */
export function withYears(desk: Desk, all: readonly (DateParts | null)[], cells: readonly Cell[]) {
  const places = all.flatMap((date, at) => (date ? at : []));
  // A spreadsheet gives a typed "3 Oct" the present year, even if that puts it in the future.
  const days = places.map((at) => (typeof cells[at] === 'object' ? dayFrom(all[at]!)! : ''));
  const wereFilledIn =
    days.every((day) => day.startsWith(desk.today.slice(0, 4))) &&
    days.filter((day) => day > desk.today).length > days.length / 3;
  const dates = places.map((at) => (wereFilledIn ? { ...all[at]!, year: null } : all[at]!));
  if (dates.every(({ year }) => year)) return all;

  const passed = yearsPassed(dates);
  const dated = dates.findIndex(({ year }) => year);
  let earliest = dated < 0 ? decideYear(desk, dates, passed) : dates[dated]!.year! - passed[dated]!;
  const filled = [...all];
  for (const [at, date] of dates.entries()) {
    if (date.year) earliest = date.year - passed[at]!;
    filled[places[at]!] = { ...date, year: earliest + passed[at]! };
  }
  return filled;
}
