import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import eas from '../../eas.json';
import { filesAt, OFFLINE, ROOT, runTool } from '../../scripts/tools';

const BACKEND = 'https://premium.example.test';
const LOCAL_FILES = /billing\/local(Service|Account)|premium\/Simulator/;
const LOCAL_WORDS = ['simulated_yearly', 'Nothing is charged', 'Simulate a refund'];
const SERVER_FILES = /^\/server\/|node_modules\/(@?hono|@apple|@googleapis|google-auth)/;

const scratch = mkdtempSync(join(tmpdir(), 'rummy-bundles-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

function exportAndroid(name, env) {
  const folder = join(scratch, name);
  const args = ['--platform', 'android', '--no-bytecode', '--source-maps', '--output-dir', folder];
  runTool('expo', ['export', ...args], { ...OFFLINE, NODE_ENV: 'production', ...env });
  const read = (ending) =>
    filesAt(folder)
      .filter((file) => file.endsWith(ending))
      .map((file) => readFileSync(file, 'utf8'));
  const code = read('.js').join('');
  const sources = read('.js.map').flatMap((map) => JSON.parse(map).sources);
  return {
    files: (pattern) => sources.filter((source) => pattern.test(source)),
    words: (words) => words.filter((word) => code.includes(word)),
  };
}

test('the command that Gradle and Xcode bundle with refuses a store build with no backend', () => {
  const args = ['--platform', 'ios', '--dev', 'false', '--bundle-output', join(scratch, 'main.js')];
  const { status, stderr } = spawnSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'export:embed', ...args],
    {
      cwd: ROOT,
      env: { ...process.env, ...OFFLINE, ...eas.build.store.env, EXPO_PUBLIC_BACKEND_URL: '' },
      encoding: 'utf8',
    },
  );
  expect(stderr).toContain('A store build needs EXPO_PUBLIC_BACKEND_URL');
  expect(status).toBe(1);
});

test('a store bundle holds nothing of the local service, even straight after a local build', () => {
  // This fills Metro's cache with the wrong answers, and shows that the search can find them.
  const local = exportAndroid('local', { APP_VARIANT: '', EXPO_PUBLIC_BACKEND_URL: '' });
  expect(local.files(LOCAL_FILES)).toHaveLength(3);
  expect(local.words([...LOCAL_WORDS, BACKEND])).toEqual(LOCAL_WORDS);

  const store = exportAndroid('store', { APP_VARIANT: 'store', EXPO_PUBLIC_BACKEND_URL: BACKEND });
  expect(store.files(LOCAL_FILES)).toEqual([]);
  expect(store.words([...LOCAL_WORDS, BACKEND])).toEqual([BACKEND]);
  expect(store.files(/billing\/storeService/)).toHaveLength(1);
  expect(store.files(SERVER_FILES)).toEqual([]);
  // A second copy would have no locale, and crash the app.
  expect(store.files(/@lingui\/core\//)).toHaveLength(1);
  expect(store.files(/intl-pluralrules\/polyfill/)).toHaveLength(1);
}, 1_200_000);
