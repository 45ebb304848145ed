import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Delivery, SharedFile } from '../domain/sharedFile';
import { now } from './clock';
import { writeFile } from './writeFile';

/** The app that a file went to may read it long after the share sheet has closed. */
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

const folder = () => new Directory(Paths.cache, 'shared');

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

function removeOldFiles() {
  for (const file of folder().exists ? folder().list() : []) {
    if (file instanceof File && now() - (file.modificationTime ?? 0) > KEPT_FOR_MS) file.delete();
  }
}

let open: { name: string; closed: Promise<void> } | undefined;

/** React Native's Share drops files on Android. Resolves when the share sheet closes. */
export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  // Android refuses a second share, and a second tap must not rewrite the file under the first.
  if (open?.name === name) return open.closed;
  removeOldFiles();
  const file = new File(folder(), name);
  writeFile(file, data);
  const closed = shareAsync(file.uri, { mimeType }).finally(() => (open = undefined));
  open = { name, closed };
  return closed;
}

/** Neither system says whether its share sheet was used or closed. */
export const deliverFile = (file: SharedFile): Promise<Delivery> =>
  shareFile(file).then(() => 'unknown');

export async function clearSharedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
