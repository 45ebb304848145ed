import { atom, getDefaultStore, useAtomValue } from 'jotai';

import type { Context } from '../../actions/context';
import type { Db } from '../../db/database';
import { now } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { followCommits } from '../queries/followCommits';
import { heldPlayers } from '../queries/players';
import { heldSettings } from '../queries/settings';

export const store = getDefaultStore();

export const contextAtom = atom<Context | null>(null);

let detach = () => {};

/** Makes an open database the one that screens read and actions write, once `alongside` is done. */
export async function attachBook(db: Db, ...alongside: Promise<void>[]): Promise<void> {
  const [holdSettings, holdPlayers] = await Promise.all([
    heldSettings.load(db),
    heldPlayers.load(db),
    ...alongside,
  ]);
  if (store.get(contextAtom)?.db === db) return;
  detach();
  detach = followCommits(db);
  holdSettings();
  holdPlayers();
  store.set(contextAtom, { db, now, newId });
}

function attached(context: Context | null): Context {
  if (!context) throw new Error('The book is read before it is open');
  return context;
}

export const useActionContext = (): Context => attached(useAtomValue(contextAtom));
