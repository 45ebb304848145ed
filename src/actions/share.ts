import * as sharing from '../platform/sharing';

/** Well under WhatsApp's longest message and Android's buffer for a share. */
const LONGEST_TEXT = 30_000;

export async function shareText(text: string) {
  if (text.length <= LONGEST_TEXT) return sharing.shareText(text);
  await sharing.shareFile({ name: 'rummy-summary.txt', mimeType: 'text/plain', data: text });
  return 'shared';
}
