import { screen, waitFor } from '@testing-library/react-native';

import { bookkeeper } from '../../../test/bookkeeper';
import { tapAll } from '../../../test/gestures';
import { cachePremium } from '../../../test/premium';
import { renderApp } from '../../../test/renderApp';
import { shareFile } from '../../platform/sharing';

jest.mock('../../platform/sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('the view') }));

const shown = async (testID) => (await screen.findAllByTestId(testID))[0];

test('a settled game of Deals is in Stats and History, and is shared as a picture', async () => {
  const { db, game } = await bookkeeper();
  await game(
    [
      [0, 20, 40],
      [30, 0, 10],
    ],
    { type: 'deals', buyIn: 100_00 },
  );
  await cachePremium(db);
  await renderApp('/', db);

  await tapAll('open-stats filter-deals');
  expect(await shown('standing')).toHaveTextContent(/A.*\+₹200/);
  await tapAll('back open-history filter-points');
  await shown('empty-state');
  await tapAll('filter-deals history-game');
  expect(await shown('line-1')).toHaveTextContent(/−₹100180\schips/);

  await tapAll('share-picture');
  expect(await shown('picture')).toHaveTextContent(/^A wonDeals.*A\+₹200.*B−₹100.*C−₹100Pot ₹300/);
  await tapAll('confirm');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(Buffer.from(shareFile.mock.lastCall[0].data).toString()).toBe('the view');
  expect(screen.queryByTestId('picture')).toBeNull();
});
