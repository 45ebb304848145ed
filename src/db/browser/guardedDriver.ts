import { transact, type Driver, type Work } from '../connection';
import { openExpoDriver } from '../expoDriver';
import { createQueue } from '../queue';
import { StorageError } from '../storageError';
import { reportStorageGone } from '../storageGone';
import { watchPool } from './poolFolder';
import { createSpareCopy } from './spareCopy';

const LOOK_EVERY_MS = 1000;
/** How SQLite reports a dead handle: the second when it comes to open the journal. */
const DEAD_HANDLE = /disk I\/O error|unable to open/i;
const TOUCH_FILE = 'pragma shrink_memory; pragma user_version';

const goneError = (cause?: unknown) =>
  new StorageError('gone', 'The site’s data has been cleared', cause);

/**
 * A driver for a file that the browser can take away. Handles that have died, as Safari's do in a
 * suspend, are opened again with `pragmas`. Once the file is erased, writes fail and reads go on.
 * Only the open book is watched between writes, and has a spare copy.
 */
export async function openGuardedDriver(
  name: string,
  pragmas: string,
  isOpenBook: () => boolean,
): Promise<Driver> {
  let file = await openExpoDriver(name);
  /** What calls go to: the file, or the spare copy once that has gone. */
  let source: Driver = file;
  let isGone = false;
  let isClosed = false;
  let mustReopen = false;
  const isStored = watchPool(name);
  const spare = createSpareCopy(isStored);
  const writing = createQueue();
  const mending = createQueue();

  async function look() {
    if (!isGone && (await isStored())) return;
    await mending(async () => {
      // A closed file may have been set aside.
      if (isGone || isClosed) return;
      isGone = true;
      source = (await spare.latest()) ?? source;
      reportStorageGone();
    });
  }

  async function reopen() {
    mustReopen = true;
    await file.close().catch(() => undefined);
    file = await openExpoDriver(name);
    await file.exec(pragmas);
    source = file;
    mustReopen = false;
    await spare.forget();
  }

  /** A transaction that a dead handle cut short is rolled back on opening, so it can be run again. */
  async function attempt<T>(call: (driver: Driver) => Promise<T>): Promise<T> {
    const used = source;
    try {
      return await call(used);
    } catch (error) {
      if (isClosed) throw error;
      await look();
      await mending(async () => {
        if (used !== source) return;
        if (isGone) throw goneError(error);
        if (!mustReopen && !DEAD_HANDLE.test(String(error))) throw error;
        await reopen();
      });
      return call(source);
    }
  }

  function refuseIfGone() {
    if (!isGone) return;
    reportStorageGone();
    throw goneError();
  }

  async function writeScript(script: string) {
    // Side by side, so that a save waits no longer for the look.
    await Promise.all([attempt(async (driver) => isGone || transact(driver, script)), look()]);
    refuseIfGone();
    spare.follow(script);
  }

  /** Work of many calls may not be repeatable, so its handles are tried first. */
  async function writeAtLength(work: Work) {
    await attempt((driver) => driver.exec(TOUCH_FILE));
    refuseIfGone();
    await transact(file, work).finally(() => look().then(refuseIfGone));
    await spare.forget();
    void keepWatch();
  }

  async function keepWatch() {
    if (!isOpenBook()) return;
    await look();
    await writing(async () => isGone || isClosed || mustReopen || spare.refresh(file));
  }
  const timer = setInterval(keepWatch, LOOK_EVERY_MS);

  return {
    exec: (script) => attempt((driver) => driver.exec(script)),
    all: (sql, params) => attempt((driver) => driver.all(sql, params)),
    transaction: (work) =>
      writing(() => (typeof work === 'string' ? writeScript(work) : writeAtLength(work))),
    async close() {
      isClosed = true;
      clearInterval(timer);
      await spare.forget();
      await file.close();
    },
  };
}
