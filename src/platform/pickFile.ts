import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

let isOpen = false;

/** A file that the user chooses, or null if they choose none. One past `maxBytes` is not read. */
export async function pickFile(maxBytes: number): Promise<Uint8Array | 'tooLarge' | null> {
  // Both platforms take a second tap for an error.
  if (isOpen) return null;
  isOpen = true;
  // iOS hands over a copy in any case. Asked for another, it would leave the first out of reach.
  const copyToCacheDirectory = Platform.OS !== 'ios';
  const picked = await getDocumentAsync({ copyToCacheDirectory }).finally(() => (isOpen = false));
  const asset = picked.assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return copy.size > maxBytes ? 'tooLarge' : await copy.bytes();
  } finally {
    if (copy.exists) copy.delete();
  }
}

/** Removes what the picker left if the app was closed while it read. */
export async function clearPickedFiles(): Promise<void> {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
