import JSZip from 'jszip';

import { concat } from '../bytes';
import { accept, refuse, type Result } from '../result';
import { crc32 } from './crc32';
import { MAX_BYTES, partOf, type BackupRefusal, type Progress } from './format';

const ENTRY = 'rummy-backup.json';

type Stream = JSZip.JSZipStreamHelper<Uint8Array>;
type Entry = JSZip.JSZipObject & {
  /** JSZip documents this, but its types leave it out. */
  internalStream: (type: 'uint8array') => Stream;
  /** Private to JSZip: what the zip's directory says of the entry, unless that is empty. */
  _data: { uncompressedSize?: number; crc32?: number };
};

/** Collects a stream, pausing for `progress`. Gives null as soon as it passes `limit` bytes. */
const collect = (stream: Stream, limit: number, progress: Progress) =>
  new Promise<Uint8Array | null>((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let size = 0;
    stream
      .on('data', (chunk, { percent }) => {
        size += chunk.length;
        if (size > limit) {
          stream.pause();
          return resolve(null);
        }
        chunks.push(chunk);
        const turn = progress(percent / 100);
        if (!turn) return;
        stream.pause();
        turn.then(() => size <= limit && stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => resolve(concat(chunks)))
      .resume();
  });

export async function zip(json: Uint8Array, progress: Progress): Promise<Uint8Array | null> {
  const stream = new JSZip().file(ENTRY, json).generateInternalStream({
    type: 'uint8array',
    // Otherwise nothing comes out, and so nothing can pause it, until all is compressed.
    streamFiles: true,
    compression: 'DEFLATE',
    // Higher levels take several times as long on a phone.
    compressionOptions: { level: 1 },
  });
  return collect(stream, MAX_BYTES, progress);
}

/** What macOS and Windows add to a folder that they zip. */
const METADATA = /(^|[/\\])(__MACOSX[/\\]|\._|(\.DS_Store|desktop\.ini|Thumbs\.db)$)/i;

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** JSZip's own CRC check inflates everything again, with no limit and no pause for the screen. */
async function extract(
  entry: Entry,
  progress: Progress,
): Promise<Result<Uint8Array, BackupRefusal>> {
  const { uncompressedSize = 0, crc32: expected = 0 } = entry._data;
  // The stated size can lie, so the bytes are counted too.
  const content =
    uncompressedSize <= MAX_BYTES &&
    (await collect(entry.internalStream('uint8array'), MAX_BYTES, partOf(progress, 0, 0.8)));
  if (!content) return refuse({ code: 'tooLarge' });
  const isWhole = (await crc32(content, partOf(progress, 0.8, 1))) === expected;
  return isWhole ? accept(content) : refuse({ code: 'zipDamaged' });
}

/** The zip's one JSON file, else its one zip, else its only file. No other is inflated. */
export async function unzip(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Result<Uint8Array, BackupRefusal>> {
  try {
    const entries = Object.values((await JSZip.loadAsync(bytes)).files) as Entry[];
    const files = entries.filter(({ dir, name }) => !dir && !METADATA.test(name));
    const jsons = files.filter(({ name }) => /\.json$/i.test(name));
    const backups = jsons.length > 0 ? jsons : files.filter(({ name }) => /\.zip$/i.test(name));
    if (backups.length > 1) return refuse({ code: 'severalBackups' });
    const entry = files.length === 1 ? files[0] : backups[0];
    return entry ? await extract(entry, progress) : refuse({ code: 'notABackup' });
  } catch {
    return refuse({ code: 'zipDamaged' });
  }
}
