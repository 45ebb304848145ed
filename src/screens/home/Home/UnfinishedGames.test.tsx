import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { driverOf } from '../../../../test/database';
import { tapId } from '../../../../test/gestures';
import { entries } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { addRound } from '../../../actions/play';
import { readHomeEarly } from '../../../state/queries/home';

async function leaveUnfinished(count) {
  const keeper = await scorekeeper();
  const gameIds = [];
  while (gameIds.length < count) {
    const gameId = await keeper.start('points');
    const scores = entries({ A: 0, B: 10, C: 20 });
    await keeper.run(addRound, { gameId, roundId: keeper.newId(), entries: scores });
    gameIds.push(gameId);
  }
  return { db: keeper.db, gameIds };
}

test('Home reads no more for 200 unfinished games than for five', async () => {
  async function costOfHome(count) {
    const { db } = await leaveUnfinished(count);
    db.games.clear();
    const all = jest.spyOn(driverOf(db), 'all');
    await readHomeEarly(db);
    const answers = await Promise.all(all.mock.results.map(({ value }) => value));
    return { queries: answers.length, rows: answers.flat().length };
  }
  const [two, five, many] = [await costOfHome(2), await costOfHome(5), await costOfHome(200)];
  expect(many).toEqual(five);
  // The two more are the count, and the copies that it leaves out.
  expect(many.queries).toBe(two.queries + 2);
});

test('Home draws the latest five, and leads a page at a time to the oldest', async () => {
  const { db, gameIds } = await leaveUnfinished(37);
  const { navigation } = await renderApp('/', db);
  expect(await screen.findAllByTestId('resume-game')).toHaveLength(5);
  expect(screen.getByTestId('open-older-games')).toHaveTextContent('Show 32 older games');

  const older = () => within(screen.getByTestId('older-games')).getAllByTestId('resume-game');
  await tapId('open-older-games');
  expect(older()).toHaveLength(30);
  await tapId('show-more');
  expect(older()).toHaveLength(32);
  expect(screen.queryByTestId('show-more')).toBeNull();

  await act(async () => fireEvent.press(older().at(-1)));
  expect(navigation.getCurrentRoute().params).toEqual({ gameId: gameIds[0] });
  await act(async () => navigation.goBack());
  expect(screen.getAllByTestId('resume-game')).toHaveLength(5);
});

test('games of one type are told apart by a player, or else by when they began', async () => {
  const { db, start, at } = await scorekeeper('ABCD');
  for (const [time, seats] of Object.entries({ '20:00': 'AB', '21:05': 'AB', '21:30': 'ACD' })) {
    at(`2020-03-01T${time}`);
    await start('pool101', {}, { playerIds: [...seats] });
  }
  await renderApp('/', db);
  for (const mark of ['C’s table', '1 Mar 2020, 9:05 pm', '1 Mar 2020, 8:00 pm']) {
    expect(await screen.findByText(`Pool 101 · ${mark}`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Resume Pool 101 · ${mark}` })).toBeOnTheScreen();
  }
});
