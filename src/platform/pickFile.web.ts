import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(maxBytes: number): Promise<Uint8Array | 'tooLarge' | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return asset.file.size > maxBytes ? 'tooLarge' : new Uint8Array(await asset.file.arrayBuffer());
}

/** A browser reads the user's own file, and makes no copy. */
export async function clearPickedFiles(): Promise<void> {}
