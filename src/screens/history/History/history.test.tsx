import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { moveFund } from '../../../actions/welfare';

const WELFARE = { welfareMode: 'fixed', welfareValue: 10_00 };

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
    /^\*Rummy\* · All time · Points · with B\n1 game\n\nA: \+₹60 \(1 win\)/,
  );
});

test('deleting is blocked by a payment and then by the fund, and can keep the rounds', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 }, WELFARE, { C: 'upi' });
  const move = (kind) =>
    keeper.run(moveFund, { id: kind, kind, amount: 4_00, reason: 'Tea', date: 1 });
  await move('withdrawal');
  const { routeName } = await renderApp('/history', keeper.db);
  await tapAll('history-game delete-game');
  expect(screen.getByText('₹40 from C to the cash box')).toBeOnTheScreen();
  await tapAll('remove-blocker confirm');
  expect(screen.getByText(/₹10 leaves the welfare fund/)).toBeOnTheScreen();
  await tapId('confirm');
  expect(screen.getByText('The welfare fund would be ₹4 short.')).toBeOnTheScreen();
  await act(() => move('deposit'));
  await tap(screen.getByRole('checkbox', { name: /Keep its rounds/ }));
  await tapId('confirm');
  expect(await keeper.balances()).toEqual([0, 0, 0]);
  expect(routeName()).toBe('Scoreboard');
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
