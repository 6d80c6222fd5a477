const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@openspacelabs',
  '@hookform',
  'p-timeout',
  'react-error-boundary',
  'standard-navigation',
];

const sharedOptions = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
};

module.exports = {
  // The first screen test of an uncached run transforms the whole app.
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, displayName: 'ios', testPathIgnorePatterns: ['<rootDir>/test/e2e/'] },
    {
      ...sharedOptions,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
      testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
    },
  ],
};
