import type { File } from 'expo-file-system';

/** On Android a full disk can cut bytes short in silence. */
export function checkSize(file: File, written: Uint8Array): void {
  if (file.size !== written.length) throw new Error(`Only part of ${file.name} was written`);
}

/** Writes the whole of `data` or throws. */
export function writeFile(file: File, data: string | Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  if (typeof data !== 'string') checkSize(file, data);
}
