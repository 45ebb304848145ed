import { Directory, File, Paths } from 'expo-file-system';

import type { StoredFile } from '../domain/safetyCopies/copy';
import { giveTurn } from './turn';
import { checkSize } from './writeFile';

/** A write holds up every tap until it returns, so a large copy goes in parts. */
const BYTES_PER_WRITE = 256 * 1024;

const folder = () => new Directory(Paths.document, 'safety-copies');

export const listCopyFiles = async (): Promise<StoredFile[]> =>
  (folder().exists ? folder().list() : []).map(({ name, size }) => ({ name, size: size ?? 0 }));

export async function writeCopyFile(name: string, bytes: Uint8Array): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  // On a full iPhone, `write` with `append` raises a native exception that ends the app.
  const handle = file.open();
  try {
    for (let from = 0; from < bytes.length; from += BYTES_PER_WRITE) {
      if (from > 0) await giveTurn();
      handle.writeBytes(bytes.slice(from, from + BYTES_PER_WRITE));
    }
  } finally {
    handle.close();
  }
  checkSize(file, bytes);
}

export const readCopyFile = (name: string): Promise<Uint8Array> => new File(folder(), name).bytes();

export const removeCopyFile = async (name: string): Promise<void> =>
  new File(folder(), name).delete();
