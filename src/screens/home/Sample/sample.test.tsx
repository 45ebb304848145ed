import { act, screen } from '@testing-library/react-native';

import { openTestDatabase } from '../../../../test/database';
import { tapAll } from '../../../../test/gestures';
import { cachePremium } from '../../../../test/premium';
import { renderApp } from '../../../../test/renderApp';
import { readBook, replaceBook } from '../../../db/bulk';
import { emptyBook } from '../../../domain/records/collections';
import { shareFile, shareText } from '../../../platform/sharing';
import { contextAtom, store } from '../../../state/session/book';

jest.mock('../../../platform/sharing');

test('a round played in the sample never reaches the real book', async () => {
  const { db } = await renderApp();
  await tapAll('open-sample resume-game add-round');
  await tapAll('win-4 drop-1 drop-2 drop-3 save-round');
  expect(await screen.findByTestId('cell-5-1')).toHaveTextContent('25D');

  await tapAll('leave-sample');
  expect(await screen.findByTestId('welcome')).toBeOnTheScreen();
  expect(screen.queryByTestId('leave-sample')).toBeNull();
  expect(await readBook(db)).toEqual(emptyBook());
});

test('an emptied sample does not offer another inside it', async () => {
  await renderApp();
  await tapAll('open-sample');
  await screen.findByTestId('leave-sample');
  await act(() => replaceBook(store.get(contextAtom).db, emptyBook()));
  await screen.findByTestId('welcome');
  expect(screen.queryByTestId('open-sample')).toBeNull();
});

test('every message, file and picture from the sample says that it is one', async () => {
  const db = await openTestDatabase();
  await cachePremium(db);
  await renderApp('/', db);
  await tapAll('open-sample');
  await screen.findByTestId('leave-sample');
  await tapAll('open-history filter-single share-games export-games');
  expect(shareText.mock.lastCall[0]).toMatch(/^\*Sample\* · .*made up/);
  expect(shareFile.mock.lastCall[0].name).toMatch(/^sample-rummy-games-.*\.csv$/);
  await tapAll('back open-stats share-picture');
  expect(screen.getByTestId('picture')).toHaveTextContent(/Sample · .*made up/);
});
