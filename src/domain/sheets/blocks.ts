// Finds the headings among titles and notes, and each place where they begin again.
import { nameKey } from '../input/text';
import { isAmount } from './amounts';
import { guessColumns, isFigureRole, type GuessedColumn } from './columns';
import { dateIn, dateOrSerialIn } from './dates';
import { isBlank, textOf, type Cell, type Row } from './grid';
import type { Choices, Column, Layout, Role } from './reading';
import { meaningOf } from './words';

/** A row of headings, and the rows under it that are not blank. */
export interface Block {
  header: number;
  body: number[];
  columns: GuessedColumn[];
}

const ROWS_SEARCHED = 60;
const ROWS_SAMPLED = 60;
const CELLS_SAMPLED = 100_000;
/** As many as a spreadsheet has. */
const WIDEST_ROW = 16_384;

export const columnOf = (columns: readonly Column[], role: Role): number =>
  columns.find((column) => column.role === role)?.at ?? -1;

export function layoutOf(columns: readonly Column[]): Exclude<Layout, 'games'> | null {
  const has = (role: Role) => columnOf(columns, role) >= 0;
  const figures = columns.filter(({ role }) => isFigureRole(role)).length;
  if (figures === 0) return null;
  if (!has('date')) return has('name') ? 'playerRows' : null;
  if (has('category')) return 'splitwise';
  if (has('name')) return 'playerAndNight';
  return figures > 1 ? 'nightRows' : null;
}

const filledIn = (row: Row) => row.filter((cell) => !isBlank(cell)).length;

const isPlainAmount = (cell: Cell) => isAmount(cell) && !dateOrSerialIn(cell);

export const holdsFigures = (row: Row): boolean =>
  row.some(isPlainAmount) && row.filter((cell) => isAmount(cell) || dateIn(cell)).length > 1;

function blockAt(rows: readonly Row[], header: number, body: number[]): Block {
  const stride = Math.ceil(
    body.length / Math.min(ROWS_SAMPLED, CELLS_SAMPLED / rows[header]!.length),
  );
  const sample = body
    .filter((_, at) => at % stride === 0)
    .map((row) => rows[row]!.slice(0, WIDEST_ROW));
  const headings = rows[header]!.slice(0, WIDEST_ROW);
  return { header, body, columns: guessColumns(headings, rows[header - 1] ?? [], sample) };
}

/** How well a row does as the headings. */
function meritOf({ columns }: Block): number {
  const used = columns.filter(({ role, heading }) => role !== 'ignore' && !isBlank(heading));
  const known = used.filter(({ heading }) => meaningOf(heading));
  const isDated =
    columnOf(columns, 'date') >= 0 || used.some(({ heading }) => dateOrSerialIn(heading));
  return layoutOf(columns) && isDated ? used.length + known.length : 0;
}

function firstBlock(rows: readonly Row[], filled: number[]): Block | null {
  let best: Block | null = null;
  for (const [place, header] of filled.slice(0, ROWS_SEARCHED).entries()) {
    const row = rows[header]!;
    if (best && row.some(isPlainAmount) && filledIn(row) > 2) break;
    if (holdsFigures(row) || filledIn(row) < 2) continue;
    const block = blockAt(rows, header, filled.slice(place + 1, place + 1 + ROWS_SAMPLED));
    if (meritOf(block) > (best ? meritOf(best) : 0)) best = block;
  }
  return best;
}

/** A new month or year often gets its headings again, with other players or in another order. */
function headingsTest({ columns }: Block): (row: Row) => boolean {
  const keyOf = (cell?: Cell) => nameKey(textOf(cell));
  if (layoutOf(columns) === 'playerRows') {
    const name = columnOf(columns, 'name');
    const heading = keyOf(columns[name]!.heading);
    return (row) =>
      !row.some(isPlainAmount) &&
      row.some((cell) => (keyOf(row[name]) === heading ? dateOrSerialIn(cell) : dateIn(cell))) &&
      filledIn(row) > 1;
  }
  const headings = new Set(columns.map(({ heading }) => keyOf(heading)).filter(Boolean));
  const figures = columns.filter(({ role }) => isFigureRole(role));
  const date = columnOf(columns, 'date');
  return (row) => {
    if (figures.some(({ at }) => isAmount(row[at]))) return false;
    if ((meaningOf(row[date]) ?? 'date') !== 'date' && !headings.has(keyOf(row[date])))
      return false;
    // The corner may hold the year or the month, so names over the figures are proof enough.
    if (figures.filter(({ at }) => headings.has(keyOf(row[at]))).length > 1) return true;
    return (
      !row.some((cell) => isAmount(cell) || dateIn(cell)) &&
      filledIn(row) > 1 &&
      row.some((cell) => headings.has(keyOf(cell)))
    );
  };
}

export function findBlocks(rows: readonly Row[], roles: Choices['roles'] = {}): Block[] {
  const filled = rows.flatMap((row, at) => (row.every(isBlank) ? [] : at));
  const first = firstBlock(rows, filled);
  if (!first) return [];

  const areHeadings = headingsTest(first);
  const runs = [{ header: first.header, body: [] as number[] }];
  for (const row of filled.filter((at) => at > first.header)) {
    if (areHeadings(rows[row]!)) runs.push({ header: row, body: [] });
    else runs.at(-1)!.body.push(row);
  }

  let { columns } = first;
  return runs.map(({ header, body }) => {
    const guessed = blockAt(rows, header, body);
    if (meritOf(guessed) > 0 && layoutOf(guessed.columns) === layoutOf(columns))
      ({ columns } = guessed);
    return {
      header,
      body,
      columns: columns.map((one) => ({ ...one, role: roles[one.key] ?? one.role })),
    };
  });
}
