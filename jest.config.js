// One zone on every machine. West of UTC, a date that passes through local time moves back a day.
process.env.TZ = 'America/New_York';

/** Name prefixes of the packages that are published as ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'p-limit',
  'react-native',
  'react-redux',
  'redux-remember',
  'standard-navigation',
  'yocto-queue',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/recorded/'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  fakeTimers: {enableGlobally: true},
  // The first test of a file that renders the app also transpiles its modules.
  testTimeout: 60_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
  ],
};
