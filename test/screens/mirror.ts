import Sqlite from 'better-sqlite3';

import { toRecord } from '../../src/db/columns';
import { DEVICE_FILE, IN_MEMORY } from '../../src/db/fileNames';
import type { Device } from '../../src/domain/books/device';
import { type Book, BOOK_COLLECTIONS } from '../../src/domain/records/collections';

/** Copies of the app's databases, kept up by running each script that the app has run. */
export class Mirror {
  private readonly databases = new Map<string, Sqlite.Database>();
  private readonly books = new Map<string, Book>();

  /** A new connection has a file's rows, but not the temporary tables of the last one. */
  open(file: string) {
    const last = this.databases.get(file);
    const kept = file === IN_MEMORY ? undefined : last?.serialize();
    last?.close();
    this.databases.set(file, new Sqlite(kept));
  }

  execute(file: string, script: string) {
    this.databases.get(file)!.exec(script);
    this.books.delete(file);
  }

  device = (): Device =>
    JSON.parse(this.databases.get(DEVICE_FILE)!.prepare('select record from device').pluck().get());

  /** Each collection is read when it is first asked for. */
  bookIn(file: string): Book {
    if (this.books.has(file)) return this.books.get(file)!;
    const book = {} as Book;
    for (const collection of BOOK_COLLECTIONS) {
      let records;
      const read = () =>
        Array.from(
          this.databases.get(file)!.prepare(`select * from "${collection}"`).all(),
          (row) => toRecord(collection, row),
        );
      Object.defineProperty(book, collection, {
        enumerable: true,
        get: () => (records ??= read()),
      });
    }
    this.books.set(file, book);
    return book;
  }
}
