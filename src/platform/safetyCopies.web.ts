const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('safety-copies', { create: true });

async function names(): Promise<string[]> {
  const found: string[] = [];
  // TypeScript keeps `keys` in a library of async iterables, which Hermes lacks.
  const directory = (await folder()) as unknown as { keys: () => AsyncIterable<string> };
  for await (const name of directory.keys()) found.push(name);
  return found;
}

const fileOf = async (id: number) => (await (await folder()).getFileHandle(String(id))).getFile();

export async function listCopies(): Promise<number[]> {
  const ids = (await names()).map(Number).filter(Number.isInteger);
  // A write that was cut short leaves an empty file.
  const sizes = await Promise.all(ids.map(async (id) => (await fileOf(id)).size));
  return ids.filter((_, place) => sizes[place] !== 0);
}

export async function writeCopy(id: number, bytes: Uint8Array): Promise<void> {
  const handle = await (await folder()).getFileHandle(String(id), { create: true });
  const writer = await handle.createWritable();
  await writer.write(bytes as Uint8Array<ArrayBuffer>);
  await writer.close();
}

export const readCopy = async (id: number): Promise<Uint8Array> =>
  new Uint8Array(await (await fileOf(id)).arrayBuffer());

export async function removeCopiesExcept(kept: readonly number[]): Promise<void> {
  for (const name of await names()) {
    if (!kept.includes(Number(name))) await (await folder()).removeEntry(name);
  }
}
