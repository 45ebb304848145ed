import { backupDatabaseAsync } from 'expo-sqlite';

import { transact, type Driver } from '../connection';
import { openExpoDriver, type ExpoDriver } from '../expoDriver';
import { createQueue } from '../queue';

/** A larger book gets no copy, since a cheap phone has no memory for one. */
const MAX_BYTES = 16 * 2 ** 20;
const FITS = 'select 1 from pragma_page_count, pragma_page_size where page_count * page_size <= ?';

/**
 * The book in memory, to export from once the site's data is cleared: a private window can then
 * read nothing through its open handles. A save only leaves its script here, to be run later.
 */
export function createSpareCopy(isStored: () => Promise<boolean>) {
  const inTurn = createQueue();
  const behind: string[] = [];
  let copy: ExpoDriver | undefined;
  let isDue = true;

  async function drop() {
    const dropped = copy;
    copy = undefined;
    behind.length = 0;
    await dropped?.close().catch(() => undefined);
  }

  async function take(file: ExpoDriver) {
    isDue = false;
    if ((await file.all(FITS, [MAX_BYTES])).length === 0) return;
    copy = await openExpoDriver(':memory:');
    await backupDatabaseAsync({ sourceDatabase: file.database, destDatabase: copy.database });
    if (!(await isStored())) await drop();
  }

  async function catchUp() {
    if (copy && behind.length > 0) await transact(copy, behind.splice(0).join(';'));
  }

  return {
    follow: (script: string) => void (copy && behind.push(script)),
    /** No transaction may run on the file meanwhile. */
    refresh: (file: ExpoDriver) => inTurn(() => (isDue ? take(file) : catchUp()).catch(drop)),
    /** For a change that cannot be followed. The next refresh copies the file again. */
    forget: () =>
      inTurn(() => {
        isDue = true;
        return drop();
      }),
    /** The copy with every acknowledged write in it, if there is one. */
    latest: (): Promise<Driver | undefined> =>
      inTurn(async () => {
        await catchUp().catch(drop);
        return copy;
      }),
  };
}
