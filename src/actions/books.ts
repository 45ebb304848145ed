import { readPlayers } from '../db/queries/people';
import { checkBookName, checkNewBook, type NewBook } from '../domain/books/list';
import { copyOfPlayer } from '../domain/books/move';
import { activePlayers } from '../domain/people';
import { create } from '../domain/records/changes';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { accept, refuse, type Result } from '../domain/result';
import { withShownNames } from '../text/books';
import { appI18n } from '../text/i18n';
import type { Context, DeviceAction, DeviceContext } from './context';

interface Creating extends NewBook {
  /** The book whose active players it starts with. */
  playersFromId?: string | null;
  /** The address at which it opens. */
  at?: string;
}

/** Makes a book and opens it. `fill` may add to it first, or undo it all by rejecting. */
export async function createBook(
  { shelf, now, newId }: DeviceContext,
  { playersFromId, at = '/', ...typed }: Creating,
  fill?: (context: Context) => Promise<void>,
): Promise<Result<void>> {
  const { books } = shelf.device.get();
  if (books.some(({ id }) => id === typed.id)) return accept(undefined);
  const checked = checkNewBook(withShownNames(appI18n, books), typed);
  if (!checked.ok) return checked;

  const { id, name, currency } = checked.value;
  const players = playersFromId ? activePlayers(await shelf.visit(playersFromId, readPlayers)) : [];
  const built = await shelf.build({ id, name, isPutAway: false }, async (db) => {
    await db.write((commit) =>
      commit([
        create('settings', { ...DEFAULT_SETTINGS, currency }),
        ...players.map((player) => create('players', copyOfPlayer(player, newId(), now()))),
      ]),
    );
    await fill?.({ db, now, newId });
  });
  return accept(await shelf.adopt({ books: [built], openId: id, at }));
}

export const renameBook: DeviceAction<{ id: string; name: string }> = async ({ shelf }, book) => {
  const name = checkBookName(withShownNames(appI18n, shelf.device.get().books), book);
  return name.ok ? accept(await shelf.changeCover(book.id, { name: name.value })) : name;
};

/** A book that is put away keeps everything, and is still backed up. If it was open, another opens. */
export const putBookAway: DeviceAction<{ id: string; isPutAway: boolean }> = async (
  { shelf },
  { id, isPutAway },
) => {
  const { books, openId } = shelf.device.get();
  const other = books.find((book) => book.id !== id && !book.isPutAway);
  if (isPutAway && !other) return refuse({ code: 'lastBook' });
  await shelf.changeCover(id, { isPutAway });
  if (isPutAway && other && id === openId) await shelf.switchTo(other.id, '/books');
  return accept(undefined);
};
