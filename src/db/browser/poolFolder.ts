/** Where expo-sqlite keeps every database, in files with random names. */
export const poolFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');

interface StoredFile {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Listed in full first, since callers change the folder. */
export async function entriesOf(folder: FileSystemDirectoryHandle) {
  const entries: [string, StoredFile][] = [];
  for await (const entry of folder as unknown as AsyncIterable<[string, StoredFile]>)
    entries.push(entry);
  return entries;
}

/**
 * Gives a check of whether the pool that is open now is still stored. Its handles cannot tell: in
 * Chromium they go on taking writes after the site's data has been cleared.
 */
export function watchPool(): () => Promise<boolean> {
  let seen: { folder: FileSystemDirectoryHandle; name: string } | undefined;

  async function lookFromRoot() {
    try {
      const folder = await poolFolder();
      const name = seen?.name ?? (await entriesOf(folder))[0]?.[0];
      if (!name) return false;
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
