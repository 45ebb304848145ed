import { Share } from 'react-native';

import type { SharedFile } from '../domain/sharedFile';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const SHARING_ALWAYS_SAVES = true;

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  const isShared = await Share.share({ message }).then(
    () => true,
    // Closing the share sheet is not a failure.
    (error: Error) => error.name === 'AbortError',
  );
  if (isShared) return 'shared';
  // There is no share sheet, or the browser will not open it so long after the tap.
  await navigator.clipboard.writeText(message);
  return 'copied';
}

export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([data as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A download belongs to the user, and the app keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
