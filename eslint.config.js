const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'device', 'updates'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['api'],
  ['config', 'stores'],
  ['constants', 'utils'],
];

const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-updates',
  'react-native-passkeys',
];

// Chromium has all of these, so no test would fail on one. Hermes in React Native 0.86 has none.
const HERMES_MESSAGE = 'Hermes does not implement it, so it throws on a phone.';
const HERMES_MISSING_GLOBALS = [
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'sessionStorage',
  'Temporal',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
// Matches `map.values().filter`, but not `Object.values(object).filter`.
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]";

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports point one way: ${LAYERS.map((layer) => layer.join(', ')).join(' > ')}.`,
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.lotside/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  { rules: { 'import/named': 'error' } },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: toSourcePaths(['navigation', 'screens', 'components']),
              from: toSourcePaths(['api', 'device']),
              message: 'Use a hook.',
            },
            {
              target: '.',
              from: ['./dev', './e2e', './test'],
              message: 'The release contains no development or test code.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Development-only behavior belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((member) => ({ ...member, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only behavior belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_MODULES.map((name) => ({ name, message: 'Use its adapter from useDevice().' })),
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  // A Playwright fixture calls its `use` parameter, which is not React's hook, and must
  // destructure its first parameter even when it has no dependencies.
  {
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
