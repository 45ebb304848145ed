import { unparse } from 'papaparse';

export { parse } from 'papaparse';

/** For a spreadsheet: a header, then rows of the same length. */
export type Rows = (string | number | null)[][];

/** Papa's own pattern misses line breaks and the full-width signs. */
const FORMULA = /^[=+\-@\t\r\n＝＋－＠]/;

/** A spreadsheet may also split at these, which would start a new cell with whatever follows. */
const hasOtherSeparator = (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell);

export const csvLines = (rows: Rows): string =>
  `${unparse(rows, { escapeFormulae: FORMULA, quotes: hasOtherSeparator })}\r\n`;

/** Excel needs the byte-order mark to read ₹ and Indian scripts. */
export const toCsv = (rows: Rows): string => `\ufeff${csvLines(rows)}`;
