import { act, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { Share } from 'react-native';

import { tap, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { voidGame } from '../../../actions/correctGame';
import { admitPlayers } from '../../../actions/players';
import { recordResult } from '../../../actions/results';
import { shareFile } from '../../../platform/sharing';

jest.mock('../../../platform/sharing', () => ({
  ...jest.requireActual('../../../platform/sharing'),
  shareFile: jest.fn(),
}));

/** Each game is [its name, the winner of ₹10, the loser]. */
async function openHistory(...games) {
  const keeper = await scorekeeper('');
  for (const [place, [name, ...names]] of games.entries()) {
    const ids = await keeper.run(admitPlayers, { names });
    const nets = ids.map((playerId, seat) => ({ playerId, net: seat === 0 ? 10_00 : -10_00 }));
    const facts = { day: '1970-01-01', type: null, alreadyPaid: false, restToWelfare: false };
    await keeper.run(recordResult, { ...facts, id: `g${place}`, name, nets });
  }
  await renderApp('/history', keeper.db);
  await screen.findByTestId('search');
  return keeper;
}

const search = (text) => act(async () => typeInto('search', text));
const rows = () => screen.queryAllByTestId('history-game');

test('History picks one exact player, finds a game by its name, and shows a void one', async () => {
  const { run } = await openHistory(
    ['Café night', 'Ravi', 'Asha'],
    ['', 'Ravindra', 'Asha'],
    ['', 'D’Souza', 'Ravi'],
  );
  await search('ravi');
  expect(rows()).toHaveLength(3);
  await tap(screen.getByRole('checkbox', { name: /^With Ravi$/ }));
  expect(rows()).toHaveLength(2);
  await search("d'souza");
  expect(screen.getByTestId('history-game')).toHaveTextContent(/D’Souza won/);
  await search('ravindra');
  await tapButton('Show all games');

  await search('cafe');
  expect(screen.getByTestId('history-game')).toHaveTextContent(/Ravi won₹10 potCafé.night/);
  await act(() => run(voidGame, { gameId: 'g0' }));
  expect(screen.getByTestId('history-game')).toHaveTextContent(/VoidCafé.night/);
});

test('awkward names are shown, searched, shared and exported as typed', async () => {
  const names = ['రమేష్', 'Rao, "Anna"', '=SUM(A1)', '<b>', '50%_(', "{name} '#"];
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openHistory(...names.map((name) => [name, name, 'Asha']));
  for (const name of names) {
    await search(name);
    expect(screen.getByTestId('history-game')).toHaveTextContent(`${name} won`, { exact: false });
    await tapId('share-games');
    expect(share.mock.lastCall[0].message).toContain(`${name}: +₹10`);
    await tapId('export-games');
    const { data } = parse(new TextDecoder().decode(jest.mocked(shareFile).mock.lastCall[0].data));
    expect(data[1]).toContain(name.replace(/^=/, "'="));
  }
});
