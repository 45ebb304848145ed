import { screen } from '@testing-library/react-native';

import { tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { saveGroup } from '../../../actions/groups';
import { archivePlayer } from '../../../actions/players';
import { readUnfinishedGames } from '../../../db/queries/games';

async function afterAGroupGame() {
  const keeper = await scorekeeper();
  await keeper.run(saveGroup, { id: 'club', name: 'Club', playerIds: [...'ABC'] });
  const rules = { buyIn: 50_00, welfareMode: 'percent', welfareValue: 5_00 };
  const lastId = await keeper.start('pool201', rules, { groupId: 'club' });
  await renderApp('/new', keeper.db);
  return async () => (await readUnfinishedGames(keeper.db)).find(({ id }) => id !== lastId);
}

test('the last game’s table comes back with its group, and Back asks before dropping it', async () => {
  const started = await afterAGroupGame();
  await tapAll('same-as-last back cancel seat-1');
  await tapButton('Move C up');
  await tapId('start-game');
  expect(await started()).toMatchObject({
    type: 'pool201',
    groupId: 'club',
    playerIds: [...'ACB'],
    firstDealerId: 'B',
    rules: { buyIn: 50_00, welfareValue: 5_00 },
  });
});

test('a percent never turns into rupees, and a hidden rule at fault is shown', async () => {
  const started = await afterAGroupGame();
  await tapAll('same-as-last welfare-mode-fixed');
  expect(screen.getByTestId('welfare-value')).toHaveDisplayValue('');
  await tapAll('welfare-mode-percent house-rules');
  expect(screen.getByTestId('welfare-value')).toHaveDisplayValue('5');
  typeInto('rule-middleDropPenalty', '3');
  await tapAll('house-rules start-game');
  expect(screen.getByText('A middle drop cannot cost less than a drop.')).toBeOnTheScreen();
  expect(await started()).toBeUndefined();
});

test('an archived player’s name makes no second person', async () => {
  const keeper = await scorekeeper();
  await keeper.run(archivePlayer, { playerId: 'C' });
  await renderApp('/new', keeper.db);
  typeInto('player-name', 'c');
  await tapId('add-player');
  expect(screen.getByTestId('confirm')).toHaveTextContent('Restore C');
  expect(screen.queryByTestId('seat-0')).toBeNull();
});

test('a seventh player gets one error', async () => {
  await renderApp('/new', (await scorekeeper('ABCDEFG')).db);
  for (const name of 'ABCDEFG') await tapButton(name);
  await tapId('start-game');
  expect(screen.getByTestId('error')).toHaveTextContent(/^This table seats 6/);
});
