import type { StoredFile } from '../domain/safetyCopies/copy';
import type { FileToWrite } from './fileWriter';

const FOLDER = 'safety-copies';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });

export async function listCopyFiles(): Promise<StoredFile[]> {
  // TypeScript keeps `values` in a library of async iterables, which Hermes lacks.
  const directory = (await folder()) as unknown as {
    values: () => AsyncIterable<FileSystemFileHandle>;
  };
  const files: StoredFile[] = [];
  for await (const handle of directory.values()) {
    files.push({ name: handle.name, size: (await handle.getFile()).size });
  }
  return files;
}

/** Safari before 26 has no `createWritable`. Every browser has access handles, in a worker only. */
export function writeCopyFile(name: string, bytes: Uint8Array): Promise<void> {
  const worker = new Worker(new URL('./fileWriter', window.location.href));
  return new Promise<void>((resolve, reject) => {
    worker.onmessage = ({ data: failure }) => (failure ? reject(new Error(failure)) : resolve());
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error('The worker that writes files did not load'));
    };
    // One copy that is handed over, where sending would make two.
    const file: FileToWrite = { folder: FOLDER, name, bytes: bytes.slice() };
    worker.postMessage(file, [file.bytes.buffer]);
  }).finally(() => worker.terminate());
}

export async function readCopyFile(name: string): Promise<Uint8Array> {
  const file = await (await (await folder()).getFileHandle(name)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

export const removeCopyFile = async (name: string): Promise<void> =>
  (await folder()).removeEntry(name);
