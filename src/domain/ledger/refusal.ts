import type { Paise } from '../money/paise';

export type LedgerRefusal =
  | { code: 'amountNotPositive' | 'samePartyTwice' | 'entryNotManual' | 'sharerCount' }
  /**
   * `outstanding` is what could move in that direction, so zero if the balance runs the other way.
   * `advance` is the rest of the payment.
   */
  | {
      code: 'overpayment';
      playerId: string;
      side: 'owes' | 'gets';
      outstanding: Paise;
      advance: Paise;
    }
  | { code: 'writeOffTooLarge'; playerId: string; outstanding: Paise }
  | { code: 'writeOffReversed'; reversed: Paise }
  | { code: 'fundShort'; shortfall: Paise }
  /** `left` is below zero when more was shared out than spent, or more won than lost. */
  | { code: 'sharesDoNotAddUp' | 'resultDoesNotAddUp'; left: Paise }
  | { code: 'gameHasPayments'; paymentIds: string[] }
  | { code: 'isCorrection' | 'correctionEmpty' };
