import { BOOK_COLLECTIONS, type BookCollection } from '../../domain/records/collections';
import { listCopies, writeCopy } from '../../platform/safetyCopies';

interface Made {
  data: Uint8Array;
  createdAt: number;
  counts: Record<BookCollection, number>;
  problem: unknown;
}

/** Keeps a safety copy, unless the book is empty. Rejects if the copy could not be written whole. */
export async function storeCopy(
  made: Made,
  _reason: 'import' | 'restore' | 'upgrade' | 'daily',
): Promise<void> {
  if (BOOK_COLLECTIONS.every((name) => name === 'settings' || made.counts[name] === 0)) return;
  const earlier = await listCopies();
  let id = made.createdAt;
  while (earlier.includes(id)) id += 1;
  await writeCopy(id, made.data);
}
