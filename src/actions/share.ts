import type { Rows } from '../text/reports/csv';
import * as sharing from '../platform/sharing';

/** Well under WhatsApp's longest message and Android's buffer for a share. */
const LONGEST_TEXT = 30_000;

export async function shareText(text: string) {
  if (text.length <= LONGEST_TEXT) return sharing.shareText(text);
  await sharing.shareFile({ name: 'rummy-summary.txt', mimeType: 'text/plain', data: text });
  return 'shared';
}

export async function shareCsv(name: string, rows: Rows): Promise<void> {
  const { toCsv } = await import('../text/reports/csv');
  await sharing.shareFile({ name: `${name}.csv`, mimeType: 'text/csv', data: toCsv(rows) });
}
