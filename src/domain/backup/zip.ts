import JSZip from 'jszip';

import { accept, refuse, type Result } from '../result';
import { MAX_BYTES, type BackupRefusal, type Progress } from './format';

const ENTRY = 'rummy-backup.json';
const MAX_ENTRIES = 100;

type Stream = JSZip.JSZipStreamHelper<Uint8Array>;
/** JSZip documents `internalStream`, but its types leave it out. */
type Entry = JSZip.JSZipObject & { internalStream: (type: 'uint8array') => Stream };

export function concat(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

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
    compression: 'DEFLATE',
    // Higher levels take several times as long on a phone.
    compressionOptions: { level: 1 },
  });
  return collect(stream, MAX_BYTES, progress);
}

const isMacMetadata = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

/** The backup's JSON, wherever in the zip it is and whatever it was renamed to. */
export async function unzip(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Result<Uint8Array, BackupRefusal>> {
  try {
    const entries = Object.values((await JSZip.loadAsync(bytes)).files) as Entry[];
    const jsons = entries.filter(({ name }) => /\.json$/i.test(name) && !isMacMetadata(name));
    if (jsons.length === 0 || entries.length > MAX_ENTRIES) return refuse({ code: 'notABackup' });
    if (jsons.length > 1) return refuse({ code: 'severalBackups' });

    // JSZip's CRC check inflates every entry without limit, so all are measured first.
    let json: Uint8Array = new Uint8Array();
    let room = MAX_BYTES;
    for (const entry of entries.filter(({ dir }) => !dir)) {
      const inflated = await collect(entry.internalStream('uint8array'), room, progress);
      if (!inflated) return refuse({ code: 'tooLarge' });
      room -= inflated.length;
      if (entry === jsons[0]) json = inflated;
    }
    await JSZip.loadAsync(bytes, { checkCRC32: true });
    return accept(json);
  } catch {
    return refuse({ code: 'zipDamaged' });
  }
}
