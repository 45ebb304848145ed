import type { Cover, ListedBook } from '../domain/books/device';
import { adopted, withEntry, type Adoption } from '../domain/books/list';
import { LIMITS } from '../domain/limits';
import { entryOfStray, writeCover } from './covers';
import type { Db } from './database';
import { createDeviceDb } from './device';
import { readDeviceOfRelease1, RELEASE_1_SCHEMA } from './deviceOfRelease1';
import { BOOKS_FOLDER, FIRST_FILE, IN_MEMORY } from './fileNames';
import type { Files } from './files';
import { finishMove } from './finishMove';
import { createHolds, during, type Hold } from './holds';
import type { Upgrade } from './migrate';
import { readSummary } from './queries/summary';
import { createQueue } from './queue';
import { StorageError, toStorageError } from './storageError';
import { isStorageGone, reportStorageGone } from './storageGone';

/** A book that the screens are to show in place of the last, which stays open until they do. */
export interface Arrival {
  bookId: string;
  db: Promise<Db>;
  /** Once the list has it open, and knows the unfinished games of the book that is being left. */
  listed?: Promise<void>;
  /** The address at which they start afresh. Without one they stay where they are. */
  at?: string;
}

/** The id of a book that is held in memory, which no listed book can have. */
export const SAMPLE_ID = IN_MEMORY;

type Fill = (db: Db) => Promise<unknown>;

/** The device's books: which there are, which one is open, and the files that they are in. */
export class Shelf {
  readonly device;
  /** It must not reject. */
  onArrival = async (_arrival: Arrival) => {};

  private readonly files: Files;
  private readonly newId: () => string;
  private readonly holds;
  /** Whatever changes the open book. */
  private readonly inTurn = createQueue();
  /** The open book, and the sample if that is shown in front of it. */
  private shown: Hold[] = [];
  /** Loose files that may yet be adopted. */
  private readonly building = new Set<string>();

  constructor(files: Files, newId: () => string, upgradeBook: Upgrade) {
    this.files = files;
    this.newId = newId;
    this.device = createDeviceDb(files);
    const upgrade: Upgrade = async (old, version) => {
      // First, so that a kill in between cannot lose premium.
      const kept = version <= RELEASE_1_SCHEMA ? await readDeviceOfRelease1(old) : {};
      await this.device.change(() => kept);
      await upgradeBook(old, version);
    };
    this.holds = createHolds({
      open: (file, mayCreate) =>
        files.openBook(file, {
          mayCreate,
          upgrade,
          isOpenBook: () => this.shown[0]?.file === file,
        }),
      beforeClose: (file, db) => this.summarise(file, db),
    });
  }

  /** Opens the book that was open last, and then clears up after a kill. It can be tried again. */
  start = (): Promise<void> =>
    this.inTurn(async () => {
      await this.device.open();
      if (this.device.get().books.length === 0) await this.listStrays();
      await this.show(this.device.get().openId!);
      await Promise.allSettled([finishMove(this), this.listStrays()]);
      await this.sweep();
    }).catch((error: unknown) => {
      throw toStorageError(error, 'unavailable');
    });

  switchTo = (bookId: string, at = '/'): Promise<void> =>
    this.inTurn(async () => {
      // The open book is then all that is left to export, and closing it would lose it.
      if (isStorageGone() && bookId !== this.device.get().openId) return reportStorageGone();
      await this.show(bookId, at);
    });

  /** Shows a book that has no file and no entry, until the next switch. */
  showSample = (fill: Fill): Promise<void> =>
    this.inTurn(async () => {
      if (this.holds.isHeld(IN_MEMORY)) return;
      await during(this.holds.hold(IN_MEMORY), async (db) => {
        await fill(db);
        const sample = this.holds.hold(IN_MEMORY);
        this.shown.push(sample);
        await this.onArrival({ bookId: SAMPLE_ID, db: sample.db, at: '/' });
      });
    });

  /** The list, once the open book's summary has caught up. */
  async books(): Promise<ListedBook[]> {
    await this.summariseOpenBook();
    return this.device.get().books;
  }

  /** Opens any listed book for a while. */
  async visit<T>(bookId: string, work: (db: Db) => Promise<T>): Promise<T> {
    return during(this.holds.hold(this.entryOf(bookId).file), work);
  }

  /** Makes a book in a new file, which counts for nothing until it is adopted. */
  async build({ id, name, isPutAway }: Cover, fill?: Fill): Promise<ListedBook> {
    const book = { id, name, isPutAway, file: `${BOOKS_FOLDER}/${this.newId()}.db` };
    this.building.add(book.file);
    try {
      await this.markLoose(book.file);
      return await during(this.holds.hold(book.file, true), async (db) => {
        await fill?.(db);
        // Last, so that only a whole book has one.
        await writeCover(db, book);
        return { ...book, summary: await readSummary(db) };
      });
    } catch (error) {
      await this.discard([book]);
      throw error;
    }
  }

  async discard(built: readonly Pick<ListedBook, 'file'>[]): Promise<void> {
    for (const { file } of built) this.building.delete(file);
    await this.sweep();
  }

  /** Changes the list in one commit. If that fails, the built books are discarded. */
  adopt = ({ at, ...adoption }: Adoption & Pick<Arrival, 'at'>): Promise<void> =>
    this.inTurn(async () => {
      await this.device.change((device) => {
        const next = adopted(device, adoption);
        const { length } = next.books;
        if (length > 0 && length <= Math.max(LIMITS.books, device.books.length)) return next;
        throw new StorageError('invalid', `A device cannot have ${length} books`);
      });
      const open = this.entryOf(this.device.get().openId!);
      if (at || open.file !== this.shown[0]?.file) await this.show(open.id, at);
    }).finally(() => this.discard(adoption.books ?? []));

  /** The list has the last word, so a book that cannot be opened can still be put away. */
  async changeCover(bookId: string, fields: Partial<Omit<Cover, 'id'>>): Promise<void> {
    const { file } = this.entryOf(bookId);
    await this.device.change((device) => withEntry(device, file, fields));
    await this.visit(bookId, (db) => writeCover(db, this.entryOf(bookId))).catch(() => undefined);
  }

  /** Keeps the open book's damaged file under another name, and opens an empty one in its place. */
  async setAside(at: string): Promise<void> {
    const damaged = this.entryOf(this.device.get().openId!);
    await this.setFileAside(damaged.id);
    await this.adopt({ books: [await this.build(damaged)], at });
  }

  /** The book stays listed, as damaged, until it is replaced or dropped. */
  async setFileAside(bookId: string): Promise<void> {
    const { file } = this.entryOf(bookId);
    await this.holds.close(file);
    await this.holds.inTurn(() => this.files.setAside(file));
  }

  /** Keeps the book on show open until `work` is done, even if the screens move to another. */
  keepOpen<T>(work: () => Promise<T>): Promise<T> {
    const file = this.shown.at(-1)?.file;
    const hold = file && this.holds.isHeld(file) ? this.holds.hold(file) : undefined;
    return work().finally(hold?.release);
  }

  close = (): Promise<void> =>
    this.inTurn(async () => {
      for (const { file } of this.shown.splice(0)) await this.holds.close(file);
      await this.device.close();
    });

  private entryOf(bookId: string): ListedBook {
    const book = this.device.get().books.find(({ id }) => id === bookId);
    if (!book) throw new StorageError('invalid', 'No such book');
    return book;
  }

  private async show(bookId: string, at?: string) {
    // A game that has moved must not show in the book that it left.
    if (this.device.get().move?.from.bookId === bookId)
      await finishMove(this).catch(() => undefined);
    const hold = this.holds.hold(this.entryOf(bookId).file);
    const listed = this.summariseOpenBook().then(() =>
      this.device.note(() => ({ openId: bookId })),
    );
    const left = this.shown;
    this.shown = [hold];
    await Promise.allSettled([
      hold.db,
      listed,
      this.onArrival({ bookId, db: hold.db, listed, at }),
    ]);
    for (const { release } of left) await release();
  }

  private async summarise(file: string, db: Db) {
    if (!this.device.get().books.some((book) => book.file === file)) return;
    const summary = await db.write(() => readSummary(db));
    await this.device.note((device) => withEntry(device, file, { summary }));
  }

  /** A book that cannot be read keeps the summary that it had. */
  private async summariseOpenBook() {
    const [open] = this.shown;
    await open?.db.then((db) => this.summarise(open.file, db)).catch(() => undefined);
  }

  private markLoose(file: string) {
    return this.device.change(({ looseFiles }) => ({ looseFiles: [...looseFiles, file] }));
  }

  /** Lists the files that the device database knows nothing of. With no book at all, begins one. */
  private async listStrays() {
    const stored = await this.files.listBooks();
    const { books, looseFiles } = this.device.get();
    const known = [...looseFiles, ...books.map(({ file }) => file)];
    for (const file of stored) if (!known.includes(file)) await this.listStray(file);
    if (this.device.get().books.length === 0) await this.listStray(FIRST_FILE);
  }

  private async listStray(file: string) {
    const hold = this.holds.hold(file, true);
    try {
      const book = await entryOfStray(hold, this.device.get().books, this.newId);
      if (book) await this.device.change((device) => adopted(device, { books: [book] }));
      else await this.markLoose(file);
      // The book that is about to be shown need not be opened twice.
      if (book && this.shown.length === 0) this.shown = [this.holds.hold(file)];
    } finally {
      await hold.release();
    }
  }

  /** Deletes the loose files. What fails is left for the next time. */
  private async sweep() {
    const loose = this.device.get().looseFiles.filter((file) => !this.building.has(file));
    if (loose.length === 0) return;
    try {
      // After a commit that failed, only another makes sure that the stored list names none of them.
      await this.device.change(() => ({}));
      for (const file of loose) {
        await this.holds.close(file);
        await this.holds.inTurn(() => this.files.remove(file));
      }
      await this.device.change(({ looseFiles }) => ({
        looseFiles: looseFiles.filter((file) => !loose.includes(file)),
      }));
      await this.device.emptyLog();
    } catch {}
  }
}
