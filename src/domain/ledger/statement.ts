import type { Day } from '../days';
import type { Paise } from '../money/paise';
import type { AnyGame } from '../records/game';
import type { Adjustment, LedgerEntry, PaymentMethod, WelfareEntry } from '../records/ledger';
import type { GameType } from '../records/rules';

/** What a line says of its game, if it has one. */
export interface GameOfLine {
  gameType: GameType | null;
  gameName: string | null;
  gameKind: AnyGame['kind'] | null;
  /** Set on a correction that voided its game, or brought it back. */
  turn: 'voided' | 'restored' | null;
}

/** A ledger entry, with what a reader needs from the record that posted it. */
export interface EntryLine extends Omit<LedgerEntry, 'gameDay' | 'isOpening'>, GameOfLine {
  /** `bearing` is the other side of a write-off, and `bearingReversal` that of its reversal. */
  event:
    | 'game'
    | 'correction'
    | 'payment'
    | 'expense'
    | Adjustment['kind']
    | 'bearing'
    | 'bearingReversal';
  method: PaymentMethod | null;
  /** The part of a payment that was not due. */
  advance: Paise;
  /** The other side of a payment or a write-off. Null is the cash box or the fund. */
  otherId: string | null;
}

export interface StatementLine extends EntryLine {
  /** The player's balance after it. */
  balance: Paise;
}

export type WelfareLine = WelfareEntry & GameOfLine;

export interface FundLine extends WelfareLine {
  /** The fund after it. */
  balance: Paise;
}

export interface WelfareMonth {
  /** That of the month's first entry. */
  day: Day;
  added: Paise;
  taken: Paise;
}
