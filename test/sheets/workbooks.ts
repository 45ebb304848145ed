import { strToU8, unzipSync, zipSync } from 'fflate';

import { sheetFile } from './reading';

export const SHEET_PART = 'xl/worksheets/sheet1.xml';

/** A real workbook, with these rows of XML in place of its own. */
export const withSheetData = (rows) =>
  zipSync(
    {
      ...unzipSync(sheetFile('night-rows.xlsx')),
      [SHEET_PART]: strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
    },
    { level: 1 },
  );
