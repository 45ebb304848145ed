import { t } from '@lingui/core/macro';

import { SHEET_LIMITS, type SheetRefusal } from '../../../domain/sheets/grid';
import { appI18n } from '../../../text/i18n';

function limitText(limit: keyof typeof SHEET_LIMITS): string {
  const most = appI18n.number(
    limit === 'bytes' ? SHEET_LIMITS.bytes / 2 ** 20 : SHEET_LIMITS[limit],
  );
  return {
    bytes: t`This file is over ${most} MB, or is once unzipped. Save only the sheet with the results, as CSV.`,
    rows: t`This file has more than ${most} rows. Split it, and import each part.`,
    cells: t`This file has more than ${most} cells. Delete what lies beyond the results, or split it.`,
    people: t`This sheet names more than ${most} people. Check that it is the one with the results.`,
  }[limit];
}

export function sheetRefusalText(refusal: SheetRefusal): string {
  switch (refusal.code) {
    case 'pastLimit':
      return limitText(refusal.limit);
    case 'empty':
      return t`There is nothing in it. Choose the file or the cells with your results.`;
    case 'notUtf8':
      return t`This file is not UTF-8 text. In your spreadsheet choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.`;
    case 'oldExcel':
      return t`This is an old .xls file, or it has a password. Open it and choose Save As, then “Excel Workbook (.xlsx)”, with no password.`;
    case 'notWorkbook':
      return t`This is not an Excel workbook. Save your sheet as .xlsx or CSV. A backup is imported from Settings.`;
    case 'workbookDamaged':
      return t`This workbook is damaged. Open it and save it again, or save it as CSV.`;
    case 'quoteUnclosed':
      return t`Row ${{ row: refusal.row + 1 }} has a quotation mark out of place. Mend it, or save the file again from your spreadsheet.`;
    case 'noTable':
      return t`No results were found. The sheet needs a row of headings, with players’ names, dates and amounts.`;
    case 'fileFailed':
      return t`The file could not be read (${{ cause: refusal.cause }}). Choose it again.`;
  }
}
