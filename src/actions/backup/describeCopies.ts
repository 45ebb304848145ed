import { readCounts } from '../../domain/backup/read';
import type { SafetyCopy } from '../../domain/safetyCopies/copy';
import { readCopyFile } from '../../platform/safetyCopies';
import { isEmptyBook, listCopies } from './safetyCopies';

/** Release 1 left the contents out of a copy's name, and copied even an empty book. */
async function described(copy: SafetyCopy): Promise<SafetyCopy[]> {
  if (copy.contents) return [copy];
  const contents = await readCounts(await readCopyFile(copy.name));
  return contents && isEmptyBook(contents) ? [] : [{ ...copy, contents }];
}

/** The copies to offer, latest first. */
export const describeCopies = async (): Promise<SafetyCopy[]> =>
  (await Promise.all((await listCopies()).map(described))).flat();
