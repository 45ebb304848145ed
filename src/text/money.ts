import { msg } from '@lingui/core/macro';

import { formatMoney } from '../domain/money/format';
import { magnitude, type Paise } from '../domain/money/paise';
import { appI18n } from './i18n';

/** A balance is put in words, because its sign runs the other way from a net. It stands alone. */
export function formatBalance(balance: Paise, currency: string, i18n = appI18n): string {
  if (balance === 0) return i18n._(msg({ message: 'settled', context: 'balance' }));
  const amount = formatMoney(magnitude(balance), currency);
  return i18n._(balance > 0 ? msg`owes ${amount}` : msg`gets ${amount}`);
}
