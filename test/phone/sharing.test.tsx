// The share sheet and the file picker, from the screens down to stand-ins for the native code.
import { act, screen, waitFor } from '@testing-library/react-native';

import { choose, KEPT, press, shown, takeShared, told } from '../phoneFiles';

import { tapAll, tapId } from '../gestures';
import { renderApp } from '../renderApp';
import { scorekeeper } from '../scorekeeper';
import { picker } from '../setup/expo-document-picker';
import { filesOnDisk } from '../setup/expo-file-system';
import { shareSheet } from '../setup/expo-sharing';

/** Resolves to whether the message was sent. */
const mockTextSheet = jest.fn();

// Android reports success even when its sheet is dismissed.
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  share: ({ message }) => mockTextSheet(message).then(() => ({ action: 'sharedAction' })),
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: ({ message }, fail, close) =>
    void mockTextSheet(message).then(close, fail),
}));

const NOT_SHARED = /could not be shared/;

async function openLedger() {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 25, C: 47 });
  await renderApp('/ledger', keeper.db);
}

const opened = (sheet) => waitFor(() => expect(sheet()).toBeDefined(), { timeout: 10_000 });

describe('a message', () => {
  beforeEach(() => mockTextSheet.mockReset());

  test.each([
    ['sent', true],
    ['dismissed', false],
  ])('that is %s leaves no complaint, and can be shared again', async (_, isSent) => {
    mockTextSheet.mockResolvedValue(isSent);
    await openLedger();
    await tapAll('share-dues share-dues');
    const dues = [expect.stringMatching(/C.*₹47/)];
    expect(mockTextSheet.mock.calls).toEqual([dues, dues]);
    expect(screen.queryByText(NOT_SHARED)).toBeNull();
  });

  test('that the system refuses is reported, and can be shared again', async () => {
    mockTextSheet.mockRejectedValueOnce(new Error('Failed to open share dialog'));
    await openLedger();
    await tapId('share-dues');
    await told(NOT_SHARED);
    mockTextSheet.mockResolvedValue(true);
    await tapId('share-dues');
    expect(mockTextSheet).toHaveBeenCalledTimes(2);
  });
});

describe('a file', () => {
  async function exportCsv() {
    await tapAll('menu export-csv');
    await opened(() => shareSheet.open);
  }

  test('outlasts its sheet, which never says whether it was used or dismissed', async () => {
    await openLedger();
    await exportCsv();
    const { name, mimeType, bytes } = await takeShared();
    expect([name, mimeType]).toEqual([expect.stringMatching(/\.csv$/), 'text/csv']);
    expect(Buffer.from(bytes).toString()).toMatch(/C,Game,.*,47,/);
    expect(screen.queryByText(NOT_SHARED)).toBeNull();
  });

  test('that the system refuses is reported, and can be shared again', async () => {
    await openLedger();
    await exportCsv();
    await act(async () => shareSheet.open.fail(new Error('Failed to share the file')));
    await told(NOT_SHARED);
    await exportCsv();
    expect((await takeShared()).mimeType).toBe('text/csv');
  });
});

describe('the file picker', () => {
  const pickedCopies = () => filesOnDisk().filter((path) => /Inbox|DocumentPicker/.test(path));

  async function expectToRestore() {
    await choose(KEPT);
    await press('confirm');
    await told('Backup restored');
    expect([screen.queryByTestId('error'), pickedCopies()]).toEqual([null, []]);
  }

  test('changes nothing when it is dismissed, and then brings in a backup', async () => {
    await renderApp('/settings');
    await choose(undefined);
    expect(screen.queryByTestId(/^(error|confirm)$/)).toBeNull();
    await expectToRestore();
  });

  test('says that it failed, until it works', async () => {
    await renderApp('/settings');
    await press('backup-import');
    await opened(() => picker.choose);
    await act(async () => picker.choose(new Error('Failed to read the selected document.')));
    expect(await shown('error')).toHaveTextContent(/could not be read/);
    await expectToRestore();
  });
});
