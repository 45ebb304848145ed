import { Share } from 'react-native';

import type { SharedFile } from '../domain/reports/sharedFile';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: Error) => {
    // Closing the share sheet is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([data as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A download belongs to the user, and the app keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
