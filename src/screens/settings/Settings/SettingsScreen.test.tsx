import { fireEvent, screen } from '@testing-library/react-native';

import { tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { readSettings } from '../../../db/queries/settings';

test('the theme is saved', async () => {
  const { db } = await renderApp('/settings');
  await tapId('theme-dark');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect((await readSettings(db)).theme).toBe('dark');
});

test('a currency symbol is checked, and then used on Home', async () => {
  await renderApp('/settings');
  await tapId('edit-currency');
  typeInto('currency', '100');
  await tapId('save-setting');
  expect(await screen.findByTestId('error')).toHaveTextContent(/Use 1 to 4 letters/);

  fireEvent.press(screen.getByRole('radio', { name: '$' }));
  await tapId('save-setting');
  expect(screen.getByTestId('edit-currency')).toHaveTextContent('Currency symbol$');
  await tapId('back');
  expect(await screen.findByTestId('to-collect')).toHaveTextContent('$0');
});

test('default penalties must be numbers in order, and change only their own type', async () => {
  const { db } = await renderApp('/settings');
  await tapId('penalties-pool101');
  for (const [drop, error] of [
    ['', /Enter a number/],
    ['45', /middle drop cannot cost less/],
  ]) {
    typeInto('default-dropPenalty', drop);
    await tapId('save-penalties');
    expect(await screen.findByTestId('error')).toHaveTextContent(error);
  }

  typeInto('default-dropPenalty', '२५');
  await tapId('save-penalties');
  await screen.findByText('Drop 25 · Middle 40 · Full 80');
  const { penalties } = await readSettings(db);
  expect([penalties.pool101.dropPenalty, penalties.points.dropPenalty]).toEqual([25, 20]);
});
