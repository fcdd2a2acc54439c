// These packages publish ES modules or untranspiled sources.
const TRANSFORMED_PACKAGES = [
  '@noble',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  'immer',
  'react-error-boundary',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// Tests state literal local times, so they need one device time zone on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The first render of a run transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
