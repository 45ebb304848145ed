import { msg } from '@lingui/core/macro';

import type { StatementLine, WelfareLine } from '../domain/ledger/statement';
import type { PaymentMethod, WelfareEntry } from '../domain/records/ledger';
import { gameTypeName } from './gameTypes';
import { appI18n } from './i18n';
import type { Voice } from './voice';

const PAID_BY = {
  cash: msg`Cash`,
  upi: msg`UPI`,
  other: msg({ message: 'Other', context: 'payment method' }),
};

export const paymentMethodName = (method: PaymentMethod, i18n = appI18n): string =>
  i18n._(PAID_BY[method]);

/** What happened, from the side of the line's player. */
export function lineText(line: StatementLine, nameOf: Voice['nameOf'], i18n = appI18n): string {
  const name = line.otherId ? nameOf(line.otherId) : '';
  switch (line.event) {
    case 'game':
      return gameTypeName(line.gameType, i18n);
    case 'correction':
      return i18n._(msg`Correction`);
    case 'expense':
      return i18n._(line.amount < 0 ? msg`Paid an expense` : msg`Share of an expense`);
    case 'reversal':
      return i18n._(msg`Write-off taken back`);
    case 'payment':
      if (line.amount < 0) return i18n._(name ? msg`Paid ${name}` : msg`Paid in`);
      return i18n._(name ? msg`Got from ${name}` : msg`Paid out`);
    case 'opening':
      return i18n._(msg`Opening balance`);
    case 'writeOff':
      return i18n._(line.amount < 0 ? msg`Dues written off` : msg`Winnings given up`);
    case 'bearing':
      return i18n._(line.amount > 0 ? msg`Took on ${name}’s dues` : msg`Given ${name}’s winnings`);
  }
}

export const writeOffText = (amount: string, name: string): string =>
  appI18n._(msg`${amount} written off for ${name}`);

const WELFARE_KINDS = {
  collection: msg`From a game`,
  deposit: msg`Deposit`,
  withdrawal: msg`Withdrawal`,
  writeOff: msg`Write-off`,
  reversal: msg`Write-off taken back`,
  expense: msg`Expense`,
  correction: msg`Correction`,
};

export const welfareKindName = (kind: WelfareEntry['kind']): string =>
  appI18n._(WELFARE_KINDS[kind]);

/** The reason that was typed, or the game that a collection came from. */
export const welfareLineText = ({ gameId, gameType, reason }: WelfareLine): string =>
  gameId ? gameTypeName(gameType) : reason;
