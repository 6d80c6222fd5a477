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

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
  // The first screen test of an uncached run transforms the whole app.
  testTimeout: 120_000,
};
