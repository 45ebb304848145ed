import { FIRST_FILE } from '../../db/fileNames';
import { readHead } from '../../domain/backup/read';
import type { Cover, ListedBook } from '../../domain/books/device';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import { readCopyFile } from '../../platform/safetyCopies';
import { isEmptyBook, listCopies } from './safetyCopies';

export interface DescribedCopy extends SafetyCopy {
  cover: Cover | null;
}

const bookIn = async ({ name }: SafetyCopy) => (await readHead(await readCopyFile(name)))?.books[0];

/** The copies to offer, latest first. A book that is not `listed` is named by its latest copy. */
export async function describeCopies(listed: readonly ListedBook[]): Promise<DescribedCopy[]> {
  const covers = new Map<string | null, Cover | null>(listed.map((book) => [book.id, book]));
  // A copy from before books had ids is of the only book that there was.
  const firstId = listed.find(({ file }) => file === FIRST_FILE)?.id ?? null;
  const described: DescribedCopy[] = [];
  for (const copy of await listCopies()) {
    const bookId = copy.bookId ?? firstId;
    if (bookId && !covers.get(bookId)) covers.set(bookId, (await bookIn(copy))?.cover ?? null);
    // Release 1 left the contents out of a copy's name, and copied even an empty book.
    const counts = copy.contents ? undefined : (await bookIn(copy))?.counts;
    if (counts && isEmptyBook(counts)) continue;
    described.push({
      ...copy,
      bookId,
      contents: counts ?? copy.contents,
      cover: covers.get(bookId) ?? null,
    });
  }
  return described;
}
