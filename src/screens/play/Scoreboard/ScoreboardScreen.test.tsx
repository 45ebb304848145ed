import { act, cleanup, screen } from '@testing-library/react-native';

import { gameAfter } from '../../../../test/gameAfter';
import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';

test('Undo says that the next round’s draft goes too, and it does', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('add-round win-0 back undo');
  expect(screen.getByTestId('draft-notice')).toHaveTextContent(/^Round 2 is typed but not saved/);
  await tapId('confirm');
  expect(screen.getByTestId('add-round')).toHaveTextContent('Add round');
});

test('rolling back says that the draft goes too, and it does', async () => {
  await gameAfter('pool51', { maxCount: 80 }, { A: 0, B: 5, C: 7 }, { A: 0, B: 5, C: 7 });
  await tapAll('add-round win-0 back cell-0-1 confirm full-1 save-round roll-back');
  expect(screen.getByTestId('draft-notice')).toHaveTextContent(/^Round 3 is typed but not saved/);
  await tapId('confirm');
  expect(screen.getByTestId('add-round')).toHaveTextContent('Add round');
});

test('Back asks before it drops a correction, and Close before it drops a new dealer', async () => {
  const { routeName } = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('cell-0-1 key-4 key-2 back cancel');
  expect(routeName()).toBe('EditRound');
  await tapAll('save-round menu seats seat-1 close-sheet');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Add a player offers nobody who left the pool, and asks before it drops a name', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('menu leave');
  await tap(screen.getByRole('radio', { name: 'A' }));
  await tapAll('confirm menu join');
  expect(screen.queryByRole('button', { name: 'A' })).toBeNull();
  typeInto('player-name', 'De');
  await tapId('close-sheet');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a reopened Single Game has no dealer and no form for a second round', async () => {
  const { navigation, gameId } = await gameAfter('single', {}, { A: 0, B: 5, C: 7 });
  await tapAll('cell-0-1 confirm back');
  expect(screen.queryByText(/deals/)).toBeNull();
  await act(async () => navigation.navigate('AddRound', { gameId }));
  expect(screen.getByText(/^A Single Game has only one round/)).toBeOnTheScreen();
  expect(screen.queryByTestId('save-round')).toBeNull();
});

test('a count of 95 stays whole, is marked, and Use 80 caps it', async () => {
  await gameAfter('pool101', {});
  await tapAll('add-round key-9 key-5');
  expect(screen.getByTestId('score-0')).toHaveDisplayValue('95');
  expect(screen.getByTestId('score-1')).toHaveDisplayValue('');
  expect(screen.getByTestId('error')).toHaveTextContent('A cannot score more than 80.');
  await tap(screen.getByRole('button', { name: 'Use 80' }));
  await tapAll('key-0 key-7 save-round');
  expect(screen.getByTestId('total-0')).toHaveTextContent('80');
  expect(screen.getByTestId('total-2')).toHaveTextContent('7');
});

test.each(['end-game', 'undo', 'menu discard-game', 'end-game confirm'])(
  'a typed round is named after "%s", and can be gone back to',
  async (taps) => {
    await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
    await tapAll(`add-round win-0 drop-1 back ${taps}`);
    expect(screen.getByTestId('draft-notice')).toHaveTextContent(/^Round 2 is typed but not saved/);
    await tapAll('back-to-draft middle-2 save-round');
    expect(screen.getByTestId('total-1')).toHaveTextContent('25');
  },
);

test('after a pool’s end, Back, Undo and Add round open the pad', async () => {
  await gameAfter('pool51', { maxCount: 80 });
  await tapAll('add-round win-0 full-1 full-2 save-round back undo confirm add-round');
  expect(screen.getByRole('heading', { name: 'Round 1' })).toBeOnTheScreen();
});

test('a game that is settled from Home can be reopened', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm back back resume-game settlement-menu reopen-game add-round');
  expect(screen.getByRole('heading', { name: 'Round 2' })).toBeOnTheScreen();
});

test('an ended game is reopened from its Scoreboard', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm back reopen-game add-round');
  expect(screen.getByRole('heading', { name: 'Round 2' })).toBeOnTheScreen();
});

test('the next dealer is chosen, is stored, and passes the deal on', async () => {
  const { db, gameId } = await gameAfter('points', {}, { A: 0, B: 5, C: 7 });
  await tapAll('choose-dealer dealer-2');
  cleanup();
  db.games.clear();
  await renderApp(`/game/${gameId}`, db);
  expect(await screen.findByTestId('table-talk')).toHaveTextContent('C deals');
  await tapAll('add-round drop-0 drop-1 save-round');
  expect(screen.getByTestId('table-talk')).toHaveTextContent('A deals');
});

test.each([0, 1])(
  'after %d rounds, a seventh is asked about, and an eighth is not',
  async (played) => {
    const { db, start } = await scorekeeper('ABCDEFGH');
    await renderApp(`/game/${await start('pool101', {}, { playerIds: [...'ABCDEF'] })}`, db);
    if (played) await tapAll('add-round drop-0 drop-1 drop-2 drop-3 drop-4 save-round');
    await tapAll('menu join confirm close-sheet menu join');
    expect(screen.getByText('Make it a large table?')).toBeOnTheScreen();
    await tapId('confirm');
    await tapButton('G');
    await tapAll('menu join');
    await tapButton('H');
    expect(screen.getByTestId('total-7')).toHaveTextContent(String(played * 20));
  },
);
