import { readFileSync, truncateSync, utimesSync } from 'node:fs';

import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { Platform } from 'react-native';

import {
  bookIn,
  choose,
  confirmPreview,
  failAdoption,
  KEPT,
  openBook,
  press,
  shown,
  takeShared,
  told,
} from '../../../../test/phoneFiles';

import { driverOf, openTestDatabase } from '../../../../test/database';
import { cachedPremium, cachePremium } from '../../../../test/premium';
import { renderApp } from '../../../../test/renderApp';
import { disk, File, filesOnDisk, Paths } from '../../../../test/setup/expo-file-system';
import { shareSheet } from '../../../../test/setup/expo-sharing';
import { shelfOf } from '../../../../test/shelf';
import { readBook, replaceBook } from '../../../db/bulk';
import { findRecord } from '../../../db/read';
import { emptyBook } from '../../../domain/records/collections';
import { generateSeason } from '../../../domain/sample/season';
import { writeCopyFile } from '../../../platform/safetyCopies';
import { shareFile } from '../../../platform/sharing';

const mine = generateSeason({ seed: 9, games: 3, players: 4, endsAt: Date.now() });
mine.players[0].name = 'రమేష్ 🃏';

async function openSettings() {
  const db = await openTestDatabase();
  await replaceBook(db, mine);
  await renderApp('/settings', db);
  return db;
}

const storedMark = (db) => db.write(() => findRecord(db, 'backupMarks', 'backup'));

test('an export is shared once, holds the whole book, and is remembered', async () => {
  await openSettings();
  await press('backup-export');
  await press('backup-export');
  const { name, mimeType, bytes } = await takeShared();
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^rummy-backup-[\d-]+\.zip$/),
    'application/zip',
  ]);
  expect(await bookIn(bytes)).toEqual(mine);
  await press('confirm');
  await told(/^Last made/);
  expect(screen.queryByTestId('error')).toBeNull();
});

test('a share sheet that was only closed does not count as a backup', async () => {
  const db = await openSettings();
  await press('backup-export');
  await takeShared();
  await told('Did you save the backup?');
  await press('cancel');
  expect(await storedMark(db)).toBeUndefined();
});

test('nothing is shared when the disk is full', async () => {
  const db = await openSettings();
  disk.room = 100;
  await press('backup-export');
  expect(await shown('error')).toHaveTextContent(/Check the free space/);
  expect([shareSheet.open, await storedMark(db)]).toEqual([undefined, undefined]);
});

test('a book that does not add up leaves as a rescue file, which is no backup', async () => {
  const db = await openSettings();
  driverOf(db).sqlite.exec('update settlements set pot = pot + 1');
  await press('backup-export');
  const { name, bytes } = await takeShared();
  expect(name).toMatch(/^rummy-rescue-[\d-]+\.zip$/);
  expect(await shown('error')).toHaveTextContent(/rescue file and not a backup.*no longer add up/s);
  expect(screen.queryByText('Did you save the backup?')).toBeNull();
  expect(await storedMark(db)).toBeUndefined();

  await choose(bytes);
  await told(/It may be a rescue file/);
});

test('an import that is turned down at its preview leaves no trace', async () => {
  const db = await openSettings();
  await choose(KEPT);
  await shown('preview-games');
  await press('cancel');
  const { device } = await shelfOf(db);
  await waitFor(() => expect(device.get().looseFiles).toEqual([]));
  expect([await readBook(db), filesOnDisk()]).toEqual([mine, []]);
});

test('an empty Home restores a backup, and keeps no copy of nothing', async () => {
  const { routeName } = await renderApp();
  await choose(KEPT.subarray(0, -30), 'restore-backup');
  expect(await shown('error')).toHaveTextContent(/damaged or incomplete/);

  await choose(KEPT, 'restore-backup');
  await confirmPreview('0 → 20');
  expect([await openBook(), filesOnDisk()]).toEqual([await bookIn(KEPT), []]);
  expect([routeName(), screen.queryByTestId('restore-backup')]).toEqual(['Home', null]);
});

test('a refusal is in plain words, with its technical cause folded beneath', async () => {
  await openSettings();
  const json = await (await JSZip.loadAsync(KEPT)).file(/json$/)[0].async('string');
  await choose(Buffer.from(json.replace('"firstDealerId"', '"dealer"')));
  expect(await shown('error')).toHaveTextContent(/^Part of this backup has been changed or lost/);
  expect(screen.queryByText(/firstDealerId/)).toBeNull();
  await press('error-details');
  expect(await shown('error-cause')).toHaveTextContent(/^Game 1 · “firstDealerId” is wrong/);
});

test('Android alone says when the database and its log pass 25 MB', async () => {
  async function isToldAt(logBytes) {
    const sizes = { 'books.db': 20 * 2 ** 20, 'books.db-wal': logBytes };
    for (const [name, size] of Object.entries(sizes)) {
      const file = new File(Paths.document, 'SQLite', name);
      file.create({ overwrite: true });
      truncateSync(file.path, size);
    }
    cleanup();
    await openSettings();
    await act(() => new Promise(setImmediate));
    return screen.queryByTestId('outgrown-android-backup') !== null;
  }
  expect(await isToldAt(5 * 2 ** 20)).toBe(false);
  expect(await isToldAt(5 * 2 ** 20 + 1)).toBe(Platform.OS === 'android');
});

test('a closed picker says nothing, and a damaged file is refused and not kept', async () => {
  const db = await openSettings();
  await choose(undefined);
  expect(screen.queryByTestId('error')).toBeNull();
  await choose(KEPT.subarray(0, -30));
  expect(await shown('error')).toHaveTextContent(/damaged or incomplete/);
  expect([await readBook(db), filesOnDisk()]).toEqual([mine, []]);
});

test.each([
  ['the safety copy does not fit', () => (disk.room = 100), /safety copy could not be kept/],
  ['the commit fails', failAdoption, /out of space/],
])('the book and the earlier safety copy stay when %s', async (_, spoil, words) => {
  await writeCopyFile('1', KEPT);
  await openSettings();
  await choose(KEPT);
  await shown('preview-games');
  spoil();
  await press('confirm');
  expect(await shown('error')).toHaveTextContent(words);
  expect(await openBook()).toEqual(mine);
  expect(filesOnDisk()).toContain('files/safety-copies/1');
});

test('Delete all data offers a backup, leaves no file, and keeps the subscription', async () => {
  await writeCopyFile('1', KEPT);
  new File(Paths.document, 'SQLite/damaged-1-books.db').create();
  new File(Paths.cache, 'DocumentPicker/left.zip').create({ intermediates: true });
  const db = await openTestDatabase();
  await replaceBook(db, mine);
  await cachePremium(db);
  await renderApp('/settings', db);

  await press('delete-all');
  await press('backup-first');
  expect(await bookIn((await takeShared()).bytes)).toEqual(mine);
  await told('Did you save the backup?');
  await press('confirm');
  await told(/Check that the backup was saved/);
  await press('confirm');
  await told('All data deleted');
  expect([await openBook(), filesOnDisk()]).toEqual([emptyBook(), []]);
  expect(await cachedPremium(db)).toMatchObject({ isPremium: true });
  await press('safety-copies');
  await told('No safety copies yet');
});

test('a second tap joins the open share, and shared files are cleared after a day', async () => {
  async function share(name) {
    const taps = ['first', 'second'].map((data) => shareFile({ name, mimeType: 'text/csv', data }));
    const { file, close } = shareSheet.open;
    close();
    await Promise.all(taps);
    expect(readFileSync(file.path, 'utf8')).toBe('first');
    return file;
  }
  const old = await share('old.csv');
  await share('recent.csv');
  utimesSync(old.path, 1, 1);
  await share('new.csv');
  expect(filesOnDisk().sort()).toEqual(['cache/shared/new.csv', 'cache/shared/recent.csv']);
});
