import { writeFileSync } from 'node:fs';

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { bookIn, KEPT, shown, takeShared, told } from '../../../../test/phoneFiles';

import { inRecordingOrder } from '../../../../test/backups';
import { openTestDatabase, openTestDriver } from '../../../../test/database';
import { File, filesOnDisk, ROOT } from '../../../../test/setup/expo-file-system';
import { save, stored } from '../../../../test/storedRecords';
import { App } from '../../../App';
import { readBook } from '../../../db/bulk';
import { openExpoDriver } from '../../../db/expoDriver';
import { readGroups } from '../../../db/queries/people';
import { StorageError } from '../../../db/storageError';
import { create } from '../../../domain/records/changes';
import { writeCopyFile } from '../../../platform/safetyCopies';
import { contextAtom, store } from '../../../state/session/book';
import { openAndAttachBook } from '../../../state/session/opening';
import { hideToast } from '../../../ui/toast';
import { loadLaterScreens } from '../../lazyScreen';

jest.mock('../../../db/expoDriver', () => ({ openExpoDriver: jest.fn() }));

const file = (name = 'books.db') => `${ROOT}/files/SQLite/${name}`;
jest.mocked(openExpoDriver).mockImplementation(async (name) => openTestDriver(file(name)));

const setAside = () => filesOnDisk().filter((path) => path.includes('/damaged-'));
const openDb = () => store.get(contextAtom).db;

afterEach(async () => {
  cleanup();
  hideToast();
  await store.get(contextAtom).shelf.close();
});

async function launch() {
  await Promise.all([openAndAttachBook(), loadLaterScreens()]);
  const navigation = createNavigationContainerRef<object>();
  render(<App navigation={{ ref: navigation as never }} />);
  return (name: string) =>
    waitFor(() => expect(navigation.isReady() && navigation.getCurrentRoute()?.name).toBe(name));
}

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a book from a newer version asks for an update, and opens once it can', async () => {
  await (await openTestDatabase(file())).close();
  const { sqlite } = openTestDriver(file());
  const version = sqlite.pragma('user_version', { simple: true });
  sqlite.pragma('user_version = 99');
  const expectRoute = await launch();
  expect(screen.getByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryByText('Restore a backup')).toBeNull();

  await press('Try again');
  expect(await screen.findByTestId('error')).toHaveTextContent(/same result/);

  sqlite.pragma(`user_version = ${version}`);
  sqlite.close();
  await press('Try again');
  await expectRoute('Home');
});

test('damage met while the app is in use gets the same offer, which can wait', async () => {
  const expectRoute = await launch();
  await act(() => save(openDb(), create('groups', stored('groups'))));
  await openDb().connection.exec(`update groups set rules = '{'`);
  const meetDamage = () => act(() => expect(readGroups(openDb())).rejects.toThrow());

  await meetDamage();
  await press('Not now');
  expect(screen.queryByTestId('confirm')).toBeNull();
  expect(setAside()).toEqual([]);

  await meetDamage();
  await press('Set aside');
  await expectRoute('Settings');
  expect(await readGroups(openDb())).toEqual([]);
});

test('a damaged file is set aside only after asking, and Settings opens for the backup', async () => {
  writeFileSync(file(), 'not a database. '.repeat(500));
  const expectRoute = await launch();
  await press('Restore a backup');
  await press('Not now');
  expect(setAside()).toEqual([]);

  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('no space'));
  await press('Restore a backup');
  await press('Set aside');
  expect(await screen.findByTestId('error')).toHaveTextContent(/could not be moved/);

  await press('Set aside');
  await expectRoute('Settings');
  expect(setAside()).toHaveLength(1);
});

async function restoreCopyOverDamage(bytes) {
  await writeCopyFile('1', bytes);
  writeFileSync(file(), 'not a database. '.repeat(500));
  await launch();
  await press('Safety copies');
  fireEvent.press(await shown('restore-safety-copy'));
  fireEvent.press(await shown('confirm'));
}

test('a safety copy takes the place of a damaged file, which is kept', async () => {
  await restoreCopyOverDamage(KEPT);
  await told('Safety copy restored');
  expect(inRecordingOrder(await readBook(openDb()))).toEqual(await bookIn(KEPT));
  expect(setAside()).toHaveLength(1);
});

test('if that copy is damaged too, Settings says so and offers the list again', async () => {
  await restoreCopyOverDamage(KEPT.subarray(0, -30));
  await shown('backup-import');
  expect(await shown('error')).toHaveTextContent(/damaged or incomplete/);
  expect(screen.getByTestId('safety-copies')).toBeOnTheScreen();
});

test('a copy can still leave a device that is too full to open the book', async () => {
  await writeCopyFile('1', KEPT);
  jest.mocked(openExpoDriver).mockRejectedValueOnce(new StorageError('full', 'disk is full'));
  await launch();
  await press('Safety copies');
  fireEvent.press(await shown('restore-safety-copy'));
  fireEvent.press(await shown('export-safety-copy'));
  expect(Buffer.from((await takeShared()).bytes)).toEqual(KEPT);
});
