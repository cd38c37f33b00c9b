const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'react-native',
  'standard-navigation',
];

// The whole-app tests that `npm test` runs under the iOS preset too; `test:ios-extended` has the rest.
const IOS_CORE_TESTS = [
  'collections',
  'dayBook',
  'deliveries',
  'home',
  'incentives',
  'invoices',
  'newSale',
  'notifications',
  'payment',
  'platformBehavior',
  'reportExports',
].join('|');

function createProject(displayName, platform, testPattern) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testPattern}.test.js`],
    testEnvironment: '<rootDir>/tests/jest/PhoneEnvironment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/tests/jest/mockNativeLayout.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/jest/failOnConsoleOutput.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // These are parts of the transformer itself.
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

function createAcceptanceProject(displayName, platform, fileNamePattern) {
  return {
    ...createProject(displayName, platform, `tests/acceptance/${fileNamePattern}`),
    globalSetup: '<rootDir>/tests/jest/startApi.cjs',
    globalTeardown: '<rootDir>/tests/jest/stopApi.cjs',
  };
}

module.exports = {
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores doubles the run.
  maxWorkers: '100%',
  // A worker keeps each file's copy of React Native, and grows slow to collect and to exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('phone', 'android', 'mobile/**/*'),
    createAcceptanceProject('android', 'android', '*'),
    createAcceptanceProject('ios', 'ios', `@(${IOS_CORE_TESTS})`),
    createAcceptanceProject('ios-extended', 'ios', `!(${IOS_CORE_TESTS})`),
  ],
};
