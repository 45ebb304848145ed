import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';

/** Nothing waits for this: text is drawn in the system's face until the file arrives, if it does. */
export function fetchDisplayFont(): void {
  loadAsync({ AnekLatin: { uri: AnekLatin_600SemiBold, display: FontDisplay.SWAP } }).catch(
    () => undefined,
  );
}
