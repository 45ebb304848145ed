import { fireEvent, screen } from '@testing-library/react-native';

import { tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { saveGroup } from '../../../actions/groups';
import { readGroups } from '../../../db/queries/people';

const tick = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));

test('a group needs a name and two players, and takes one who was only typed', async () => {
  const { db, navigation } = await renderApp('/groups', (await scorekeeper()).db);
  await tapId('new-group');
  tick('C');
  await tapId('save-group');
  await screen.findByText('Enter a name.');
  typeInto('group-name', 'Friday');
  await tapId('save-group');
  await screen.findByText(/Choose 2 to/);

  typeInto('new-player-name', 'Dev');
  await tapId('save-group');
  await screen.findByText('C, Dev');

  const [{ id: groupId }] = await readGroups(db);
  await tapButton('Play with Friday');
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'NewGame', params: { groupId } });
});

test('a group is renamed, changed, and deleted after a question', async () => {
  const { db, run } = await scorekeeper();
  await run(saveGroup, { id: 'g', name: 'Friday', playerIds: ['A', 'B'] });
  await renderApp('/groups', db);

  await tapId('group-row');
  typeInto('group-name', 'Sunday');
  tick('A');
  tick('C');
  await tapId('close-sheet');
  await tapId('cancel');
  await tapId('save-group');
  await screen.findByText('Sunday');
  expect(await readGroups(db)).toMatchObject([{ id: 'g', playerIds: ['B', 'C'] }]);

  await tapId('group-row');
  await tapId('delete-group');
  await tapId('confirm');
  await screen.findByText('No groups yet');
  expect(await readGroups(db)).toEqual([]);
});
