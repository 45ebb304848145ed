// Stands in for expo-document-picker, after its DocumentPickerModule.kt and .swift.
import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';

import { Platform } from 'react-native';

import { File, Paths } from './expo-file-system';

/** While it is open, the test calls `choose` with a file, an error, or nothing to cancel. */
export const picker = { choose: undefined };

function copyOf(bytes, ...path) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (picker.choose) throw new Error('Different document picking in progress.');
  const chosen = await new Promise((choose) => (picker.choose = choose));
  picker.choose = undefined;
  if (chosen instanceof Error) throw chosen;
  if (!chosen) return { canceled: true, assets: null };

  const { name, bytes } = chosen;
  // iOS opens its picker with `asCopy`, and Android gives the user's own document.
  let uri = Platform.OS === 'ios' ? copyOf(bytes, '../tmp/Inbox', name) : 'content://documents/1';
  if (copyToCacheDirectory) uri = copyOf(bytes, 'DocumentPicker', randomUUID() + extname(name));
  return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
}
