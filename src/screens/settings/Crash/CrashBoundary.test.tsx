import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import * as people from '../../../db/queries/people';

async function crashGroups() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(people, 'readGroups').mockRejectedValueOnce(new Error('disk I/O error'));
  const app = await renderApp('/groups');
  await screen.findByText('disk I/O error');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a screen that failed can be tried again', async () => {
  await crashGroups();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('a screen that failed leaves Home working', async () => {
  await crashGroups();
  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByTestId('to-collect')).toHaveTextContent('₹0');
});
