import type { Page } from '@playwright/test';

import { replaceBook } from '../../src/db/bulk';
import type { Book } from '../../src/domain/records/collections';
import { driverOf, openTestDatabase } from '../../test/database';

/** In a browser each SQLite file sits inside a file with a random name, after a header this long. */
export const POOL_HEADER = 4096;

/** Goes to a page of the app's origin that does not run the app, and so leaves its files free. */
export async function leaveApp(page: Page): Promise<void> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
}

/** The files of every folder whose name starts so, by name. */
export async function readPool(page: Page, folder = 'expo-sqlite'): Promise<Map<string, Buffer>> {
  const files = await page.evaluate(async (prefix) => {
    const found: [string, string][] = [];
    for await (const [name, handle] of await navigator.storage.getDirectory()) {
      if (!name.startsWith(prefix)) continue;
      for await (const [fileName, file] of handle) {
        // As base64, which crosses to the test many times faster than bytes do.
        const reader = new FileReader();
        // A write in the background, as of premium's status, spoils a read that it overlaps.
        do {
          reader.readAsDataURL(await file.getFile());
          await new Promise((resolve) => reader.addEventListener('loadend', resolve));
        } while (reader.error?.name === 'NotReadableError');
        if (reader.error) throw reader.error;
        found.push([fileName, String(reader.result).split('base64,')[1] ?? '']);
      }
    }
    return found;
  }, folder);
  return new Map(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}

/** The name and bytes of the pool's file whose header says that it holds this file of SQLite's. */
const holderOf = (pool: Map<string, Buffer>, file: string) =>
  [...pool].find(([, bytes]) => bytes.subarray(0, POOL_HEADER).includes(`/${file}\0`));

/** One of SQLite's files as it is on disk now, or nothing if there is no such file. */
export const readSqliteFile = async (page: Page, file = 'books.db'): Promise<Buffer> =>
  holderOf(await readPool(page), file)?.[1].subarray(POOL_HEADER) ?? Buffer.alloc(0);

/** Runs this code first in SQLite's worker, or in another, from the next load on. */
export const prefixWorker = (page: Page, code: string, worker = 'worker') =>
  page.context().route(`**/${worker}-*.js`, async (route) => {
    const body = `${code};${await (await route.fetch()).text()}`;
    await route.fulfill({ contentType: 'text/javascript', body });
  });

/** From the next load on, the app neither looks for its file each second nor takes a spare copy. */
export const stopPolling = (page: Page) => page.addInitScript('window.setInterval = () => 0');

/** Rewrites the pool's file that holds the book, header included. The app must have been left. */
export async function editBookFile(page: Page, edit: (file: Buffer) => Buffer): Promise<void> {
  const [name, file] = holderOf(await readPool(page), 'books.db')!;
  await page.evaluate(
    async ([fileName, base64]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const handle = await pool.getFileHandle(fileName);
      // The app's worker outlives its page by a moment.
      let writer;
      for (let tries = 100; !writer; tries--) {
        writer = await handle.createWritable().catch(async (error) => {
          if (tries === 0) throw error;
          await new Promise((resolve) => setTimeout(resolve, 100));
        });
      }
      await writer.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
      await writer.close();
    },
    [name, edit(file).toString('base64')],
  );
}

/** Opens Home on this book, written straight into the browser's file. */
export async function plantBook(page: Page, book: Book): Promise<void> {
  const db = await openTestDatabase();
  await replaceBook(db, book);
  const planted = driverOf(db).sqlite.serialize();
  await db.close();

  await page.goto('/');
  await page.getByTestId('to-collect').waitFor();
  await leaveApp(page);
  await editBookFile(page, (file) => Buffer.concat([file.subarray(0, POOL_HEADER), planted]));
  await page.goto('/');
}
