import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A device may lack or refuse either of these, and the game goes on without.
const ignore = () => undefined;

export const lightTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag: string): () => void {
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(ignore);
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
