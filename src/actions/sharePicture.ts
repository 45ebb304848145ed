import type { Drawing } from '../domain/picture';
import { capture } from '../platform/picture';
import { shareFile } from '../platform/sharing';

type View = Parameters<typeof capture>[0];

/** Close the view's sheet in `onCaptured`: iOS would draw it over the share sheet. */
export async function sharePicture(
  view: View,
  drawing: Drawing,
  onCaptured: () => void,
): Promise<void> {
  const data = await capture(view, drawing);
  onCaptured();
  await shareFile({ name: 'rummy.png', mimeType: 'image/png', data });
}
