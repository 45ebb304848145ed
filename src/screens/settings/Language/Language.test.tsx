import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Share } from 'react-native';

import { tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { readSettings } from '../../../db/queries/settings';
import { roundsText } from '../../../text/counts';
import { i18nIn } from '../../../text/i18n';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

const deviceSpeaks = (...codes) =>
  jest.mocked(getLocales).mockReturnValue(codes.map((languageCode) => ({ languageCode })));

/** From Home to the message that is shared. */
async function playAndShare() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tapId('new-game');
  await screen.findByTestId('player-name');
  for (const name of ['Asha', 'Ravi']) {
    typeInto('player-name', name);
    await act(async () => fireEvent(screen.getByTestId('player-name'), 'submitEditing'));
  }
  typeInto('buy-in', '100000');
  await tapAll('start-game add-round full-0 win-1 save-round add-round full-0 win-1 save-round');
  await tapAll('confirm-settlement share-result');
  return share.mock.lastCall[0].message;
}

test.each([
  ['hi', /\p{Script=Devanagari}/u],
  ['te', /\p{Script=Telugu}/u],
  ['ta', /\p{Script=Tamil}/u],
])('a phone in %s scores, settles and shares a game', async (language, script) => {
  deviceSpeaks('kn', language, 'en');
  await renderApp();
  const message = await playAndShare();
  expect(message).toContain('Ravi: +₹1,00,000\nAsha: −₹1,00,000');
  expect(message).toMatch(script);
  expect(message).not.toMatch(/won|round|Pot/);
  expect(screen.getByTestId('rematch')).toHaveTextContent(script);
});

test('a scorekeeper who reads English writes to the family in Telugu', async () => {
  deviceSpeaks('en');
  const { db, shelf } = await renderApp('/settings');
  await tapAll('shared-language shared-in-te back');
  expect(await playAndShare()).toContain(roundsText(2, await i18nIn('te')));
  expect(screen.getByTestId('rematch')).toHaveTextContent(/Rematch/);
  expect([(await readSettings(db)).language, shelf.device.get().language]).toEqual(['te', null]);
});

test('a choice is the device’s, sets Indian words in the system’s face, and leaves the terms in English', async () => {
  deviceSpeaks('en');
  const { shelf } = await renderApp('/settings');
  await tapId('language-hi');
  expect(shelf.device.get().language).toBe('hi');
  const title = await screen.findByText('भाषा');
  expect(title).toHaveStyle({ fontSize: 18, lineHeight: 27, fontWeight: '600' });
  expect(JSON.stringify(title.props.style)).not.toContain('Anek');

  await tapAll('premium-status legal-0');
  expect(screen.getByText('Refunds')).toBeOnTheScreen();
  expect(screen.getByText(/अंग्रेज़ी/)).toBeOnTheScreen();
});
