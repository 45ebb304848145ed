// Stands in for expo-sharing, after its SharingModule.kt, which is the stricter of the two.
import { File, Paths } from './expo-file-system';

/** The sheet stays open until the test closes it. Neither platform says whether it was used. */
export const shareSheet = { open: undefined };

export async function shareAsync(uri, { mimeType } = {}) {
  if (shareSheet.open) throw new Error('Another share request is being processed now.');
  if (![Paths.cache, Paths.document].some((folder) => uri.startsWith(`${folder.uri}/`))) {
    throw new Error('Not allowed to read file under given URL.');
  }
  await new Promise((close, fail) => {
    shareSheet.open = { file: new File(uri), mimeType, close, fail };
  }).finally(() => (shareSheet.open = undefined));
}
