import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { expect } from '@playwright/test';

import { auditedBook } from '../../e2e/support/book';
import { readCopies } from '../../e2e/support/backups';
import { at } from '../../e2e/support/game';
import {
  leaveApp,
  plantBook,
  prefixWorker,
  readDevice,
  readSqliteFile,
} from '../../e2e/support/pool';
import { dice } from '../../src/domain/sample/dice';
import { copiesToKeep } from '../../src/domain/safetyCopies/policy';
import { byId } from '../backups';
import { bookIn, isOfRelease1 } from './bookWrites';
import { stockedBook, STOCKED_AT } from './stock';
import { WRITES } from './writes';

/** A commit is over in a few milliseconds. On a slow disk more of the kills land inside one. */
const SLOW_DISK = `{
  const { write } = FileSystemSyncAccessHandle.prototype;
  FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
    const until = performance.now() + bytes.byteLength / 2000;
    while (performance.now() < until);
    return write.call(this, bytes, options);
  };
}`;

/** A safety copy is one call to the disk. Here it goes in parts, so that a kill can cut it short. */
const SLOW_COPY = `{
  const { write } = FileSystemSyncAccessHandle.prototype;
  FileSystemSyncAccessHandle.prototype.write = function (bytes) {
    let at = 0;
    while (at < bytes.length) {
      at += write.call(this, bytes.subarray(at, at + Math.ceil(bytes.length / 20)), { at });
      const until = performance.now() + 10;
      while (performance.now() < until);
    }
    return at;
  };
}`;

const PATIENCE_MS = 60_000;

const MINTED = ['id', 'sourceId', 'gameId', 'roundId'];

/** Every record as text, less what two runs of one write cannot share: its new ids and its time. */
function comparable(book, before = book) {
  const known = new Set(Object.values(before).flatMap((records) => records.map(({ id }) => id)));
  const mask = (key, value) => {
    if (MINTED.includes(key)) return known.has(value) ? value : 'new';
    return key.endsWith('At') && value > STOCKED_AT ? 'now' : value;
  };
  // A backup and the database give a record's fields in different orders.
  const textOf = (record) =>
    JSON.stringify(Object.fromEntries(Object.entries(record).sort()), mask);
  return Object.entries(book)
    .flatMap(([collection, records]) => records.map((record) => collection + textOf(record)))
    .sort();
}

/** Runs in the page. It reports the tap, and the sign as soon as that is in the document. */
function report({ testID, text, isGone = false }) {
  addEventListener('pointerup', () => console.log('tapped'), { capture: true });
  new MutationObserver((_, observer) => {
    const places = document.querySelectorAll(testID ? `[data-testid="${testID}"]` : 'body');
    const isShown = [...places].some(({ textContent }) =>
      testID && text ? textContent === text : textContent.includes(text ?? ''),
    );
    if (isShown === isGone) return;
    observer.disconnect();
    console.log('acknowledged');
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

const heard = (page, word) =>
  new Promise((resolve) =>
    page.on('console', (message) => message.text() === word && resolve(performance.now())),
  );

async function press(page, button) {
  const tapped = heard(page, 'tapped');
  await at(page, button).hover();
  await page.mouse.down();
  // The browser may be gone before it answers.
  page.mouse.up().catch(() => undefined);
  await tapped;
}

/** Kills the browser `delay` ms into the write, or at its sign if that is sooner. Gives the sign's time. */
async function beginAndKill(device, page, { button, begin, sign }, delay) {
  const acknowledged = heard(page, 'acknowledged');
  if (button) await at(page, button).waitFor();
  // An upgrade's sign comes in the page that is loaded next.
  await Promise.all([page.evaluate(report, sign), page.addInitScript(report, sign)]);
  await (button ? press(page, button) : begin());

  const begunAt = performance.now();
  let took;
  const signed = acknowledged.then((time) => (took = Math.max(time - begunAt, 1)));
  await Promise.race([signed, sleep(delay ?? PATIENCE_MS, undefined, { ref: false })]);
  await device.kill();
  assert(delay !== undefined || took !== undefined, 'the write was never acknowledged');
  return took;
}

/**
 * Every book, and the open one apart, once the app has cleared up after a kill. A first try may
 * catch a file in the middle of a write of the app's own, such as a draft's.
 */
async function booksAtRest(page, isReady = () => true) {
  let held;
  await expect(async () => {
    const { books: covers, openId, looseFiles, move } = await readDevice(page);
    assert.deepEqual({ looseFiles, move }, { looseFiles: [], move: null });
    const books = {};
    for (const { id, file } of covers) books[id] = await auditedBook(page, file);
    held = { covers, books, openId, book: books[openId] };
    assert(isReady(held.book));
  }).toPass({ timeout: PATIENCE_MS });
  return held;
}

async function restock(page, roll) {
  await plantBook(page, await stockedBook(roll));
  await at(page, 'to-collect').waitFor();
  return booksAtRest(page);
}

/** Where SQLite's header keeps `user_version`. */
const SCHEMA_AT = 60;

/**
 * Starts the browser, looks at what the kill left, and lets the app recover. A journal that is not
 * empty is an open transaction. Each copy that would be listed must pass an import's checks.
 */
async function reopen(device, earlierCopies) {
  const page = await device.launch('about:blank');
  await leaveApp(page);
  const { copies, hasHalfWritten } = await readCopies(page);
  for (const copy of copies) {
    copy.book = earlierCopies.find(({ name }) => name === copy.name)?.book;
    copy.book ??= await bookIn(copy.bytes);
  }
  const { books, openId, looseFiles, move } = await readDevice(page);
  const { file } = books.find(({ id }) => id === openId);
  const isInTransaction = (await readSqliteFile(page, `${file}-journal`)).length > 0;
  const isHalfDone = isInTransaction || hasHalfWritten || looseFiles.length > 0 || move !== null;
  const schema = (await readSqliteFile(page)).readInt32BE(SCHEMA_AT);
  await page.goto('/');
  await expect(at(page, 'to-collect'), 'the book did not open').toBeVisible({
    timeout: PATIENCE_MS,
  });
  return { page, copies, isHalfDone, isInTransaction, schema, ...(await booksAtRest(page)) };
}

const namesOf = (copies) => copies.map(({ name }) => name);

/** Throws if the kill lost anything, and otherwise names what became of the write. */
function judge(write, isAcknowledged, { books, openId, copies: earlierCopies }, found) {
  const before = { ...books, [openId]: write.before };
  const { afterById = { [openId]: write.after ?? write.before }, leavesCopy } = write;
  const added = found.copies.filter(({ name }) => !namesOf(earlierCopies).includes(name));
  for (const name of namesOf(copiesToKeep([...added, ...earlierCopies]))) {
    assert(namesOf(found.copies).includes(name), `the safety copy ${name} was lost`);
  }

  const copyOf = (id) =>
    added.find(({ reason, bookId }) => reason === leavesCopy && (bookId ?? openId) === id);
  const newCopy = copyOf(openId);
  const isDone = write.isDone?.({ ...found, newCopy }) ?? !isDeepStrictEqual(found.books, before);
  assert(isDone || !isAcknowledged, 'an acknowledged write was lost');
  const expected = { ...before, ...(isDone && afterById) };
  assert.deepEqual(Object.keys(found.books), Object.keys(expected));
  for (const [id, book] of Object.entries(expected)) {
    if (book === before[id]) assert.deepEqual(found.books[id], book);
    else assert.deepEqual(comparable(found.books[id], before[id]), comparable(book, before[id]));
    if (!isDone || !leavesCopy || !afterById[id] || !before[id]) continue;
    assert(copyOf(id), 'the book has no safety copy');
    // A backup keeps each record with its game, whenever it was written.
    assert.deepEqual(byId(copyOf(id).book), byId(before[id]));
  }

  if (isAcknowledged) return 'acknowledged';
  if (isDone) return 'kept';
  return found.isHalfDone || newCopy ? 'rolledBack' : 'notBegun';
}

/** The next write in turn, or an import, which restocks, when the books offer it no target. */
async function prepare(kind, scene) {
  const write = await WRITES[kind](scene);
  if (!write) return prepare(kind === 'move' ? 'importBooks' : 'import', scene);
  const { book } = write.isReady ? await booksAtRest(scene.page, write.isReady) : scene;
  return { kind, before: book, ...write };
}

/**
 * Kills a real browser in the middle of writes. After each kill the files must hold exactly the books
 * before the write or exactly those after it, and the latter if the screen had acknowledged it.
 * No safety copy may be lost or broken, and a book that was replaced must have one.
 */
export async function killRepeatedly(device, { seed, kills, onKill = () => undefined }) {
  const roll = dice(seed);
  const kinds = Object.keys(WRITES);
  const tally = {};
  const signTimes = new Map();
  const scene = { page: await device.launch(), roll, copies: [] };
  Object.assign(scene, await restock(scene.page, roll));

  for (let kill = 0; kill < kills; kill += 1) {
    const { page, book } = scene;
    const kind = kinds[kill % kinds.length];
    if (!['import', 'upgrade'].includes(kind) && (await isOfRelease1(book))) {
      Object.assign(scene, await restock(page, roll));
    }
    const isSlow = roll.chance(70);
    if (isSlow) await prefixWorker(page, SLOW_DISK);
    if (isSlow) await prefixWorker(page, SLOW_COPY, 'fileWriter');
    const write = await prepare(kind, scene);
    // The first of a kind runs to its sign, which measures the span that later kills are spread over.
    const timing = `${write.kind} ${isSlow}`;
    const [span, fraction] = [signTimes.get(timing), roll.between(0, 1100) / 1000];
    const delay = roll.chance(15) || !span ? undefined : span * fraction;
    const took = await beginAndKill(device, page, write, delay);
    if (took) signTimes.set(timing, took);

    try {
      const found = await reopen(device, scene.copies);
      tally[write.kind] ??= { notBegun: 0, rolledBack: 0, kept: 0, acknowledged: 0 };
      tally[write.kind][judge(write, took !== undefined, scene, found)] += 1;
      Object.assign(scene, found);
    } catch (error) {
      const when = delay === undefined ? 'at its sign' : `${Math.round(delay)} ms into it`;
      const replay = `npm run soak -- --seed ${seed} --kills ${kill + 1}`;
      throw new Error(
        `Seed ${seed} fails at kill ${kill + 1} (${write.kind}, ${when}). Run it again with: ${replay}\n${error.message}`,
        { cause: error },
      );
    }
    onKill(kill + 1);
  }
  return tally;
}
