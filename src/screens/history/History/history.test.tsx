import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';

test('History is searched and filtered, and shares what it shows', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp('/history', keeper.db);
  await tapId('filter-pool51');
  await tapButton('Show all games');
  await act(async () => typeInto('search', ' b'));
  await tapAll('filter-points share-games');
  expect(share.mock.calls[0][0].message).toMatch(
    /^\*Rummy\* · All time · Points · matching “b”\n1 game\n\nA: \+₹60 \(1 win\)/,
  );
});

test('a night leaves out what is unsettled, and outlives the game that it was opened by', async () => {
  const keeper = await scorekeeper();
  const first = await keeper.settled({ A: 0, B: 20, C: 40 });
  await keeper.settled({ A: 5, B: 0, C: 1 });
  await keeper.start('pool101');
  await renderApp(`/night/${first}`, keeper.db);
  expect((await screen.findAllByTestId('night-net'))[0]).toHaveTextContent(/A\+₹55/);
  expect(screen.getByText('The totals leave out 1 game not yet settled.')).toBeOnTheScreen();
  await tap(screen.getAllByTestId('night-game')[0]);
  await tapAll('delete-game confirm');
  expect((await screen.findAllByTestId('night-net'))[0]).toHaveTextContent(/B\+₹6/);
});
