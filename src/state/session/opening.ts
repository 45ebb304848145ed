import { atom, useAtomValue } from 'jotai';

import type { Upgrade } from '../../db/migrate';
import { storedFiles } from '../../db/open';
import { Shelf, type Arrival } from '../../db/shelf';
import { toStorageError, type StorageError } from '../../db/storageError';
import { newId } from '../../platform/ids';
import { loadBackups } from '../backup/jobs';
import { begin, jobAtom } from '../backup/running';
import { contextAtom, prepareBook, store } from './book';
import { followDevice, shownIdAtom } from './device';
import { readHomeEarly } from '../queries/home';
import { attachPremium } from '../premium/entitlement';

/** `blocked` is another browser tab holding the book. Opening goes on when it lets go. */
export type StorageProblem = StorageError['kind'] | 'blocked';

const problemAtom = atom<StorageProblem | null>(null);

/** Whether a read or a write has just met damage. */
const damageAtom = atom(false);

const setDamageMet = (isMet: boolean) => store.set(damageAtom, isMet);

/** Where the screens start afresh after another book has been attached, and how often they have. */
const restartAtom = atom<{ count: number; path: string } | null>(null);

export const useRestart = () => useAtomValue(restartAtom);

export const restartScreensAt = (path: string) =>
  store.set(restartAtom, (last) => ({ count: (last?.count ?? 0) + 1, path }));

const statusAtom = atom((get) => {
  if (get(jobAtom) === 'upgrading') return 'upgrading';
  return get(problemAtom) ?? (get(contextAtom) ? 'open' : 'opening');
});

export const useBookStatus = () => useAtomValue(statusAtom);

const upgrade: Upgrade = async (connection, version) => {
  const progress = begin('upgrading');
  try {
    await (await loadBackups()).upgradeBook(connection, version, progress);
    store.set(problemAtom, null);
  } catch (error) {
    throw toStorageError(error);
  } finally {
    store.set(jobAtom, null);
  }
};

async function attach(shelf: Shelf, { bookId, db: opening, listed, at }: Arrival) {
  let problem: StorageProblem | null = null;
  try {
    const db = await opening;
    const [show] = await Promise.all([
      prepareBook({ shelf, bookId, db }),
      readHomeEarly(db),
      listed,
    ]);
    // The book's arrival paints Home, where a subscriber must never glimpse the banner.
    attachPremium(shelf.device);
    db.onDamage(() => store.get(shownIdAtom) === bookId && setDamageMet(true));
    show();
  } catch (error) {
    problem = toStorageError(error).kind;
  }
  // All in one turn, so that no screen is drawn with one book's name and another's figures.
  store.set(shownIdAtom, bookId);
  store.set(problemAtom, problem);
  setDamageMet(false);
  if (at) restartScreensAt(at);
}

let started: Shelf | undefined;

const currentShelf = (): Shelf =>
  (started ??= new Shelf(
    storedFiles(() => store.set(problemAtom, 'blocked')),
    newId,
    upgrade,
  ));

export async function openAndAttachBook(shelf = currentShelf()): Promise<void> {
  started = shelf;
  followDevice(shelf.device);
  shelf.onArrival = (arrival) => attach(shelf, arrival);
  await shelf.start().catch((error: unknown) => store.set(problemAtom, toStorageError(error).kind));
}

/** Opens another book at an address. If it cannot be opened, the app's root says why. */
export const switchBook = (bookId: string, at?: string) => currentShelf().switchTo(bookId, at);

export const useDamage = () => useAtomValue(damageAtom);

export const ignoreDamage = () => setDamageMet(false);

/** Keeps the damaged file and opens an empty book in its place. Rejects if the file cannot be moved. */
export async function beginNewBook(): Promise<void> {
  // The screens go first, since their database is about to close.
  store.set(problemAtom, 'damaged');
  await currentShelf().setAside('/settings');
}
