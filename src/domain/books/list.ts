import type { Device, ListedBook } from './device';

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
