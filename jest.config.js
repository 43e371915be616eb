const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>'],
    testMatch: ['**/*.test.js'],
    modulePathIgnorePatterns: [
      '<rootDir>/(.lotside|dist|server|ios|android)/',
      '<rootDir>/dev/package.json',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/unmountAfterEach.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file includes Babel's transform of every lazily required component.
  testTimeout: 60_000,
};
