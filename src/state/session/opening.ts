import { atom, useAtomValue } from 'jotai';

import type { Upgrade } from '../../db/migrate';
import { openBook, setAsideDamagedBook } from '../../db/open';
import { toStorageError, type StorageError } from '../../db/storageError';
import { loadBackups } from '../backup/jobs';
import { begin, jobAtom } from '../backup/running';
import { attachBook, contextAtom, store } from './book';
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

export async function openAndAttachBook(): Promise<void> {
  try {
    const db = await openBook({ onBlocked: () => store.set(problemAtom, 'blocked'), upgrade });
    // The book's arrival paints Home, where a subscriber must never glimpse the banner.
    await attachBook(db, attachPremium(db), readHomeEarly(db));
    db.onDamage(() => setDamageMet(true));
    store.set(problemAtom, null);
  } catch (error) {
    store.set(problemAtom, toStorageError(error).kind);
  }
}

export const useDamage = () => useAtomValue(damageAtom);

export const ignoreDamage = () => setDamageMet(false);

/** Keeps the damaged file and opens an empty book in its place. Rejects if the file cannot be moved. */
export async function beginNewBook(): Promise<void> {
  // The screens go first, since their database is about to close.
  store.set(problemAtom, 'damaged');
  await setAsideDamagedBook();
  setDamageMet(false);
  restartScreensAt('/settings');
  await openAndAttachBook();
}
