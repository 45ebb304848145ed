/** Only a workbook has numbers and dates. Its dates are in UTC, and an empty cell is ''. */
export type Cell = string | number | Date;
export type Row = readonly Cell[];

/** One sheet of a workbook, or all of a text file. */
export interface Grid {
  name: string;
  rows: readonly Row[];
}

export const SHEET_LIMITS = {
  bytes: 20 * 2 ** 20,
  rows: 100_000,
  cells: 2_000_000,
  people: 500,
};

/** Why nothing of a file can be read. */
export type SheetRefusal =
  | { code: 'pastLimit'; limit: keyof typeof SHEET_LIMITS }
  | { code: 'empty' | 'notUtf8' | 'oldExcel' | 'notWorkbook' | 'workbookDamaged' | 'noTable' }
  | { code: 'quoteUnclosed'; row: number }
  | { code: 'fileFailed'; cause: string };

export const textOf = (cell: Cell = ''): string =>
  typeof cell === 'object' ? (cell.toJSON() ?? '#').slice(0, 10) : String(cell).trim();

export const isBlank = (cell?: Cell): boolean => textOf(cell) === '';

/** As a spreadsheet heads it: A for 0, and AA for 26. */
export const columnLetters = (column: number): string =>
  (column < 26 ? '' : columnLetters(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** For names, dates and headings, which come again on line after line. */
export function remembering<T>(work: (cell: Cell) => T) {
  const known = new Map<Cell, T>();
  return (cell: Cell = '') => {
    if (!known.has(cell)) known.set(cell, work(cell));
    return known.get(cell) as T;
  };
}
