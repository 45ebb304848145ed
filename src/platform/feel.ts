import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

// A device may lack or refuse either of these, and the game goes on without.
const ignore = () => undefined;

export const lightTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag: string): () => void {
  const ask = () => activateKeepAwakeAsync(tag).catch(ignore);
  let asked = ask();
  // A browser drops its wake lock whenever the page is hidden, and does not take it again.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') asked = asked.then(ask);
  });
  return () => {
    returns.remove();
    asked.then(() => deactivateKeepAwake(tag)).catch(ignore);
  };
}
