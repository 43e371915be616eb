import { Linter } from 'eslint';
import path from 'node:path';

import config from './eslint.config';

const linter = new Linter({ cwd: __dirname });

function getViolatedRules(filePath, code) {
  return linter.verify(code, config, path.join(__dirname, filePath)).map(({ ruleId }) => ruleId);
}

test.each([
  ['src/api/example.js', '../sync/outbox'],
  ['src/sync/example.js', '../hooks/useSession'],
  ['src/hooks/example.js', '../screens/auth/SignInScreen'],
  ['src/utils/example.js', '../api/client'],
  ['src/constants/example.js', '../hooks/useSession'],
  ['src/screens/auth/example.js', '../../api/client'],
  ['src/components/example.js', '../device/fileStore'],
  ['src/hooks/example.js', '../../test/fakeDevice'],
  ['index.js', './dev/fakes/previewDevice'],
])('%s cannot import %s', (filePath, source) => {
  expect(getViolatedRules(filePath, `import '${source}';`)).toEqual(['import/no-restricted-paths']);
});

test('a screen can import a hook', () => {
  const code = "import '../../hooks/useSession';";

  expect(getViolatedRules('src/screens/auth/example.js', code)).toEqual([]);
});

test.each([
  ["import 'expo-camera';", 'no-restricted-imports'],
  ['crypto.randomUUID();', 'no-restricted-globals'],
  ['export const isDevelopment = __DEV__;', 'no-restricted-globals'],
  ['[2, 1].toSorted();', 'no-restricted-properties'],
  ['Object.groupBy([], String);', 'no-restricted-properties'],
  ['new Intl.ListFormat();', 'no-restricted-properties'],
  ['new Map().values().filter(Boolean);', 'no-restricted-syntax'],
  ["export const isWeb = (Platform) => Platform.OS === 'web';", 'no-restricted-syntax'],
])('the app cannot contain %s', (code, expectedRule) => {
  expect(getViolatedRules('src/hooks/example.js', code)).toEqual([expectedRule]);
});
