import { startAudit } from '../audit/audit';
import type { Book } from '../records/collections';
import type { RawPart } from '../records/parts';
import { upgradeFor } from '../upgrade/upgrade';
import { shareOf, type BookHead, type FailsAudit, type Progress, type Stream } from './format';
import { headFields, type Head } from './head';
import { CLOSING } from './json';
import { toPages, type Page } from './pages';
import { zip } from './zip';

export interface StoredBook extends BookHead {
  /** Keeps the book open for as long as its parts are in use. */
  open<T>(work: (parts: Stream<RawPart>) => Promise<T>): Promise<T>;
}

export interface Written {
  data: Uint8Array;
  createdAt: number;
  /** Of the JSON inside. */
  size: number;
  /** One with a `problem` makes it a rescue file, which import refuses. */
  books: (BookHead & { problem: FailsAudit | null })[];
}

/** Audits a book as import will find it. Each record passed its schema when it was stored. */
async function auditWhileWriting(
  format: number,
  parts: Stream<RawPart>,
  progress: Progress,
  write: (part: RawPart, place: number) => void,
): Promise<FailsAudit | null> {
  const upgrade = await upgradeFor(format, parts, progress);
  const auditor = startAudit();
  let place = 0;
  for await (const part of parts(progress)) {
    auditor.check(upgrade(part, place) as Book);
    write(part, place++);
  }
  const finding = auditor.finish();
  return finding && { code: 'failsAudit', ...finding };
}

/** Writes books in the format that they have, one after another and a page to a line. */
export async function writeFile(
  head: Omit<Head, 'books'> & { books: readonly StoredBook[] },
  progress: Progress,
): Promise<Written> {
  const books: Written['books'] = [];
  const encoder = new TextEncoder();
  let size = 0;
  let separator = '\n';

  const data = await zip(async (push) => {
    function write(text: string) {
      const bytes = encoder.encode(text);
      size += bytes.length;
      push(bytes);
    }
    function writePages(pages: Page[]) {
      if (pages.length === 0) return;
      write(separator + pages.map((page) => JSON.stringify(page)).join(',\n'));
      separator = ',\n';
    }

    write(JSON.stringify({ ...headFields(head), pages: [] }).slice(0, -CLOSING.length));
    for (const [book, { cover, counts, open }] of head.books.entries()) {
      const problem = await open((parts) =>
        auditWhileWriting(head.format, parts, shareOf(progress, head.books, book), (part, place) =>
          writePages(toPages(part, place, book)),
        ),
      );
      books.push({ cover, counts, problem });
    }
    write(`\n${CLOSING}\n`);
  });
  return { data, createdAt: head.createdAt, size, books };
}
