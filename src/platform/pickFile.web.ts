import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(maxBytes: number): Promise<Uint8Array | 'tooLarge' | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return file.size > maxBytes ? 'tooLarge' : new Uint8Array(await file.arrayBuffer());
}
