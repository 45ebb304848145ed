import { unparse } from 'papaparse';

import type { Rows } from './sharedFile';

/** Papa's own pattern misses line breaks and the full-width signs. */
const FORMULA = /^[=+\-@\t\r\n＝＋－＠]/;

/** Excel needs the byte-order mark to read ₹ and Indian scripts. */
export const toCsv = (rows: Rows): string =>
  `\ufeff${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
