import { atom, useAtomValue } from 'jotai';

import type { Db } from '../../db/database';
import { attachBook, contextAtom, store } from './book';
import { readHomeEarly } from '../queries/home';
import { restartScreensAt } from './opening';

/** The sample's database, and the real book that waits behind it. */
const visitAtom = atom<{ sample: Db; book: Db } | null>(null);

export const isSampleAtom = atom((get) => {
  const visit = get(visitAtom);
  return visit !== null && visit.sample === get(contextAtom)?.db;
});

export const useIsSample = () => useAtomValue(isSampleAtom);

async function switchTo(db: Db) {
  await attachBook(db, readHomeEarly(db));
  restartScreensAt('/');
}

export async function enterSample(sample: Db, book: Db): Promise<void> {
  store.set(visitAtom, { sample, book });
  await switchTo(sample);
}

export async function leaveSample(): Promise<void> {
  const visit = store.get(visitAtom);
  if (!visit) return;
  await switchTo(visit.book);
  store.set(visitAtom, null);
  await visit.sample.close();
}
