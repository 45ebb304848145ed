import { atom, getDefaultStore, useAtomValue } from 'jotai';

import type { DeviceContext } from '../../actions/context';
import { now } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { followCommits } from '../queries/followCommits';
import { heldPlayers } from '../queries/players';
import { heldSettings } from '../queries/settings';

export const store = getDefaultStore();

export const contextAtom = atom<DeviceContext | null>(null);

let detach = () => {};

/** Reads what every screen needs of a book, and gives the way to make it the one that they use. */
export async function prepareBook(book: Omit<DeviceContext, 'now' | 'newId'>): Promise<() => void> {
  const { db } = book;
  const holds = await Promise.all([heldSettings.load(db), heldPlayers.load(db)]);
  return () => {
    if (store.get(contextAtom)?.db === db) return;
    detach();
    detach = followCommits(db);
    for (const hold of holds) hold();
    store.set(contextAtom, { ...book, now, newId });
  };
}

function attached(context: DeviceContext | null): DeviceContext {
  if (!context) throw new Error('The book is read before it is open');
  return context;
}

export const useActionContext = (): DeviceContext => attached(useAtomValue(contextAtom));
