import JSZip from 'jszip';

import { concat } from '../bytes';
import { crc32 } from './crc32';
import { RefusedError, type Progress, type Stream } from './format';

const ENTRY = 'rummy-backup.json';

type Entry = JSZip.JSZipObject & {
  /** JSZip documents this, but its types leave it out. */
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
  /** Private to JSZip: what the zip's directory says of the entry, unless that is empty. */
  _data: { uncompressedSize?: number; crc32?: number };
  /** Private to JSZip: the source of the entry's content. */
  _decompressWorker(): { push(chunk: { data: Uint8Array; meta: object }): void; end(): void };
};

/**
 * Outside Node, JSZip takes an entry only whole, or from a source of its own. This is the source of
 * an entry whose content never comes, so it gives only what is pushed into it.
 */
function createInlet() {
  const idle = new JSZip().file(ENTRY, new Promise<Uint8Array>(() => undefined));
  return (idle.file(ENTRY) as Entry)._decompressWorker();
}

/** Compresses each chunk as it is pushed, so the JSON is never held whole. */
export async function zip(
  write: (push: (json: Uint8Array) => void) => Promise<void>,
): Promise<Uint8Array> {
  const inlet = createInlet();
  const stream = new JSZip().file(ENTRY, inlet as never).generateInternalStream({
    type: 'uint8array',
    streamFiles: true,
    compression: 'DEFLATE',
    // Higher levels take several times as long on a phone.
    compressionOptions: { level: 1 },
  });
  const chunks: Uint8Array[] = [];
  const ended = new Promise<void>((resolve, reject) =>
    stream.on('end', resolve).on('error', reject),
  );
  // The entry's header comes first, and shows that JSZip is ready for the content.
  const begun = new Promise((resolve) => stream.on('data', (chunk) => resolve(chunks.push(chunk))));
  stream.resume();
  await Promise.race([begun, ended]);
  await write((data) => inlet.push({ data, meta: {} }));
  inlet.end();
  await ended;
  return concat(chunks.splice(0));
}

/** What macOS and Windows add to a folder that they zip. */
const METADATA = /(^|[/\\])(__MACOSX[/\\]|\._|(\.DS_Store|desktop\.ini|Thumbs\.db)$)/i;

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** Inflates no further ahead than its reader has asked. */
async function* inflate(entry: Entry, progress: Progress) {
  const chunks: Uint8Array[] = [];
  let fraction = 0;
  let outcome: 'end' | 'error' | undefined;
  let wake: (value?: unknown) => void;
  const stream = entry.internalStream('uint8array');
  stream
    .on('data', (chunk, { percent }) => {
      stream.pause();
      fraction = percent / 100;
      wake(chunks.push(chunk));
    })
    .on('error', () => wake((outcome = 'error')))
    .on('end', () => wake((outcome ??= 'end')));

  while (chunks.length > 0 || !outcome) {
    const chunk = chunks.shift();
    if (chunk) {
      yield chunk;
      await progress(fraction);
    } else {
      stream.resume();
      await new Promise((resolve) => (wake = resolve));
    }
  }
  if (outcome === 'error') throw new RefusedError({ code: 'zipDamaged' });
}

/** JSZip's own CRC check inflates everything again, with no limit and no pause for the screen. */
async function* extract(entry: Entry, limit: number, progress: Progress) {
  const { uncompressedSize = 0, crc32: expected = 0 } = entry._data;
  let size = 0;
  let crc = 0;
  for await (const chunk of inflate(entry, progress)) {
    // The stated size can lie, so the bytes are counted too.
    size += chunk.length;
    if (Math.max(size, uncompressedSize) > limit) throw new RefusedError({ code: 'tooLarge' });
    crc = crc32(crc, chunk);
    yield chunk;
  }
  if (crc !== expected) throw new RefusedError({ code: 'zipDamaged' });
}

/** The zip's one JSON file, else its one zip, else its only file. No other is inflated. */
export async function unzip(bytes: Uint8Array, limit: number): Promise<Stream<Uint8Array>> {
  const archive = await JSZip.loadAsync(bytes).catch(() => {
    throw new RefusedError({ code: 'zipDamaged' });
  });
  const entries = Object.values(archive.files) as Entry[];
  const files = entries.filter(({ dir, name }) => !dir && !METADATA.test(name));
  const jsons = files.filter(({ name }) => /\.json$/i.test(name));
  const backups = jsons.length > 0 ? jsons : files.filter(({ name }) => /\.zip$/i.test(name));
  if (backups.length > 1) throw new RefusedError({ code: 'severalBackups' });
  const entry = files.length === 1 ? files[0] : backups[0];
  if (!entry) throw new RefusedError({ code: 'notABackup' });
  return (progress) => extract(entry, limit, progress);
}
