import { sumPaise, ZERO, type Paise } from '../money/paise';
import { BOOK_COLLECTIONS, countsOf, emptyBook, type Book } from '../records/collections';
import { DEFAULT_SETTINGS } from '../records/settings';

/** What the preview of an import needs to know of a file. */
export const noContents = () => ({
  counts: countsOf(emptyBook()),
  currency: DEFAULT_SETTINGS.currency,
  accounts: new Map<string, { name: string; balance: Paise }>(),
  fund: ZERO,
  /** When each game was last changed. */
  games: new Map<string, number>(),
  paymentIds: new Set<string>(),
  /** Adjustments, and the fund's deposits and withdrawals. */
  otherIds: new Set<string>(),
});

export type Contents = ReturnType<typeof noContents>;

export function addContents(contents: Contents, part: Book): void {
  for (const name of BOOK_COLLECTIONS) contents.counts[name] += part[name].length;
  for (const { currency } of part.settings) contents.currency = currency;
  for (const { id, name } of part.players) contents.accounts.set(id, { name, balance: ZERO });
  for (const { id, updatedAt } of part.games) contents.games.set(id, updatedAt);
  for (const { id } of part.payments) contents.paymentIds.add(id);
  for (const { id } of part.adjustments) contents.otherIds.add(id);
  for (const { playerId, amount } of part.ledgerEntries) {
    const account = contents.accounts.get(playerId)!;
    account.balance = sumPaise([account.balance, amount]);
  }
  for (const { id, gameId, amount } of part.welfareEntries) {
    if (gameId === null) contents.otherIds.add(id);
    contents.fund = sumPaise([contents.fund, amount]);
  }
}
