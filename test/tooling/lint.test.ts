import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { ROOT } from '../../scripts/tools';

const BARE = 'lingui/no-unlocalized-strings';
const SYNTAX = 'no-restricted-syntax';

const WORDING = [
  ['<B>Save the round</B>', BARE],
  ['<B aria-label="Close" />', BARE],
  ['`${name}’s`', BARE],
  ["setError('Try again')", BARE],
  ['<B>out</B>', SYNTAX],
  ['<B confirmLabel="OK" />', SYNTAX],
  ["<B accessibilityHint={a ? b : c && 'dealer'} />", SYNTAX],
  ["({ word: 'out' })", SYNTAX],
  ['`${name} won`', SYNTAX],
  ["days.join(' to ')", SYNTAX],
  ['t`${player.name} won`', 'lingui/no-expression-in-message'],
  ["plural(games.length, { other: '# games' })", SYNTAX],
  ['plural(count, { other: `${player.name} won # games` })', SYNTAX],
  ['<B label={t`${name} won`} tone="muted" enterKeyHint="done" testID={`net-${n}`} />', undefined],
  ["plural(count, { one: '# game', other: `${count} games` })", undefined],
  ["t({ message: 'out', context: 'seat' })", undefined],
  ["navigation.navigate('Ledger')", undefined],
  ['new RangeError(`${amount} overflows`)', undefined],
];

// These rules say nothing when an import fails to resolve, so a clean run alone proves little.
const CASES = [
  ['src/domain/up.ts', "import '../db/allowed';", 'import/no-restricted-paths'],
  ['src/screens/skips.ts', "import '../db/allowed';", 'import/no-restricted-paths'],
  ['server/reaches.ts', "import '../src/db/allowed';", 'import/no-restricted-paths'],
  ['src/domain/react.ts', "import 'react';", 'no-restricted-imports'],
  ['src/domain/device.ts', "import 'expo-crypto';", 'no-restricted-imports'],
  ['src/state/model.ts', "import '@nozbe/watermelondb';", 'no-restricted-imports'],
  ['src/ui/alert.ts', "export { Alert } from 'react-native';", 'no-restricted-imports'],
  ['src/screens/raw.ts', "export { Text } from 'react-native';", 'no-restricted-imports'],
  ['src/ui/dates.ts', "export { format } from 'date-fns';", 'no-restricted-imports'],
  ['src/domain/sort.ts', 'export const sorted = [].toSorted();', 'no-restricted-properties'],
  ['src/ui/twin.web.ts', 'export {};', SYNTAX],
  ['src/db/type.ts', "export const a = type !== 'points';", SYNTAX],
  ['src/ui/prefix.ts', "export const a = type.startsWith('pool');", SYNTAX],
  ['src/domain/among.ts', "export const a = ['pool51'].includes(type);", SYNTAX],
  ['src/db/allowed.ts', "export const SQL = 'select * from games';", undefined],
  ['src/db/watermelon/allowed.ts', "import '@nozbe/watermelondb';", undefined],
  ['src/db/model.ts', "import '@nozbe/watermelondb';", 'no-restricted-imports'],
  ['src/state/insides.ts', "import '../db/watermelon/allowed';", 'no-restricted-imports'],
  ['src/state/sql.ts', "export { selectRows } from '../db/read';", 'no-restricted-imports'],
  ['src/actions/sql.ts', "export { selectNumber } from '../db/read';", 'no-restricted-imports'],
  ['src/actions/finds.ts', "export { findRecord } from '../db/read';", undefined],
  [
    'src/text/allowed.ts',
    'export const a = msg`Round ${plural(n, { other: `# of ${all}` })}`;',
    undefined,
  ],
  ['src/text/reads.ts', "import '../db/allowed';", 'import/no-restricted-paths'],
  ['src/db/words.ts', "import '../text/allowed';", 'import/no-restricted-paths'],
  ['src/domain/words.ts', "import '@lingui/core/macro';", 'no-restricted-imports'],
  ['src/domain/sentence.ts', "export const a = 'Too long';", BARE],
  ['src/text/reports/aCsv.ts', "export const HEADER = ['Paid by'];", undefined],
  ['src/ui/early.ts', 'export const a = t`Save`;', 'lingui/t-call-in-function'],
  ['src/ui/earlyPlural.ts', "export const a = plural(n, { other: '# games' });", SYNTAX],
  ['src/ui/earlyLookup.ts', 'export const a = appI18n._(msg`Save`);', SYNTAX],
  ...WORDING.map(([code, rule], place) => [
    `src/ui/wording${place}.tsx`,
    `export const A = ({ B }) => ${code};`,
    rule,
  ]),
];

const project = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'rummy-lint-')));
let results;

beforeAll(() => {
  for (const [file, code] of CASES) {
    fs.mkdirSync(dirname(join(project, file)), { recursive: true });
    fs.writeFileSync(join(project, file), code);
  }
  for (const file of ['eslint.config.js', 'package.json']) {
    fs.copyFileSync(join(ROOT, file), join(project, file));
  }
  fs.symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  const eslint = [join(ROOT, 'node_modules/eslint/bin/eslint.js'), '--format', 'json'];
  results = JSON.parse(spawnSync(process.execPath, eslint, { cwd: project }).stdout);
});

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

test.each(CASES)('%s with `%s` breaks %s', (file, _code, rule) => {
  const { messages } = results.find(({ filePath }) => filePath === join(project, file));
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(rule ? [rule] : []);
});
