// A browser's worker. It writes one file, and answers with null or with what went wrong.

export interface FileToWrite {
  folder: string;
  name: string;
  bytes: Uint8Array;
}

/** TypeScript keeps this in its library for workers, which cannot be loaded beside the DOM's. */
interface FileInWorker {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array, options: { at: number }): number;
    flush(): Promise<void> | void;
    close(): Promise<void> | void;
  }>;
}

async function write({ folder, name, bytes }: FileToWrite) {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(folder, { create: true });
  const file = await directory.getFileHandle(name, { create: true });
  const handle = await (file as unknown as FileInWorker).createSyncAccessHandle();
  try {
    const written = handle.write(bytes, { at: 0 });
    if (written !== bytes.length) throw new Error(`Only part of ${name} was written`);
    await handle.flush();
  } finally {
    await handle.close();
  }
}

self.onmessage = async ({ data }: MessageEvent<FileToWrite>) =>
  self.postMessage(await write(data).then(() => null, String));
