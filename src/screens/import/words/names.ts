import { plural, t } from '@lingui/core/macro';

import type { CategoryUse, ItemKind, Layout, Role } from '../../../domain/sheets/reading';
import { gamesText } from '../../../text/counts';
import { factLine } from '../../../text/lists';

export const layoutName = (layout: Layout): string =>
  ({
    nightRows: t`A row for each night`,
    playerRows: t`A row for each player`,
    playerAndNight: t`A row for each player and night`,
    splitwise: t`From Splitwise`,
    games: t`Games from this app`,
  })[layout];

export const roleNames = (): Record<Role, string> => ({
  net: t`Won or lost`,
  date: t`Date`,
  name: t`Players’ names`,
  buyIn: t`Buy-in`,
  cashOut: t`Cash-out`,
  game: t`Game number`,
  title: t`Description`,
  total: t`Total to check`,
  category: t`Category`,
  cost: t`Cost`,
  currency: t`Currency`,
  ignore: t`Left out`,
});

export const categoryUseNames = (): Record<CategoryUse, string> => ({
  result: t`Games`,
  expense: t`Expenses`,
  payment: t`Payments`,
  ignore: t`Left out`,
});

export const countsText = ({
  result,
  payment: payments,
  expense: expenses,
}: Record<ItemKind, number>) =>
  factLine(
    result > 0 && gamesText(result),
    payments > 0 && plural(payments, { one: '# payment', other: '# payments' }),
    expenses > 0 && plural(expenses, { one: '# expense', other: '# expenses' }),
  );
