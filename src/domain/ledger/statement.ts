import type { Paise } from '../money/paise';
import type { LedgerEntry, PaymentMethod, WelfareEntry } from '../records/ledger';
import type { GameType } from '../records/rules';
import { GAME_TYPE_NAMES } from '../words';

/** A ledger entry, with what a reader needs from the record that posted it. */
export interface StatementLine extends LedgerEntry {
  /** The player's balance after it. */
  balance: Paise;
  /** `bearing` is the other side of a write-off. */
  event: 'game' | 'payment' | 'opening' | 'writeOff' | 'bearing';
  gameType: GameType | null;
  method: PaymentMethod | null;
  /** The other side of a payment or a write-off. Null is the cash box or the fund. */
  otherId: string | null;
}

export interface WelfareLine extends WelfareEntry {
  gameType: GameType | null;
}

export const METHOD_NAMES = { cash: 'Cash', upi: 'UPI', other: 'Other' } as const;

/** What happened, from the side of the line's player. */
export function lineText(line: StatementLine, nameOf: (id: string) => string): string {
  const other = line.otherId && nameOf(line.otherId);
  switch (line.event) {
    case 'game':
      return line.gameType ? GAME_TYPE_NAMES[line.gameType] : 'Game';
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
  gameType ? GAME_TYPE_NAMES[gameType] : reason;

export interface WelfareMonth {
  /** When the month's first entry is dated. */
  date: number;
  added: Paise;
  taken: Paise;
}
