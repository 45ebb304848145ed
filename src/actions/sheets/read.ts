import { accept, refuse, type Result } from '../../domain/result';
import { readDelimited } from '../../domain/sheets/delimited';
import type { Request } from '../../domain/sheets/desk';
import { isBlank, SHEET_LIMITS, type Grid, type SheetRefusal } from '../../domain/sheets/grid';
import { readGrid } from '../../domain/sheets/read';
import { readGamesCsv } from '../../text/reports/readGamesCsv';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls, or a workbook with a password. */
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

function textIn(file: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    return null;
  }
}

async function gridsIn(source: Uint8Array | string): Promise<Grid[] | SheetRefusal> {
  if (source.length > SHEET_LIMITS.bytes) return { code: 'pastLimit', limit: 'bytes' };
  const beginsWith = (bytes: number[]) => bytes.every((byte, at) => source[at] === byte);
  if (beginsWith(OLD_OFFICE)) return { code: 'oldExcel' };
  if (beginsWith(ZIP)) {
    const { readWorkbook } = await import('../../domain/sheets/excel');
    return readWorkbook(source as Uint8Array, SHEET_LIMITS);
  }
  const text = typeof source === 'string' ? source : textIn(source);
  if (text === null || text.includes('\0')) return { code: 'notUtf8' };
  return readDelimited(text, (await import('../../text/reports/csv')).parse);
}

/** The sheets of a file or of pasted cells, less the empty ones. */
export async function openSheets(
  source: Uint8Array | string,
): Promise<Result<Grid[], SheetRefusal>> {
  const grids = await gridsIn(source);
  if (!Array.isArray(grids)) return refuse(grids);
  const filled = grids.filter(({ rows }) => !rows.every((row) => row.every(isBlank)));
  return filled.length > 0 ? accept(filled) : refuse({ code: 'empty' });
}

export const readSheet = (grid: Grid, request: Request) => readGrid(grid, request, readGamesCsv);

/** The first sheet from `start` on that holds results. Failing that, `start` says what it lacks. */
export async function readNextSheet(grids: readonly Grid[], start: number, request: Request) {
  const first = { sheet: start, read: await readSheet(grids[start]!, request) };
  for (let { sheet, read } = first; sheet < grids.length; sheet += 1) {
    if (sheet > start) read = await readSheet(grids[sheet]!, request);
    if (read.ok && read.value.items.length > 0) return { sheet, read };
  }
  return first;
}
