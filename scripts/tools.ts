import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { dirname, join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Keeps Expo's commands off the network, which builds and tests do not need. */
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in the project's root with its output shown, and throws if it fails. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (status !== 0) throw error ?? new Error(`Failed: ${[program, ...args].join(' ')}`);
}

const PACKAGE_OF: Record<string, string> = {
  tsc: 'typescript',
  playwright: '@playwright/test',
  lingui: '@lingui/cli',
};

/** Runs an installed tool through Node itself, so that Windows needs no shell and no quoting. */
export function runTool(tool: string, args: string[], env: Record<string, string> = {}): void {
  const manifest = join(ROOT, 'node_modules', PACKAGE_OF[tool] ?? tool, 'package.json');
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  const script = join(dirname(manifest), typeof bin === 'string' ? bin : bin[tool]);
  run(process.execPath, [script, ...args], { env: { ...process.env, ...env } });
}

/** The file at `path` or every file below it, in a fixed order; none if it does not exist. */
export function filesAt(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}

export async function freePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

/** Runs a script's body, and reports a failure by its message instead of a stack. */
export function main(body: () => unknown): void {
  Promise.resolve()
    .then(body)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
