import type { Paise } from '../money/paise';

export type LedgerRefusal =
  | { code: 'amountNotPositive' | 'samePartyTwice' | 'entryNotManual' | 'dateInFuture' }
  /** `outstanding` is what could move in that direction, so zero if the balance runs the other way. */
  | { code: 'overpayment'; playerId: string; side: 'owes' | 'gets'; outstanding: Paise }
  | { code: 'writeOffTooLarge'; playerId: string; outstanding: Paise }
  | { code: 'fundShort'; shortfall: Paise }
  | { code: 'gameHasPayments'; paymentIds: string[]; adjustmentIds: string[] };
