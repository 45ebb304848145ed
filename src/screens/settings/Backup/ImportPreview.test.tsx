import { screen } from '@testing-library/react-native';

import { allShown, choose, press, shown, told } from '../../../../test/phoneFiles';

import { entries, valueOf } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { makeBackup } from '../../../actions/backup/export';
import { recordPayment } from '../../../actions/payments';
import { addRound } from '../../../actions/play';
import { moveFund } from '../../../actions/welfare';

const backupOf = async ({ db }) =>
  valueOf(await makeBackup({ db, now: Date.now }, () => undefined)).data;

test('it says what is only here, whatever its date, and how each balance would change', async () => {
  const keeper = await scorekeeper('ABCD');
  await keeper.settled({ A: 0, B: 10, C: 20, D: 30 });
  const gameId = await keeper.start('pool101');
  const file = await backupOf(keeper);

  await keeper.run(addRound, {
    gameId,
    roundId: keeper.newId(),
    entries: entries({ A: 0, B: 2, C: 3, D: 4 }),
  });
  await keeper.settled({ A: 0, B: 40, C: 5, D: 70 }, {}, { B: 'cash' });
  const date = 1000;
  await keeper.run(recordPayment, {
    id: 'p',
    fromId: 'B',
    toId: null,
    amount: 10_00,
    method: 'cash',
    date,
    note: '',
  });
  await keeper.run(moveFund, { id: 'w', kind: 'deposit', amount: 25_00, reason: 'Gift', date });
  await renderApp('/settings', keeper.db);
  await choose(file);

  expect(await shown('preview-loss')).toHaveTextContent(
    /only here:\s1 game · latest .+\s2 payments · latest .+\s1 other entry · latest .+\s1 game goes back/,
  );
  expect(await shown('preview-fund')).toHaveTextContent('₹25 → ₹0');
  await press('preview-more');
  const balances = await allShown('preview-balance');
  expect(balances.map(({ children }) => children.join(''))).toEqual([
    'gets ₹175 → gets ₹60',
    'owes ₹100 → owes ₹30',
    'settled → owes ₹10',
    'owes ₹25 → owes ₹20',
  ]);
});

test('it warns of nothing when the file holds all that is here', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 10, C: 20 }, {}, { B: 'cash' });
  await keeper.run(moveFund, { id: 'w', kind: 'deposit', amount: 25_00, reason: 'Gift', date: 1 });
  await renderApp('/settings', keeper.db);
  await choose(await backupOf(keeper));
  await told('No balance changes.');
  expect(screen.queryByTestId('preview-loss')).toBeNull();
});
