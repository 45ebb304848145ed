import type { Cover } from '../books/device';
import { nameKey } from '../input/text';
import { LIMITS } from '../limits';
import type { BackupRefusal } from './format';

/** An import that adds no book is never refused, however many the device has. */
export function checkRoom(booksBefore: number, booksAfter: number): BackupRefusal | null {
  const excess = booksAfter - LIMITS.books;
  return excess > 0 && booksAfter > booksBefore ? { code: 'noRoomForBooks', excess } : null;
}

function numbered(name: string, number: number): string {
  const ending = ` ${number}`;
  return (
    [...name]
      .slice(0, LIMITS.nameLength - ending.length)
      .join('')
      .trimEnd() + ending
  );
}

/** Numbers each arriving book whose name another has, as every device's first book does. */
export function namedApart<T extends Cover>(
  arriving: readonly T[],
  staying: readonly Cover[],
  nameOf: (book: Cover) => string,
): T[] {
  const taken = new Set(staying.map((book) => nameKey(nameOf(book))));
  return arriving.map((book) => {
    const wanted = nameOf(book);
    let name = wanted;
    for (let number = 2; taken.has(nameKey(name)); number += 1) name = numbered(wanted, number);
    taken.add(nameKey(name));
    return name === wanted ? book : { ...book, name };
  });
}
