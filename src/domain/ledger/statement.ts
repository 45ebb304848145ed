import type { Day } from '../days';
import type { Paise } from '../money/paise';
import type { LedgerEntry, PaymentMethod, WelfareEntry } from '../records/ledger';
import type { GameType } from '../records/rules';

/** A ledger entry, with what a reader needs from the record that posted it. */
export interface StatementLine extends Omit<LedgerEntry, 'gameDay' | 'isOpening'> {
  /** The player's balance after it. */
  balance: Paise;
  /** `bearing` is the other side of a write-off. `reversal` is either side of its reversal. */
  event:
    'game' | 'correction' | 'payment' | 'expense' | 'opening' | 'writeOff' | 'bearing' | 'reversal';
  gameType: GameType | null;
  method: PaymentMethod | null;
  /** The other side of a payment or a write-off. Null is the cash box or the fund. */
  otherId: string | null;
}

export interface WelfareLine extends WelfareEntry {
  gameType: GameType | null;
}

export interface WelfareMonth {
  /** That of the month's first entry. */
  day: Day;
  added: Paise;
  taken: Paise;
}
