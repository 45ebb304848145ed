import { act, fireEvent, screen } from '@testing-library/react-native';

import { tap, tapAll } from '../../../test/gestures';
import { cachePremium } from '../../../test/premium';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';

async function openStats(isPremium) {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 });
  await keeper.settled({ A: 2, B: 0, C: 3 });
  await keeper.settled({ A: 2, B: 0, C: 3 });
  if (isPremium) await cachePremium(keeper.db);
  await renderApp('/stats', keeper.db);
}

const first = async (testID) => (await screen.findAllByTestId(testID))[0];

afterEach(() => jest.useRealTimers());

test('the leaderboard is sorted and filtered, and a locked item leads to the Paywall', async () => {
  await openStats(false);
  expect(await first('standing')).toHaveTextContent(/A\+₹56.*3.games.*1.win.*33%.won.*1\.3.avg/);
  await tapAll('sort sort-wins');
  expect(screen.getByTestId('leader')).toHaveTextContent('Most winsB2');
  await tapAll('sort sort-games');
  expect(screen.getByTestId('leader')).toHaveTextContent('Most games · TiedA, B and C3');
  await tapAll('filter-pool51');
  expect(screen.getByText('No games here')).toBeOnTheScreen();
  expect(screen.queryByTestId('trend-chart')).toBeNull();
  await tap(await first('locked'));
  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
});

test('with Premium a player opens on their trend, streaks and head to head', async () => {
  await openStats(true);
  await tap((await screen.findAllByTestId('standing'))[1]);
  expect(screen.getByTestId('best-streak')).toHaveTextContent('2 wins');
  expect(screen.getAllByTestId('rival')).toHaveLength(2);
  expect(screen.getByText('2 – 1')).toBeOnTheScreen();

  // The chart's timers would outlive the test.
  jest.useFakeTimers();
  const trend = screen.getByLabelText(/lowest −₹20, highest ₹0, now −₹10/);
  const [plot] = trend.findAll((node) => node.props.onLayout);
  await act(async () => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  expect(await screen.findByText('−₹20')).toBeOnTheScreen();
});
