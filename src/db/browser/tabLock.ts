import { StorageError } from '../storageError';

const LOCK = 'books';
const ASK_AGAIN_MS = 1000;

/** Whether the lock was won. If so it is held until the page goes. */
const ask = (options: LockOptions) =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => undefined);
      })
      .catch((error: unknown) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });

let held: Promise<void> | undefined;
let isWaiting = false;

async function take(onBlocked: () => void) {
  if (await ask({ ifAvailable: true })) return;
  isWaiting = true;
  onBlocked();
  // A page kept for the Back button keeps its lock too, until a new request makes the browser drop it.
  while (isWaiting) isWaiting = !(await ask({ signal: AbortSignal.timeout(ASK_AGAIN_MS) }));
}

/** Resolves once this is the one tab that has the book. */
export async function holdTabLock(onBlocked: () => void): Promise<void> {
  if (isWaiting) onBlocked();
  try {
    await (held ??= take(onBlocked));
  } catch (cause) {
    // Browsers withhold locks where they withhold storage: on plain HTTP, or with site data blocked.
    held = undefined;
    isWaiting = false;
    throw new StorageError('unavailable', String(cause), cause);
  }
}
