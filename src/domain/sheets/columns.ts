// Guesses what each column holds, from its heading and from what stands under it.
import { nameKey } from '../input/text';
import { anyAmountIn, isAbsence, isAmount } from './amounts';
import { dateIn, dateOrSerialIn } from './dates';
import { isBlank, textOf, type Cell, type Row } from './grid';
import type { Column, Role } from './reading';
import { isName, meaningOf, withoutUnit, type Meaning } from './words';

export interface GuessedColumn extends Column {
  /** Why its figures are not read, where its heading does not say. */
  doubt?: 'columnUnnamed' | 'columnTwice' | 'columnNoPlayer';
}

interface Seen extends GuessedColumn {
  meaning: Meaning | undefined;
  /** Those of the sample that are not blank. */
  cells: Cell[];
  amounts: number;
}

export const isFigureRole = (role?: Role | Meaning): role is 'net' | 'buyIn' | 'cashOut' =>
  role === 'net' || role === 'buyIn' || role === 'cashOut';

const count = <T>(all: readonly T[], test: (one: T) => unknown) =>
  all.filter((one) => test(one)).length;
const isMostly = ({ cells }: Seen, test: (cell: Cell) => unknown) =>
  count(cells, test) > cells.length / 2;
const isText = (column: Seen) => isMostly(column, (cell) => !isAmount(cell) && !dateIn(cell));
const isFree = ({ role }: Seen) => role === 'ignore';
const countsUp = ({ cells }: Seen) =>
  cells.length > 1 && cells.every((cell, at) => Number(cell) === Number(cells[0]) + at);

function give(role: Role, ...columns: (Seen | undefined)[]) {
  for (const column of columns) if (column) column.role = role;
}

const headed = (columns: Seen[], meaning: Meaning) =>
  columns.find((column) => isFree(column) && column.meaning === meaning);

function nameColumn(columns: Seen[]): Seen | undefined {
  const texts = columns.filter((column) => isFree(column) && isText(column));
  return headed(texts, 'name') ?? texts.find(({ meaning }) => !meaning);
}

function dateColumn(columns: Seen[]): Seen | undefined {
  const named = columns.filter(({ meaning }) => meaning === 'date');
  return (
    named.find(({ cells }) => cells.some((cell) => dateOrSerialIn(cell))) ??
    columns.find((column) => isMostly(column, dateIn)) ??
    columns.slice(0, 2).find((column) => isMostly(column, dateOrSerialIn)) ??
    named[0]
  );
}

const SPLITWISE: Role[] = ['date', 'title', 'category', 'cost', 'currency'];

/** Its headings may be translated, but then the column of currency codes gives it away. */
function asSplitwise(columns: Seen[]): boolean {
  const called = (word: string) => columns.find(({ heading }) => nameKey(textOf(heading)) === word);
  const codes = columns.findIndex(
    (column, at) => at >= 4 && isMostly(column, (cell) => /^[A-Z]{3}$/.test(textOf(cell))),
  );
  const byName = ['date', 'description', 'category', 'cost', 'currency'].map(called);
  const own = byName.slice(2).every(Boolean)
    ? byName
    : columns.slice(Math.max(0, codes - 4), codes + 1);
  const [date, , category, cost] = own;
  if (!date || !isMostly(date, dateOrSerialIn) || !isText(category!) || !cost!.amounts)
    return false;
  for (const [at, role] of SPLITWISE.entries()) give(role, own[at]);
  const people = columns.filter((one) => isFree(one) && one.amounts > 0 && !isBlank(one.heading));
  give('net', ...people.filter((column) => !countsUp(column)));
  return true;
}

function asPlayerRows(columns: Seen[]): boolean {
  const nights = columns.filter(({ heading }) => dateOrSerialIn(heading));
  const isNight = new Set(nights);
  const name = nameColumn(columns.filter((column) => !isNight.has(column)));
  if (!name || !nights.some(({ amounts }) => amounts > 0)) return false;
  give('name', name);
  for (const column of columns.filter(isFree)) {
    const { at, meaning, amounts } = column;
    if (isNight.has(column))
      give(isFigureRole(meaning) ? meaning : meaning ? 'ignore' : 'net', column);
    else if (meaning === 'total' || meaning === 'net') give('total', column);
    // Such as "Diwali", which is then reported for having no date.
    else if (!meaning && amounts > 0 && at > nights[0]!.at) give('net', column);
  }
  return true;
}

/** The share of rows in which these columns, less any few, come to nothing. */
function rowsAddingUp(columns: Seen[], sample: readonly Row[]) {
  const sums = sample.map((row) =>
    columns.reduce((sum, { at }) => sum + (anyAmountIn(row[at]) ?? 0), 0),
  );
  const hasFigures = sample.map((row) => columns.some(({ at }) => anyAmountIn(row[at])));
  return (without: Seen[] = []) =>
    sample.filter(
      (row, place) =>
        hasFigures[place] &&
        without.reduce((sum, { at }) => sum - (anyAmountIn(row[at]) ?? 0), sums[place]!) === 0,
    ).length / (count(hasFigures, Boolean) || 1);
}

const STRANGERS_AT_AN_END = [2, 3, 4];

/** Columns under unknown headings, without which the nights add up. */
function strangersAmong(people: Seen[], sample: readonly Row[]): Seen[] {
  const share = rowsAddingUp(people, sample);
  const withAll = share();
  if (sample.length < 2 || withAll >= 0.5) return [];
  const suspects = [
    ...people.map((column) => [column]),
    ...STRANGERS_AT_AN_END.flatMap((size) => [people.slice(-size), people.slice(0, size)]),
  ];
  return suspects.find((few) => people.length - few.length > 1 && share(few) - withAll > 0.5) ?? [];
}

function mayBePerson(column: Seen): boolean {
  const { heading, meaning, cells, amounts } = column;
  const unreadable = count(cells, (cell) => !isAbsence(cell)) - amounts;
  return (
    isFree(column) &&
    !meaning &&
    isName(heading) &&
    (amounts > 0 ? unreadable < 3 * amounts : unreadable === 0) &&
    !(cells.length > 2 && countsUp(column))
  );
}

function asNightRows(people: Seen[], columns: Seen[], sample: readonly Row[]) {
  const names = new Set<string>();
  for (const column of people) {
    const name = nameKey(withoutUnit(column.heading));
    if (names.has(name)) column.doubt = 'columnTwice';
    names.add(name);
  }
  const once = people.filter(({ doubt }) => !doubt);
  const welfare = headed(columns, 'welfare');
  if (!welfare) for (const column of strangersAmong(once, sample)) column.doubt = 'columnNoPlayer';
  give('net', welfare, ...once.filter(({ doubt }) => !doubt));
}

function asPlayerAndNight(unknown: Seen[], columns: Seen[]) {
  give('name', nameColumn(columns));
  const figures = columns.filter(({ amounts }) => amounts > 0);
  const [net, cashOut] = [headed(figures, 'net'), headed(figures, 'cashOut')];
  const buyIns = figures.filter(({ meaning }) => meaning === 'buyIn');
  if (cashOut && buyIns.length > 0) {
    const summed = buyIns.find(({ heading }) => /total/i.test(textOf(heading)));
    give('buyIn', ...(summed ? [summed] : buyIns));
    give('cashOut', cashOut);
    give('net', net);
  } else give('net', net ?? cashOut ?? unknown[0] ?? headed(figures, 'total'));
}

function asDatedRows(columns: Seen[], sample: readonly Row[], isStacked: boolean) {
  const date = dateColumn(columns);
  give('date', date);
  // A second table may stand beside the first.
  for (const column of columns.filter(isFree))
    if (column.meaning === 'date' && column.heading === date?.heading) column.doubt = 'columnTwice';
  give('game', headed(columns, 'game'));
  give('title', headed(columns, 'title'));
  if (isStacked) {
    for (const column of columns) if (isFigureRole(column.meaning)) give(column.meaning, column);
    return;
  }
  const people = columns.filter(mayBePerson);
  const unknown = people.filter(({ amounts }) => amounts > 0);
  const listsNames =
    nameColumn(columns)?.meaning === 'name' &&
    columns.some(({ meaning }) => isFigureRole(meaning)) &&
    rowsAddingUp(unknown, sample)() < 0.5;
  if (unknown.length > 1 && !listsNames) asNightRows(people, columns, sample);
  else asPlayerAndNight(unknown, columns);
}

/** Whether names or dates are merged over repeated headings, such as In and Out. */
function isUnderMerged(meanings: (Meaning | undefined)[], above: Row): boolean {
  const repeats = (['net', 'cashOut'] as const).some(
    (role) => count(meanings, (one) => one === role) > 1,
  );
  return repeats && count(above, (cell) => !isBlank(cell)) > 1;
}

export function guessColumns(header: Row, above: Row, sample: readonly Row[]): GuessedColumn[] {
  const meanings = header.map(meaningOf);
  const isStacked = isUnderMerged(meanings, above);
  const width = Math.max(header.length, ...sample.map(({ length }) => length));
  let merged: Cell = '';
  const columns = Array.from({ length: width }, (_, at): Seen => {
    if (!isBlank(above[at])) merged = above[at]!;
    const heading = isStacked && !isBlank(merged) ? merged : (header[at] ?? '');
    const over =
      isStacked && meaningOf(merged) && isFigureRole(meanings[at]) ? 'statistic' : undefined;
    const meaning = over ?? (isBlank(header[at]) ? meaningOf(above[at]) : meanings[at]);
    const cells = sample.map((row) => row[at] ?? '').filter((cell) => !isBlank(cell));
    const key = `${at}:${withoutUnit(heading)}`;
    return { at, key, heading, role: 'ignore', meaning, cells, amounts: count(cells, isAmount) };
  });
  if (!asSplitwise(columns) && !asPlayerRows(columns)) asDatedRows(columns, sample, isStacked);

  return columns.map((column) => {
    const { at, key, heading, role, meaning, cells, doubt } = column;
    const isUnnamed =
      isBlank(heading) && !meaning && !countsUp(column) && cells.some((cell) => anyAmountIn(cell));
    return { at, key, heading, role, doubt: isUnnamed ? 'columnUnnamed' : doubt };
  });
}
