import { i18n, setupI18n, type I18n, type Messages } from '@lingui/core';

import { LANGUAGES, type Language } from './languages';

/** Metro resolves a bare alias or re-export as a `require`, to a second copy of Lingui. */
const macrosInstance = () => i18n;

/** Words the screens. What shared messages also use takes the instance that should word it. */
export const appI18n = macrosInstance();

/** The language's own plurals, with Western digits in Indian groups. */
export const catalogOf = (language: Language, messages: Messages) => ({
  locale: language,
  locales: [`${language}-IN-u-nu-latn`],
  messages,
});

/** What an instance's `loadAndActivate` takes. Rejects if a browser cannot fetch it. */
export const loadCatalog = async (language: Language) =>
  catalogOf(language, (await LANGUAGES[language].load()).messages);

/** An instance of its own, for what is shared in another language than the screens'. */
export async function i18nIn(language: Language): Promise<I18n> {
  const instance = setupI18n();
  instance.loadAndActivate(await loadCatalog(language));
  return instance;
}
