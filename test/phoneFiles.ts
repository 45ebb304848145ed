// A phone's files, picker and share sheet, and the steps that use them. Import it before the app.
import { readFileSync, rmSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readBook } from '../src/db/bulk';
import { StorageError } from '../src/db/storageError';
import { contextAtom, store } from '../src/state/session/book';
import { inRecordingOrder, readBackup } from './backups';
import { valueOf } from './play';
import { picker } from './setup/expo-document-picker';
import { filesOnDisk, resetDisk, ROOT } from './setup/expo-file-system';
import { shareSheet } from './setup/expo-sharing';

jest.mock('expo-file-system', () => jest.requireActual('./setup/expo-file-system'));
jest.mock('expo-sharing', () => jest.requireActual('./setup/expo-sharing'));
jest.mock('expo-document-picker', () => jest.requireActual('./setup/expo-document-picker'));
jest.mock('expo-sqlite', () => ({
  get defaultDatabaseDirectory() {
    return `${jest.requireMock('expo-file-system').ROOT}/files/SQLite`;
  },
}));

beforeEach(resetDisk);
afterAll(() => rmSync(ROOT, { recursive: true }));

/** A backup of 20 games. */
export const KEPT = readFileSync('test/fixtures/backup-format-1.zip');

const PATIENT = { timeout: 10_000 };

export const shown = (testID) => screen.findByTestId(testID, {}, PATIENT);
export const allShown = (testID) => screen.findAllByTestId(testID, {}, PATIENT);
/** Unlike a tap from gestures.ts it does not wait for the job, which may be waiting for the test. */
export const press = async (testID) => void fireEvent.press(await shown(testID));
export const told = (words) => screen.findAllByText(words, {}, PATIENT);

export const bookIn = async (bytes) =>
  valueOf(await readBackup(new Uint8Array(bytes), () => undefined)).book;

/** An import opens another database than the one that a test began with. */
export const openDb = () => store.get(contextAtom).db;

export const openBook = async () => inRecordingOrder(await readBook(openDb()));

/** Fails the commit that would list an import's books. */
export const failAdoption = () =>
  jest
    .spyOn(store.get(contextAtom).shelf.device, 'change')
    .mockRejectedValueOnce(new StorageError('full', 'database or disk is full'));

export const copiesOnDisk = () => filesOnDisk().filter((path) => path.includes('safety-copies'));

/** iOS draws a dialog over whatever the system presents, so none may be open then. */
async function systemSheet(isOpen) {
  await waitFor(() => expect(isOpen()).toBeDefined(), PATIENT);
  expect(screen.queryByTestId(/^(backup-progress|confirm|close-sheet)$/)).toBeNull();
  return isOpen();
}

export async function takeShared() {
  const { file, mimeType, close } = await systemSheet(() => shareSheet.open);
  await act(async () => close());
  return { name: file.name, mimeType, bytes: await file.bytes() };
}

export async function choose(bytes, button = 'backup-import') {
  await press(button);
  await press(button);
  const pick = await systemSheet(() => picker.choose);
  await act(async () => pick(bytes && { name: 'rummy backup #1 (2).zip', bytes }));
}

/** Confirms an import's preview, and waits for the import. */
export async function confirmPreview(games, outcome = 'Backup restored') {
  expect(await shown('preview-games')).toHaveTextContent(games);
  await press('confirm');
  await told(outcome);
}
