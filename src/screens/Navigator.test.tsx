import { act, screen } from '@testing-library/react-native';

import { holdWrites } from '../../test/database';
import { gameAfter } from '../../test/gameAfter';
import { tapAll, tapButton } from '../../test/gestures';
import { renderApp } from '../../test/renderApp';
import { scorekeeper } from '../../test/scorekeeper';

test('Back from a screen opened by its address leads through its parent to Home', async () => {
  const { routeName } = await renderApp('/ledger/opening');
  expect(routeName()).toBe('OpeningBalances');
  await tapButton('Back');
  expect(routeName()).toBe('Ledger');
  await tapButton('Back');
  expect(routeName()).toBe('Home');
});

test.each(['/nowhere', '/game', '/players/%E0%A4%A'])('the address %s opens Home', async (path) => {
  const { routeName } = await renderApp(path);
  expect(routeName()).toBe('Home');
});

test('an address from the sample, once that is gone, says why it leads nowhere', async () => {
  await renderApp('/history/gone');
  expect(await screen.findByText(/the sample season, which is not kept/)).toBeOnTheScreen();
});

const stackOf = ({ navigation }) => navigation.getRootState().routes.map(({ name }) => name);

test('Back from a settled game skips its Scoreboard', async () => {
  const app = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm confirm-settlement back');
  expect(stackOf(app)).toEqual(['Home']);
});

test('deleting a game takes all its screens off the stack', async () => {
  const app = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm confirm-settlement open-night night-game delete-game confirm');
  expect(await screen.findByTestId('new-game')).toBeOnTheScreen();
  expect(stackOf(app)).toEqual(['Home']);
});

test.each(['', '/round', '/round/0'])(
  'the address /game/<settled>%s opens its result',
  async (rest) => {
    const keeper = await scorekeeper();
    const gameId = await keeper.settled({ A: 0, B: 5, C: 7 });
    const app = await renderApp(`/game/${gameId}${rest}`, keeper.db);
    expect(await screen.findByTestId('net-0')).toHaveTextContent('+₹12');
    expect(stackOf(app)).toEqual(['Home', 'GameDetail']);
  },
);

test.each([
  ['drop-1 drop-2', '10'],
  ['full-1 full-2', '80'],
])('Back before the save of "%s" resolves goes back one screen', async (scores, total) => {
  const app = await gameAfter('pool51', { maxCount: 80 });
  await tapAll(`add-round win-0 ${scores}`);
  const release = holdWrites(app.db);
  await tapAll('save-round back');
  await act(release);
  expect(stackOf(app)).toEqual(['Home', 'Scoreboard']);
  expect(screen.getByTestId('total-1')).toHaveTextContent(total);
});
