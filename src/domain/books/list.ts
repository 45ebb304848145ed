import { parseCurrency } from '../input/text';
import { LIMITS } from '../limits';
import { uniqueName } from '../people';
import type { Refusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import type { Cover, Device, ListedBook } from './device';

export const checkRoom = (books: readonly Cover[]): Refusal | null =>
  books.length < LIMITS.books ? null : { code: 'tooManyBooks' };

/** As typed. */
export interface NewBook {
  id: string;
  name: string;
  currency: string;
}

export function checkBookName(
  books: readonly Cover[],
  typed: Omit<NewBook, 'currency'>,
): Result<string> {
  const named = books.flatMap(({ id, name }) => (name === null ? [] : { id, name }));
  const name = uniqueName(typed.name, typed.id, named);
  return !name.ok && name.refusal.code === 'nameTaken'
    ? refuse({ code: 'bookNameTaken', name: name.refusal.name })
    : name;
}

export function checkNewBook(books: readonly Cover[], typed: NewBook): Result<NewBook> {
  const refusal = checkRoom(books);
  if (refusal) return refuse(refusal);
  const name = checkBookName(books, typed);
  if (!name.ok) return name;
  const currency = parseCurrency(typed.currency);
  return currency.ok
    ? accept({ id: typed.id, name: name.value, currency: currency.value })
    : currency;
}

export interface Adoption {
  /** Each replaces the entry with its id, or else is added. */
  books?: readonly ListedBook[];
  dropped?: readonly string[];
  openId?: string;
}

export function adopted(device: Device, { books = [], dropped = [], openId }: Adoption): Device {
  const kept = device.books.filter(({ id }) => !dropped.includes(id));
  const byId = new Map([...kept, ...books].map((book) => [book.id, book]));
  const listed = [...byId.values()];
  const open =
    byId.get(openId ?? device.openId ?? '') ?? listed.find((book) => !book.isPutAway) ?? listed[0];
  const files = [...device.looseFiles, ...device.books.map(({ file }) => file)];
  return {
    ...device,
    books: listed,
    openId: open?.id ?? null,
    looseFiles: files.filter((file) => !listed.some((book) => book.file === file)),
  };
}

/** Changes the entry of the book in this file, if it still has one. */
export const withEntry = ({ books }: Device, file: string, fields: Partial<ListedBook>) => ({
  books: books.map((book) => (book.file === file ? { ...book, ...fields } : book)),
});
