import type { Progress } from './format';

const POLYNOMIAL = 0xedb88320;
const BYTES_PER_STEP = 256 * 1024;

const TABLE = new Int32Array(256).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function update(before: number, bytes: Uint8Array): number {
  let crc = before;
  for (let at = 0; at < bytes.length; at += 1)
    crc = (crc >>> 8) ^ TABLE[(crc ^ bytes[at]!) & 0xff]!;
  return crc;
}

/** A zip's checksum, signed as JSZip reads it. JSZip does not export its own. */
export async function crc32(bytes: Uint8Array, progress: Progress): Promise<number> {
  let crc = -1;
  for (let from = 0; from < bytes.length; from += BYTES_PER_STEP) {
    crc = update(crc, bytes.subarray(from, from + BYTES_PER_STEP));
    await progress(from / bytes.length);
  }
  return ~crc;
}
