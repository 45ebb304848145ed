// The writes that take in a whole book. Each `leavesCopy`: a safety copy, for that reason, of the
// book before it. One that no button starts has a `begin`, which resolves once it is under way.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';

import { chooseBackup } from '../../e2e/support/book';
import { hidePage } from '../../e2e/support/backups';
import { at, tap } from '../../e2e/support/game';
import { editBookFile, leaveApp, POOL_HEADER } from '../../e2e/support/pool';
import { readBackup } from '../backups';
import { valueOf } from '../play';
import { stockedBook } from './stock';

const RELEASE_1 = 'test/fixtures/release-1';
const SCHEMA_OF_RELEASE_1 = 2;
const DAY_MS = 86_400_000;

export const bookIn = async (bytes) =>
  valueOf(await readBackup(new Uint8Array(bytes), () => undefined)).book;

const bookOfRelease1 = () => bookIn(readFileSync(`${RELEASE_1}/backup.zip`));

export const isOfRelease1 = async ({ players }) =>
  isDeepStrictEqual(players, (await bookOfRelease1()).players);

export async function importFile({ page, roll }) {
  const after = await stockedBook(roll);
  await page.goto('/settings');
  await chooseBackup(page, after);
  return { button: 'confirm', sign: { text: 'Backup restored' }, after, leavesCopy: 'import' };
}

export async function restore({ page, book, roll, copies }) {
  const others = copies.filter((copy) => !isDeepStrictEqual(copy.book, book));
  if (others.length === 0) return undefined;
  const copy = roll.pick(others);
  await page.goto('/settings');
  await tap(page, 'safety-copies');
  // Counted from the end, since the app may have made its daily copy meanwhile.
  const rows = at(page, 'restore-safety-copy');
  await rows.first().waitFor();
  await rows.nth((await rows.count()) - copies.length + copies.indexOf(copy)).click();
  const sign = { text: 'Safety copy restored' };
  return { button: 'confirm', sign, after: copy.book, leavesCopy: 'restore' };
}

/** Until the worker that writes a copy starts, the app has only read, and a kill proves little. */
const copyBegun = (page) =>
  page.waitForEvent('worker', {
    predicate: (worker) => worker.url().includes('fileWriter'),
    timeout: 60_000,
  });

/** Runs in the page. Nothing on screen tells of a daily copy, so its sign is its writer's end. */
function reportCopy(now) {
  Date.now = () => now;
  const { terminate } = Worker.prototype;
  Worker.prototype.terminate = function () {
    document.body.append('Copied');
    terminate.call(this);
  };
}

export async function daily({ page, book, copies }) {
  const theme = book.settings[0]?.theme === 'dark' ? 'light' : 'dark';
  await page.goto('/settings');
  await tap(page, `theme-${theme}`);
  const latest = Math.max(Date.now(), ...copies.map(({ createdAt }) => createdAt));
  const begun = copyBegun(page);
  await page.evaluate(reportCopy, latest + DAY_MS);
  return {
    begin: () => Promise.all([begun, hidePage(page)]),
    sign: { text: 'Copied' },
    leavesCopy: 'daily',
    isReady: ({ settings }) => settings[0]?.theme === theme,
    isDone: ({ newCopy }) => newCopy !== undefined,
  };
}

/** Whatever is left of it, the next start must finish the upgrade and open the same book. */
export async function upgrade({ page }) {
  const database = gunzipSync(readFileSync(`${RELEASE_1}/books.db.gz`));
  await leaveApp(page);
  await editBookFile(page, (file) => Buffer.concat([file.subarray(0, POOL_HEADER), database]));
  return {
    begin: () => Promise.all([copyBegun(page), page.goto('/', { waitUntil: 'commit' })]),
    sign: { testID: 'to-collect' },
    before: await bookOfRelease1(),
    leavesCopy: 'upgrade',
    isDone: ({ schema, isInTransaction }) => schema > SCHEMA_OF_RELEASE_1 && !isInTransaction,
  };
}
