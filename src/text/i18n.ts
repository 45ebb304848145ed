import { i18n, type I18n } from '@lingui/core';

import { messages } from './catalogs/en';

function inEnglish(instance: I18n): I18n {
  instance.loadAndActivate({ locale: 'en', locales: ['en-IN'], messages });
  return instance;
}

/**
 * Words the screens. What shared messages also use takes the instance that should word it.
 * Never a plain re-export: Metro resolves that as a `require`, to a second copy of Lingui.
 */
export const appI18n = inEnglish(i18n);
