import appConfig from '../app.config';
import { faultsIn } from '../scripts/check-catalogs';
import { LANGUAGE_CODES } from '../src/text/languages';

const OWES = '{name} owes {amount}';
const GAMES = '{count, plural, one {# game} other {# games}}';

const entry = (english, translation) => `msgid "${english}"\nmsgstr "${translation}"\n`;
const faultsOf = (entries) => faultsIn(`${entry('', '')}\n${entries}`);

test.each([
  [OWES, '{amount} {name} पर बकाया'],
  [GAMES, '{count, plural, one {एक गेम} other {# गेम}}'],
  [GAMES, '{count} गेम'],
])('"%s" may be "%s"', async (english, translation) => {
  expect(await faultsOf(entry(english, translation))).toEqual([]);
});

test.each([
  ['is missing', entry(OWES, '')],
  ['is stale', `#, fuzzy\n${entry(OWES, '{name} पर {amount} बकाया')}`],
  ['is stale', entry('Gone', 'गया').replace(/^m/gm, '#~ m')],
  ['shows [{name}]', entry(OWES, '{name} पर बकाया')],
  ['shows [{amount} {payer}]', entry(OWES, '{payer} पर {amount} बकाया')],
  ['shows []', entry(GAMES, '{count, plural, one {गेम} other {गेम}}')],
  ['chooses by {n}', entry(OWES, '{name} {amount} {n, plural, other {बकाया}}')],
  ['has no "other" case', entry(GAMES, '{count, plural, one {# गेम}}')],
  ['cannot be read', entry(OWES, '{name पर {amount} बकाया')],
  ['has digits', entry('Pool 101', 'पूल १०१')],
])('a message is refused that %s', async (fault, po) => {
  expect(await faultsOf(po)).toEqual([expect.stringContaining(fault)]);
});

test('every language has a catalog, and is declared to the phones', () => {
  const [, { supportedLocales }] = appConfig().plugins.find(
    ([name]) => name === 'expo-localization',
  );
  expect(new Set(supportedLocales)).toEqual(new Set(LANGUAGE_CODES));
});
