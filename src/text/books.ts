import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Cover } from '../domain/books/device';

/** Nobody is asked to name their first book. */
export const bookName = (i18n: I18n, { name }: Pick<Cover, 'name'>): string =>
  name ?? i18n._(msg`Main book`);
