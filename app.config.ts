import type { ExpoConfig } from 'expo/config';

import { locales } from './lingui.config';
import { description, version } from './package.json';

const APP_ID = 'com.rummyscoreledger.app';
const BACKGROUND = { light: '#F5EFE2', dark: '#0E1613' };
const PRIMARY = { light: '#155740', dark: '#7FD1A8' };
const SPLASH = './assets/splash.png';
const DISPLAY_FONT =
  './node_modules/@expo-google-fonts/anek-latin/600SemiBold/AnekLatin_600SemiBold.ttf';

/** The folder of the site that the browser build will be served from. */
function basePath(): string {
  const path = process.env.BASE_PATH ?? '';
  if (/^(\/[\w.~-]+)*$/.test(path)) return path;
  throw new Error(`BASE_PATH is like /rummy, with a slash before and none after, not "${path}".`);
}

export default function appConfig(): ExpoConfig {
  return {
    name: 'Rummy Score Ledger',
    slug: 'rummy-score-ledger',
    description,
    version,
    icon: './assets/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      // The only encryption is the system's HTTPS.
      config: { usesNonExemptEncryption: false },
      // The full name would be cut short under the icon.
      infoPlist: { CFBundleDisplayName: 'Rummy Ledger' },
    },
    android: {
      package: APP_ID,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      // Expo's template and libraries ask for these, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { bundler: 'metro', output: 'single', lang: 'en-IN', description },
    experiments: { baseUrl: basePath() },
    plugins: [
      './scripts/android-backup.js',
      // Built with the iOS 27 SDK, an app without the scene life cycle does not launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-iap',
      ['expo-localization', { supportedLocales: locales }],
      ['expo-font', { fonts: [DISPLAY_FONT] }],
      ['expo-sqlite', { enableFTS: false }],
      [
        'expo-splash-screen',
        {
          image: SPLASH,
          imageWidth: 180,
          backgroundColor: BACKGROUND.light,
          dark: { image: SPLASH, backgroundColor: BACKGROUND.dark },
        },
      ],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: PRIMARY } } },
      ],
    ],
  };
}
