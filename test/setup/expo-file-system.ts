// Stands in for expo-file-system on Node's files. It refuses what the Kotlin and Swift sources do.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const ROOT = fs.mkdtempSync(join(tmpdir(), 'rummy-phone-'));

/** Past `room` bytes a write stops short without a word, as Android's `FileChannel.write` may. */
export const disk = { room: Infinity };

export function resetDisk() {
  disk.room = Infinity;
  fs.rmSync(ROOT, { recursive: true, force: true });
  for (const folder of ['cache', 'files/SQLite'])
    fs.mkdirSync(join(ROOT, folder), { recursive: true });
}

/** Every file on the phone, by its path from the root. */
export const filesOnDisk = () =>
  fs
    .readdirSync(ROOT, { recursive: true })
    .filter((name) => fs.statSync(join(ROOT, name)).isFile());

class Path {
  constructor(first, ...names) {
    this.path = join(fileURLToPath(first.uri ?? first), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Throws if there is nothing to delete. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  rename(name) {
    this.moveSync({ path: join(dirname(this.path), name) });
  }
  async move(destination) {
    this.moveSync(destination);
  }
  moveSync({ path }) {
    if (fs.existsSync(path)) throw new Error('The destination already exists');
    fs.renameSync(this.path, path);
    this.path = path;
  }
}

export class File extends Path {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get modificationTime() {
    return fs.statSync(this.path).mtimeMs;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(data) {
    fs.writeFileSync(this.path, Buffer.from(data).subarray(0, disk.room));
  }
  /** Unlike `write`, a handle reports a full disk on both systems. */
  open() {
    const writeBytes = (bytes) => {
      const room = disk.room - this.size;
      fs.appendFileSync(this.path, bytes.subarray(0, room));
      if (bytes.length > room) throw new Error('No space left on device');
    };
    return { writeBytes, close() {} };
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

export class Directory extends Path {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const folder = (name) => new Directory(pathToFileURL(ROOT).href, name);
export const Paths = { cache: folder('cache'), document: folder('files') };
