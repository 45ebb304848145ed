import { AccessHandlePoolVFS } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import type { SqliteModule } from 'expo-sqlite/web/wa-sqlite/FacadeVFS';

import { FILE_HELD } from './held';

/** A database and its journal take one file each. */
const POOL_FILES = 6;
/** Each file of the pool starts with a header that names the database file inside it. */
const HEADER_BYTES = 4096;
const RETRY_MS = 50;
const RETRIES = 60;
/** How a file that another page holds is refused. The second is Safari's way. */
const HELD_ERRORS = ['NoModificationAllowedError', 'InvalidStateError'];

interface AccessHandle {
  getSize(): number;
  write(...args: unknown[]): number;
}
declare const FileSystemSyncAccessHandle: { prototype: AccessHandle };
declare const FileSystemFileHandle: {
  prototype: { createSyncAccessHandle(): Promise<AccessHandle> };
};

/**
 * Waits until the pool holds its files, or has failed and no more of them are on their way. Its
 * own answer to a header that it cannot read is to empty the file, so that write is refused.
 */
async function acquire(pool: AccessHandlePoolVFS) {
  const { write } = FileSystemSyncAccessHandle.prototype;
  const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
  const opening: Promise<unknown>[] = [];
  FileSystemSyncAccessHandle.prototype.write = function (...args) {
    if (this.getSize() > HEADER_BYTES) throw new Error('The header of a stored file is malformed');
    return write.apply(this, args);
  };
  FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
    const handle = createSyncAccessHandle.call(this).catch((error: Error) => {
      throw HELD_ERRORS.includes(error.name) ? new Error(FILE_HELD) : error;
    });
    opening.push(handle);
    return handle;
  };
  try {
    await pool.isReady();
  } finally {
    await Promise.allSettled(opening);
    FileSystemSyncAccessHandle.prototype.write = write;
    FileSystemFileHandle.prototype.createSyncAccessHandle = createSyncAccessHandle;
  }
}

/** Takes hold of all the files in which expo-sqlite keeps databases, or of none. */
export async function openPool(name: string, module: SqliteModule): Promise<AccessHandlePoolVFS> {
  for (let retries = RETRIES; ; retries--) {
    const pool = new AccessHandlePoolVFS(name, module);
    try {
      await acquire(pool);
      // A first start that was cut short leaves too few files, and the pool never adds any itself.
      await pool.addCapacity(POOL_FILES - pool.getCapacity());
      return pool;
    } catch (error) {
      await pool.close();
      // The worker of a page that has just gone can hold the files for a moment after its lock.
      if ((error as Error).message !== FILE_HELD || retries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
