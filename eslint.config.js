const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

// A layer imports only from the layers after it.
const LAYERS = [['screens'], ['components'], ['hooks'], ['sync'], ['api'], ['utils', 'constants']];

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
              target: '.',
              from: ['./dev', './e2e', './test'],
              message: 'The release contains no development or test code.',
            },
          ],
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
