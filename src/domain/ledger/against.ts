import type { LedgerEntry } from '../records/ledger';

/** One of a player's entries. A game's is less its paid-now payment, and alone has a `gameId`. */
export type NetEntry = Pick<LedgerEntry, 'sourceId' | 'gameId' | 'amount'>;

/** A record whose entry cancels some or all of a game's. */
export interface Cancellation {
  sourceId: string;
  gameId: string;
}

/**
 * Takes one player's entries in the order of recording. Each cancels the oldest uncancelled ones
 * of the other sign, so money paid ahead is never against a game that came after it.
 */
export function cancellationsIn(entries: readonly NetEntry[]): Cancellation[] {
  const cancellations: Cancellation[] = [];
  const waiting: { gameId: string | null; left: number }[] = [];
  let cancelled = 0;
  for (const { sourceId, gameId, amount } of entries) {
    let left: number = amount;
    let oldest = waiting[cancelled];
    while (oldest && oldest.left * left < 0) {
      const part = Math.sign(left) * Math.min(Math.abs(left), Math.abs(oldest.left));
      left -= part;
      oldest.left += part;
      if (oldest.gameId && !gameId) cancellations.push({ sourceId, gameId: oldest.gameId });
      if (oldest.left === 0) oldest = waiting[++cancelled];
    }
    if (left !== 0) waiting.push({ gameId, left });
  }
  return cancellations;
}
