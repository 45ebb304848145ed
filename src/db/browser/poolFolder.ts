import { FIRST_FILE } from '../fileNames';

/**
 * Each database has a pool of its own, a folder of files with random names, so no book is opened or
 * spoilt by another. The first has expo-sqlite's usual folder.
 */
export const poolPath = (file: string): string[] =>
  file === FIRST_FILE ? ['expo-sqlite'] : file.split('/');

/** Gives nothing if there is no such folder. */
export async function folderAt(path: string[]): Promise<FileSystemDirectoryHandle | undefined> {
  try {
    let folder = await navigator.storage.getDirectory();
    for (const name of path) folder = await folder.getDirectoryHandle(name);
    return folder;
  } catch (error) {
    if ((error as Error).name === 'NotFoundError') return undefined;
    throw error;
  }
}

interface StoredFile {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Listed in full first, since callers change the folder. */
export async function entriesOf(folder?: FileSystemDirectoryHandle) {
  const entries: [string, StoredFile][] = [];
  for await (const entry of (folder ?? []) as unknown as AsyncIterable<[string, StoredFile]>)
    entries.push(entry);
  return entries;
}

/**
 * Gives a check of whether the pool that is open now is still stored. Its handles cannot tell: in
 * Chromium they go on taking writes after the site's data has been cleared.
 */
export function watchPool(file: string): () => Promise<boolean> {
  let seen: { folder: FileSystemDirectoryHandle; name: string } | undefined;

  async function lookFromRoot() {
    try {
      const folder = await folderAt(poolPath(file));
      const name = seen?.name ?? (await entriesOf(folder))[0]?.[0];
      if (!folder || !name) return false;
      await folder.getFileHandle(name);
      seen = { folder, name };
      return true;
    } catch (error) {
      return (error as Error).name !== 'NotFoundError';
    }
  }

  // One look-up as a rule. The folder's handle may have died in a suspend, so a miss proves nothing.
  return () =>
    seen?.folder.getFileHandle(seen.name).then(() => true, lookFromRoot) ?? lookFromRoot();
}
