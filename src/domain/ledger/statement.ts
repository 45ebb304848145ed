import type { Paise } from '../money/paise';
import type { Adjustment, LedgerEntry, Payment, WelfareEntry } from '../records/books';
import type { GameType } from '../records/rules';
import { GAME_TYPE_NAMES } from '../words';

/** A ledger entry with whichever record posted it. */
export interface StatementLine {
  entry: LedgerEntry;
  /** The player's balance after it. Null in a list of everyone's entries. */
  balance: Paise | null;
  gameType?: GameType;
  payment?: Payment;
  adjustment?: Adjustment;
}

export const METHOD_NAMES = { cash: 'Cash', upi: 'UPI', other: 'Other' } as const;

export function lineText(
  { entry, gameType, payment, adjustment }: StatementLine,
  nameOf: (id: string) => string,
): string {
  if (payment) {
    const { fromId, toId, method } = payment;
    const paid = toId ? `Paid ${nameOf(toId)}` : 'Paid in';
    const received = fromId ? `Got from ${nameOf(fromId)}` : 'Paid out';
    return `${fromId === entry.playerId ? paid : received} (${METHOD_NAMES[method]})`;
  }
  if (!adjustment) return gameType ? GAME_TYPE_NAMES[gameType] : 'Game';
  if (adjustment.kind === 'opening') return 'Opening balance';
  return adjustment.playerId === entry.playerId
    ? 'Written off'
    : `Bore ${nameOf(adjustment.playerId)}’s write-off`;
}

export const WELFARE_KIND_NAMES: Record<WelfareEntry['kind'], string> = {
  collection: 'From a game',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  writeOff: 'Write-off',
};

export interface WelfareMonth {
  /** When the month's first entry is dated. */
  date: number;
  added: Paise;
  taken: Paise;
}
