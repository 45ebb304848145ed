import { replaceBook } from '../../db/bulk';
import { openScratch } from '../../db/scratch';
import { sampleBook } from '../../domain/sample/sampleBook';
import { heldSettings } from '../queries/settings';
import { contextAtom, store } from './book';
import { enterSample } from './sample';

/** Shows a made-up book, held in memory, in place of the real one. That is not touched. */
export async function openSample(): Promise<void> {
  const real = store.get(contextAtom);
  if (!real) return;
  const sample = await openScratch();
  await replaceBook(sample, { ...sampleBook(real.now()), settings: [heldSettings.get().settings] });
  await enterSample(sample, real.db);
}
