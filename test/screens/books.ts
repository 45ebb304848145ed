// What keeps a device's books apart.
import { IN_MEMORY } from '../../src/db/fileNames';
import { BOOK_COLLECTIONS } from '../../src/domain/records/collections';
import type { Mirror } from './mirror';
import { reckon } from './reckoning';
import { itemsAt, type View } from './view';

const OF_THE_DEVICE = ['Books', 'Paywall', 'Help'];
/** Whatever shows a name there took it from a book, and not from a field. */
const NAMING = 'player-row|account|suggested-player|standing|leader|(seat|transfer)-\\d+';
/** A sheet's row is known by its content, so it has the same id in each book that imports it. */
const FROM_A_SHEET = /^[0-9a-z]{14}-\d+/;

const nameOf = ({ name }) => name ?? 'Main book';
const nameOn = (view: View) => itemsAt(view, 'switch-book|in-book')[0]?.texts.join('');
const isSample = (view: View) => itemsAt(view, 'leave-sample').length > 0;

/** The book that the screen says it shows, which during a switch is not yet the device's open one. */
export function fileOn(view: View, mirror: Mirror): string {
  if (isSample(view)) return IN_MEMORY;
  const { books, openId } = mirror.device();
  const open = books.find(({ id }) => id === openId);
  return ([open, ...books].find((book) => nameOf(book) === nameOn(view)) ?? open).file;
}

function checkName(view: View, { books, openId }) {
  const isNamed = books.length > 1 && !isSample(view) && !OF_THE_DEVICE.includes(view.route);
  const name = isNamed ? nameOf(books.find(({ id }) => id === openId)) : undefined;
  if (nameOn(view) !== name) throw new Error(`The screen names ${nameOn(view)}, not ${name}.`);
}

function checkRows(view: View, listed) {
  const inUse = listed.filter(({ isPutAway }) => !isPutAway);
  for (const [place, { texts }] of itemsAt(view, 'book').entries()) {
    const r = reckon(inUse[place].book);
    const [shown = 0] = r.amountsIn(texts.find((text) => / to (collect|pay)/.test(text)) ?? '');
    if (shown !== (r.toCollect() || r.toPayOut())) throw new Error(`A book's row says ${texts}.`);
  }
}

/** For an app at rest. */
export function checkBooks(view: View, mirror: Mirror) {
  const device = mirror.device();
  checkName(view, device);
  if (device.books.length === 1) return;
  const listed = device.books.map((entry) => ({ ...entry, book: mirror.bookIn(entry.file) }));
  checkRows(view, listed);

  const fileOfRecord = new Map<string, string>();
  for (const { file, book } of listed) {
    for (const collection of BOOK_COLLECTIONS.filter((name) => name !== 'settings')) {
      for (const id of book[collection].flatMap(({ id, gameId }) => [id, gameId ?? id])) {
        if ((fileOfRecord.get(id) ?? file) !== file && !FROM_A_SHEET.test(id))
          throw new Error(`Two books have ${id}, one of them in ${collection}.`);
        fileOfRecord.set(id, file);
      }
    }
  }

  const namesIn = ({ players }) => players.map(({ name }) => name);
  const own = namesIn(mirror.bookIn(fileOn(view, mirror)));
  const shown = itemsAt(view, NAMING).flatMap(({ texts }) => texts);
  const stranger = listed
    .flatMap(({ book }) => namesIn(book))
    .find((name) => shown.includes(name) && !own.some((known) => known.includes(name)));
  if (stranger) throw new Error(`${stranger} shows here, but is in another book.`);
}

/** A shared message without its first line, which must name the book whenever the screen does. */
export function withoutBook(text: string, view: View): string {
  const heading = nameOn(view) === undefined ? '' : `Book: ${nameOn(view)}\n\n`;
  if (!text.startsWith(heading)) throw new Error(`A message does not name its book:\n${text}`);
  return text.slice(heading.length);
}
