import { atom, useAtomValue } from 'jotai';

import { SAMPLE_ID } from '../../db/shelf';
import { contextAtom, store } from './book';

export const isSampleAtom = atom((get) => get(contextAtom)?.bookId === SAMPLE_ID);

export const useIsSample = () => useAtomValue(isSampleAtom);

export async function leaveSample(): Promise<void> {
  const shelf = store.get(contextAtom)?.shelf;
  if (store.get(isSampleAtom)) await shelf?.switchTo(shelf.device.get().openId!);
}
