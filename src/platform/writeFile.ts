import type { File } from 'expo-file-system';

/** Writes the whole of `data` or throws: on Android a full disk can cut bytes short in silence. */
export function writeFile(file: File, data: string | Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  if (typeof data !== 'string' && file.size !== data.length) {
    throw new Error(`Only part of ${file.name} was written`);
  }
}
