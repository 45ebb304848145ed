import { atom, getDefaultStore, useAtomValue } from 'jotai';

import type { Context } from '../../actions/context';
import type { Db } from '../../db/database';
import { readPlayers } from '../../db/queries/people';
import { readSettings } from '../../db/queries/settings';
import type { Change } from '../../domain/records/changes';
import type { Player } from '../../domain/records/people';
import { DEFAULT_SETTINGS } from '../../domain/records/settings';
import { now } from '../../platform/clock';
import { newId } from '../../platform/ids';

export const store = getDefaultStore();

export const contextAtom = atom<Context | null>(null);

// Nearly every screen needs these two, and they stay small, so they are held for the app's life.
export const settingsAtom = atom(DEFAULT_SETTINGS);
export const playersAtom = atom<ReadonlyMap<string, Player>>(new Map());

async function readHeld(db: Db) {
  const [settings, players] = await Promise.all([readSettings(db), readPlayers(db)]);
  return () => {
    store.set(settingsAtom, settings);
    store.set(playersAtom, new Map(players.map((player) => [player.id, player])));
  };
}

function follow(changes: readonly Change[]) {
  for (const change of changes) {
    if (change.op === 'remove') continue;
    if (change.collection === 'settings') store.set(settingsAtom, change.record);
    if (change.collection === 'players') {
      store.set(playersAtom, new Map(store.get(playersAtom)).set(change.record.id, change.record));
    }
  }
}

let detach = () => {};

/** Makes an open database the one that screens read and actions write, once `alongside` is done. */
export async function attachBook(db: Db, ...alongside: Promise<void>[]): Promise<void> {
  const [hold] = await Promise.all([readHeld(db), ...alongside]);
  detach();
  hold();
  store.set(contextAtom, { db, now, newId });
  detach = db.onCommit((changes) => {
    if (changes === 'everything') void readHeld(db).then((holdAgain) => holdAgain());
    else follow(changes);
  });
}

function attached(context: Context | null): Context {
  if (!context) throw new Error('The books are read before they are open');
  return context;
}

export const useActionContext = (): Context => attached(useAtomValue(contextAtom));
