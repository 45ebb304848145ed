const { defineConfig, globalIgnores } = require('eslint/config');
// @ts-expect-error It ships no types.
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}'];

/** What each layer of src/ may import besides itself. */
const LAYERS = {
  domain: [],
  text: ['domain'],
  db: ['domain'],
  platform: ['domain', 'text'],
  ui: ['domain', 'text'],
  actions: ['domain', 'text', 'db', 'platform'],
  state: ['domain', 'text', 'db', 'platform', 'actions'],
  screens: ['domain', 'text', 'state', 'actions', 'ui'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((folder) => `./${folder}`),
    message: `${layer}/ may import only from: ${[layer, ...allowed].join(', ')}.`,
  })),
  {
    target: './src',
    from: ['./server', './test', './e2e', './scripts', './bench'],
    message: 'The app imports nothing from outside src/.',
  },
  {
    target: './server',
    from: './src',
    except: ['./domain'],
    message: 'The backend shares only schemas from domain/ with the app.',
  },
];

const BANNED_EVERYWHERE = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Alert does nothing in a browser: use the dialog in ui/.',
  },
  { name: 'date-fns', message: "Import each function by its own path: 'date-fns/format'." },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import each icon by its own path: 'lucide-react-native/icons/plus'.",
  },
];
const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: [
    ...['Text', 'TextInput', 'Button', 'Switch', 'Modal', 'StyleSheet', 'Pressable'],
    ...['TouchableOpacity', 'TouchableHighlight', 'TouchableWithoutFeedback'],
  ],
  message: "Use the house component in ui/ (or unistyles' StyleSheet): it is themed and labelled.",
};
const WATERMELON = { regex: '^@nozbe/', message: 'WatermelonDB stays inside db/.' };
const NODE = { regex: '^node:', message: 'A phone has no Node modules.' };
const REACT = { regex: '^(react|react-dom|jotai)(/|$)', message: 'This layer knows no React.' };
const DEVICE = {
  regex: '^(@?expo|@?react-native|@react-navigation|@shopify|lucide)',
  message: 'This layer reaches the device only through platform/.',
};

/**
 * A later block replaces a rule's options whole, so each layer's list is put together here.
 * @param {string[]} files
 * @param {{ paths?: object[], patterns?: object[] }} banned
 * @returns {import('eslint').Linter.Config}
 */
const banImports = (files, { paths = [], patterns = [] }) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: [...BANNED_EVERYWHERE, ...paths], patterns: [NODE, ...patterns] },
    ],
  },
});

const HERMES = 'Hermes lacks this, and no browser test would notice.';
const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'build',
    'android',
    'ios',
    '.expo',
    'coverage',
    'test-results',
    'src/text/catalogs',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc checks these, and here they would parse every dependency a second time.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], rules: { 'no-undef': 'off' } },
  // Only bundled code has its environment variables inlined.
  {
    ignores: ['src/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // A schema and the type that it gives may share a name; tsc catches a real clash.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['{src,server}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'server/test/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((feature) => ({ ...feature, message: HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES },
        { selector: 'Literal[regex.flags=/v/]', message: HERMES },
      ],
    },
  },
  banImports(['src/**/*.{ts,tsx}'], { patterns: [WATERMELON] }),
  banImports(['src/db/**/*.ts'], { patterns: [REACT] }),
  banImports(['src/{domain,text,actions}/**/*.ts'], { patterns: [WATERMELON, REACT, DEVICE] }),
  banImports(['src/screens/**/*.{ts,tsx}'], { paths: [RAW_COMPONENTS], patterns: [WATERMELON] }),
  {
    files: ['src/**/*.web.{ts,tsx}'],
    ignores: ['src/{platform,db}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Browser twins live only in platform/ and db/.' },
      ],
    },
  },
]);
