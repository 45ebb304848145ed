const { defineConfig, globalIgnores } = require('eslint/config');
// @ts-expect-error It ships no types.
const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');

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
const WATERMELON = { regex: '^@nozbe/', message: 'WatermelonDB stays inside db/watermelon/.' };
const SQL = {
  regex: '/db/read$',
  importNamePattern: '^select',
  message: 'SQL stays inside db/: add a query to db/queries/.',
};
const DB_INSIDES = { regex: '/db/watermelon/', message: WATERMELON.message };
const STORAGE = [WATERMELON, DB_INSIDES, SQL];
const LINGUI = { regex: '^@lingui/', message: 'This layer has no words: give text/ a code.' };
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
const HERMES_SYNTAX = ['Property[key.name="signDisplay"]', 'Literal[regex.flags=/v/]'].map(
  (selector) => ({ selector, message: HERMES }),
);

const GAME_TYPE = String.raw`Literal[value=/^(pool\d*|points|single|deals)$/]`;
const TESTS_GAME_TYPE = {
  selector: [
    `:matches(BinaryExpression, SwitchCase) > ${GAME_TYPE}`,
    `CallExpression[callee.property.name=/^(startsWith|includes)$/] > ${GAME_TYPE}`,
    `MemberExpression[property.name="includes"] > ArrayExpression > ${GAME_TYPE}`,
  ].join(),
  message: "Ask the game's variant (domain/game/variants), not its type.",
};

const NEVER_TRANSLATED = [
  // For programs: SQL, CSV files, browser addresses and the backend's answers.
  'src/db/**',
  'src/text/reports/*Csv.ts',
  'src/screens/linking.ts',
  'src/domain/premium/api.ts',
  // The same in every language.
  'src/text/languages.ts',
  'src/screens/premium/legalPages.ts',
  // Stored records, as if typed.
  'src/domain/sample/**',
  // A store's bundle carries the whole catalog, and must hold nothing of this.
  'src/screens/premium/Simulator.tsx',
];

const NOT_FOR_READING = {
  ignore: [
    // An id, a code or a path: no spaces, and not a capitalised word.
    String.raw`^(?![^\w/]*[A-Z][-a-z]+\W*$)[!-~]+$`,
    // CSS and SVG.
    String.raw`^((rgba|rotate|translate|url)\(|M\d)|\b(px|sans-serif)$`,
  ],
  ignoreFunctions: ['Error', '[A-Z]*Error', 'v.brand', 'navigate', 'navigation.*', 'startOver'],
  ignoreNames: ['screen', 'initialRouteName'],
};

const CHOICE = 'CallExpression[callee.name=/^(plural|select|selectOrdinal)$/]';
const MESSAGE = 'TaggedTemplateExpression, CallExpression[callee.name=/^(t|msg)$/]';
const BARE = `:not(:matches(${MESSAGE}, ${CHOICE}, NewExpression[callee.name=/Error$/]) *)`;
const WORD = String.raw`/^\W*(?!px\b)([a-z][-a-z]*|[A-Z]+)[^\w(]*$/`;
const TEXT_NAME =
  '/(label|title|caption|placeholder|(^|lity)hint|message|note|error|text|unit|words?)$/i';
const SHOWN = `:matches(${[
  ':matches(JSXElement, JSXFragment)',
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `Property[key.name=${TEXT_NAME}]`,
  `VariableDeclarator[id.name=${TEXT_NAME}]`,
  'CallExpression[callee.name=/^(factLine|showToast)$/]',
]})`;
const THROUGH =
  ' > :matches(JSXExpressionContainer, ConditionalExpression, LogicalExpression, AssignmentPattern, TemplateLiteral)';

/** What eslint-plugin-lingui lets through. */
const TEXT_SYNTAX = [
  {
    // A word such as "out" looks like an id, until it is shown or has a space beside it.
    selector: [
      ...[0, 1, 2, 3].map((depth) => `${SHOWN}${THROUGH.repeat(depth)} > `),
      String.raw`:matches([value=/\s/], [value.cooked=/\s/])`,
    ]
      .map(
        (where) =>
          `${where}:matches(Literal[value=${WORD}], JSXText[value=${WORD}], TemplateElement[value.cooked=${WORD}])${BARE}`,
      )
      .join(),
    message: 'Word not marked for translation. Put its whole sentence in t`` or msg``.',
  },
  {
    selector: [
      `${CHOICE} > .arguments:first-child:not(Identifier, ObjectExpression)`,
      `${CHOICE}:not(:matches(${MESSAGE}) *) TemplateLiteral > .expressions:not(Identifier, ObjectExpression, ${CHOICE})`,
    ].join(),
    message: 'A translator would see this value as {0}: give it a name.',
  },
  {
    selector: `:matches(${CHOICE}, CallExpression[callee.property.name="_"]):not(:matches(:function, ${MESSAGE}) *)`,
    message: 'Worded as the module loads, this would keep its first language. Use a function.',
  },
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
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, TESTS_GAME_TYPE],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...NEVER_TRANSLATED],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': ['error', NOT_FOR_READING],
      'lingui/no-expression-in-message': 'error',
      'lingui/t-call-in-function': 'error',
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, TESTS_GAME_TYPE, ...TEXT_SYNTAX],
    },
  },
  banImports(['src/**/*.{ts,tsx}'], { patterns: STORAGE }),
  banImports(['src/db/**/*.ts'], { patterns: [WATERMELON, REACT, LINGUI] }),
  banImports(['src/db/watermelon/**/*.ts'], { patterns: [REACT, LINGUI] }),
  banImports(['src/domain/**/*.ts'], { patterns: [...STORAGE, REACT, DEVICE, LINGUI] }),
  banImports(['src/{text,actions}/**/*.ts'], { patterns: [...STORAGE, REACT, DEVICE] }),
  banImports(['src/screens/**/*.{ts,tsx}'], { paths: [RAW_COMPONENTS], patterns: STORAGE }),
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
