// @ts-expect-error It ships no types.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const TOOLING = '/test/tooling/';

const ENGLISH = '<rootDir>/test/setup/english.ts';
const HOOKS = ['<rootDir>/test/setup/console.ts', '<rootDir>/test/setup/heap.ts'];

const shared = {
  roots: ['src', 'test', 'server'].map((folder) => `<rootDir>/${folder}`),
  moduleNameMapper: {
    '^expo-crypto$': '<rootDir>/test/setup/expo-crypto.ts',
    // As metro.config.js does.
    '/__wmelonRxShim$': '<rootDir>/src/db/watermelon/unobserved.ts',
  },
};

/** Rules, storage and the backend need no React Native, so only types and imports are compiled. */
const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', TOOLING],
  setupFiles: [ENGLISH],
  setupFilesAfterEnv: HOOKS,
  globals: { __DEV__: true },
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
        plugins: [
          '@lingui/babel-plugin-lingui-macro',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

/** Checks that run other tools, and are too slow for daily work. */
const tooling = {
  ...node,
  displayName: 'tooling',
  testMatch: [`**${TOOLING}*.test.ts`],
  testPathIgnorePatterns: ['/node_modules/'],
};

const SHIPPED_AS_MODULES = 'gifted-charts-core|@shopify/flash-list|jotai';

/** @param {'ios' | 'android'} platform */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFiles: [ENGLISH, 'react-native-unistyles/mocks', '<rootDir>/test/setup/phone.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/unmount.ts', ...HOOKS],
  transformIgnorePatterns: transformIgnorePatterns.map((/** @type {string} */ pattern) =>
    pattern.replace('(?!(', `(?!(${SHIPPED_AS_MODULES}|`),
  ),
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

/** @type {import('jest').Config} */
module.exports = {
  projects: [node, phone('ios'), phone('android'), tooling],
  // The first screen of a file compiles React Native while its test runs.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
