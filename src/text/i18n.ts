import { i18n } from '@lingui/core';

import { messages } from './catalogs/en';

i18n.loadAndActivate({ locale: 'en', locales: ['en-IN'], messages });

/** Words the screens. What shared messages also use takes the instance that should word it. */
export const appI18n = i18n;
