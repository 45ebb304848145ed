import { msg, plural } from '@lingui/core/macro';

import { appI18n } from './i18n';

// Each stands alone, as one fact of a line. A sentence that holds a count has its own plural.

export const roundsText = (count: number, i18n = appI18n): string =>
  i18n._(msg({ message: plural(count, { one: `${count} round`, other: `${count} rounds` }) }));

export const gamesText = (count: number, i18n = appI18n): string =>
  i18n._(msg({ message: plural(count, { one: `${count} game`, other: `${count} games` }) }));

export const winsText = (count: number, i18n = appI18n): string =>
  i18n._(msg({ message: plural(count, { one: `${count} win`, other: `${count} wins` }) }));
