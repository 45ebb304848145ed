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

/** Its widths as shares of the type's size, for type that is fitted to its room. */
export const DIGIT_EM = 0.58;
export const LETTER_EM = 0.52;
