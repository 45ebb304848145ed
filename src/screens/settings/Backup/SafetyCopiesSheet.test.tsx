import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  allShown,
  bookIn,
  choose,
  confirmPreview,
  copiesOnDisk,
  failAdoption,
  KEPT,
  openBook,
  openDb,
  press,
  shown,
  takeShared,
  told,
} from '../../../../test/phoneFiles';

import { backupOf } from '../../../../test/backups';
import { driverOf } from '../../../../test/database';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { disk, ROOT } from '../../../../test/setup/expo-file-system';
import { shelfOf } from '../../../../test/shelf';
import { listCopies, openCopy, storeCopy } from '../../../actions/backup/safetyCopies';
import { readBook } from '../../../db/bulk';
import { backUp, sourceOf } from '../../../db/bulkBackup';
import { readBackupMark } from '../../../db/queries/backupMark';
import { writeCopyFile } from '../../../platform/safetyCopies';

const MARCH_3 = new Date(2024, 2, 3, 21, 5).getTime();

async function openSettings() {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 40, C: 60 }, {}, { B: 'cash' });
  await renderApp('/settings', keeper.db);
  return keeper.db;
}

async function listed(testID = 'restore-safety-copy') {
  await press('safety-copies');
  return allShown(testID);
}

test('after a run of wrong imports the real book is listed, exports and restores', async () => {
  const db = await openSettings();
  const real = await readBook(db);
  for (let run = 0; run < 7; run += 1) {
    await choose(KEPT);
    await confirmPreview(/→ 20/);
  }

  const copies = await listed();
  expect(copies).toHaveLength(5);
  expect(copies.at(-1)).toHaveTextContent(/1 game · 3 players · 1 paymentBefore an import$/);
  fireEvent.press(screen.getAllByTestId('export-safety-copy').at(-1));
  expect(await bookIn((await takeShared()).bytes)).toEqual(real);
  expect(screen.queryByText('Did you save the backup?')).toBeNull();

  fireEvent.press((await listed()).at(-1));
  await confirmPreview('20 → 1', 'Safety copy restored');
  expect(await openBook()).toEqual(real);
  // The wrong file was no backup of it: three players, a game, a round, a settlement and a payment.
  const { at, changes, savedChanges } = await readBackupMark(openDb());
  expect([at, changes - savedChanges]).toEqual([null, 7]);
});

test('the copy that release 1 kept is listed and restores, unless it is of nothing', async () => {
  const { db } = await renderApp('/settings');
  await writeCopyFile(String(MARCH_3), KEPT);
  await writeCopyFile(String(MARCH_3 + 1), (await backupOf(db)).data);
  const copies = await listed();
  expect(copies).toHaveLength(1);
  expect(copies[0]).toHaveTextContent(/^3 Mar 2024, 9:05.pm20 games · \d+ players/);
  fireEvent.press(copies[0]);
  await confirmPreview('0 → 20', 'Safety copy restored');
  expect(await openBook()).toEqual(await bookIn(KEPT));
});

test('a half-written copy is never listed, and goes when the next is stored', async () => {
  const made = await backupOf(await openSettings());
  await storeCopy(made, 'daily');
  truncateSync(join(ROOT, copiesOnDisk()[0]), made.data.length - 1);
  await writeCopyFile('unfinished', KEPT);
  await press('safety-copies');
  await told('No safety copies yet');

  disk.room = 100;
  await expect(storeCopy(made, 'import')).rejects.toThrow('No space');
  expect(copiesOnDisk()).toEqual([]);
});

test('a copy that takes several writes comes back whole', async () => {
  const data = Uint8Array.from({ length: 700_000 }, (_, at) => at % 251);
  await storeCopy({ ...(await backupOf((await scorekeeper()).db)), data }, 'daily');
  expect(Buffer.compare(await openCopy((await listCopies())[0]), data)).toBe(0);
});

test('a copy of a book with a fault leaves only as a rescue file', async () => {
  const db = await openSettings();
  driverOf(db).sqlite.exec('update settlements set pot = pot + 1');
  await choose(KEPT);
  await confirmPreview('1 → 20');
  expect((await listed('faulty-safety-copy'))[0]).toHaveTextContent(/has a fault/);
  expect(screen.queryByTestId('restore-safety-copy')).toBeNull();
  await press('export-safety-copy');
  expect((await takeShared()).name).toMatch(/^rummy-rescue-/);
});

test('a restore that fails still has its source, though that was next to be thinned', async () => {
  const db = await openSettings();
  const [cover] = (await shelfOf(db)).device.get().books;
  const made = await backUp([sourceOf(db.connection, cover)], MARCH_3, () => undefined);
  await choose(KEPT);
  await confirmPreview('1 → 20');
  for (let run = 0; run < 4; run += 1) {
    await storeCopy(made, 'import', { changes: 0, hasOwnWork: false });
  }
  const source = (await listCopies())[2];
  fireEvent.press((await listed())[2]);
  await shown('preview-games');
  failAdoption();
  await press('confirm');
  await shown('error');
  expect(await act(listCopies)).toContainEqual(source);
});
