import { readFileSync, rmSync, utimesSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { driverOf, failNextCommit, openTestDatabase } from '../../../../test/database';
import { valueOf } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { picker } from '../../../../test/setup/expo-document-picker';
import {
  disk,
  File,
  filesOnDisk,
  Paths,
  resetDisk,
  ROOT,
} from '../../../../test/setup/expo-file-system';
import { shareSheet } from '../../../../test/setup/expo-sharing';
import { save, stored } from '../../../../test/storedRecords';
import { readBook, replaceBook } from '../../../db/bulk';
import { findRecord } from '../../../db/read';
import { readBackup } from '../../../domain/backup/read';
import { create } from '../../../domain/records/changes';
import { emptyBook } from '../../../domain/records/collections';
import { generateSeason } from '../../../domain/sample/season';
import { writeCopy } from '../../../platform/safetyCopies';
import { shareFile } from '../../../platform/sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../../../test/setup/expo-file-system'));
jest.mock('expo-sharing', () => jest.requireActual('../../../../test/setup/expo-sharing'));
jest.mock('expo-document-picker', () =>
  jest.requireActual('../../../../test/setup/expo-document-picker'),
);
jest.mock('expo-sqlite', () => ({
  get defaultDatabaseDirectory() {
    return `${jest.requireMock('expo-file-system').ROOT}/files/SQLite`;
  },
}));

const KEPT = readFileSync('test/fixtures/backup-format-1.zip');
const PATIENT = { timeout: 10_000 };

const mine = generateSeason({ seed: 9, games: 3, players: 4, endsAt: Date.now() });
mine.players[0].name = 'రమేష్ 🃏';

beforeEach(resetDisk);
afterAll(() => rmSync(ROOT, { recursive: true }));

async function openSettings() {
  const db = await openTestDatabase();
  await replaceBook(db, mine);
  await renderApp('/settings', db);
  return db;
}

const shown = (testID) => screen.findByTestId(testID, {}, PATIENT);
/** Unlike a tap from gestures.ts it does not wait for the job, which may be waiting for the test. */
const press = async (testID) => void fireEvent.press(await shown(testID));
const told = (words) => screen.findAllByText(words, {}, PATIENT);
const bookIn = async (bytes) =>
  valueOf(await readBackup(new Uint8Array(bytes), () => undefined)).book;

/** iOS draws a dialog over whatever the system presents, so none may be open then. */
async function systemSheet(isOpen) {
  await waitFor(() => expect(isOpen()).toBeDefined(), PATIENT);
  expect(screen.queryByTestId('backup-progress') ?? screen.queryByTestId('confirm')).toBeNull();
  return isOpen();
}

async function takeShared() {
  const { file, mimeType, close } = await systemSheet(() => shareSheet.open);
  await act(async () => close());
  return { name: file.name, mimeType, bytes: await file.bytes() };
}

async function choose(bytes) {
  await press('backup-import');
  await press('backup-import');
  const pick = await systemSheet(() => picker.choose);
  await act(async () => pick(bytes && { name: 'rummy backup #1 (2).zip', bytes }));
}

async function confirmPreview(games) {
  expect(await shown('preview-games')).toHaveTextContent(games);
  await press('confirm');
}

test('an export is shared once, holds all the books, and is remembered', async () => {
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
  expect(await db.write(() => findRecord(db, 'backupMarks', 'backup'))).toBeUndefined();
});

test.each([
  [
    'they do not add up',
    (db) => driverOf(db).sqlite.exec('update settlements set pot = pot + 1'),
    /no longer add up/,
  ],
  ['the disk is full', () => (disk.room = 100), /Check the free space/],
])('no books are shared when %s', async (_, spoil, words) => {
  const db = await openSettings();
  spoil(db);
  await press('backup-export');
  expect(await shown('error')).toHaveTextContent(words);
  expect([shareSheet.open, await findRecord(db, 'backupMarks', 'backup')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('an import is previewed, and its safety copy brings the old books back', async () => {
  const db = await openSettings();
  await choose(KEPT);
  await told(/removes 3 games played since/);
  await press('cancel');
  expect([await readBook(db), filesOnDisk()]).toEqual([mine, []]);

  await choose(KEPT);
  await confirmPreview('3 → 20');
  await told('Backup restored');
  expect(await readBook(db)).toEqual(await bookIn(KEPT));

  await press('restore-safety-copy');
  await confirmPreview('20 → 3');
  await told('Safety copy restored');
  expect(await readBook(db)).toEqual(mine);
  expect(filesOnDisk()).toEqual([expect.stringContaining('safety-copies')]);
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
  ['the commit fails', failNextCommit, /out of space/],
])('the books and the earlier safety copy stay when %s', async (_, spoil, words) => {
  await writeCopy(1, KEPT);
  const db = await openSettings();
  await choose(KEPT);
  await shown('preview-games');
  spoil(db);
  await press('confirm');
  expect(await shown('error')).toHaveTextContent(words);
  expect([await readBook(db), filesOnDisk()]).toEqual([mine, ['files/safety-copies/1']]);
});

test('both safety copies are offered after an import that was cut short', async () => {
  await Promise.all([writeCopy(1, KEPT), writeCopy(2, KEPT)]);
  await openSettings();
  expect(await screen.findAllByTestId('restore-safety-copy')).toHaveLength(2);
});

test('Delete all data offers a backup, leaves no file, and keeps the subscription', async () => {
  await writeCopy(1, KEPT);
  new File(Paths.document, 'SQLite/damaged-1-books.db').create();
  new File(Paths.cache, 'DocumentPicker/left.zip').create({ intermediates: true });
  const db = await openTestDatabase();
  await replaceBook(db, mine);
  await save(db, create('entitlements', stored('entitlements')));
  await renderApp('/settings', db);

  await press('delete-all');
  await press('backup-first');
  expect(await bookIn((await takeShared()).bytes)).toEqual(mine);
  await told(/Check that the backup was saved/);
  await press('confirm');
  await told('All data deleted');
  expect([await readBook(db), filesOnDisk()]).toEqual([emptyBook(), []]);
  const { installId, isPremium } = stored('entitlements');
  expect(await findRecord(db, 'entitlements', 'entitlement')).toMatchObject({
    installId,
    isPremium,
  });
  await waitFor(() => expect(screen.queryByTestId('restore-safety-copy')).toBeNull());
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
