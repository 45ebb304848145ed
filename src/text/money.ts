import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { formatMoney } from '../domain/money/format';
import { magnitude, type Paise } from '../domain/money/paise';
import { appI18n } from './i18n';

type Sides = Record<'owes' | 'gets' | 'settled', MessageDescriptor>;

/** A balance is put in words, because its sign runs the other way from a net. */
export function balanceText(
  balance: Paise,
  { currency, i18n = appI18n }: { currency: string; i18n?: typeof appI18n },
  wordsFor: (amount: string) => Sides,
): string {
  const { owes, gets, settled } = wordsFor(formatMoney(magnitude(balance), currency));
  if (balance === 0) return i18n._(settled);
  return i18n._(balance > 0 ? owes : gets);
}

/** "owes ₹40", to stand alone. */
export const formatBalance = (balance: Paise, currency: string, i18n = appI18n): string =>
  balanceText(balance, { currency, i18n }, (amount) => ({
    owes: msg`owes ${amount}`,
    gets: msg`gets ${amount}`,
    settled: msg({ message: 'settled', context: 'balance' }),
  }));

/** "Ravi owes ₹40". */
export const namedBalance = (name: string, balance: Paise, currency: string): string =>
  balanceText(balance, { currency }, (amount) => ({
    owes: msg`${name} owes ${amount}`,
    gets: msg`${name} gets ${amount}`,
    settled: msg`${name} is settled`,
  }));

export function fundText(fund: Paise, currency: string): string {
  const amount = formatMoney(magnitude(fund), currency);
  return appI18n._(
    fund < 0 ? msg`The fund is overspent by ${amount}.` : msg`The fund has ${amount}.`,
  );
}
