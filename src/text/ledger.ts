import { msg } from '@lingui/core/macro';

import type { EntryLine, GameOfLine, WelfareLine } from '../domain/ledger/statement';
import { formatMoney } from '../domain/money/format';
import type { PaymentMethod, WelfareEntry } from '../domain/records/ledger';
import { gameTitle } from './gameTypes';
import { appI18n } from './i18n';
import { factLine } from './lists';
import type { Voice } from './voice';

const PAID_BY = {
  cash: msg`Cash`,
  upi: msg`UPI`,
  other: msg({ message: 'Other', context: 'payment method' }),
};

export const paymentMethodName = (method: PaymentMethod, i18n = appI18n): string =>
  i18n._(PAID_BY[method]);

function gameText({ gameName: name, gameType: type, gameKind }: GameOfLine, i18n = appI18n) {
  const game = gameTitle({ name, type }, i18n);
  return gameKind === 'result' ? i18n._(msg`${game} (result only)`) : game;
}

function correctionText(line: GameOfLine, i18n = appI18n): string {
  const game = gameTitle({ name: line.gameName, type: line.gameType }, i18n);
  if (line.turn === 'voided') return i18n._(msg`${game} voided`);
  return i18n._(line.turn === 'restored' ? msg`${game} brought back` : msg`${game} corrected`);
}

/** What happened, from the side of the line's player. */
export function lineText(line: EntryLine, nameOf: Voice['nameOf'], i18n = appI18n): string {
  const name = line.otherId ? nameOf(line.otherId) : '';
  const reason = line.note;
  switch (line.event) {
    case 'game':
      return gameText(line, i18n);
    case 'correction':
      return correctionText(line, i18n);
    case 'expense':
      return i18n._(line.amount < 0 ? msg`Paid for ${reason}` : msg`Share of ${reason}`);
    case 'payment':
      if (line.amount < 0) return i18n._(name ? msg`Paid ${name}` : msg`Paid in`);
      return i18n._(name ? msg`Got from ${name}` : msg`Paid out`);
    case 'opening':
      return i18n._(msg`Opening balance`);
    case 'writeOff':
      return i18n._(line.amount < 0 ? msg`Dues written off` : msg`Winnings given up`);
    case 'bearing':
      return i18n._(line.amount > 0 ? msg`Took on ${name}’s dues` : msg`Given ${name}’s winnings`);
    case 'reversal':
      return i18n._(line.amount > 0 ? msg`Write-off taken back` : msg`Winnings given back`);
    case 'bearingReversal':
      return i18n._(
        line.amount < 0 ? msg`Freed of ${name}’s dues` : msg`Gave back ${name}’s winnings`,
      );
  }
}

/** What `lineText` leaves unsaid: the part of a payment that was not due, and the note. */
export function lineRemarks(line: EntryLine, currency: string, i18n = appI18n): string {
  return factLine(
    line.advance > 0 &&
      i18n._(msg`${{ amount: formatMoney(line.advance, currency) }} as an advance`),
    line.event !== 'expense' && line.note,
  );
}

const WELFARE_KINDS = {
  collection: msg`From a game`,
  deposit: msg`Deposit`,
  withdrawal: msg`Withdrawal`,
  writeOff: msg`Write-off`,
  reversal: msg`Write-off taken back`,
  expense: msg`Expense`,
  correction: msg`Correction`,
};

export const welfareKindName = (kind: WelfareEntry['kind'], i18n = appI18n): string =>
  i18n._(WELFARE_KINDS[kind]);

/** The reason that was typed, or the game that the entry came from. */
export function welfareLineText(line: WelfareLine, i18n = appI18n): string {
  if (line.kind === 'correction') return correctionText(line, i18n);
  return line.kind === 'collection' ? gameText(line, i18n) : line.reason;
}
