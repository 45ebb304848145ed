import { getLocales, useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { preferredOf, type Language } from '../text/languages';

export const deviceLanguage = (): Language =>
  preferredOf(getLocales().map(({ languageCode }) => languageCode));

/** Runs `follow` now, and whenever the device's languages are changed under the open app. */
export function useDeviceLanguages(follow: () => unknown): void {
  const locales = useLocales();
  useEffect(() => void follow(), [follow, locales]);
}
