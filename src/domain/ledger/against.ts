import type { LedgerEntry } from '../records/ledger';

/**
 * All that a player has at one place in the order of recording. A game's is less its paid-now
 * payment. Only a game's and a correction's have a `gameId`.
 */
export type NetEntry = Pick<LedgerEntry, 'playerId' | 'seq' | 'sourceId' | 'gameId' | 'amount'>;

/**
 * Each entry cancels the oldest uncancelled ones of the other sign, so a balance is always the
 * newest entries of its sign. An entry therefore meets the far end of the `balance` beside it:
 * it cancels the oldest part of the one before it, and the last part of the one after it cancels it.
 * `others` are the entries of the other sign, from the nearest on.
 */
export function counterparts(entry: NetEntry, balance: number, others: readonly NetEntry[]) {
  const met: NetEntry[] = [];
  let left = Math.abs(balance);
  for (const other of others) {
    if (left <= 0) break;
    left -= Math.abs(other.amount);
    if (left < Math.abs(entry.amount)) met.push(other);
  }
  return { met, isWhole: left <= 0 };
}
