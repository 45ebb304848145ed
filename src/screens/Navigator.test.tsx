import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

test('Back from a screen opened by its address leads through its parent to Home', async () => {
  const { routeName } = await renderApp('/ledger/opening');
  expect(routeName()).toBe('OpeningBalances');
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(routeName()).toBe('Ledger');
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(routeName()).toBe('Home');
});

test.each(['/nowhere', '/game', '/players/%E0%A4%A'])('the address %s opens Home', async (path) => {
  const { routeName } = await renderApp(path);
  expect(routeName()).toBe('Home');
});

test('an address from the sample, once that is gone, says why it leads nowhere', async () => {
  await renderApp('/history/gone');
  expect(await screen.findByText(/the sample season, which is not kept/)).toBeOnTheScreen();
});
