import { atom, useAtomValue } from 'jotai';

import type { DeviceDb } from '../../db/device';
import type { Device } from '../../domain/books/device';
import { bookName } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { store } from './book';
import { isSampleAtom } from './sample';

export const deviceAtom = atom<Device | null>(null);

let stopFollowing = () => {};

export function followDevice(device: DeviceDb): void {
  stopFollowing();
  stopFollowing = device.subscribe(() => store.set(deviceAtom, device.get()));
}

/** Undefined until the device database has been read. */
export const themeAtom = atom((get) => get(deviceAtom)?.theme);

export const useTheme = () => useAtomValue(themeAtom) ?? 'system';

const booksAtom = atom((get) => get(deviceAtom)?.books ?? []);

export const useBooks = () => useAtomValue(booksAtom);

/** The book that is shown, or has failed to open. Unlike `openId`, it changes with the figures. */
export const shownIdAtom = atom<string | null>(null);

const otherBooksAtom = atom((get) => {
  const shownId = get(shownIdAtom);
  return get(isSampleAtom)
    ? []
    : get(booksAtom).filter((book) => book.id !== shownId && !book.isPutAway);
});

/** Without those that are put away. The sample stands alone. */
export const useOtherBooks = () => useAtomValue(otherBooksAtom);

export const useOpenBookId = () => useAtomValue(shownIdAtom);

const nameAtom = atom((get) => {
  const books = get(booksAtom);
  return books.length > 1 ? books.find(({ id }) => id === get(shownIdAtom))?.name : undefined;
});

/** The open book's name, if there is another to tell it from. */
export function useNameAmongBooks(): string | null {
  const name = useAtomValue(nameAtom);
  return name === undefined ? null : bookName(appI18n, { name });
}
