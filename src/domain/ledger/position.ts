import { paise, sumPaise, ZERO, type Paise } from '../money/paise';
import type { Posted } from './enter';

/** Every player's balance, and the fund. */
export interface Position {
  balances: ReadonlyMap<string, Paise>;
  fund: Paise;
}

export interface PlayerAmount {
  playerId: string;
  amount: Paise;
}

export const balanceIn = ({ balances }: Position, playerId: string): Paise =>
  balances.get(playerId) ?? ZERO;

export const totalOf = (items: readonly { amount: Paise }[]): Paise =>
  sumPaise(items.map(({ amount }) => amount));

/** Each player's sum of `added`, less that of `taken`, in the order in which they first appear. */
export function netByPlayer(
  added: readonly PlayerAmount[],
  taken: readonly PlayerAmount[] = [],
): PlayerAmount[] {
  const sums = new Map<string, number>();
  for (const { playerId, amount } of added) sums.set(playerId, (sums.get(playerId) ?? 0) + amount);
  for (const { playerId, amount } of taken) sums.set(playerId, (sums.get(playerId) ?? 0) - amount);
  return [...sums].map(([playerId, amount]) => ({ playerId, amount: paise(amount) }));
}

/** The position as it would be without these entries. */
export function without(position: Position, { ledger, welfare }: Posted): Position {
  const balances = new Map(position.balances);
  for (const { playerId, amount } of netByPlayer(ledger)) {
    balances.set(playerId, paise(balanceIn(position, playerId) - amount));
  }
  return { balances, fund: paise(position.fund - totalOf(welfare)) };
}
