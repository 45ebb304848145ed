import { checkRoom, namedApart } from '../../domain/backup/arrival';
import type { Progress } from '../../domain/backup/format';
import type { ListedBook } from '../../domain/books/device';
import { accept, refuse } from '../../domain/result';
import { bookName } from '../../text/books';
import { appI18n } from '../../text/i18n';
import type { DeviceContext } from '../context';
import { untouchedAmong, type Incoming } from './check';
import type { Job } from './export';
import { keepOutgoing } from './keepCopy';

export interface Chosen extends Incoming {
  /** Adds an unnamed book, which would otherwise replace the open one. */
  asNewBook?: boolean;
}

function asAdded(backup: Incoming, id: string): Incoming {
  const { built, replaces, ...book } = backup.books[0]!;
  return {
    ...backup,
    books: [{ ...book, built: { ...built, id, name: null }, replaces: undefined }],
    staying: [...backup.staying, replaces!],
  };
}

/** A preview can wait under other screens, and a book that is used meanwhile must stay. */
async function sparingUsed({ shelf }: DeviceContext, backup: Incoming): Promise<Incoming> {
  const untouched = await untouchedAmong(shelf, backup.untouched);
  const used = backup.untouched.filter((book) => !untouched.includes(book));
  return { ...backup, untouched, staying: [...backup.staying, ...used] };
}

/** A book keeps its name and place on this device, and one that comes alone is wanted in sight. */
const entriesOf = ({ books, staying }: Incoming): ListedBook[] =>
  namedApart(
    books.map(({ built, replaces }) => ({
      ...built,
      name: replaces?.name ?? built.name,
      isPutAway: replaces?.isPutAway ?? (books.length > 1 && built.isPutAway),
    })),
    staying,
    (book) => bookName(appI18n, book),
  );

async function adopt(context: DeviceContext, offered: Incoming, progress: Progress): Job {
  const { shelf, bookId } = context;
  const backup = await sparingUsed(context, offered);
  const { books: listed, looseFiles } = shelf.device.get();
  const books = entriesOf(backup);
  if (!books.every(({ file }) => looseFiles.includes(file))) {
    throw new Error('The checked books have been discarded');
  }
  const noRoom = checkRoom(listed.length, backup.staying.length + books.length);
  if (noRoom) return refuse(noRoom);

  const replaced = backup.books.flatMap(({ replaces }) => replaces?.id ?? []);
  const reason = backup.isSafetyCopy ? 'restore' : 'import';
  const kept = await keepOutgoing(context, reason, progress, replaced);
  if (!kept.ok) return kept;

  const openId = replaced.includes(bookId) ? bookId : books.find((book) => !book.isPutAway)?.id;
  await shelf.adopt({ books, dropped: backup.untouched.map(({ id }) => id), openId });
  // A file repeats its entry, in case the list is lost. The import stands without that.
  for (const [place, { id, name, isPutAway }] of books.entries()) {
    const { built } = backup.books[place]!;
    if (id === built.id && name === built.name && isPutAway === built.isPutAway) continue;
    await shelf.changeCover(id, {}).catch(() => undefined);
  }
  return accept(undefined);
}

/** Lists all of a backup's books in one commit, once each book that they replace has a safety copy. */
export function importBackup(context: DeviceContext, chosen: Chosen, progress: Progress): Job {
  const backup = chosen.asNewBook ? asAdded(chosen, context.newId()) : chosen;
  return adopt(context, backup, progress).finally(() =>
    context.shelf.discard(backup.books.map(({ built }) => built)),
  );
}
