import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { ROOT } from '../../scripts/tools';

// These rules say nothing when an import fails to resolve, so a clean run alone proves little.
const CASES = [
  ['src/domain/up.ts', "import '../db/allowed';", 'import/no-restricted-paths'],
  ['src/screens/skips.ts', "import '../db/allowed';", 'import/no-restricted-paths'],
  ['server/reaches.ts', "import '../src/db/allowed';", 'import/no-restricted-paths'],
  ['src/ui/a.ts', "export { b } from './b';", 'import/no-cycle'],
  ['src/ui/b.ts', "export { a } from './a';", 'import/no-cycle'],
  ['src/domain/react.ts', "import 'react';", 'no-restricted-imports'],
  ['src/domain/device.ts', "import 'expo-crypto';", 'no-restricted-imports'],
  ['src/state/model.ts', "import '@nozbe/watermelondb';", 'no-restricted-imports'],
  ['src/ui/alert.ts', "export { Alert } from 'react-native';", 'no-restricted-imports'],
  ['src/screens/raw.ts', "export { Text } from 'react-native';", 'no-restricted-imports'],
  ['src/ui/dates.ts', "export { format } from 'date-fns';", 'no-restricted-imports'],
  ['src/domain/sort.ts', 'export const sorted = [].toSorted();', 'no-restricted-properties'],
  ['src/ui/twin.web.ts', 'export {};', 'no-restricted-syntax'],
  ['src/db/allowed.ts', "import '@nozbe/watermelondb';", undefined],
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
