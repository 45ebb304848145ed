import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { act, render, screen } from '@testing-library/react-native';

import { copiesOnDisk, shown } from '../../../../test/phoneFiles';

import { openTestDriver } from '../../../../test/database';
import { disk, ROOT } from '../../../../test/setup/expo-file-system';
import { App } from '../../../App';
import { openExpoDriver } from '../../../db/expoDriver';
import { openAndAttachBook } from '../../../state/session/opening';

jest.mock('../../../db/expoDriver', () => ({ openExpoDriver: jest.fn() }));

const pathOf = (file) => `${ROOT}/files/SQLite/${file}`;

test('a phone opens release 1’s database behind a progress bar, once it has room for a copy', async () => {
  writeFileSync(
    pathOf('books.db'),
    gunzipSync(readFileSync('test/fixtures/release-1/books.db.gz')),
  );
  let commit;
  const mayCommit = new Promise((resolve) => (commit = resolve));
  jest.mocked(openExpoDriver).mockImplementation(async (file) => {
    const driver = openTestDriver(pathOf(file));
    const exec = (sql) =>
      sql === 'commit' ? mayCommit.then(() => driver.exec(sql)) : driver.exec(sql);
    return { ...driver, exec };
  });
  render(<App />);

  disk.room = 100;
  await act(openAndAttachBook);
  expect(screen.getByTestId('storage-full')).toHaveTextContent(/Nothing has been lost/);

  disk.room = Infinity;
  let opening;
  await act(async () => void (opening = openAndAttachBook()));
  expect(await shown('backup-progress')).toHaveAccessibleName('Updating your books');
  commit();
  await act(() => opening);
  expect(await shown('to-collect')).toHaveTextContent('₹3,541.45');
  expect(await shown('to-pay-out')).toHaveTextContent('₹1,199.56');
  expect(await shown('welfare-balance')).toHaveTextContent('₹2,195.26');
  expect(copiesOnDisk()).toHaveLength(1);
});
