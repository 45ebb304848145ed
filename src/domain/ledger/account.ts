import type { Day } from '../days';
import { magnitude, paise, sumPaise, type Paise } from '../money/paise';

/** Where a player stands with the group. */
export interface Account {
  playerId: string;
  /** Positive means that the player owes. */
  balance: Paise;
  settledGames: number;
}

export interface DatedAccount extends Account {
  /** The day of the oldest entry that is still open. Null at zero. */
  openSince: Day | null;
}

/** What is to come in and to go out, kept apart because their sum would hide both. */
export function outstanding(accounts: readonly Pick<Account, 'balance'>[]) {
  const balances = accounts.map((account) => account.balance);
  return {
    toCollect: sumPaise(balances.filter((balance) => balance > 0)),
    toPayOut: magnitude(sumPaise(balances.filter((balance) => balance < 0))),
  };
}

/** What should be in the cash box. Below zero, it is short by that much. */
export const cashInHand = (fund: Paise, accounts: readonly Pick<Account, 'balance'>[]): Paise =>
  paise(fund - sumPaise(accounts.map((account) => account.balance)));
