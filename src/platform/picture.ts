import type { View } from 'react-native';

/** A view as PNG bytes. */
export async function capture(view: View): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}
