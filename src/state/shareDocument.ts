import type { Sheet } from 'write-excel-file/universal-single-thread';

import { printPdf } from '../platform/print';
import { shareFile } from '../platform/sharing';
import { fileName } from './shareCsv';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const sharePdf = (name: string, page: string) => printPdf(fileName(name, 'pdf'), page);

export async function shareWorkbook(name: string, sheets: Sheet<never>[]): Promise<void> {
  const { writeExcelFile } = await import('../domain/sheets/excel');
  // Not `toBlob`: React Native cannot make a Blob of bytes.
  const data = new Uint8Array(await writeExcelFile(sheets).toArrayBuffer());
  await shareFile({ name: fileName(name, 'xlsx'), mimeType: XLSX, data });
}
