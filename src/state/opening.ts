import { atom, useAtomValue } from 'jotai';

import { openBooks, setAsideDamagedBooks } from '../db/open';
import { toStorageError, type StorageError } from '../db/storageError';
import { attachBooks, contextAtom, store } from './books';
import { attachPremium } from './premium';

/** `blocked` is another browser tab holding the books. Opening goes on when it lets go. */
export type StorageProblem = StorageError['kind'] | 'blocked';

const problemAtom = atom<StorageProblem | null>(null);

/** Whether a read or a write has just met damage, and how many files have been set aside. */
const damageAtom = atom({ isMet: false, filesSetAside: 0 });

const setDamageMet = (isMet: boolean) => store.set(damageAtom, (damage) => ({ ...damage, isMet }));

const statusAtom = atom((get) => get(problemAtom) ?? (get(contextAtom) ? 'open' : 'opening'));

export const useBooksStatus = () => useAtomValue(statusAtom);

export async function openAndAttachBooks(): Promise<void> {
  try {
    const db = await openBooks({ onBlocked: () => store.set(problemAtom, 'blocked') });
    // Before the books, whose arrival paints Home: a subscriber must never glimpse the banner.
    await attachPremium(db);
    await attachBooks(db);
    db.onDamage(() => setDamageMet(true));
    store.set(problemAtom, null);
  } catch (error) {
    store.set(problemAtom, toStorageError(error).kind);
  }
}

export const useDamage = () => useAtomValue(damageAtom);

export const ignoreDamage = () => setDamageMet(false);

/** Keeps the damaged file and opens empty books in its place. Rejects if the file cannot be moved. */
export async function beginNewBooks(): Promise<void> {
  // The screens go first, since their database is about to close.
  store.set(problemAtom, 'damaged');
  await setAsideDamagedBooks();
  store.set(damageAtom, ({ filesSetAside }) => ({
    isMet: false,
    filesSetAside: filesSetAside + 1,
  }));
  await openAndAttachBooks();
}
