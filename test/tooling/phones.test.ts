import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

import { devDependencies } from '../../package.json';
import { filesAt, OFFLINE, ROOT } from '../../scripts/tools';
import { BOOKS_FOLDER, DEVICE_FILE, FIRST_FILE } from '../../src/db/fileNames';

const IOS = 'ios/RummyScoreLedger';
const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;

const project = fs.mkdtempSync(join(tmpdir(), 'rummy-prebuild-'));
const has = (path) => fs.existsSync(join(project, path));
const read = (path) => fs.readFileSync(join(project, path), 'utf8');

const expo = (script, args, cwd) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', script), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** The packages whose native code is built into the app. */
function linkedPackages(platform) {
  const ask = (command) =>
    JSON.parse(expo('autolinking', [command, '--platform', platform, '--json'], ROOT));
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
}

// Generates both projects, which fails on a broken config or plugin.
beforeAll(() => {
  for (const path of [
    'app.config.ts',
    'lingui.config.js',
    'src/text/catalogs',
    'package.json',
    'assets',
    'scripts',
  ]) {
    fs.cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  fs.symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo('cli', ['prebuild', '--no-install'], project);
});

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

test.each(['android', 'ios'])("%s links all the native code but Watermelon's", (platform) => {
  const linked = linkedPackages(platform);
  const native = Object.keys(devDependencies).filter(
    (name) => !/^(@nozbe\/|jest-expo$)/.test(name) && has(`node_modules/${name}/${platform}`),
  );
  expect(native).toContain('expo-sqlite');
  expect(linked).toEqual(expect.arrayContaining(native));
  expect(linked.filter((name) => name.startsWith('@nozbe/'))).toEqual([]);
});

test('iOS starts the app from a scene, whose delegate Expo has', () => {
  const [, delegate] = read(`${IOS}/Info.plist`).match(
    /UIApplicationSceneManifest.*<key>UISceneDelegateClassName<\/key>\s*<string>(\w+)/s,
  );
  const sources = filesAt(join(ROOT, 'node_modules/expo/ios'));
  expect(sources.some((file) => fs.readFileSync(file).includes(`@objc(${delegate})`))).toBe(true);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  expect(read(`${IOS}/AppDelegate.swift`)).not.toMatch(/UIWindow\(|startReactNative/);
});

test("Android asks for just the permissions in use, the libraries' manifests included", () => {
  const libraries = linkedPackages('android').map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const manifests = [MANIFEST, ...libraries].filter(has).map(read).join();
  const tags = [...manifests.matchAll(/<uses-permission[^>]*android:name="[^"]+\.(\w+)"[^>]*>/g)];
  const asked = new Set(tags.map(([, name]) => name));
  for (const [tag, name] of tags) if (tag.includes('tools:node="remove"')) asked.delete(name);

  expect([...asked].sort()).toEqual(['ACCESS_NETWORK_STATE', 'BILLING', 'INTERNET', 'VIBRATE']);
});

test("Android's own backup takes the databases with their logs, and nothing else", async () => {
  const rules = (attribute) => {
    const [, resource] = read(MANIFEST).match(`android:${attribute}="@(xml/\\w+)"`);
    return XML.parseXMLAsync(read(`${MAIN}/res/${resource}.xml`));
  };
  const [, folder] = read(
    'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
  ).match(/"defaultDatabaseDirectory"\) \{\s*context\.filesDir.*"(\w+)"/);
  const kept = [FIRST_FILE, `${FIRST_FILE}-wal`, BOOKS_FOLDER, DEVICE_FILE, `${DEVICE_FILE}-wal`];
  const include = kept.map((file) => ({
    $: { domain: 'file', path: `${folder}/${file}` },
  }));

  expect(read(MANIFEST)).toContain('android:allowBackup="true"');
  expect(await rules('fullBackupContent')).toEqual({ 'full-backup-content': { include } });
  expect(await rules('dataExtractionRules')).toEqual({
    'data-extraction-rules': { 'cloud-backup': [{ include }], 'device-transfer': [{ include }] },
  });
});
