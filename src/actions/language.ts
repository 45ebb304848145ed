import { accept, refuse } from '../domain/result';
import { deviceLanguage } from '../platform/language';
import { loadCatalog } from '../text/i18n';
import type { Language } from '../text/languages';
import type { DeviceAction } from './context';

/** Choosing the device's own language is how the app goes back to following the device. */
export const setLanguage: DeviceAction<{ language: Language }> = async ({ shelf }, input) => {
  const catalog = await loadCatalog(input.language).catch(() => undefined);
  if (!catalog) return refuse({ code: 'languageNotFetched' });
  const language = input.language === deviceLanguage() ? null : input.language;
  return shelf.device.change(() => ({ language })).then(accept);
};
