import { AccessHandlePoolVFS } from 'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import type { SqliteModule } from 'expo-sqlite/web/wa-sqlite/FacadeVFS';

import { createQueue } from '../queue';
import { FILE_HELD } from './held';

/** A database and its journal take one file each. */
const POOL_FILES = 2;
/** Each file of the pool starts with a header that names the database file inside it. */
const HEADER_BYTES = 4096;
const RETRY_MS = 50;
const RETRIES = 60;
/** How a file that another page holds is refused. The second is Safari's way. */
const HELD_ERRORS = ['NoModificationAllowedError', 'InvalidStateError'];

interface AccessHandle {
  getSize(): number;
}
declare const FileSystemFileHandle: {
  prototype: { createSyncAccessHandle(): Promise<AccessHandle> };
};

/** Alone, it begins with six files, and each is one more to open at every start. */
class Pool extends AccessHandlePoolVFS {
  override addCapacity() {
    return super.addCapacity(POOL_FILES - this.getCapacity());
  }
}

function refuseWrite() {
  throw new Error('The header of a stored file is malformed');
}

/**
 * Waits until the pool holds its files, or has failed and no more of them are on their way. Its
 * own answer to a header that it cannot read is to empty the file, so that write is refused.
 */
async function acquire(pool: Pool) {
  const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
  const opening: Promise<AccessHandle>[] = [];
  FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
    const guarded = createSyncAccessHandle.call(this).then(
      (handle) =>
        handle.getSize() > HEADER_BYTES ? Object.assign(handle, { write: refuseWrite }) : handle,
      (error: Error) => {
        throw HELD_ERRORS.includes(error.name) ? new Error(FILE_HELD) : error;
      },
    );
    opening.push(guarded);
    return guarded;
  };
  try {
    await pool.isReady();
  } finally {
    for (const handle of await Promise.allSettled(opening)) {
      if (handle.status === 'fulfilled') Reflect.deleteProperty(handle.value, 'write');
    }
    FileSystemFileHandle.prototype.createSyncAccessHandle = createSyncAccessHandle;
  }
}

const inTurn = createQueue();

/** Takes hold of all the files in a database's folder, or of none. */
export async function openPool(folder: string, module: SqliteModule): Promise<AccessHandlePoolVFS> {
  for (let retries = RETRIES; ; retries--) {
    const pool = new Pool(folder, module);
    try {
      await inTurn(() => acquire(pool));
      // A first start that was cut short leaves too few files, and the pool never adds any itself.
      await pool.addCapacity();
      return pool;
    } catch (error) {
      await pool.close();
      // The worker of a page that has just gone can hold the files for a moment after its lock.
      if ((error as Error).message !== FILE_HELD || retries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
