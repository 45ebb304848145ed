import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { entries } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { addRound, endGame } from '../../../actions/play';
import * as clock from '../../../platform/clock';

afterEach(() => jest.restoreAllMocks());

test('a fresh install asks for players and shows no money', async () => {
  const { routeName } = await renderApp();
  await screen.findByText('Add players to start your first game.');
  for (const id of ['to-collect', 'to-pay-out', 'welfare-balance']) {
    expect(screen.getByTestId(id)).toHaveTextContent('₹0');
  }
  fireEvent.press(screen.getByRole('button', { name: 'Add players' }));
  await screen.findByText('Who is playing?');
  expect(routeName()).toBe('Players');
});

test('dues in and out stand apart, and follow a settlement', async () => {
  const keeper = await scorekeeper();
  await renderApp('/', keeper.db);
  await act(() =>
    keeper.settled({ A: 0, B: 40, C: 60 }, { welfareMode: 'percent', welfareValue: 1000 }),
  );

  await screen.findByText('A won');
  expect(screen.getByTestId('to-collect')).toHaveTextContent('₹100');
  expect(screen.getByTestId('to-pay-out')).toHaveTextContent('₹90');
  expect(screen.getByTestId('welfare-balance')).toHaveTextContent('₹10');
});

test('every unfinished game is offered, and an ended one leads to Settlement', async () => {
  const keeper = await scorekeeper();
  const play = async (type, scores) => {
    const gameId = await keeper.start(type);
    await keeper.run(addRound, { gameId, roundId: keeper.newId(), entries: entries(scores) });
    return gameId;
  };
  const ended = await play('points', { A: 30, B: 0, C: 12 });
  await keeper.run(endGame, { gameId: ended });
  const active = await play('pool51', { A: 0, B: 45, C: 60 });
  const { navigation } = await renderApp('/', keeper.db);

  expect(await screen.findAllByTestId('resume-game')).toHaveLength(2);
  expect(screen.getByText('at risk')).toBeOnTheScreen();
  expect(screen.getByText('out')).toBeOnTheScreen();
  expect(screen.getByText(/B\s0, C\s12, A\s30/)).toBeOnTheScreen();

  for (const [label, name, gameId] of [
    ['Resume Pool 51', 'Scoreboard', active],
    ['Settle Points', 'Settlement', ended],
  ]) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: label })));
    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { gameId } });
    await act(async () => navigation.goBack());
  }
});

test('five recent games are listed, and Tonight opens the latest', async () => {
  const keeper = await scorekeeper();
  let gameId;
  for (let game = 0; game < 6; game += 1) gameId = await keeper.settled({ A: 0, B: 5, C: 5 });
  jest.spyOn(clock, 'now').mockReturnValue(1_100_000);
  const { navigation } = await renderApp('/', keeper.db);

  expect(await screen.findAllByTestId('recent-game')).toHaveLength(5);
  await act(async () => fireEvent.press(screen.getByTestId('open-tonight')));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Night', params: { gameId } });
});

test('Tonight is gone when the app wakes days later', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 5, C: 5 });
  const now = jest.spyOn(clock, 'now').mockReturnValue(1_100_000);
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp('/', keeper.db);
  await screen.findByTestId('open-tonight');

  now.mockReturnValue(3 * 86_400_000);
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.queryByTestId('open-tonight')).toBeNull();
});
