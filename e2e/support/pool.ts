import type { Page } from '@playwright/test';

import { poolPath } from '../../src/db/browser/poolFolder';
import { replaceBook } from '../../src/db/bulk';
import { writeCover } from '../../src/db/covers';
import { DEVICE_FILE, FIRST_FILE } from '../../src/db/fileNames';
import { type Device, NEW_DEVICE } from '../../src/domain/books/device';
import type { Book } from '../../src/domain/records/collections';
import { driverOf, openTestDatabase, openTestDriver } from '../../test/database';

/** In a browser each SQLite file sits inside a file with a random name, after a header this long. */
export const POOL_HEADER = 4096;

/** Goes to a page of the app's origin that does not run the app, and so leaves its files free. */
export async function leaveApp(page: Page): Promise<void> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
}

/** The files of every folder whose path starts so, by name: by default, the open book's. */
export async function readPool(page: Page, folder?: string): Promise<Map<string, Buffer>> {
  const folders = folder?.split('/') ?? poolPath(await openFile(page));
  const files = await page.evaluate(async (path) => {
    const found: [string, string][] = [];
    let parent = await navigator.storage.getDirectory();
    for (const name of path.slice(0, -1)) parent = await parent.getDirectoryHandle(name);
    for await (const [name, handle] of parent) {
      if (!name.startsWith(path.at(-1))) continue;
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
  }, folders);
  return new Map(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}

/** The name and bytes of the pool's file whose header says that it holds this file of SQLite's. */
const holderOf = (pool: Map<string, Buffer>, file: string) =>
  [...pool].find(([, bytes]) => bytes.subarray(0, POOL_HEADER).includes(`/${file}\0`));

/** One of SQLite's files as it is on disk now, or nothing if there is no such file. */
export async function readSqliteFile(page: Page, name?: string): Promise<Buffer> {
  const file = name ?? (await openFile(page));
  const pool = await readPool(page, poolPath(file.replace('-journal', '')).join('/'));
  return holderOf(pool, file)?.[1].subarray(POOL_HEADER) ?? Buffer.alloc(0);
}

export async function readDevice(page: Page): Promise<Device> {
  const { sqlite } = openTestDriver(await readSqliteFile(page, DEVICE_FILE));
  const isBegun = sqlite.prepare('select 1 from sqlite_schema').get();
  const record = isBegun && sqlite.prepare('select record from device').pluck().get();
  sqlite.close();
  return record ? JSON.parse(record) : NEW_DEVICE;
}

async function openFile(page: Page): Promise<string> {
  const { books, openId } = await readDevice(page);
  return books.find(({ id }) => id === openId)?.file ?? FIRST_FILE;
}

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
  const book = await openFile(page);
  const [name, file] = holderOf(await readPool(page), book)!;
  await page.evaluate(
    async ([path, fileName, base64]) => {
      let pool = await navigator.storage.getDirectory();
      for (const folder of path) pool = await pool.getDirectoryHandle(folder);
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
    [poolPath(book), name, edit(file).toString('base64')],
  );
}

/** Opens Home on this book, written straight into the browser's file. */
export async function plantBook(page: Page, book: Book): Promise<void> {
  await page.goto('/');
  await page.getByTestId('to-collect').waitFor();
  await leaveApp(page);

  const db = await openTestDatabase();
  const { books, openId } = await readDevice(page);
  await replaceBook(db, book);
  await writeCover(
    db,
    books.find(({ id }) => id === openId)!,
  );
  const planted = driverOf(db).sqlite.serialize();
  await db.close();
  await editBookFile(page, (file) => Buffer.concat([file.subarray(0, POOL_HEADER), planted]));
  await page.goto('/');
}
