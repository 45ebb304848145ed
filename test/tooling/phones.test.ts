import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { filesAt, OFFLINE, ROOT } from '../../scripts/tools';

const project = fs.mkdtempSync(join(tmpdir(), 'rummy-prebuild-'));
const read = (path) => fs.readFileSync(join(project, path), 'utf8');

const node = (script, args, cwd) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', script), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** The packages whose native code is built into the app. */
function linkedPackages(platform) {
  const ask = (command) =>
    JSON.parse(node('autolinking', [command, '--platform', platform, '--json'], ROOT));
  const names = [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
  return [...new Set(names)];
}

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }),
  );

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  fs.symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  node('cli', ['prebuild', '--no-install'], project);
});

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

describe.each(['android', 'ios'])('autolinking for %s', (platform) => {
  let linked;
  beforeAll(() => {
    linked = linkedPackages(platform);
  });

  test("has expo-sqlite and not Watermelon's native code", () => {
    expect(linked).toContain('expo-sqlite');
    expect(linked.filter((name) => name.startsWith('@nozbe/'))).toEqual([]);
  });

  test('has every other listed package that has native code', () => {
    const { devDependencies } = JSON.parse(fs.readFileSync(join(ROOT, 'package.json'), 'utf8'));
    const native = Object.keys(devDependencies).filter(
      (name) =>
        !name.startsWith('@nozbe/') &&
        name !== 'jest-expo' &&
        fs.existsSync(join(ROOT, 'node_modules', name, platform)),
    );
    expect(native).toContain('react-native-unistyles');
    expect(linked).toEqual(expect.arrayContaining(native));
  });
});

describe('the Android project', () => {
  test("asks only for the permissions in use, the libraries' manifests included", () => {
    const libraries = linkedPackages('android')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => fs.existsSync(join(project, path)));
    const all = [MANIFEST, ...libraries].flatMap((path) => permissionsIn(read(path)));
    const asked = new Set(all.map(({ name }) => name));
    for (const { name, removed } of all) if (removed) asked.delete(name);

    expect([...asked].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('is backed up whole by the system', () => {
    expect(read(MANIFEST)).toContain('android:allowBackup="true"');
    expect(read(MANIFEST)).not.toMatch(/fullBackupContent|dataExtractionRules/);
  });

  test('turns with the phone and makes room for the keyboard', () => {
    expect(read(MANIFEST)).toContain('android:screenOrientation="unspecified"');
    expect(read(MANIFEST)).toContain('android:windowSoftInputMode="adjustResize"');
  });

  test('has the display face built in', () => {
    const fonts = fs.readdirSync(join(project, 'android/app/src/main/assets/fonts'));
    expect(fonts).toEqual(['AnekLatin_600SemiBold.ttf']);
  });

  test('has a themed icon and a splash for each theme', () => {
    const resource = (path) => read(`android/app/src/main/res/${path}`);
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(resource('values/colors.xml')).toMatch(/splashscreen_background">#F5EFE2/i);
    expect(resource('values-night/colors.xml')).toMatch(/splashscreen_background">#0E1613/i);
  });
});

describe('the iOS project', () => {
  const file = (name) => filesAt(join(project, 'ios')).find((path) => path.endsWith(name));
  const text = (name) => fs.readFileSync(file(name), 'utf8');

  test('asks for no permission, and keeps the database out of the Files app', () => {
    expect(text('Info.plist')).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
  });

  test('has the display face built in', () => {
    expect(text('Info.plist')).toContain('AnekLatin_600SemiBold.ttf');
  });

  test('runs on tablets and sideways, in both themes', () => {
    expect(text('project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(text('Info.plist')).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(text('Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });
});

test('expo-sqlite keeps the database in the folders that the systems back up', () => {
  const source = (path) => read(`node_modules/expo-sqlite/${path}`);
  expect(source('android/src/main/java/expo/modules/sqlite/SQLiteModule.kt')).toMatch(
    /"defaultDatabaseDirectory"\) \{\s*context\.filesDir/,
  );
  expect(source('ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});
