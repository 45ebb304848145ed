import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { tap, tapAll, tapId, typeInto } from '../../../../test/gestures';
import { entries, rulesOf } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { saveGroup } from '../../../actions/groups';
import { addRound, addSeatEvent } from '../../../actions/play';
import { archivePlayer } from '../../../actions/players';
import { setDefaultRules } from '../../../actions/settings';
import { readLastGame, readUnfinishedGames } from '../../../db/queries/games';
import { readSettings } from '../../../db/queries/settings';

const MANY = 'ABCDEFGHIJKLMNOP';

async function tapNames(names, place = screen) {
  for (const name of names) await tap(place.getByLabelText(RegExp(`^${name}(, seat|$)`)));
}

const inSheet = (testID) => within(screen.getByTestId(testID));

async function enter(name) {
  typeInto('player-name', name);
  await act(async () => fireEvent(screen.getByTestId('player-name'), 'submitEditing'));
}

async function afterAGroupGame() {
  const keeper = await scorekeeper();
  await keeper.run(saveGroup, { id: 'club', name: 'Club', playerIds: [...'ABC'] });
  const rules = { buyIn: 240_00, welfareMode: 'percent', welfareValue: 5_00, dropPenalty: 30 };
  const lastId = await keeper.start('pool201', rules, { groupId: 'club' });
  await renderApp('/new', keeper.db);
  return async () => (await readUnfinishedGames(keeper.db)).find(({ id }) => id !== lastId);
}

test('the last table comes back with its group’s rules, and is reordered by tapping names', async () => {
  const started = await afterAGroupGame();
  expect(screen.queryByTestId('seat-0')).toBeNull();
  await tapAll('same-as-last back cancel seats');
  for (const seat of ['C, seat 3', 'B, seat 3', 'B, seat 2', 'A, seat 2']) {
    await tap(inSheet('seats-sheet').getByLabelText(seat));
  }
  await tapAll('dealer-2 done-seating');
  expect(screen.getByTestId('seating-note')).toHaveTextContent('3 players. B deals first.');
  await tapId('start-game');
  expect(await started()).toMatchObject({
    type: 'pool201',
    groupId: 'club',
    playerIds: [...'CAB'],
    firstDealerId: 'B',
    rules: { buyIn: 240_00, welfareValue: 5_00, dropPenalty: 30 },
  });
});

test('Start says the stake, and a welfare that would swallow the pot is warned of', async () => {
  await afterAGroupGame();
  const start = screen.getByTestId('start-game');
  expect(start).toHaveTextContent('Start game · ₹240 buy-in');
  await tapAll('same-as-last welfare-mode-fixed');
  typeInto('buy-in', '10');
  expect(start).toHaveTextContent('Start game · ₹10 buy-in');
  typeInto('welfare-value', '50');
  expect(screen.getByTestId('welfare-warning')).toHaveTextContent(/₹50 .* whole pot of ₹30/);
  typeInto('welfare-value', '5');
  expect(screen.queryByTestId('welfare-warning')).toBeNull();

  await tapId('type-points');
  expect(start).toHaveTextContent('Start a friendly game');
  typeInto('point-value', '.25');
  expect(start).toHaveTextContent('Start game · ₹0.25 a point');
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

test('a typed percent stays one when a group with a fixed welfare is then chosen', async () => {
  const { db, run, start } = await scorekeeper();
  await run(saveGroup, { id: 'club', name: 'Club', playerIds: [...'AB'] });
  await start('pool101', { welfareMode: 'fixed', welfareValue: 50_00 }, { groupId: 'club' });
  await start('pool101', { welfareMode: 'percent', welfareValue: 5_00 });
  await renderApp('/new', db);
  typeInto('welfare-value', '10');
  await tapAll('choose-group start-game');
  expect(await readLastGame(db, 'pool101')).toMatchObject({
    playerIds: [...'AB'],
    rules: { welfareMode: 'percent', welfareValue: 10_00 },
  });
});

test('Same as last leaves out whoever left, and a large table is not asked about again', async () => {
  const keeper = await scorekeeper('ABCDEFGH');
  const gameId = await keeper.start('points', { largeTable: true });
  const scores = entries({ A: 0, B: 5, C: 5, D: 5, E: 5, F: 5, G: 5, H: 5 });
  await keeper.run(addRound, { gameId, roundId: 'round', entries: scores });
  await keeper.run(addSeatEvent, { gameId, eventId: 'leave', kind: 'leave', playerId: 'B' });
  await renderApp('/new', keeper.db);
  await tapAll('same-as-last start-game');
  expect((await readLastGame(keeper.db, 'points')).playerIds).toEqual([...'ACDEFGH']);
});

test('a group of 14 is asked who came, and any other player can be picked', async () => {
  const { db, run } = await scorekeeper(MANY);
  await run(saveGroup, { id: 'club', name: 'Club', playerIds: [...MANY.slice(0, 14)] });
  await renderApp('/new?groupId=club', db);
  expect(inSheet('who-came').getAllByTestId('unseated')).toHaveLength(14);
  await tapNames('NBKB', inSheet('who-came'));
  await tapAll('done-seating all-players');
  typeInto('search', 'p');
  await tap(inSheet('who-came').getByTestId('unseated'));
  await tapAll('done-seating start-game');
  expect(await readLastGame(db, 'pool101')).toMatchObject({
    groupId: 'club',
    playerIds: [...'NKP'],
    firstDealerId: 'N',
  });
});

test('a seventh player is asked about once, and an eleventh must be left out', async () => {
  const { db } = await renderApp('/new', (await scorekeeper('ABCDEFGHI')).db);
  await tapNames('ABCDEFG');
  await tapId('cancel');
  expect(screen.queryByTestId('seat-6')).toBeNull();
  typeInto('player-name', 'g');
  await tapAll('start-game confirm type-points');
  await tapNames('GGHI');
  for (const name of 'JK') await enter(name);
  await tapId('start-game');
  expect(screen.getByTestId('error')).toHaveTextContent(/^A table seats 10 at most. Tap 1 name/);

  await tapNames('A');
  expect(screen.queryByTestId('error')).toBeNull();
  await tapId('start-game');
  expect(await readUnfinishedGames(db)).toMatchObject([
    {
      playerIds: [...'BCDEFGHI', expect.any(String), expect.any(String)],
      rules: { largeTable: true },
    },
  ]);
  expect((await readSettings(db)).defaults).toEqual({});
});

test('deals are chosen or typed, and a first game’s rules become the default', async () => {
  const { db } = await renderApp('/new', (await scorekeeper()).db);
  await tapNames('AB');
  await tapId('type-deals');
  expect(screen.queryByTestId('make-default')).toBeNull();
  await tapId('deals-3');
  expect(screen.getByTestId('make-default')).toBeChecked();
  typeInto('deals-other', '2');
  expect(screen.getByTestId('deals-other')).toHaveDisplayValue('2');
  typeInto('deals-other', '21');
  await tapId('start-game');
  expect(screen.getByTestId('error')).toHaveTextContent(/20/);
  typeInto('deals-other', '20');
  await tapAll('house-rules round-to-10 start-game');
  const chosen = { deals: 20, roundTo: 10_00 };
  expect((await readLastGame(db, 'deals')).rules).toMatchObject(chosen);
  expect((await readSettings(db)).defaults.deals).toMatchObject(chosen);
});

test.each([
  ['start-game', 'lowestTotal'],
  ['make-default start-game', 'pairwise'],
])('with defaults set, “%s” leaves the default %s', async (taps, pointsMethod) => {
  const { db, run } = await scorekeeper();
  const rules = rulesOf('points', { pointsMethod: 'lowestTotal' });
  await run(setDefaultRules, { type: 'points', rules });
  await renderApp('/new', db);
  await tapNames('AB');
  await tapAll(`type-points points-pairwise ${taps}`);
  expect((await readLastGame(db, 'points')).rules.pointsMethod).toBe('pairwise');
  expect((await readSettings(db)).defaults.points).toMatchObject({ pointsMethod });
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

test('a late joiner can be any player, not only one of those suggested', async () => {
  const keeper = await scorekeeper(MANY);
  const gameId = await keeper.start('points', {}, { playerIds: [...'AB'] });
  await renderApp(`/game/${gameId}`, keeper.db);
  await tapAll('menu join all-players');
  await tapNames('P');
  expect((await readLastGame(keeper.db, 'points')).playerIds).toEqual([...'ABP']);
});
