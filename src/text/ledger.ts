import { msg } from '@lingui/core/macro';

import type { StatementLine, WelfareLine } from '../domain/ledger/statement';
import type { PaymentMethod, WelfareEntry } from '../domain/records/ledger';
import { gameTypeName } from './gameTypes';
import { appI18n } from './i18n';

const PAID_BY = {
  cash: msg`Cash`,
  upi: msg`UPI`,
  other: msg({ message: 'Other', context: 'payment method' }),
};

export const paymentMethodName = (method: PaymentMethod, i18n = appI18n): string =>
  i18n._(PAID_BY[method]);

/** What happened, from the side of the line's player. */
export function lineText(line: StatementLine, nameOf: (id: string) => string): string {
  const other = line.otherId && nameOf(line.otherId);
  switch (line.event) {
    case 'game':
      return line.gameType ? gameTypeName(line.gameType) : 'Game';
    case 'payment':
      if (line.amount < 0) return other ? `Paid ${other}` : 'Paid in';
      return other ? `Got from ${other}` : 'Paid out';
    case 'opening':
      return 'Opening balance';
    case 'writeOff':
      return line.amount < 0 ? 'Dues written off' : 'Winnings given up';
    case 'bearing':
      return line.amount > 0 ? `Took on ${other}’s dues` : `Given ${other}’s winnings`;
  }
}

export const WELFARE_KIND_NAMES: Record<WelfareEntry['kind'], string> = {
  collection: 'From a game',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  writeOff: 'Write-off',
};

/** The reason that was typed, or the game that a collection came from. */
export const welfareLineText = ({ gameType, reason }: WelfareLine): string =>
  gameType ? gameTypeName(gameType) : reason;
