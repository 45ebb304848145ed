import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { expect } from '@playwright/test';

import { auditedBook } from '../../e2e/support/book';
import { at } from '../../e2e/support/game';
import { leaveApp, plantBook, prefixWorker, readSqliteFile } from '../../e2e/support/pool';
import { dice } from '../../src/domain/sample/dice';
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

const PATIENCE_MS = 60_000;

/** Every record as text, less what two runs of one write cannot share: its new ids and its time. */
function comparable(book, before) {
  const known = new Set(Object.values(before).flatMap((records) => records.map(({ id }) => id)));
  const mask = (key, value) => {
    if (key === 'id' || key === 'sourceId') return known.has(value) ? value : 'new';
    return /^date$|At$/.test(key) && value > STOCKED_AT ? 'now' : value;
  };
  return Object.entries(book)
    .flatMap(([table, records]) => records.map((record) => table + JSON.stringify(record, mask)))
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
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

/** Kills the browser `delay` ms after the tap, or at the sign if that is sooner. Gives the sign's time. */
async function tapAndKill(device, page, { button, sign }, delay) {
  const heard = (word) =>
    new Promise((resolve) =>
      page.on('console', (message) => message.text() === word && resolve(performance.now())),
    );
  const [tapped, acknowledged] = [heard('tapped'), heard('acknowledged')];
  await at(page, button).hover();
  await page.evaluate(report, sign);
  await page.mouse.down();
  // The browser may be gone before it answers.
  page.mouse.up().catch(() => undefined);

  const tappedAt = await tapped;
  let took;
  const signed = acknowledged.then((time) => (took = time - tappedAt));
  await Promise.race([signed, sleep(delay ?? PATIENCE_MS, undefined, { ref: false })]);
  await device.kill();
  assert(delay !== undefined || took !== undefined, 'the write was never acknowledged');
  return took;
}

/** Starts the browser and lets the app recover. A journal that is not empty is an open transaction. */
async function reopen(device) {
  const page = await device.launch('about:blank');
  await leaveApp(page);
  const wasInTransaction = (await readSqliteFile(page, 'books.db-journal')).length > 0;
  await page.goto('/');
  await expect(at(page, 'to-collect'), 'the books did not open').toBeVisible({
    timeout: PATIENCE_MS,
  });
  return { page, wasInTransaction, book: await auditedBook(page) };
}

/** The next write in turn, or an import, which restocks, when the books offer it no target. */
async function prepare(kind, scene) {
  const write = await WRITES[kind](scene);
  if (!write) return prepare('import', scene);
  let before = scene.book;
  if (write.isReady) {
    // The file can be read in the middle of one of the draft's own writes.
    await expect(async () =>
      assert(write.isReady((before = await auditedBook(scene.page)))),
    ).toPass({ timeout: PATIENCE_MS });
  }
  return { ...write, kind, before };
}

/**
 * Kills a real browser in the middle of writes. After each kill the file must hold exactly the books
 * before the write or exactly those after it, and the latter if the screen had acknowledged it.
 */
export async function killRepeatedly(device, { seed, kills, onKill = () => undefined }) {
  const roll = dice(seed);
  const kinds = Object.keys(WRITES);
  const tally = {};
  const signTimes = new Map();
  let page = await device.launch();
  await plantBook(page, await stockedBook(roll));
  await at(page, 'to-collect').waitFor();
  let book = await auditedBook(page);

  for (let kill = 0; kill < kills; kill += 1) {
    const isSlow = roll.chance(70);
    if (isSlow) await prefixWorker(page, SLOW_DISK);
    const write = await prepare(kinds[kill % kinds.length], { page, book, roll });
    // The first of a kind runs to its sign, which measures the span that later kills are spread over.
    const timing = `${write.kind} ${isSlow}`;
    const [span, fraction] = [signTimes.get(timing), roll.between(0, 1100) / 1000];
    const delay = roll.chance(15) || !span ? undefined : span * fraction;
    const took = await tapAndKill(device, page, write, delay);
    if (took) signTimes.set(timing, took);

    try {
      const reopened = await reopen(device);
      ({ page, book } = reopened);
      const isDone = !isDeepStrictEqual(book, write.before);
      assert(isDone || !took, 'an acknowledged write was lost');
      if (isDone) {
        assert.deepEqual(comparable(book, write.before), comparable(write.after, write.before));
        await write.checkDone?.(page);
      }
      const unacknowledged = isDone
        ? 'kept'
        : reopened.wasInTransaction
          ? 'rolledBack'
          : 'notBegun';
      tally[write.kind] ??= { notBegun: 0, rolledBack: 0, kept: 0, acknowledged: 0 };
      tally[write.kind][took ? 'acknowledged' : unacknowledged] += 1;
    } catch (error) {
      const when = delay === undefined ? 'at its sign' : `${Math.round(delay)} ms after its tap`;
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
