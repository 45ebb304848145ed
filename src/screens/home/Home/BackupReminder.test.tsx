import { act, screen } from '@testing-library/react-native';

import { press, shown, takeShared, told } from '../../../../test/phoneFiles';

import { entries } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { save } from '../../../../test/storedRecords';
import { changeMark } from '../../../actions/backup/mark';
import { deleteGame } from '../../../actions/deleteGame';
import { recordPayment } from '../../../actions/payments';
import { addRound } from '../../../actions/play';
import { markOfReplaced } from '../../../domain/backup/reminder';
import { create } from '../../../domain/records/changes';
import { DEFAULT_SETTINGS } from '../../../domain/records/settings';

const DAY = 86_400_000;
const SCORES = { A: 0, B: 40, C: 60 };

/** Home on a book of one game, all of it in a backup that was made so many days ago. */
async function backedUp(daysAgo) {
  const keeper = await scorekeeper();
  const gameId = await keeper.settled(SCORES);
  const at = Date.now() - daysAgo * DAY;
  await save(keeper.db, await changeMark(keeper.db, (mark) => markOfReplaced(mark, at)));
  const payment = { fromId: 'C', toId: null, amount: 100, method: 'cash', note: '' };
  const pay = () => keeper.run(recordPayment, { ...payment, id: keeper.newId() });
  return { ...keeper, ...(await renderApp('/', keeper.db)), gameId, pay };
}

const reminder = () => screen.queryByTestId('backup-reminder');

test('the fiftieth change of any kind brings it, and a saved backup ends it', async () => {
  const { pay, navigation } = await backedUp(1);
  await act(async () => {
    for (let count = 0; count < 49; count += 1) await pay();
  });
  expect(reminder()).toBeNull();
  await act(pay);
  expect(reminder()).toHaveTextContent(/50 new changes/);

  await press('backup-reminder');
  await press('backup-export');
  await takeShared();
  await press('confirm');
  await act(async () => navigation.goBack());
  await shown('new-game');
  expect(reminder()).toBeNull();
});

test.each([
  [27, false],
  [28, true],
  [-365, true],
])('one change, %i days after the backup: %s', async (daysAgo, isDue) => {
  const { pay } = await backedUp(daysAgo);
  expect(reminder()).toBeNull();
  await act(pay);
  expect(reminder() !== null).toBe(isDue);
});

test('a deleted game hides no new one, and the Scoreboard never shows it', async () => {
  const { run, settled, start, newId, gameId, navigation } = await backedUp(30);
  await act(() => run(deleteGame, { gameId }));
  await act(() => settled(SCORES));
  expect(reminder()).toHaveTextContent(/5 new changes/);

  const next = await act(() => start('pool101'));
  await press('resume-game');
  await shown('add-round');
  await act(() => run(addRound, { gameId: next, roundId: newId(), entries: entries(SCORES) }));
  expect(reminder()).toBeNull();
  await act(async () => navigation.goBack());
  await told('7 new changes');
});

test('a book that holds only settings needs no backup', async () => {
  const { db } = await renderApp();
  await act(() => save(db, create('settings', DEFAULT_SETTINGS)));
  expect(reminder()).toBeNull();
});
