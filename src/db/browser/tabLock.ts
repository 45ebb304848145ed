import { StorageError } from '../storageError';

const LOCK = 'books';

let held: Promise<void> | undefined;
let isWaiting = false;

function request(onBlocked: () => void) {
  return new Promise<void>((resolve, reject) => {
    // The browser lets go when the page does.
    const holdForGood = () => {
      isWaiting = false;
      resolve();
      return new Promise<never>(() => undefined);
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdForGood();
        isWaiting = true;
        onBlocked();
        return navigator.locks.request(LOCK, holdForGood);
      })
      .catch(reject);
  });
}

/** Resolves once this is the one tab that has the books. */
export async function holdTabLock(onBlocked: () => void): Promise<void> {
  if (isWaiting) onBlocked();
  try {
    await (held ??= request(onBlocked));
  } catch (cause) {
    // Browsers withhold locks where they withhold storage: on plain HTTP, or with site data blocked.
    held = undefined;
    throw new StorageError('unavailable', String(cause), cause);
  }
}
