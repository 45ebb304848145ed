import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { createMockApple } from '../test/mockApple';
import { createMockGoogle } from '../test/mockGoogle';
import { readConfig } from './config';

describe('settings', () => {
  const folder = mkdtempSync(join(tmpdir(), 'rummy-config-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const file = (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };

  it('default to loopback, no stores and no trusted proxy', () => {
    expect(readConfig({ HOST: '', APPLE_KEY_ID: '' })).toMatchObject({
      host: '127.0.0.1',
      trustedProxies: [],
      apple: undefined,
      google: undefined,
    });
  });

  it("read both stores' credentials from files", () => {
    const apple = createMockApple(0).config;
    const google = createMockGoogle(0).config;
    const account = JSON.stringify({ client_email: google.email, private_key: google.key });
    const config = readConfig({
      APPLE_BUNDLE_ID: apple.bundleId,
      APPLE_APP_ID: String(apple.appId),
      APPLE_ISSUER_ID: apple.issuerId,
      APPLE_KEY_ID: apple.keyId,
      APPLE_KEY_FILE: file('key.p8', apple.key),
      APPLE_ROOT_CERT_FILES: file('root.cer', apple.rootCertificates[0]),
      GOOGLE_PACKAGE_NAME: google.packageName,
      GOOGLE_SERVICE_ACCOUNT_FILE: file('account.json', account),
    });
    expect(config).toMatchObject({ apple, google });
  });

  it.each([
    [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list addresses'],
    [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES must list addresses'],
    [{ APPLE_BUNDLE_ID: 'com.example.rummy' }, 'APPLE_KEY_FILE is required'],
    [{ GOOGLE_SERVICE_ACCOUNT_FILE: __filename }, 'GOOGLE_SERVICE_ACCOUNT_FILE must name'],
  ])('refuse %j by name', (settings, message) => {
    expect(() => readConfig(settings)).toThrow(message);
  });
});

describe('the process', () => {
  // It inherits no setting, so it has no credentials and can call no store.
  const start = (env) =>
    spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts')], { env });

  it('serves on loopback and stops cleanly on SIGTERM', async () => {
    const server = start({ PORT: '0' });
    const exit = once(server, 'exit');
    try {
      const [line] = await once(createInterface(server.stdout), 'line');
      const { url } = JSON.parse(line);
      expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
      expect((await fetch(`${url}/healthz`)).status).toBe(200);
    } finally {
      server.kill('SIGTERM');
    }
    expect(await exit).toEqual([0, null]);
  });

  it('exits with the cause of a bad setting', async () => {
    const server = start({ PORT: '70000' });
    const [output, [code]] = await Promise.all([server.stderr.toArray(), once(server, 'exit')]);
    expect(output.join('')).toContain('PORT must be');
    expect(code).toBe(1);
  });
});
