import { act, fireEvent, screen } from '@testing-library/react-native';

import { tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { archivePlayer, savePlayer } from '../../../actions/players';
import { readPlayers } from '../../../db/queries/people';
import { findWhere } from '../../../db/read';

const activeIn = async (db) =>
  (await readPlayers(db)).flatMap(({ name, archived }) => (archived ? [] : name)).sort();

async function enter(testID, text) {
  typeInto(testID, text);
  await act(async () => fireEvent(screen.getByTestId(testID), 'submitEditing'));
}

test.each([
  ['/new', 'player-name', null],
  ['/players', 'new-player-name', null],
  ['/groups', 'new-player-name', 'new-group'],
  ['/ledger/opening', 'new-player-name', null],
])('%s suggests close names, asks about a list and restores', async (address, field, opener) => {
  const { db, run } = await scorekeeper('AB');
  await run(savePlayer, { id: 'A', name: 'Geetha' });
  await run(archivePlayer, { playerId: 'B', name: 'Ravi' });
  await renderApp(address, db);
  if (opener) await tapId(opener);
  await screen.findByTestId(field);

  typeInto(field, 'Gita');
  expect(screen.getByTestId('suggested-player')).toHaveTextContent('Geetha');
  await enter(field, 'Gita');
  await enter(field, 'ravi ');
  expect(screen.getByText('Ravi is archived')).toBeOnTheScreen();
  await tapId('confirm');
  await enter(field, 'Dev, gita\nUma');
  expect(screen.getByText('Dev (new)\nGita\nUma (new)')).toBeOnTheScreen();
  await tapId('confirm');
  await enter(field, 'Rao, "Anna"');
  await tapId('one-name');
  expect(await activeIn(db)).toEqual(['Dev', 'Geetha', 'Gita', 'Rao, "Anna"', 'Ravi', 'Uma']);
  expect(await readPlayers(db)).toHaveLength(6);
});

test('Start asks about a list that was left typed, and its players sit in that order', async () => {
  const { db, run } = await scorekeeper();
  await run(archivePlayer, { playerId: 'B', name: 'Bala' });
  const { routeName } = await renderApp('/new', db);
  await screen.findByTestId('player-name');
  typeInto('player-name', 'ba');
  await tapButton('Restore Bala');
  typeInto('player-name', 'c, a');
  await tapAll('start-game cancel');
  expect(routeName()).toBe('NewGame');
  await tapAll('start-game confirm start-game');
  expect((await findWhere(db, 'games', {}))[0].playerIds).toEqual(['B', 'C', 'A']);
});
