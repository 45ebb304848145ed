import { execFileSync, execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { filesAt, freePort, ROOT } from '../../scripts/tools';

const scratch = fs.mkdtempSync(join(tmpdir(), 'rummy-tarball-'));
const unpacked = join(scratch, 'package');
const listing = (folder) =>
  filesAt(folder).map((file) => relative(folder, file).replaceAll('\\', '/'));

let manifest, command, port, server;
const runCommand = (...args) =>
  spawnSync(process.execPath, [command, ...args], { cwd: scratch, encoding: 'utf8' });
const get = (path) => fetch(`http://127.0.0.1:${port}/${path}`);

beforeAll(async () => {
  // Jest's NODE_ENV would switch Babel to its test set-up if this has to build.
  const env = { ...process.env, NODE_ENV: 'production' };
  execSync(`npm pack --pack-destination "${scratch}"`, { cwd: ROOT, env, stdio: 'pipe' });
  execFileSync('tar', ['-xzf', fs.readdirSync(scratch)[0]], { cwd: scratch });
  manifest = JSON.parse(fs.readFileSync(join(unpacked, 'package.json'), 'utf8'));
  command = join(unpacked, manifest.bin['rummy-ledger']);

  port = await freePort();
  server = spawn(process.execPath, [command, '--port', port], {
    cwd: scratch,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(server.stdout, 'readable');
}, 900_000);

afterAll(async () => {
  if (server?.kill()) await once(server, 'exit');
  fs.rmSync(scratch, { recursive: true, force: true });
});

test('the package holds the command and the whole build, and depends on nothing', () => {
  const extras = listing(unpacked).filter((file) => !/^(dist\/|README|LICEN[CS]E)/.test(file));
  expect(extras).toEqual(['build/NOTICES.txt', 'build/rummy-ledger.js', 'package.json']);
  expect(listing(join(unpacked, 'dist'))).toEqual(listing(join(ROOT, 'dist')));
  expect(manifest.dependencies).toBeUndefined();
});

test("the app's addresses get the page, which is never cached, and a missing file gets 404", async () => {
  for (const path of ['', 'ledger', 'game/abc/round']) {
    const response = await get(path);
    expect(await response.text()).toContain('<title>Rummy Score Ledger</title>');
    expect(response.headers.get('cache-control')).toBe('no-cache');
  }
  expect((await get('sw.js')).headers.get('cache-control')).toBe('no-cache');
  const hash = '0'.repeat(32);
  for (const path of [`_expo/static/js/web/index-${hash}.js`, `assets/back.${hash}@2x.png`]) {
    const missing = await get(path);
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, null]);
  }
});

test.each([
  ['.js', 'text/javascript'],
  ['.wasm', 'application/wasm'],
])('a %s file is sent compressed, as %s, to be cached for good', async (extension, type) => {
  const path = listing(join(unpacked, 'dist')).find((file) => file.endsWith(extension));
  const response = await get(path);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': type,
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  const sent = Buffer.from(await response.arrayBuffer());
  expect(sent.equals(fs.readFileSync(join(unpacked, 'dist', path)))).toBe(true);
});

test('--help explains the options', () => {
  expect(runCommand('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/--port/),
  });
});

test('a port that is taken is refused, and no other is tried', () => {
  expect(runCommand('--port', port)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is already in use`),
  });
});

test.each([['--port=0'], ['--port=70000'], ['--port=80x'], ['--port'], ['--prot']])(
  '%s is refused in a sentence',
  (argument) => {
    const { status, stderr } = runCommand(argument);
    expect(status).toBe(1);
    expect(stderr).toMatch(/--p(or|ro)t/);
    expect(stderr).not.toMatch(/\n\s+at /);
  },
);
