import { Directory, File, Paths } from 'expo-file-system';

import { writeFile } from './writeFile';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'safety-copies');
  directory.create({ idempotent: true });
  return directory;
}

/** Each copy is named by the time at which it was made. */
export const listCopies = async (): Promise<number[]> =>
  folder()
    .list()
    .map(({ name }) => Number(name))
    .filter(Number.isInteger);

export async function writeCopy(id: number, bytes: Uint8Array): Promise<void> {
  // It takes its name only once it is whole.
  const file = new File(folder(), 'unfinished');
  writeFile(file, bytes);
  file.rename(String(id));
}

export const readCopy = (id: number): Promise<Uint8Array> => new File(folder(), String(id)).bytes();

export async function removeCopiesExcept(kept: readonly number[]): Promise<void> {
  for (const file of folder().list()) if (!kept.includes(Number(file.name))) file.delete();
}
