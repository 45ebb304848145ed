import type { AccessHandlePoolVFS as Pool } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { FacadeVFS, type SqliteModule } from 'expo-sqlite/web/wa-sqlite/FacadeVFS';

import { forgetMessage, noteTraffic } from './garbage';
import { openPool } from './pool';
import { poolPath } from './poolFolder';

const SQLITE_OK = 0;
const SQLITE_BUSY = 5;
const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const SQLITE_CANTOPEN = 14;

const PASSED_ON = [
  'jRead',
  'jWrite',
  'jTruncate',
  'jSync',
  'jFileSize',
  'jSectorSize',
  'jDeviceCharacteristics',
  'jAccess',
  'jDelete',
] as const;
type Calls = Record<(typeof PASSED_ON)[number], (...args: unknown[]) => number>;

/** For SQLite's path of a database, or of a file that it keeps beside one. */
const folderOf = (path: string) => poolPath(path.replace(/^\.\/|-(journal|wal)$/g, '')).join('/');

/**
 * SQLite's view of the browser's storage. metro.config.js gives it to expo-sqlite's worker in place
 * of the class of the same name, which it wraps. Alone, that class throws a full quota straight
 * through SQLite, which then cannot roll back; and one failure to start ends the worker for good.
 */
export class AccessHandlePoolVFS extends FacadeVFS {
  /** By folder. Each is held only while its database is open, so that it can be moved or removed. */
  private readonly pools = new Map<string, Pool>();
  /** The folder of each. */
  private readonly openFiles = new Map<number, string>();
  private hasJustEmptied = false;

  static async create(name: string, module: SqliteModule) {
    // This runs during the worker's first call, so expo-sqlite's own listener comes before it.
    self.addEventListener('message', forgetMessage);
    return new AccessHandlePoolVFS(name, module);
  }

  constructor(name: string, module: SqliteModule) {
    super(name, module);
    for (const method of PASSED_ON) {
      (this as unknown as Calls)[method] = (...args) => this.passOn(method, args);
    }
  }

  private passOn(method: keyof Calls, args: unknown[]): number {
    const endsCommit = method === 'jSync' && this.hasJustEmptied;
    this.hasJustEmptied = false;
    // Once its data is cleared, a private window reads nothing and reports no failure.
    if (method === 'jRead') (args[1] as Uint8Array).fill(0);
    // The text that goes to the page is about as much as was read for it.
    if (method === 'jRead') noteTraffic((args[1] as Uint8Array).length);
    try {
      const [file] = args as [string | number];
      const folder = typeof file === 'string' ? folderOf(file) : this.openFiles.get(file)!;
      const code = (this.pools.get(folder) as unknown as Calls)[method](...args);
      this.hasJustEmptied = method === 'jTruncate' && args[1] === 0;
      // A short write is how a private window reports that it has no room.
      return method === 'jWrite' && code === SQLITE_IOERR ? SQLITE_FULL : code;
    } catch (error) {
      const { name } = error as Error;
      // Emptying the journal is the commit. If the handle dies after that, the write still stands.
      if (endsCommit && name === 'InvalidStateError') return SQLITE_OK;
      return name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  }

  override jOpen(...args: Parameters<FacadeVFS['jOpen']>): number {
    const [path, fileId] = args;
    if (path === null) return SQLITE_CANTOPEN;
    const folder = folderOf(path);
    const pool = this.pools.get(folder);
    if (!pool) {
      this.retryAfter(this.takePool(folder));
      return SQLITE_BUSY;
    }
    const code = pool.jOpen(...args);
    if (code === SQLITE_OK) this.openFiles.set(fileId, folder);
    this.releaseIfIdle(folder);
    return code;
  }

  override jClose(fileId: number): number {
    const folder = this.openFiles.get(fileId);
    if (folder === undefined) return SQLITE_OK;
    try {
      return this.pools.get(folder)!.jClose(fileId);
    } catch {
      return SQLITE_IOERR;
    } finally {
      this.openFiles.delete(fileId);
      this.releaseIfIdle(folder);
    }
  }

  private releaseIfIdle(folder: string) {
    if ([...this.openFiles.values()].includes(folder)) return;
    this.pools
      .get(folder)
      ?.close()
      .catch(() => undefined);
    this.pools.delete(folder);
  }

  /**
   * Every call awaits what is in `retryOps` and shares its failure, whichever database it is for. So
   * the work leaves the list as soon as the call that is opening has begun to wait for it.
   */
  private retryAfter(work: Promise<void>) {
    this._module.retryOps.push({
      then: (resolve, reject) => {
        this._module.retryOps = [];
        return work.then(resolve, reject);
      },
    });
  }

  private async takePool(folder: string) {
    try {
      this.pools.set(folder, await openPool(folder, this._module));
    } catch (error) {
      // A DOMException would reach the page without its name.
      throw new Error(String(error));
    }
  }
}
