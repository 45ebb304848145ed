import { File } from 'expo-file-system';

import { shareFile } from './sharing';

/** In points. */
const A4 = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the page's own CSS. */
const MARGINS = { top: 40, right: 40, bottom: 45, left: 40 };

/** Makes a PDF of a page of HTML, and hands it to the share sheet. */
export async function printPdf(name: string, html: string): Promise<void> {
  const { printToFileAsync } = await import('expo-print');
  const printed = new File((await printToFileAsync({ html, ...A4, margins: MARGINS })).uri);
  // It has a random name, and lies where Delete all data would not find it.
  const data = await printed.bytes().finally(() => printed.delete());
  await shareFile({ name, mimeType: 'application/pdf', data });
}
