import type { I18n } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import type { Cover, Summary } from '../domain/books/device';
import { formatMoney } from '../domain/money/format';
import { gamesText } from './counts';
import { factLine } from './lists';

/** Nobody is asked to name their first book. */
export const bookName = (i18n: I18n, { name }: Pick<Cover, 'name'>): string =>
  name ?? i18n._(msg`Main book`);

/** For checking a name, which must not be the one that an unnamed book goes by. */
export const withShownNames = (i18n: I18n, books: readonly Cover[]): Cover[] =>
  books.map((book) => ({ ...book, name: bookName(i18n, book) }));

export const contentsText = ({ players: count, games }: Summary): string =>
  count + games === 0
    ? t`No players yet`
    : factLine(
        plural(count, { one: '# player', other: '# players' }),
        games > 0 && gamesText(games),
      );

export function duesText({ toCollect, toPayOut, currency }: Summary): string | null {
  if (toCollect > 0) return t`${{ amount: formatMoney(toCollect, currency) }} to collect`;
  return toPayOut > 0 ? t`${{ amount: formatMoney(toPayOut, currency) }} to pay out` : null;
}
