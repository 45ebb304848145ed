import type { Sheet } from 'write-excel-file/universal-single-thread';

import { printPdf } from '../platform/print';
import { shareFile } from '../platform/sharing';
import { fileName } from './shareCsv';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** With none named, a bold or coloured cell gets another face than the rest. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- The name of a typeface.
const FONT = { fontFamily: 'Arial', fontSize: 10 };

export const sharePdf = (name: string, page: string) => printPdf(fileName(name, 'pdf'), page);

export async function shareWorkbook(name: string, sheets: Sheet<never>[]): Promise<void> {
  const { writeExcelFile } = await import('../domain/sheets/excel');
  // Not `toBlob`: React Native cannot make a Blob of bytes.
  const data = new Uint8Array(await writeExcelFile(sheets, FONT).toArrayBuffer());
  await shareFile({ name: fileName(name, 'xlsx'), mimeType: XLSX, data });
}
