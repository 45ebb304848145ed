import { Platform } from 'react-native';

/**
 * Anek Latin SemiBold. Phones have it built in by expo-font's plugin, under its PostScript name on
 * iOS and its file name on Android. A browser shows its own face until the file arrives.
 */
export const displayFace = Platform.select({
  ios: { fontFamily: 'AnekLatin-SemiBold' },
  android: { fontFamily: 'AnekLatin_600SemiBold', includeFontPadding: false },
  default: { fontFamily: 'AnekLatin, system-ui, sans-serif' },
});
