import type { View } from 'react-native';

import type { Drawing } from '../domain/picture';

/** A drawing as PNG bytes, taken from the view that shows it. */
export async function capture(view: View, _drawing: Drawing): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}
