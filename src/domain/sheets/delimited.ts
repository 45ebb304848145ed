import type { parse as Parse } from 'papaparse';

import { SHEET_LIMITS, type Grid, type SheetRefusal } from './grid';

/** The comma comes last, since it also stands in amounts and titles. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 50_000;

/** Papa's own guess wants rows of one length, so a title or a decimal comma misleads it. */
function delimiterOf(text: string, parse: typeof Parse): string {
  const samples = DELIMITERS.map(
    (delimiter) => parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data,
  );
  for (const width of [3, 2]) {
    const split = samples.map((rows) => rows.filter(({ length }) => length >= width).length);
    const found = DELIMITERS.find((_, at) => split[at]! > Math.max(...split) / 2);
    if (found) return found;
  }
  return ',';
}

function hasMoreThan(count: number, character: string, text: string): boolean {
  let at = -1;
  for (let left = count; left >= 0; left -= 1) {
    at = text.indexOf(character, at + 1);
    if (at < 0) return false;
  }
  return true;
}

/** CSV, TSV or pasted cells. Papa Parse is handed in, since it is loaded only when needed. */
export function readDelimited(written: string, parse: typeof Parse): Grid[] | SheetRefusal {
  const text = written.replace(/\r\n?/g, '\n').trimEnd();
  const delimiter = delimiterOf(text, parse);
  // One endless row would be built whole before it could be counted. Some may be within quotes.
  if (hasMoreThan(2 * SHEET_LIMITS.cells, delimiter, text))
    return { code: 'pastLimit', limit: 'cells' };

  const rows: string[][] = [];
  let width = 0;
  let refusal: SheetRefusal | undefined;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits every line before it gives the first.
    fastMode: false,
    step({ data, errors }, parser) {
      width = Math.max(width, data.length);
      if (errors.length > 0) refusal = { code: 'quoteUnclosed', row: rows.length };
      else if (rows.push(data) > SHEET_LIMITS.rows) refusal = { code: 'pastLimit', limit: 'rows' };
      else if (rows.length * width > SHEET_LIMITS.cells)
        refusal = { code: 'pastLimit', limit: 'cells' };
      if (refusal) parser.abort();
    },
  });
  return refusal ?? [{ name: '', rows }];
}
