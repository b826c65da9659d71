const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish untranspiled ES modules.
const EXTRA_TRANSFORMED_PACKAGES =
  'immer|react-redux|@rnmapbox|@gorhom|@sentry|supercluster|kdbush';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${EXTRA_TRANSFORMED_PACKAGES}|`),
  ),
  // The first test of a file compiles the whole app.
  testTimeout: 120_000,
};
