import { atom, useAtomValue } from 'jotai';

import type { Db } from '../../db/database';
import { attachBooks, contextAtom, store } from './book';
import { readHomeEarly } from '../queries/home';
import { restartScreensAt } from './opening';

/** The sample's database, and the real books that wait behind it. */
const visitAtom = atom<{ sample: Db; books: Db } | null>(null);

const isSampleAtom = atom((get) => {
  const visit = get(visitAtom);
  return visit !== null && visit.sample === get(contextAtom)?.db;
});

export const useIsSample = () => useAtomValue(isSampleAtom);

async function switchTo(db: Db) {
  await attachBooks(db, readHomeEarly(db));
  restartScreensAt('/');
}

export async function enterSample(sample: Db, books: Db): Promise<void> {
  store.set(visitAtom, { sample, books });
  await switchTo(sample);
}

export async function leaveSample(): Promise<void> {
  const visit = store.get(visitAtom);
  if (!visit) return;
  await switchTo(visit.books);
  store.set(visitAtom, null);
  await visit.sample.close();
}
