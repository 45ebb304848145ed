import { useEffect, useId } from 'react';
import type { View } from 'react-native';

import { keepAwake } from '../platform/feel';
import { capture } from '../platform/picture';
import { shareFile } from '../platform/sharing';

export { copyText } from '../platform/clipboard';
export { now } from '../platform/clock';
export { askBeforeClosing } from '../platform/closing';
export { DatePicker } from '../platform/DatePicker';
export { lightTap } from '../platform/feel';

export function useKeepAwake(isNeeded: boolean): void {
  const tag = useId();
  useEffect(() => (isNeeded ? keepAwake(tag) : undefined), [isNeeded, tag]);
}

/** Close the view's sheet in `onCaptured`: iOS would draw it over the share sheet. */
export async function sharePicture(view: View, onCaptured?: () => void): Promise<void> {
  const data = await capture(view);
  onCaptured?.();
  await shareFile({ name: 'rummy.png', mimeType: 'image/png', data });
}
