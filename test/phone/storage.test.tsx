// The app on its own files: through db/open.ts, db/expoDriver.ts and expo-sqlite's JavaScript.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { openExpoDriver } from '../../src/db/expoDriver';
import { FIRST_FILE } from '../../src/db/fileNames';
import { storedFiles } from '../../src/db/open';
import { Shelf } from '../../src/db/shelf';
import { newId } from '../../src/platform/ids';
import { loadLaterScreens } from '../../src/screens/lazyScreen';
import { openAndAttachBook } from '../../src/state/session/opening';
import { tapAll, tapButton, tapId, typeInto } from '../gestures';
import { resetDisk, ROOT } from '../setup/expo-file-system';
import { defaultDatabaseDirectory, native } from '../setup/ExpoSQLite';

jest.mock('expo-file-system', () => jest.requireActual('../setup/expo-file-system'));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: jest.requireActual('../setup/ExpoSQLite'),
}));

let shelf;

async function quit() {
  cleanup();
  await shelf?.close();
}

async function launch() {
  await quit();
  shelf = new Shelf(storedFiles(), newId);
  await Promise.all([openAndAttachBook(shelf), loadLaterScreens()]);
  render(<App />);
  await act(async () => undefined);
}

beforeEach(resetDisk);
afterEach(async () => {
  native.failure = undefined;
  await quit();
  expect([native.databases.size, native.statements.size]).toEqual([0, 0]);
});
afterAll(() => rmSync(ROOT, { recursive: true }));

const ROUND = 'add-round win-0 drop-1';

async function playOneRound() {
  await launch();
  await tapAll('new-game type-pool101');
  for (const name of ['O’Brien', 'రమేష్']) {
    typeInto('player-name', name);
    await act(async () => fireEvent(screen.getByTestId('player-name'), 'submitEditing'));
  }
  typeInto('buy-in', '100');
  await tapAll(`start-game ${ROUND} save-round`);
}

async function expectAfterRestart(total) {
  await launch();
  await tapId('resume-game');
  expect(await screen.findByTestId('total-1')).toHaveTextContent(total);
}

test('a restart finds the saved round, and not one that was only typed', async () => {
  await playOneRound();
  await tapAll(`${ROUND} back`);
  await expectAfterRestart('20');
  expect(screen.getAllByText(/రమేష్/)).not.toEqual([]);

  await tapAll('end-game confirm split-winner confirm-settlement');
  await launch();
  expect(await screen.findByTestId('to-collect')).toHaveTextContent('₹100');
});

test('a round that meets a full disk stays on the pad, and is saved once there is room', async () => {
  await playOneRound();
  native.failure = { pattern: /commit$/, message: 'database or disk is full' };
  await tapAll(`${ROUND} save-round`);
  expect(await screen.findByTestId('error')).toHaveTextContent(/out of space/);
  native.failure = undefined;
  await tapId('save-round');
  await expectAfterRestart('40');
});

test('a read that fails shows its own cause, and can be tried again', async () => {
  await playOneRound();
  await launch();
  await screen.findByTestId('resume-game');
  native.failure = { pattern: /^\s*(select|with)/, message: 'disk I/O error' };
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await tapId('open-history');
  await screen.findByText(/disk I\/O error/);
  logged.mockRestore();
  native.failure = undefined;
  await tapButton('Try again');
  expect(screen.queryByText(/disk I\/O error/)).toBeNull();
  await expectAfterRestart('20');
});

test('a damaged file is reported, and left as it is', async () => {
  const file = join(defaultDatabaseDirectory, FIRST_FILE);
  const damaged = 'not a database. '.repeat(500);
  writeFileSync(file, damaged);
  await launch();
  expect(await screen.findByTestId('storage-damaged')).toBeOnTheScreen();
  expect(readFileSync(file, 'utf8')).toBe(damaged);
});

test('reads that overlap get their own rows, and only so many statements are kept', async () => {
  const driver = await openExpoDriver(':memory:');
  const numbers = Array.from({ length: 400 }, (_, number) => number);
  const pair = (n) => driver.all('select ? as n union all select ?', [n, n + 1]);
  await pair(0);
  expect(await Promise.all(numbers.map(pair))).toEqual(numbers.map((n) => [{ n }, { n: n + 1 }]));
  expect(native.statements.size).toBe(1);

  await Promise.all(numbers.map((n) => driver.all(`select ${n}`, [])));
  expect(native.statements.size).toBeLessThan(numbers.length / 2);
  await Promise.all([driver.close(), driver.close()]);
});
