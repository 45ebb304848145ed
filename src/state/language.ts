import { atom, useAtomValue } from 'jotai';

import { deviceLanguage, useDeviceLanguages } from '../platform/language';
import { lastLanguageChoice, markPage } from '../platform/pageLanguage';
import { appI18n, loadCatalog } from '../text/i18n';
import { languageOf, type Language } from '../text/languages';
import { store } from './session/book';
import { deviceAtom } from './session/device';

const spokenAtom = atom(languageOf(appI18n.locale));

let requests = 0;

/** Whether the app has words, which it lacks only if a browser can fetch no catalog at all. */
async function speak(): Promise<boolean> {
  const request = ++requests;
  const device = store.get(deviceAtom);
  const choice = device ? device.language : lastLanguageChoice();
  const catalog = await loadCatalog(languageOf(choice) ?? deviceLanguage())
    .catch(() => loadCatalog(store.get(spokenAtom) ?? 'en'))
    .catch(() => undefined);
  if (catalog && request === requests) {
    appI18n.loadAndActivate(catalog);
    markPage(catalog.locale, choice);
    store.set(spokenAtom, catalog.locale);
  }
  return catalog !== undefined;
}

/** Keeps the app's words in step with the setting. It resolves when the first have arrived. */
export function followLanguage(): Promise<boolean> {
  // Not the choice alone: the same one is made again after its catalog has failed to arrive.
  store.sub(deviceAtom, speak);
  return speak();
}

/** For the app's root. Undefined until a catalog has arrived, and nothing can be worded before that. */
export function useSpokenLanguage(): Language | undefined {
  useDeviceLanguages(speak);
  return useAtomValue(spokenAtom);
}
