const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(displayName, platform, testDirectory) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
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

function createAcceptanceProject(platform) {
  return {
    ...createProject(platform, platform, 'tests/acceptance'),
    globalSetup: '<rootDir>/tests/jest/startApi.cjs',
    globalTeardown: '<rootDir>/tests/jest/stopApi.cjs',
  };
}

module.exports = {
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores doubles the run.
  maxWorkers: '100%',
  projects: [
    createProject('phone', 'android', 'mobile'),
    createAcceptanceProject('android'),
    createAcceptanceProject('ios'),
  ],
};
