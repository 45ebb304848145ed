import type { Page } from '@playwright/test';

import { generateSeason } from '../src/domain/sample/season';
import { auditedBook, chooseBackup } from './support/book';
import { at, expectSeats, newGame, playRounds, tap } from './support/game';
import { plantBook, prefixWorker, stopPolling } from './support/pool';
import { expect, test } from './support/test';

const SEASON = generateSeason({ seed: 3, games: 12, players: 5, endsAt: 1e12 });

/** Runs in SQLite's worker. Every open handle dies once `safari.callsLeft` more calls are made. */
function behaveAsSafari() {
  const safari = (self.safari = { callsLeft: Infinity, deaths: [], isRefusing: false });
  const handles = [];
  const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
    safari.callsLeft = Infinity;
    if (safari.isRefusing) throw new DOMException('', 'UnknownError');
    const handle = await createSyncAccessHandle.call(this).catch(() => {
      throw new DOMException('The object is in an invalid state.', 'InvalidStateError');
    });
    handles.push(handle);
    return handle;
  };
  for (const method of ['read', 'write', 'truncate', 'flush', 'getSize']) {
    const call = FileSystemSyncAccessHandle.prototype[method];
    FileSystemSyncAccessHandle.prototype[method] = function (...args) {
      if (safari.callsLeft-- === 0) {
        safari.deaths.push(method);
        for (const handle of handles.splice(0)) handle.close();
      }
      return call.apply(this, args);
    };
  }
}

/** Changes the state above, and gives all of it. */
const safari = (page: Page, change = {}) =>
  page
    .workers()
    .findLast((worker) => worker.url().includes('/worker-'))!
    .evaluate((next) => Object.assign(self.safari, next), change);

async function addPlayer(page: Page, name: string) {
  await at(page, 'new-player-name').fill(name);
  await at(page, 'new-player-name').press('Enter');
}

test.beforeEach(({ page }) => prefixWorker(page, `(${behaveAsSafari})()`));

test('files that another tab holds are waited for, however long', async ({ page, context }) => {
  // The first tab has its files and no lock.
  await page.addInitScript(() => {
    navigator.locks.request = async (_name, _options, granted) => granted({});
  });
  await newGame(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(at(second, 'storage-blocked')).toContainText('Open in another tab');

  await page.close();
  await expect(at(second, 'resume-game')).toBeVisible();
});

test('a game goes on after its handles have died', async ({ page }) => {
  await newGame(page);
  // The first save of a page also has to open the journal.
  await page.reload();
  for (const scores of [
    [0, 12, 13],
    [21, 0, 23],
  ]) {
    await at(page, 'add-round').waitFor();
    await safari(page, { callsLeft: 0 });
    await playRounds(page, scores);
  }
  expect((await safari(page)).deaths).toHaveLength(2);
  await page.reload();
  await expectSeats(page, 'total', [21, 12, 36]);
  expect((await auditedBook(page)).rounds).toHaveLength(2);
});

test('a save is made once, at whichever of its steps the handles die', async ({ page }) => {
  await stopPolling(page);
  await page.goto('/players');
  await at(page, 'new-player-name').waitFor();
  const names = [];
  // Until a save has ended before its handles were due to die.
  for (let step = 0; (await safari(page, { callsLeft: step })).deaths.length === step; step++) {
    names.push(`Player ${step}`);
    await addPlayer(page, `Player ${step}`);
    await expect(page.getByText(`Player ${step} added`)).toBeVisible();
    await expect(at(page, 'error')).toBeHidden();
  }
  expect((await safari(page)).deaths.slice(-2)).toEqual(['truncate', 'flush']);
  await page.reload();
  await at(page, 'new-player-name').waitFor();
  const { players } = await auditedBook(page);
  expect(players.map(({ name }) => name).sort()).toEqual(names.sort());
});

test('handles that cannot be opened again fail the save, until they can', async ({ page }) => {
  await page.goto('/players');
  await at(page, 'new-player-name').waitFor();
  await safari(page, { callsLeft: 0, isRefusing: true });
  await addPlayer(page, 'Meena');
  await expect(at(page, 'error')).toContainText('Not saved');

  await safari(page, { isRefusing: false });
  await addPlayer(page, 'Meena');
  await expect(at(page, 'player-row')).toHaveCount(1);
  expect((await auditedBook(page)).players).toHaveLength(1);
});

test('an import works after the handles have died', async ({ page }) => {
  await page.goto('/settings');
  await chooseBackup(page, SEASON);
  await at(page, 'confirm').waitFor();
  await safari(page, { callsLeft: 0 });
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await auditedBook(page)).toEqual(SEASON);
});

test('screens read on after the handles have died', async ({ page }) => {
  // Taking the spare copy would leave every page of so small a book in SQLite's cache.
  await stopPolling(page);
  await plantBook(page, SEASON);
  await at(page, 'to-collect').waitFor();
  await safari(page, { callsLeft: 0 });
  await tap(page, 'open-stats');
  await expect(at(page, 'leader').first()).toBeVisible();
  expect((await safari(page)).deaths).toHaveLength(1);
});
