import type { AccessHandlePoolVFS as Pool } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { FacadeVFS, type SqliteModule } from 'expo-sqlite/web/wa-sqlite/FacadeVFS';

import { openPool } from './pool';

const SQLITE_OK = 0;
const SQLITE_BUSY = 5;
const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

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

/**
 * SQLite's view of the browser's storage. metro.config.js gives it to expo-sqlite's worker in place
 * of the class of the same name, which it wraps. Alone, that class throws a full quota straight
 * through SQLite, which then cannot roll back; and one failure to start ends the worker for good.
 */
export class AccessHandlePoolVFS extends FacadeVFS {
  /** Held only while a database is open, so that a damaged one can be moved. */
  private pool: Pool | undefined;
  private readonly openFiles = new Set<number>();
  private hasJustEmptied = false;

  static async create(name: string, module: SqliteModule) {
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
    try {
      const code = (this.pool as unknown as Calls)[method](...args);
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
    if (!this.pool) {
      this._module.retryOps.push(this.takePool());
      return SQLITE_BUSY;
    }
    const code = this.pool.jOpen(...args);
    if (code === SQLITE_OK) this.openFiles.add(args[1]);
    return code;
  }

  override jClose(fileId: number): number {
    try {
      return this.pool?.jClose(fileId) ?? SQLITE_OK;
    } catch {
      return SQLITE_IOERR;
    } finally {
      if (this.openFiles.delete(fileId) && this.openFiles.size === 0) {
        this.pool?.close().catch(() => undefined);
        this.pool = undefined;
      }
    }
  }

  private async takePool() {
    try {
      this.pool = await openPool(this.name, this._module);
    } catch (error) {
      // Left in the list, this failure would be the answer to every later call.
      this._module.retryOps = [];
      // A DOMException would reach the page without its name.
      throw new Error(String(error));
    }
  }
}
