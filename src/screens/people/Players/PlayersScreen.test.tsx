import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { failNextCommit } from '../../../../test/database';
import { tapAll, tapButton, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { readPlayers } from '../../../db/queries/people';

const field = () => screen.getByTestId('new-player-name');
const namesIn = async (db) => (await readPlayers(db)).map(({ name }) => name).sort();

function add(name) {
  fireEvent.changeText(field(), name);
  fireEvent(field(), 'submitEditing');
}

test('names entered faster than they are saved all become players, once each', async () => {
  const { db } = await renderApp('/players');
  add('Asha');
  fireEvent(field(), 'submitEditing');
  add(' రమేష్ ');
  await screen.findByText('రమేష్');
  expect(await namesIn(db)).toEqual(['Asha', 'రమేష్']);
  await waitFor(() => expect(field()).toHaveDisplayValue(''));
});

test('a taken name and a failed save each keep what was typed', async () => {
  const { db } = await renderApp('/players', (await scorekeeper()).db);
  add('a ');
  expect(await screen.findByTestId('error')).toHaveTextContent(/The name A is taken/);
  expect(field()).toHaveDisplayValue('a ');

  failNextCommit(db);
  add('Dev');
  await screen.findByTestId('error');
  expect(field()).toHaveDisplayValue('Dev');
  await tapButton('Add player');
  await screen.findByText('Dev');
});

test('Back asks before it drops a typed name', async () => {
  const { routeName } = await renderApp('/players');
  fireEvent.changeText(field(), 'Ash');
  await tapButton('Back');
  await tapButton('Keep editing');
  expect(field()).toHaveDisplayValue('Ash');
  await tapButton('Back');
  await tapButton('Discard');
  expect(routeName()).toBe('Home');
});

test('a player who owes shows it, can be edited, and cannot be archived', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 40, C: 60 });
  await renderApp('/players', keeper.db);
  await screen.findByText('gets ₹100 · 1 game');

  await tapButton('Edit B');
  typeInto('edit-player-name', 'Bala');
  await tapButton('Archive');
  expect(await screen.findByTestId('error')).toHaveTextContent(/B still owes ₹40/);
  expect(await namesIn(keeper.db)).toEqual(['A', 'B', 'C']);

  typeInto('edit-player-upi', 'bala');
  await tapButton('Save');
  await screen.findByText(/A UPI id looks like/);
  typeInto('edit-player-upi', 'bala@okbank');
  await tapButton('Save');
  await screen.findByText('Bala');
  expect(await readPlayers(keeper.db)).toContainEqual(
    expect.objectContaining({ id: 'B', upiId: 'bala@okbank' }),
  );
});

test('a player in an unfinished game cannot be archived', async () => {
  const { db, start } = await scorekeeper();
  await start('pool101');
  await renderApp('/players/A', db);
  await tapButton('Edit or archive');
  await tapButton('Archive');
  expect(await screen.findByTestId('error')).toHaveTextContent(/A is in an unfinished game/);
});

test('an archived player whose name was taken is restored under another', async () => {
  const { db } = await renderApp('/players', (await scorekeeper('aB')).db);
  await tapButton('Edit B');
  typeInto('edit-player-name', 'A');
  await tapButton('Archive');
  await screen.findByText('A archived');
  add('A');
  expect(await screen.findByTestId('error')).toHaveTextContent(/The name a is taken/);
  fireEvent.changeText(field(), '');

  await tapButton(/^Edit A$/);
  await tapButton('Restore');
  expect(await screen.findByTestId('error')).toHaveTextContent(/is taken/);
  typeInto('edit-player-name', 'A senior');
  await tapButton('Restore');
  await screen.findByText('A senior restored');
  expect((await readPlayers(db)).map(({ archived }) => archived)).toEqual([false, false]);
});

test('a long list can be searched', async () => {
  await renderApp('/players', (await scorekeeper('ABCDEFGHI')).db);
  await screen.findAllByTestId('player-row');
  typeInto('search-players', 'h');
  expect(screen.getByRole('button', { name: 'Edit H' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('player-row')).toHaveLength(1);
});

test('a sheet puts away the keyboard that it would open behind', async () => {
  await renderApp('/players', (await scorekeeper()).db);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tapButton('Edit A');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a name left typed beneath a game does not hold up its rematch', async () => {
  const { routeName } = await renderApp('/players', (await scorekeeper()).db);
  typeInto('new-player-name', 'Ra');
  await tapButton('Start a game');
  for (const name of 'AB') fireEvent.press(screen.getByRole('checkbox', { name }));
  await tapAll(
    'type-single start-game add-round win-0 drop-1 save-round confirm-settlement rematch',
  );
  expect(screen.queryByText('Discard changes?', { includeHiddenElements: true })).toBeNull();
  await tapAll('back');
  expect(routeName()).toBe('Home');
});
