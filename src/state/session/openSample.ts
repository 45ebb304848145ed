import { replaceBook } from '../../db/bulk';
import { sampleBook } from '../../domain/sample/sampleBook';
import { heldSettings } from '../queries/settings';
import { contextAtom, store } from './book';

/** Shows a made-up book, held in memory, in place of the real one. That is not touched. */
export async function openSample(): Promise<void> {
  const real = store.get(contextAtom);
  await real?.shelf.showSample((db) =>
    replaceBook(db, { ...sampleBook(real.now()), settings: [heldSettings.get().settings] }),
  );
}
