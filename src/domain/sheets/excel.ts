// All the Excel libraries, to be reached only through `import()`. It imports no code of the app's,
// since Metro moves what two lazy files share into the first load.
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import type { Cell, Grid, SHEET_LIMITS, SheetRefusal } from './grid';

export { default as writeExcelFile } from 'write-excel-file/universal-single-thread';

type Limits = typeof SHEET_LIMITS;

function unzipWithin(file: Uint8Array, maxBytes: number): Unzipped | null {
  let bytes = 0;
  const parts = unzipSync(file, {
    filter({ name, size, originalSize }) {
      bytes += Math.max(size, originalSize);
      return bytes <= maxBytes && /\.(xml|rels)$/.test(name);
    },
  });
  return bytes <= maxBytes ? parts : null;
}

/** How an entry in a zip's directory begins, and how far into it the checksum stands. */
const ENTRY = { firstByte: 0x50, signature: 0x504b0102, checksum: 16 };

function checksumsIn(zip: Uint8Array): Set<number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const starts = zip.subarray(0, -(ENTRY.checksum + 4));
  const next = (from: number) => starts.indexOf(ENTRY.firstByte, from);
  const checksums = new Set<number>();
  for (let at = next(0); at >= 0; at = next(at + 1))
    if (view.getUint32(at) === ENTRY.signature) checksums.add(view.getUint32(at + ENTRY.checksum));
  return checksums;
}

/** fflate works out checksums only as it zips, so a changed digit would unzip without a word. */
function isIntact(file: Uint8Array, parts: Unzipped): boolean {
  const stated = checksumsIn(file);
  return [...checksumsIn(zipSync(parts, { level: 0 }))].every((checksum) => stated.has(checksum));
}

const EMPTY_CELL = /<c\s[^<>]*\/>/g;
const EMPTY_ROW = /<row\s[^<>]*(?:\/>|><\/row>)/g;

/** Formatting alone can reach a sheet's last row. And the reader would take #REF! for a blank. */
const tidied = (sheet: string) =>
  sheet
    .replace(EMPTY_CELL, '')
    .replace(EMPTY_ROW, '')
    .replace(/\bt="e"/g, 't="str"');

/** The reader fills the whole rectangle up to the furthest address, however little is in it. */
function extentOf(sheet: string) {
  let [rows, columns] = [0, 0];
  for (const [, letters, digits] of sheet.matchAll(
    /\s(?!xmlns)(?:\w+:)?r\s*=\s*["']([A-Z]*)([^"']*)/g,
  )) {
    const column = [...letters!].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    columns = Math.max(columns, column);
    rows = Math.max(rows, Number(digits));
  }
  return { rows, cells: rows * columns };
}

const cellOf = (value: unknown) =>
  (typeof value === 'boolean' ? String(value) : (value ?? '')) as Cell;

async function read(file: Uint8Array, limits: Limits): Promise<Grid[] | SheetRefusal> {
  const parts = unzipWithin(file, limits.bytes);
  if (!parts) return { code: 'pastLimit', limit: 'bytes' };
  if (!parts['xl/workbook.xml']) return { code: 'notWorkbook' };
  if (!isIntact(file, parts)) return { code: 'workbookDamaged' };

  const used = { rows: 0, cells: 0 };
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!/<(\w+:)?sheetData\b/.test(xml)) continue;
    const sheet = tidied(xml);
    const extent = extentOf(sheet);
    if (Number.isNaN(extent.cells)) return { code: 'workbookDamaged' };
    for (const limit of ['rows', 'cells'] as const) {
      used[limit] += extent[limit];
      if (used[limit] > limits[limit]) return { code: 'pastLimit', limit };
    }
    parts[name] = strToU8(sheet);
  }
  // A large compressed part would be handed to a Worker, which Hermes lacks.
  const sheets = await readExcelFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellOf)),
  }));
}

export const readWorkbook = (file: Uint8Array, limits: Limits) =>
  read(file, limits).catch((): SheetRefusal => ({ code: 'workbookDamaged' }));
