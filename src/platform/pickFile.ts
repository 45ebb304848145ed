import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A file that the user chooses, or null if they choose none. One past `maxBytes` is not read. */
export async function pickFile(maxBytes: number): Promise<Uint8Array | 'tooLarge' | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return copy.size > maxBytes ? 'tooLarge' : await copy.bytes();
  } finally {
    copy.delete();
  }
}
