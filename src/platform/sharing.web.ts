import { Share } from 'react-native';

import type { Delivery, SharedFile } from '../domain/sharedFile';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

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

function download({ name, mimeType, data }: SharedFile) {
  const href = URL.createObjectURL(new Blob([data as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

async function openShareSheet(files: File[]): Promise<Delivery> {
  try {
    await navigator.share({ files });
    return 'saved';
  } catch (error) {
    const { name } = error as Error;
    if (name === 'AbortError') return 'declined';
    if (name === 'NotAllowedError') return 'needsTap';
    throw error;
  }
}

/** On the iOS Home Screen a download can fail with no sign, so there the file is shared. */
export async function deliverFile(file: SharedFile): Promise<Delivery> {
  const isOnHomeScreen = 'standalone' in navigator && navigator.standalone === true;
  if (isOnHomeScreen) {
    const files = [new File([file.data as BlobPart], file.name, { type: file.mimeType })];
    if (navigator.canShare?.({ files })) return openShareSheet(files);
  }
  download(file);
  return isOnHomeScreen ? 'unknown' : 'saved';
}

export async function shareFile(file: SharedFile): Promise<void> {
  if ((await deliverFile(file)) === 'needsTap') download(file);
}

/** A download belongs to the user, and the app keeps no copy. */
export async function clearSharedFiles(): Promise<void> {}
