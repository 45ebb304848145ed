import { atom, useAtomValue } from 'jotai';

import { openBooks } from '../db/open';
import { toStorageError, type StorageError } from '../db/storageError';
import { attachBooks, contextAtom, store } from './books';
import { attachPremium } from './premium';

/** `blocked` is another browser tab holding the books. Opening goes on when it lets go. */
export type StorageProblem = StorageError['kind'] | 'blocked';

const problemAtom = atom<StorageProblem | null>(null);

const statusAtom = atom((get) => get(problemAtom) ?? (get(contextAtom) ? 'open' : 'opening'));

export const useBooksStatus = () => useAtomValue(statusAtom);

export async function openAndAttachBooks(): Promise<void> {
  try {
    const db = await openBooks({ onBlocked: () => store.set(problemAtom, 'blocked') });
    // Before the books, whose arrival paints Home: a subscriber must never glimpse the banner.
    await attachPremium(db);
    await attachBooks(db);
    store.set(problemAtom, null);
  } catch (error) {
    store.set(problemAtom, toStorageError(error).kind);
  }
}
