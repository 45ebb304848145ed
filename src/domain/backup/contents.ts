import { LEDGER_COLLECTIONS } from '../ledger/postings';
import { sumPaise, ZERO, type Paise } from '../money/paise';
import { BOOK_COLLECTIONS, countsOf, emptyBook, type Book } from '../records/collections';
import { DEFAULT_SETTINGS } from '../records/settings';

/** Every kind of ledger record but payments, which are counted apart. */
export const OTHER_COLLECTIONS = Object.values(LEDGER_COLLECTIONS).filter(
  (name) => name !== 'payments',
);

/** What the preview of an import needs to know of a file. */
export const noContents = () => ({
  counts: countsOf(emptyBook()),
  currency: DEFAULT_SETTINGS.currency,
  accounts: new Map<string, { name: string; balance: Paise }>(),
  fund: ZERO,
  /** When each game was last changed. */
  games: new Map<string, number>(),
  paymentIds: new Set<string>(),
  otherIds: new Set<string>(),
});

export type Contents = ReturnType<typeof noContents>;

export function addContents(contents: Contents, part: Book): void {
  for (const name of BOOK_COLLECTIONS) contents.counts[name] += part[name].length;
  for (const { currency } of part.settings) contents.currency = currency;
  for (const { id, name } of part.players) contents.accounts.set(id, { name, balance: ZERO });
  for (const { id, updatedAt } of part.games) contents.games.set(id, updatedAt);
  for (const { id } of part.payments) contents.paymentIds.add(id);
  for (const name of OTHER_COLLECTIONS) for (const { id } of part[name]) contents.otherIds.add(id);
  for (const { playerId, amount } of part.ledgerEntries) {
    const account = contents.accounts.get(playerId)!;
    account.balance = sumPaise([account.balance, amount]);
  }
  for (const { amount } of part.welfareEntries) contents.fund = sumPaise([contents.fund, amount]);
}
