import { useEffect, useId } from 'react';
import type { View } from 'react-native';

import { keepAwake } from '../platform/feel';
import { capture } from '../platform/picture';
import { shareFile } from '../platform/sharing';

export { copyText } from '../platform/clipboard';
export { now } from '../platform/clock';
export { DatePicker } from '../platform/DatePicker';
export { lightTap } from '../platform/feel';

export function useKeepAwake(isNeeded: boolean): void {
  const tag = useId();
  useEffect(() => (isNeeded ? keepAwake(tag) : undefined), [isNeeded, tag]);
}

export const sharePicture = async (view: View) =>
  shareFile({ name: 'rummy.png', mimeType: 'image/png', data: await capture(view) });
