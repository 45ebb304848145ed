import { fireEvent, screen } from '@testing-library/react-native';

import { tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { readSettings } from '../../../db/queries/settings';

test('the theme is saved', async () => {
  const { shelf } = await renderApp('/settings');
  await tapId('theme-dark');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(shelf.device.get().theme).toBe('dark');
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
  await tapId('defaults-pool101');
  for (const [drop, error] of [
    ['', /Enter a number/],
    ['45', /middle drop cannot cost less/],
  ]) {
    typeInto('rule-dropPenalty', drop);
    await tapId('save-defaults');
    expect(await screen.findByTestId('error')).toHaveTextContent(error);
  }

  typeInto('rule-dropPenalty', '२५');
  expect(screen.queryByTestId('error')).toBeNull();
  await tapId('save-defaults');
  expect(screen.getByTestId('defaults-pool101')).toHaveTextContent(/Drop 25, middle 40, full 80/);
  expect(Object.keys((await readSettings(db)).defaults)).toEqual(['pool101']);
});

test('Delete all data is the last thing in Settings, and Help opens its answers', async () => {
  await renderApp('/settings');
  expect((await screen.findAllByRole('button')).at(-1)).toHaveTextContent('Delete all data');
  await tapAll('open-help help-reentry');
  expect(screen.getByTestId('help-answer')).toHaveTextContent(/up to 80 in Pool 101/);
  await tapId('help-reentry');
  expect(screen.queryByTestId('help-answer')).toBeNull();
});

test('house rules are shown, reach New Game, and can go back to the standard ones', async () => {
  await renderApp('/settings');
  await tapAll('defaults-points points-pairwise round-to-5 save-defaults');
  await tapAll('defaults-deals deals-6 save-defaults');
  const points = screen.getByTestId('defaults-points');
  expect(points).toHaveTextContent(/Everyone pays the difference.*rounded to 5/);
  await tapAll('defaults-points use-standard-rules save-defaults');
  expect(points).not.toHaveTextContent(/difference|rounded/);

  await tapAll('back new-game type-deals');
  expect(screen.getByTestId('deals-6')).toBeChecked();
});
