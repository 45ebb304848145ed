// The writes that take in whole books. `afterById` gives each book that one changes, and `leavesCopy`
// the reason for a safety copy of those before it. One that no button starts has a `begin`, which
// resolves once it is under way.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';

import { chooseBackup } from '../../e2e/support/book';
import { choose, hidePage } from '../../e2e/support/backups';
import { at, tap } from '../../e2e/support/game';
import { editBookFile, leaveApp, POOL_HEADER } from '../../e2e/support/pool';
import { moveGame } from '../../src/actions/moveGame';
import { readBook, replaceBook } from '../../src/db/bulk';
import { byId, readBackup, writeBooks } from '../backups';
import { valueOf } from '../play';
import { addBook, contextOf, startShelf } from '../shelf';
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

/** Runs in the page. */
const confirmAtOnce = () =>
  new MutationObserver((_, observer) => {
    const button = document.querySelector('[data-testid="confirm"]');
    if (button) observer.disconnect();
    button?.click();
  }).observe(document, { subtree: true, childList: true });

/** Replaces the open book, and replaces or adds another. It may be cut while it builds their files. */
export async function importBooks({ page, roll, openId, covers }) {
  const otherId = roll.pick(['Club', 'Family'].filter((id) => id !== openId));
  const stock = await stockedBook(roll);
  const books = [openId, otherId].map((id) => ({
    cover: covers.find((cover) => cover.id === id) ?? { id, name: id, isPutAway: false },
    book: stock,
  }));
  const file = Buffer.from(await writeBooks(1, books));
  await page.goto('/settings');
  await page.evaluate(confirmAtOnce);
  return {
    begin: () => choose(page, file),
    sign: { text: 'Backup restored' },
    afterById: { [openId]: stock, [otherId]: stock },
    leavesCopy: 'import',
  };
}

export async function restore({ page, roll, books, openId, copies }) {
  const idOf = ({ bookId }) => bookId ?? openId;
  const others = copies.filter(
    (copy) => !isDeepStrictEqual(byId(copy.book), byId(books[idOf(copy)])),
  );
  if (others.length === 0) return undefined;
  const copy = roll.pick(others);
  await page.goto('/settings');
  await tap(page, 'safety-copies');
  // Counted from the end, since the app may have made its daily copy meanwhile.
  const rows = at(page, 'restore-safety-copy');
  await rows.first().waitFor();
  await rows.nth((await rows.count()) - copies.length + copies.indexOf(copy)).click();
  const sign = { text: 'Safety copy restored' };
  return { button: 'confirm', sign, afterById: { [idOf(copy)]: copy.book }, leavesCopy: 'restore' };
}

/** To a book that has the players already, since new ones would get ids that cannot be foretold. */
export async function move({ page, book, books, openId, covers }) {
  const game = book.games.find(({ state }) => state === 'active');
  const table = book.players.filter(({ id }) => game?.playerIds.includes(id));
  const seats = ({ players }) =>
    table.every(({ name }) => players.some((one) => one.name === name));
  const target = covers.find(({ id }) => id !== openId && seats(books[id]));
  if (!game || !target) return undefined;

  const shelf = await startShelf();
  const context = contextOf(shelf);
  await replaceBook(context.db, book);
  const toBookId = await addBook(shelf, 'Target', books[target.id]);
  valueOf(await moveGame(context, { gameId: game.id, toBookId }));
  const afterById = {
    [openId]: await shelf.visit(context.bookId, readBook),
    [target.id]: await shelf.visit(toBookId, readBook),
  };

  await page.goto(`/game/${game.id}`);
  await tap(page, 'menu', 'move-game');
  await at(page, 'move-to')
    .filter({ hasText: target.name ?? 'Main book' })
    .click();
  return { button: 'confirm', sign: { text: 'Moved to' }, afterById };
}

/** Until the worker that writes a copy starts, the app has only read, and a kill proves little. */
const copyBegun = (page) =>
  page.waitForEvent('worker', {
    predicate: (worker) => worker.url().includes('fileWriter'),
    timeout: 60_000,
  });

/** Runs in the page. Nothing on screen tells of a daily copy, so its sign is its writer's end. */
function reportCopy({ now, openId }) {
  Date.now = () => now;
  const { postMessage, terminate } = Worker.prototype;
  Worker.prototype.postMessage = function (...message) {
    this.isOfOpenBook = message[0].name?.endsWith(openId);
    postMessage.apply(this, message);
  };
  Worker.prototype.terminate = function () {
    if (this.isOfOpenBook) document.body.append('Copied');
    terminate.call(this);
  };
}

export async function daily({ page, roll, openId, copies }) {
  const name = roll.id();
  await page.goto('/players');
  await at(page, 'new-player-name').fill(name);
  await tap(page, 'add-player');
  const latest = Math.max(Date.now(), ...copies.map(({ createdAt }) => createdAt));
  const begun = copyBegun(page);
  await page.evaluate(reportCopy, { now: latest + DAY_MS, openId });
  return {
    begin: () => Promise.all([begun, hidePage(page)]),
    sign: { text: 'Copied' },
    leavesCopy: 'daily',
    isReady: ({ players }) => players.some((player) => player.name === name),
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
