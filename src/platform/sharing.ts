import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from '../domain/reports/sharedFile';

const folder = () => new Directory(Paths.cache, 'shared');

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

/** React Native's Share drops files on Android. */
export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  await shareAsync(file.uri, { mimeType });
}

export async function clearSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
