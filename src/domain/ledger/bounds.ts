import { LIMITS } from '../limits';
import { paise, sumPaise, type Paise } from '../money/paise';
import type { LedgerEntry } from '../records/ledger';
import type { Refusal } from '../refusal';

/** A player's entries since their balance was last zero, which therefore add up to it. */
export type OpenEntries = readonly LedgerEntry[];

export const balanceOf = (entries: OpenEntries): Paise =>
  sumPaise(entries.map((entry) => entry.amount));

/** The games that money against these entries counts against. */
export const gamesBehind = (entries: OpenEntries): string[] => [
  ...new Set(
    entries.flatMap(({ kind, amount, gameId }) =>
      kind === 'settlement' && amount !== 0 && gameId ? [gameId] : [],
    ),
  ),
];

export const checkPositive = (amount: Paise): Refusal | null =>
  amount > 0 ? null : { code: 'amountNotPositive' };

/** For amounts that no balance bounds. */
export const checkWithinLimit = (amount: Paise): Refusal | null =>
  Math.abs(amount) > LIMITS.amount ? { code: 'numberTooLarge', max: LIMITS.amount / 100 } : null;

/** The fund never goes below zero. */
export const checkFund = (fund: Paise, change: number): Refusal | null =>
  fund + change < 0 ? { code: 'fundShort', shortfall: paise(-(fund + change)) } : null;
